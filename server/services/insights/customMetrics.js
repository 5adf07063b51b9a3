import { groupBy, sortBy } from 'es-toolkit/array';
import { knownValues } from '../../../rules/insights.js';
import { enteredPoints } from './enteredPoints.js';

const MAX_CHARTED = 12;

function chartOf(entered, days) {
  const values = new Map(entered.map(({ day, value }) => [day, value]));
  const points = days.map(({ day }) => values.get(day) ?? null);
  const { projectId, customName: label, unit } = entered.at(-1);
  return { projectId, label, unit, points, value: knownValues(points).at(-1) };
}

/**
 * The custom metrics with the most values, each with its latest as `value`. Nobody has said whether
 * their values add up or average, so projects and units are never combined.
 */
export async function customMetrics(ctx, projectIds, days) {
  const isCustom = (rows) => rows.where('name', '=', 'custom');
  const grouped = groupBy(
    await enteredPoints(ctx, projectIds, days, isCustom),
    ({ series, projectId, unit }) => JSON.stringify([series, projectId, unit]),
  );
  return sortBy(Object.keys(grouped), [(key) => -grouped[key].length, (key) => key])
    .slice(0, MAX_CHARTED)
    .sort()
    .map((key) => chartOf(grouped[key], days));
}
