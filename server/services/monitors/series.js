import { sql } from 'kysely';

/** Rounded down, so that any downtime keeps it under 100. Null when nothing was watched. */
export const uptimePercent = ({ up, watched }) =>
  watched > 0 ? Math.floor((up / watched) * 100_000) / 1000 : null;

export const total = (totals) => ({
  up: totals.reduce((sum, { up }) => sum + Number(up), 0),
  watched: totals.reduce((sum, { watched }) => sum + Number(watched), 0),
});

/** The share of watched time for which the projects' monitors were up, on each of `days`. */
export async function uptimeByDay({ db }, projectIds, days) {
  if (projectIds.length === 0) return { points: days.map(() => null), overall: null };
  const quarters = await db
    .selectFrom('project_uptime')
    .select(['quarter', sql`sum(up)`.as('up'), sql`sum(watched)`.as('watched')])
    .where('projectId', 'in', projectIds)
    .where('quarter', '>=', days[0].start)
    .where('quarter', '<', days.at(-1).end)
    .groupBy('quarter')
    .execute();
  const byDay = days.map(() => []);
  for (const row of quarters) byDay[days.findIndex(({ end }) => row.quarter < end)].push(row);
  return {
    points: byDay.map((rows) => uptimePercent(total(rows))),
    overall: uptimePercent(total(quarters)),
  };
}

/** `{projectId, total, down}` for each project, counting monitors that are not paused. */
export async function monitorHealth({ db }, projectIds) {
  if (projectIds.length === 0) return [];
  const monitors = await db
    .selectFrom('monitors')
    .select(['projectId', 'state'])
    .where('projectId', 'in', projectIds)
    .where('paused', '=', 0)
    .execute();
  return projectIds.map((projectId) => {
    const own = monitors.filter((monitor) => monitor.projectId === projectId);
    const down = own.filter(({ state }) => state === 'down').length;
    return { projectId, total: own.length, down };
  });
}
