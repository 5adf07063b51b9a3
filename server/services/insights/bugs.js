import { sql } from 'kysely';
import { totalsByDay } from '../../db/totalsByDay.js';
import { firstByProject, withGapsBefore } from './daily.js';

/** Bugs that are not cancelled, spelt as their partial indexes spell it. */
const keptBugs = (db) => db.selectFrom('items').where(sql`cancelled = 0 and type = 'bug'`);

export const firstBugs = ({ db }, projectIds) =>
  firstByProject(db, projectIds, keptBugs(db), 'items.createdAt');

/** By day: bugs `opened` and `closed`, and in `resolveTime` how long the closed ones took in all. */
export async function bugsByDay(ctx, projectIds, days) {
  const { db } = ctx;
  const bugs = keptBugs(db).where('projectId', 'in', projectIds);
  const [opened, closed, resolveTime, firsts] = await Promise.all([
    totalsByDay(db, days, bugs, 'createdAt', sql`count(*)`),
    totalsByDay(db, days, bugs, 'resolvedAt', sql`count(*)`),
    totalsByDay(db, days, bugs, 'resolvedAt', sql`sum("resolvedAt" - "createdAt")`),
    firstBugs(ctx, projectIds),
  ]);
  return {
    opened: withGapsBefore(firsts, days, opened),
    closed: withGapsBefore(firsts, days, closed),
    resolveTime,
  };
}
