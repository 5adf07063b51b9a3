import { dayOf } from '../../rules/days.js';
import { DAY, HOUR } from '../../rules/time.js';

const ERRORS_BY_DAY = [3, 5, 2, 4, 6, 3, 4, 7, 4, 9, 3, 2, 6, 14];

/** Two weeks up to today: 45 errors in the last 7 days against 27 before, bugs and metric values. */
export async function addTwoWeeks({ clock, owner, project, ingest }) {
  const add = (what, fields) => owner.post(`/projects/${project.id}/${what}`, fields);
  clock.advance(-ERRORS_BY_DAY.length * DAY);
  let lastBug;
  for (const [index, errors] of ERRORS_BY_DAY.entries()) {
    clock.advance(DAY);
    const day = dayOf(clock.now(), 'UTC');
    await Promise.all(
      Array.from({ length: errors }, () => ingest({ message: 'Charge timed out' })),
    );
    if (index !== 10)
      await add('metrics', { name: 'crash_free_rate', day, value: 100 - errors / 10 });
    await add('metrics', { name: 'p95_ms', day, value: 400 - 10 * index + 8 * errors });
    if (index % 2 === 1) await owner.post(`/items/${lastBug.id}`, { changes: { status: 'done' } });
    clock.advance(-errors * HOUR);
    lastBug = await add('items', {
      type: 'bug',
      title: `Checkout fault ${index}`,
      priority: `P${index % 4}`,
      labels: [['payments', 'search', 'sign-in'][index % 3]],
    });
    clock.advance(errors * HOUR);
  }
}
