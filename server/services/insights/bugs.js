import { sql } from 'kysely';
import { earliest, totalsByDay, withGapsBefore } from './daily.js';

/** Bugs that are not cancelled, spelt as their partial indexes spell it. */
const keptBugs = (db, projectIds) =>
  db
    .selectFrom('items')
    .where('projectId', 'in', projectIds)
    .where(sql`cancelled = 0 and type = 'bug'`);

/** By day: bugs `opened` and `closed`, and in `resolveTime` how long the closed ones took in all. */
export async function bugsByDay({ db }, projectIds, days) {
  const bugs = keptBugs(db, projectIds);
  const [opened, closed, resolveTime, first] = await Promise.all([
    totalsByDay(db, days, bugs, 'createdAt', sql`count(*)`),
    totalsByDay(db, days, bugs, 'resolvedAt', sql`count(*)`),
    totalsByDay(db, days, bugs, 'resolvedAt', sql`sum("resolvedAt" - "createdAt")`),
    earliest((ids) => keptBugs(db, ids), projectIds, 'createdAt'),
  ]);
  return {
    opened: withGapsBefore(first, days, opened),
    closed: withGapsBefore(first, days, closed),
    resolveTime,
  };
}
