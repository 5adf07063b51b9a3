import * as z from 'zod';
import { choice, line, paragraph } from './fields.js';
import { LENGTHS } from './limits.js';
import { SECOND } from './time.js';

export const AI_TIMEOUT = 15 * SECOND;
export const AI_UNAVAILABLE = 'AI unavailable, fill in manually';

// With the longest text, this fits the 4,096 tokens of context that small models start with.
export const MAX_OFFERED_LABELS = 200;

export const draftRequest = z.object({
  kind: choice('kind', ['item', 'alert', 'metric']).default('item'),
  text: paragraph('The description', { min: 1, max: 4000 }),
  labels: z
    .array(line('A label', LENGTHS.label), 'labels must be a list')
    .max(MAX_OFFERED_LABELS, `Send at most ${MAX_OFFERED_LABELS} labels`)
    .default([]),
});
