import { knownValues } from './insights.js';
import { median } from './numbers.js';
import { severityRank } from './severity.js';

export const SPARKLINE_DAYS = 7;

/** How many whole days before today make up a project's usual day. */
export const USUAL_DAYS = 14;

// Three errors on a day that usually has one are no news.
const SURGE = { times: 2, atLeast: 10 };

/** The middle day, so that one storm does not raise what counts as usual. Null on a first day. */
export const usualDay = (daysBefore) => median(knownValues(daysBefore));

export const isSurging = ({ errorsToday, usualErrors }) =>
  usualErrors !== null && errorsToday >= Math.max(SURGE.atLeast, SURGE.times * usualErrors);

const WORSE_BY = [
  (health) => Number(health.monitorsDown > 0),
  (health) => severityRank(health.worstSeverity),
  (health) => Number(isSurging(health)),
  (health) => health.errorsToday,
];

export const worstProjectFirst = (a, b) =>
  WORSE_BY.map((measure) => measure(b) - measure(a)).find((difference) => difference !== 0) ?? 0;
