import { COUNT_RETENTION } from '../../../rules/limits.js';
import { UPTIME_DAYS } from '../../../rules/monitors.js';
import { DAY, floorTo, HOUR, QUARTER_HOUR } from '../../../rules/time.js';
import { addToTotals } from '../../db/insertRows.js';
import { watchedMonitors } from './records.js';
import { total, uptimePercent } from './series.js';

const amounts = ['watched', 'up'];

/** Rows of totals for the time from `from` to `to`, cut at every `step`. */
function spread({ from, to }, step, column, subjects) {
  const rows = [];
  for (let start = floorTo(from, step); start < to; start += step) {
    const length = Math.min(to, start + step) - Math.max(from, start);
    for (const { watched, up, ...subject } of subjects) {
      rows.push({ ...subject, [column]: start, watched: watched * length, up: up * length });
    }
  }
  return rows;
}

/** Counts a span of time, `{from, to}`, as up or down for each monitor by its latest result. */
export async function countUptime(tx, span) {
  const rows = await watchedMonitors(tx)
    .select(['monitors.id as monitorId', 'projectId', 'failures'])
    .where((eb) => eb.or([eb('state', '<>', 'waiting'), eb('failures', '>', 0)]))
    .execute();
  const monitors = rows.map(({ failures, ...ids }) => ({
    ...ids,
    watched: 1,
    up: Number(failures === 0),
  }));
  const projects = new Map();
  for (const { projectId, ...counts } of monitors) {
    const sum = total([counts, projects.get(projectId) ?? { watched: 0, up: 0 }]);
    projects.set(projectId, { projectId, ...sum });
  }
  await addToTotals(tx.db, 'monitor_uptime', spread(span, HOUR, 'hour', monitors), {
    key: ['monitorId', 'hour'],
    amounts,
  });
  const byProject = spread(span, QUARTER_HOUR, 'quarter', [...projects.values()]);
  await addToTotals(tx.db, 'project_uptime', byProject, { key: ['projectId', 'quarter'], amounts });
}

/**
 * For each monitor, the percentage `overall` in the last `count` steps, and in each
 * of them as `points`, oldest first. The last step ends with the current hour.
 */
async function uptimeOf({ db, clock }, monitors, { count, step }) {
  if (monitors.length === 0) return [];
  const start = floorTo(clock.now(), HOUR) + HOUR - count * step;
  const steps = new Map(monitors.map(({ id }) => [id, Array.from({ length: count }, () => [])]));
  const rows = await db
    .selectFrom('monitor_uptime')
    .select(['monitorId', 'hour', 'watched', 'up'])
    .where('monitorId', 'in', [...steps.keys()])
    .where('hour', '>=', start)
    .where('hour', '<', start + count * step)
    .execute();
  for (const row of rows) steps.get(row.monitorId)[Math.floor((row.hour - start) / step)].push(row);
  return monitors.map(({ id }) => ({
    points: steps.get(id).map((totals) => uptimePercent(total(totals))),
    overall: uptimePercent(total(steps.get(id).flat())),
  }));
}

export const uptimeOfDay = (ctx, monitors) => uptimeOf(ctx, monitors, { count: 24, step: HOUR });

export const uptimeOfMonth = (ctx, monitors) =>
  uptimeOf(ctx, monitors, { count: UPTIME_DAYS, step: DAY });

export async function forgetOldUptime({ db, clock }) {
  const before = (age) => clock.now() - age;
  await db
    .deleteFrom('monitor_uptime')
    .where('hour', '<', before((UPTIME_DAYS + 1) * DAY))
    .execute();
  await db.deleteFrom('project_uptime').where('quarter', '<', before(COUNT_RETENTION)).execute();
}
