import { formatCount, formatDuration, formatMeasure } from '../utils/format';

// Rounded down, so that a day with a crash or an outage never reads 100%.
const formatRate = (percent) => formatMeasure(Math.floor(percent * 100 + 1e-9) / 100, '%');

/** Whole milliseconds, or two digits of a time that those would round away. */
const formatMs = (ms) => formatMeasure(ms < 10 ? Number(ms.toPrecision(2)) : Math.round(ms), 'ms');

/** A rate lives near 100, where an axis from zero would show a flat line. */
const nearFull = (values) => ({ min: Math.floor(Math.min(99, ...values)), max: 100, nice: true });

/** How each figure of Insights reads, and which way is `better`. */
export const FIGURES = {
  errors: { label: 'Errors', tone: 'rose', better: 'down', format: formatCount, perDay: true },
  crashFreeRate: { label: 'Crash-free', tone: 'green', better: 'up', format: formatRate },
  uptime: { label: 'Uptime', tone: 'green', better: 'up', format: formatRate },
  p95Ms: { label: 'p95', tone: 'sky', better: 'down', format: formatMs },
  resolveTimeMs: { label: 'Mean time', tone: 'violet', better: 'down', format: formatDuration },
  bugsOpened: { label: 'Opened', tone: 'amber', better: 'down', format: formatCount },
  bugsClosed: { label: 'Closed', tone: 'green', better: 'up', format: formatCount },
};

/**
 * The charts in their order. `source` says what fills one. An `adding` one draws running totals,
 * and an `optional` one hides while it is empty.
 */
export const CHARTS = [
  {
    title: 'Error frequency',
    figures: ['errors'],
    marksDeploys: true,
    bars: true,
    source: 'Every event that a project sends counts here.',
  },
  {
    title: 'Crash-free rate',
    figures: ['crashFreeRate'],
    marksDeploys: true,
    range: nearFull,
    source: 'It comes from the sessions of a Sentry SDK, or from values that you add.',
  },
  {
    title: 'p95 response time',
    figures: ['p95Ms'],
    marksDeploys: true,
    source: 'It comes from the traces of a Sentry SDK, or from values that you add.',
  },
  {
    title: 'Mean time to resolve',
    figures: ['resolveTimeMs'],
    bars: true,
    timeAxis: true,
    range: (durations) => ({ min: 0, max: Math.max(1, ...durations), nice: true }),
    source: 'A day counts once a bug is done on it.',
  },
  {
    title: 'Bugs opened against closed',
    figures: ['bugsOpened', 'bugsClosed'],
    adding: true,
    source: 'Days count from the first bug.',
  },
  {
    title: 'Uptime',
    figures: ['uptime'],
    range: nearFull,
    optional: true,
    source: 'It comes from monitors, or from values that you add.',
  },
];
