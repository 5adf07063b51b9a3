import { sumBy } from 'es-toolkit/math';

/** Rounded down, so that any downtime keeps it under 100. Null when nothing was watched. */
export const uptimePercent = ({ up, watched }) =>
  watched > 0 ? Math.floor((up / watched) * 100_000) / 1000 : null;

export const total = (totals) => ({
  up: sumBy(totals, ({ up }) => Number(up)),
  watched: sumBy(totals, ({ watched }) => Number(watched)),
});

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
