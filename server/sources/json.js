import { invalid } from '../core/errors.js';
import { remembering } from './remembering.js';
import { readUser } from './user.js';
import { isBlank, isRecord, parseJson } from './values.js';

const FIELDS = new Map([
  ...['message', 'title', 'severity', 'fingerprint', 'environment', 'stack', 'release']
    .concat('timestamp', 'eventId', 'tags', 'user', 'payload')
    .map((field) => [field.toLowerCase(), field]),
  ['level', 'severity'],
  ['env', 'environment'],
  ['stacktrace', 'stack'],
]);

/** `Message` and `event_id` are what other languages make of these names. */
const fieldOf = remembering((key) => FIELDS.get(key.toLowerCase().replace(/[\s_-]/g, '')) ?? null);

function withExtras(payload, extras) {
  if (extras.length === 0) return payload;
  const given = isRecord(payload) ? payload : { value: payload ?? undefined };
  return { ...Object.fromEntries(extras), ...given };
}

const isListOfLines = (value) =>
  Array.isArray(value) && value.every((line) => typeof line === 'string');

/** Any other `status`, such as 500, belongs to the payload. */
const saysResolved = ([key, value]) =>
  /^status$/i.test(key) && typeof value === 'string' && /^\s*resolved\s*$/i.test(value);

/** Reads the body of `POST /ingest` as a draft event. Unknown fields join its payload. */
export function readJsonEvent(bytes) {
  const body = parseJson(bytes);
  if (!isRecord(body)) {
    throw invalid(
      'The body must be one JSON object in UTF-8, such as {"message": "Payment failed"}',
    );
  }
  const draft = {};
  const extras = [];
  for (const key of Object.keys(body)) {
    const field = fieldOf(key);
    const isOutranked = field && key !== field && !isBlank(draft[field] ?? body[field]);
    if (!field || isOutranked) extras.push([key, body[key]]);
    else if (!isBlank(body[key])) draft[field] = body[key];
  }
  if (isListOfLines(draft.stack)) draft.stack = draft.stack.join('\n');
  draft.isRecovery = extras.some(saysResolved);
  if ([draft.message, draft.title, draft.stack].every(isBlank)) {
    if (!draft.isRecovery) throw invalid('An event needs a "message"');
    if (isBlank(draft.fingerprint))
      throw invalid('A recovery needs the "fingerprint" or the "message" of its failure');
  }
  draft.user = readUser(draft.user);
  draft.payload = withExtras(draft.payload, extras);
  return draft;
}
