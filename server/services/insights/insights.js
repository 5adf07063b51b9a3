import * as z from 'zod';
import { meanTimeToResolve, totalOf, trendOf } from '../../../rules/insights.js';
import { medianResponseTimes, responseTimesView } from '../alerts/responseTimes.js';
import { workspaceDays } from '../scope/calendar.js';
import { bugsByDay, firstBugs } from './bugs.js';
import { customMetrics } from './customMetrics.js';
import { eventsByDay, firstEvents } from './daily.js';
import { metricByDay } from './measures.js';
import { riskAreas } from './risk.js';
import { countedProjectIds } from './scope.js';

const value = z.number().nullable();

const figureView = z.object({
  points: z.array(value),
  value,
  previous: value,
  trend: z.union([value, z.literal('new')]),
});

export const insightsView = z.object({
  periodDays: z.number(),
  days: z.array(z.string()),
  errors: figureView,
  crashFreeRate: figureView,
  p95Ms: figureView,
  uptime: figureView,
  resolveTimeMs: figureView,
  bugsOpened: figureView,
  bugsClosed: figureView,
  customMetrics: z.array(
    z.object({
      projectId: z.string(),
      label: z.string(),
      unit: z.string().nullable(),
      points: z.array(value),
      value,
    }),
  ),
  responseTimes: responseTimesView,
  riskAreas: z.array(
    z.object({
      label: z.string(),
      score: z.number(),
      openBugs: z.number(),
      reopenedAlerts: z.number(),
      newBugs: z.number(),
    }),
  ),
});

const counted = (points) => ({ points, overall: totalOf(points) });

/** Every figure of one period, each as `{points, overall}`. Events and bugs are counted by `spans`. */
async function measurePeriod(ctx, projectIds, days, spans = days) {
  const [events, { opened, closed, resolveTime }, crashFreeRate, p95Ms, uptime] = await Promise.all(
    [
      eventsByDay(ctx, projectIds, spans),
      bugsByDay(ctx, projectIds, spans),
      metricByDay(ctx, 'crash_free_rate', projectIds, days),
      metricByDay(ctx, 'p95_ms', projectIds, days),
      metricByDay(ctx, 'uptime_pct', projectIds, days),
    ],
  );
  return {
    errors: counted(events),
    crashFreeRate,
    p95Ms,
    uptime,
    resolveTimeMs: {
      points: resolveTime.map((time, day) => meanTimeToResolve(time, closed[day])),
      overall: meanTimeToResolve(totalOf(resolveTime), totalOf(closed)),
    },
    bugsOpened: counted(opened),
    bugsClosed: counted(closed),
  };
}

/**
 * Since when each count has covered every project that adds to it. The days before are not zeros,
 * so a period that has any is no measure. Bugs need nothing connected, and count from the start.
 */
async function countedSince(ctx, projectIds) {
  const [events, bugs] = await Promise.all([
    firstEvents(ctx, projectIds),
    firstBugs(ctx, projectIds),
  ]);
  const latest = (times) => (times.length > 0 ? Math.max(...times) : Infinity);
  const bugsSince = latest(bugs.map(({ createdAt, time }) => Math.min(createdAt, time)));
  return {
    errors: latest(events.map(({ time }) => time)),
    bugsOpened: bugsSince,
    bugsClosed: bugsSince,
  };
}

export async function readInsights(ctx, workspaceId, { periodDays, projectId }) {
  const projectIds = await countedProjectIds(ctx, workspaceId, projectId);
  const bothPeriods = await workspaceDays(ctx, workspaceId, 2 * periodDays);
  const days = bothPeriods.slice(periodDays);
  const daysBefore = bothPeriods.slice(0, periodDays);
  const [current, before, since, custom, areas, responseTimes] = await Promise.all([
    measurePeriod(ctx, projectIds, days),
    // The period before is not drawn, so it is counted in one piece.
    measurePeriod(ctx, projectIds, daysBefore, [
      { start: daysBefore[0].start, end: days[0].start },
    ]),
    countedSince(ctx, projectIds),
    customMetrics(ctx, projectIds, days),
    riskAreas(ctx, projectIds, days[0].start),
    medianResponseTimes(ctx, projectIds, days[0].start),
  ]);
  const figures = Object.entries(current).map(([name, { points, overall }]) => {
    const previous = since[name] >= daysBefore[0].end ? null : before[name].overall;
    return [name, { points, value: overall, previous, trend: trendOf(overall, previous) }];
  });
  return {
    periodDays,
    days: days.map(({ day }) => day),
    ...Object.fromEntries(figures),
    customMetrics: custom,
    responseTimes,
    riskAreas: areas,
  };
}
