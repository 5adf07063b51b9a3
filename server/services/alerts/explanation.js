import { countBy, uniq } from 'es-toolkit/array';
import * as z from 'zod';
import { maskNumbers } from '../../sources/grouping/firstVersion.js';
import { SHOWN_MASK } from '../../sources/grouping/mask.js';
import { placeOf } from '../../sources/grouping/place.js';
import { time } from '../views.js';
import { listEvents } from './events.js';
import { partsOf } from './parts.js';
import { readAlert } from './records.js';
import { VARIES } from './variants.js';

// Each one is unpacked on the main thread, so the sample stays small.
const SAMPLED_EVENTS = 100;
const SHOWN_VARIANTS = 5;
const SHOWN_PARTS = 200;

export const explanationView = z.object({
  by: z.enum(['fingerprint', 'message', 'variants', 'address']),
  pattern: z.string().optional(),
  type: z.string().optional(),
  frames: z.array(z.string()).optional(),
  variants: z.array(z.string()).optional(),
  address: z.string().optional(),
  places: z.array(z.object({ place: z.string(), count: z.number() })).optional(),
  parts: z.array(
    z.object({
      id: z.string(),
      title: z.string(),
      eventCount: z.number(),
      mergedAt: time,
      splitAt: time.nullable(),
      canSplit: z.boolean(),
    }),
  ),
});

const latestEvents = async (ctx, { id }, limit) => (await listEvents(ctx, id, { limit })).data;

function placesAmong(events) {
  const places = events.map((event) => event.tags.transaction ?? placeOf(event).frames[0]?.trim());
  return Object.entries(countBy(places.filter(Boolean), String))
    .map(([place, count]) => ({ place, count }))
    .sort((a, b) => b.count - a.count || a.place.localeCompare(b.place));
}

/** Alerts that were opened before their basis was kept. */
async function explainFirstVersion(ctx, alert) {
  const [event] = await latestEvents(ctx, alert, 1);
  const { type, frames } = event ? placeOf(event) : {};
  const pattern = maskNumbers(alert.message).replaceAll('#', SHOWN_MASK);
  return { by: 'message', pattern, type, frames };
}

async function explainFingerprint(ctx, alert) {
  if (alert.fingerprintVersion === 0) return { by: 'fingerprint' };
  const origin = await ctx.db
    .selectFrom('alert_origins')
    .select('basis')
    .where('id', '=', alert.id)
    .executeTakeFirst();
  if (!origin) return explainFirstVersion(ctx, alert);
  const basis = JSON.parse(origin.basis);
  if (!basis.address && !basis.pattern.includes(VARIES)) return { by: 'message', ...basis };
  const events = await latestEvents(ctx, alert, SAMPLED_EVENTS);
  if (basis.address) return { by: 'address', ...basis, places: placesAmong(events) };
  const variants = uniq(events.map(({ title }) => title)).slice(0, SHOWN_VARIANTS);
  return { by: 'variants', ...basis, variants };
}

/** Why an alert's events are together: what its fingerprint rests on, and what was merged into it. */
export async function explainGrouping(ctx, id) {
  const alert = await readAlert(ctx, id);
  const [explanation, parts] = await Promise.all([
    explainFingerprint(ctx, alert),
    partsOf(ctx.db, alert).orderBy('mergedAt', 'desc').orderBy('id').limit(SHOWN_PARTS).execute(),
  ]);
  return {
    ...explanation,
    parts: parts.map((part) => ({ ...part, canSplit: Boolean(part.hasKeys) })),
  };
}
