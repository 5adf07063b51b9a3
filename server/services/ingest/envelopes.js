import { Refusal } from '../../core/errors.js';
import { pace } from '../../core/pacing.js';
import { readCheckIn } from '../../sources/checkIn.js';
import { readItem } from '../../sources/sentry/envelope.js';
import { HEALTH_READERS } from '../../sources/sentry/health.js';
import { firstText } from '../../sources/values.js';
import { applyCheckIn } from '../monitors/checkIns.js';
import { transactAsSender } from './keys.js';

export const isUsedItem = (type) =>
  type === 'event' || type === 'check_in' || HEALTH_READERS.has(type);

async function acceptEvent(ctx, sender, item, header) {
  ctx.ingest.admit(sender);
  const event = await ctx.ingest.prepare(sender, {
    source: 'sentry',
    bytes: item.payload,
    header,
    receivedAt: ctx.clock.now(),
  });
  await ctx.ingest.submit(sender, event);
  return event.eventId;
}

async function acceptHealth(ctx, sender, item) {
  const isSession = item.type.startsWith('session');
  ctx.ingest.admit(sender, 1, isSession ? 'session' : 'span');
  const samples = await pace(() => HEALTH_READERS.get(item.type)(readItem(item), ctx.clock.now()));
  await ctx.ingest.submitHealth(sender, samples);
}

/** One that cannot be used is counted and skipped. */
async function acceptCheckIn(ctx, sender, item) {
  ctx.ingest.admit(sender, 1, 'check-in');
  const checkIn = await pace(() => readCheckIn(readItem(item)));
  if (!checkIn) {
    ctx.ingest.countRefusal(sender.projectId, { code: 'invalid' });
    return;
  }
  await transactAsSender(ctx, sender, (tx, project) => applyCheckIn(tx, project, checkIn));
}

/** Starts on every item that Watchpost has a use for. Check-ins take turns, as their order matters. */
function startItems(ctx, sender, { header, items }) {
  const started = [];
  let lastCheckIn;
  for (const item of items) {
    const start = (work) => started.push({ type: item.type, work });
    if (item.type === 'event') start(acceptEvent(ctx, sender, item, header));
    else if (HEALTH_READERS.has(item.type)) start(acceptHealth(ctx, sender, item));
    else if (item.type === 'check_in') {
      lastCheckIn = Promise.allSettled([lastCheckIn]).then(() => acceptCheckIn(ctx, sender, item));
      start(lastCheckIn);
    }
  }
  return started;
}

/**
 * Takes each item of a Sentry envelope by itself, so that a bad one does not cost the others.
 * Resolves to the event's `id`, the items `refused` as `{type, refusal}`, and a `failure` if the
 * envelope as a whole has failed: all of its errors were refused, or all of it was.
 */
export async function acceptEnvelope(ctx, sender, envelope) {
  const started = startItems(ctx, sender, envelope);
  // With nothing to write, this still checks that the key holds.
  if (started.length === 0) await ctx.ingest.submitHealth(sender, []);
  const settled = await Promise.allSettled(started.map(({ work }) => work));
  const outcomes = settled.map(({ value, reason }, index) => {
    if (reason && !(reason instanceof Refusal)) throw reason;
    return { type: started[index].type, id: value, refusal: reason };
  });

  const refused = outcomes.filter(({ refusal }) => refusal);
  for (const { type, refusal } of refused)
    ctx.ingest.countRefusal(sender.projectId, refusal, { isOnlyFigures: HEALTH_READERS.has(type) });

  const errors = outcomes.filter(({ type }) => type === 'event');
  const deciding = errors.length > 0 ? errors : outcomes;
  return {
    id: firstText(envelope.header.event_id, errors[0]?.id),
    refused,
    failure: deciding.every(({ refusal }) => refusal) ? deciding[0]?.refusal : undefined,
  };
}
