import { sql } from 'kysely';
import { total, uptimePercent } from '../monitors/series.js';
import { totalsByDay } from './daily.js';

/** The share of watched time for which the projects' monitors were up, as `{points, overall}`. */
export async function uptimeByDay({ db }, projectIds, days) {
  const quarters = db.selectFrom('project_uptime').where('projectId', 'in', projectIds);
  const [up, watched] = await Promise.all(
    [sql`sum(up)`, sql`sum(watched)`].map((sum) => totalsByDay(db, days, quarters, 'quarter', sum)),
  );
  const totals = days.map((_, day) => ({ up: up[day], watched: watched[day] }));
  return { points: totals.map(uptimePercent), overall: uptimePercent(total(totals)) };
}
