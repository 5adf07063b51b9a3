import { sql } from 'kysely';
import { total, uptimePercent } from '../monitors/series.js';
import { daysTable } from './daily.js';

/** The share of watched time for which the projects' monitors were up, as `{points, overall}`. */
export async function uptimeByDay({ db }, projectIds, days) {
  const totals = await db
    .selectFrom(daysTable(days))
    // A left join keeps days with no rows, and makes each day one range of the index.
    .leftJoin('project_uptime', (join) =>
      join
        .on('projectId', 'in', projectIds)
        .onRef('quarter', '>=', 'days.dayStart')
        .onRef('quarter', '<', 'days.dayEnd'),
    )
    .select([sql`sum(up)`.as('up'), sql`sum(watched)`.as('watched')])
    .groupBy('days.position')
    .orderBy('days.position')
    .execute();
  return {
    points: totals.map((day) => uptimePercent(total([day]))),
    overall: uptimePercent(total(totals)),
  };
}
