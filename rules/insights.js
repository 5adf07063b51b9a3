import { sum } from 'es-toolkit/math/sum';
import * as z from 'zod';
import { clearable, id } from './fields.js';
import { mean } from './numbers.js';

export const PERIODS = [7, 30, 90];
export const MIN_CHART_DAYS = 3;
const RISK_AREAS_LISTED = 5;

export const periodDays = z.preprocess(
  (given) => (typeof given === 'string' ? Number(given) : given),
  z.literal(PERIODS, 'periodDays must be 7, 30 or 90'),
);

export const newReport = z.object({
  id: id().optional(),
  periodDays,
  projectId: clearable(id('projectId')),
});

// A series has one value a day, oldest first. Null is a day with no data, which is not a zero.

export const knownValues = (series) => series.filter((value) => value !== null);

export const totalOf = (series) => sum(knownValues(series));

export const hasEnoughDays = (series) => knownValues(series).length >= MIN_CHART_DAYS;

/** Each day's value with those of all the days before it. */
export const runningTotals = (series) =>
  series.map((value, day) => (value === null ? null : totalOf(series.slice(0, day + 1))));

/** Adds series day by day. A day is a gap only if it is one in all of them. */
export const addSeries = (allSeries, length) =>
  Array.from({ length }, (_, day) => {
    const values = knownValues(allSeries.map((series) => series[day]));
    return values.length > 0 ? sum(values) : null;
  });

/** The change in percent, "new" for a rise from zero, or null when either side is unknown. */
export function trendOf(value, before) {
  if (value === null || before === null) return null;
  if (before === 0) return value === 0 ? 0 : 'new';
  return ((value - before) / before) * 100;
}

/** `time` is the sum of resolvedAt − createdAt over `count` bugs. */
export const meanTimeToResolve = (time, count) => (count > 0 ? time / count : null);

export const riskScore = ({ openBugs, reopenedAlerts, newBugs }) =>
  openBugs * 2 + reopenedAlerts * 3 + newBugs;

/** The areas with the highest scores. Equal scores go by name, so that the order holds still. */
export const topRiskAreas = (areas) =>
  areas
    .map((area) => ({ ...area, score: riskScore(area) }))
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score || a.label.localeCompare(b.label, 'en'))
    .slice(0, RISK_AREAS_LISTED);

/**
 * How finished figures combine when the counts behind them are unknown: `ofDays` over a period,
 * and `worst` across projects. A percentile is never averaged, so it takes its worst day,
 * which the period's true percentile cannot exceed.
 */
const COMBINING = {
  crash_free_rate: { ofDays: mean, worst: Math.min },
  uptime_pct: { ofDays: mean, worst: Math.min },
  p95_ms: { ofDays: (values) => Math.max(...values), worst: Math.max },
};

/** A project's measured series with the `entered` one laid over it, as `{points, overall}`. */
export function withEnteredValues(name, measured, entered) {
  const points = entered.map((value, day) => value ?? measured.points[day]);
  return { points, overall: COMBINING[name].ofDays(knownValues(points)) };
}

/** One `{points, overall}` from those of several projects. */
export function worstOfProjects(name, parts, length) {
  function worst(valueOf) {
    const values = knownValues(parts.map(valueOf));
    return values.length > 0 ? COMBINING[name].worst(...values) : null;
  }
  return {
    points: Array.from({ length }, (_, day) => worst((part) => part.points[day])),
    overall: worst((part) => part.overall),
  };
}
