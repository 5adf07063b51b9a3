import { sql } from 'kysely';
import { totalsByDay } from '../../db/totalsByDay.js';
import { earliest, withGapsBefore } from './daily.js';

/** Bugs that are not cancelled, spelt as their partial indexes spell it. */
const keptBugs = (db) => db.selectFrom('items').where(sql`cancelled = 0 and type = 'bug'`);

/** A project needs nothing connected for a bug to be filed, so its bugs count from its creation. */
export async function bugsWatchedSince({ db }, projectIds) {
  const { createdAt } = await db
    .selectFrom('projects')
    .select(({ fn }) => fn.min('createdAt').as('createdAt'))
    .where('id', 'in', projectIds)
    .executeTakeFirstOrThrow();
  return createdAt ?? Infinity;
}

/** By day: bugs `opened` and `closed`, and in `resolveTime` how long the closed ones took in all. */
export async function bugsByDay({ db }, projectIds, days) {
  const bugs = keptBugs(db).where('projectId', 'in', projectIds);
  const [opened, closed, resolveTime, first] = await Promise.all([
    totalsByDay(db, days, bugs, 'createdAt', sql`count(*)`),
    totalsByDay(db, days, bugs, 'resolvedAt', sql`count(*)`),
    totalsByDay(db, days, bugs, 'resolvedAt', sql`sum("resolvedAt" - "createdAt")`),
    earliest(db, projectIds, keptBugs(db), 'createdAt'),
  ]);
  return {
    opened: withGapsBefore(first, days, opened),
    closed: withGapsBefore(first, days, closed),
    resolveTime,
  };
}
