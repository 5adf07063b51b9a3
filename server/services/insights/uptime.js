import { total, uptimePercent } from '../monitors/series.js';
import { quartersByDay } from './daily.js';

const TABLES = { quarters: 'project_uptime', blocks: 'uptime_tallies' };

/** The share of watched time for which the projects' monitors were up, as `{points, overall}`. */
export async function uptimeByDay(ctx, projectIds, days) {
  const [up, watched] = await Promise.all(
    ['up', 'watched'].map((column) => quartersByDay(ctx, { ...TABLES, column }, projectIds, days)),
  );
  const totals = days.map((_, day) => ({ up: up[day], watched: watched[day] }));
  return { points: totals.map(uptimePercent), overall: uptimePercent(total(totals)) };
}
