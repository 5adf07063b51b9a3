import * as z from 'zod';
import { id } from './fields.js';

/** One transaction moves all of their events, and incoming events wait for it. */
export const MAX_MERGED = 100;

export const alertMerge = z.object({
  ids: z
    .array(id('Each of ids'), 'ids must be a list of the alerts to merge into this one')
    .min(1, 'ids must name at least one alert')
    .max(MAX_MERGED, `At most ${MAX_MERGED} alerts can be merged into another at once`),
});

export const alertSplit = z.object({ partId: id('partId') });

const differ = (alerts, field) => new Set(alerts.map((alert) => alert[field])).size > 1;

/** Why these alerts cannot become one, as `{message, isClash}`, or undefined if they can. */
export function obstacleToMerging(alerts) {
  if (differ(alerts, 'projectId')) return { message: 'Only alerts of one project can be merged' };
  if (differ(alerts, 'environment'))
    return { message: 'Only alerts of one environment can be merged' };
  if (alerts.filter((alert) => alert.linkedItemId).length <= 1) return undefined;
  const message = 'More than one of these alerts has a bug, and a merged alert can have only one';
  return { message, isClash: true };
}
