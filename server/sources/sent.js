import { prepareEvent } from './event.js';
import { readJsonEvent } from './json.js';
import { readItem } from './sentry/envelope.js';
import { readSentryEvent } from './sentry/event.js';

const READERS = {
  api(bytes, { idempotencyKey }) {
    const draft = readJsonEvent(bytes);
    draft.eventId ??= idempotencyKey;
    return draft;
  },
  sentry: (payload, { header }) => readSentryEvent(readItem({ type: 'event', payload }), header),
};

/** From `{source, bytes, receivedAt}`, and what that source's reader needs, to what ingest stores. */
export function prepareSent(sent) {
  const { buffer, byteOffset, length } = sent.bytes;
  const draft = READERS[sent.source](Buffer.from(buffer, byteOffset, length), sent);
  const event = prepareEvent(draft, sent);
  if (!draft.isRecovery) return event;
  // A script may give its failure and its recovery the same id.
  const eventId = event.eventId && `resolved:${event.eventId}`;
  return { ...event, eventId, isRecovery: true, basis: null };
}
