import { withEnteredValues, worstOfProjects } from '../../../rules/insights.js';
import { crashFreeByDay, p95ByDay } from '../health/series.js';
import { enteredPoints } from './enteredPoints.js';
import { uptimeByDay } from './uptime.js';

const MEASURED_BY = { crash_free_rate: crashFreeByDay, p95_ms: p95ByDay, uptime_pct: uptimeByDay };

/** By project, the values that were typed or posted, as a map from day to value. */
async function enteredValues(ctx, name, projectIds, days) {
  const points = await enteredPoints(ctx, projectIds, days, (rows) =>
    rows.where('series', '=', name),
  );
  const byProject = new Map(points.map(({ projectId }) => [projectId, new Map()]));
  for (const { projectId, day, value } of points) byProject.get(projectId).set(day, value);
  return byProject;
}

/**
 * A known metric as `{points, overall}`. Projects that have only measurements are pooled exactly.
 * An entered value has no counts behind it to pool, so its project stands apart.
 */
export async function metricByDay(ctx, name, projectIds, days) {
  const measure = (ids) => MEASURED_BY[name](ctx, ids, days);
  const entered = await enteredValues(ctx, name, projectIds, days);
  const pooledIds = projectIds.filter((id) => !entered.has(id));
  const parts = await Promise.all([
    ...(pooledIds.length > 0 ? [measure(pooledIds)] : []),
    ...[...entered].map(async ([projectId, values]) =>
      withEnteredValues(
        name,
        await measure([projectId]),
        days.map(({ day }) => values.get(day) ?? null),
      ),
    ),
  ]);
  return worstOfProjects(name, parts, days.length);
}
