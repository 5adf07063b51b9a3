import { percentilesOf } from './histogram.js';

async function readDays({ db }, projectIds, days, columns) {
  if (projectIds.length === 0) return [];
  return db
    .selectFrom('health_days')
    .select(['day', ...columns])
    .where('projectId', 'in', projectIds)
    .where('day', '>=', days[0].day)
    .where('day', '<=', days.at(-1).day)
    .execute();
}

function groupByDay(rows, days) {
  const byDay = new Map(days.map(({ day }) => [day, []]));
  for (const row of rows) byDay.get(row.day).push(row);
  return [...byDay.values()];
}

// Each figure is worked out from all the rows that it covers, so that none is an average.

function crashFreePercent(rows) {
  let sessions = 0;
  let crashes = 0;
  for (const row of rows) {
    // A crash whose session's start never arrived was a session all the same.
    sessions += Math.max(row.sessions, row.crashes);
    crashes += row.crashes;
  }
  return sessions > 0 ? (100 * (sessions - crashes)) / sessions : null;
}

/** The percentage of sessions that did not crash, as `{points, overall}`. */
export async function crashFreeByDay(ctx, projectIds, days) {
  const rows = await readDays(ctx, projectIds, days, ['sessions', 'crashes']);
  return { points: groupByDay(rows, days).map(crashFreePercent), overall: crashFreePercent(rows) };
}

/** The 95th percentile of response times in milliseconds, as `{points, overall}`. */
export async function p95ByDay(ctx, projectIds, days) {
  const rows = await readDays(ctx, projectIds, days, ['durations']);
  const histograms = groupByDay(rows, days).map((day) => day.map(({ durations }) => durations));
  return percentilesOf(histograms, 95);
}
