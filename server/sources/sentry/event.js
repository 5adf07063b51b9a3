import { asText, tagPairs } from '../repair.js';
import { asRecord, firstText, isRecord } from '../values.js';
import { readExceptions, valuesOf } from './exceptions.js';
import { readWording } from './wording.js';

// Spellings that Sentry reads beside the usual ones. The numbers are Python's logging levels.
const LEVELS = new Map([
  ['log', 'info'],
  ['10', 'debug'],
  ['20', 'info'],
  ['30', 'warning'],
  ['40', 'error'],
  ['50', 'fatal'],
]);

// What the Raven clients call these fields.
const OLD_NAMES = Object.entries({
  exception: 'sentry.interfaces.Exception',
  logentry: 'sentry.interfaces.Message',
  stacktrace: 'sentry.interfaces.Stacktrace',
  request: 'sentry.interfaces.Http',
  user: 'sentry.interfaces.User',
});

function withCurrentNames(event) {
  const old = OLD_NAMES.filter(([, oldName]) => oldName in event);
  if (old.length === 0) return event;
  return { ...Object.fromEntries(old.map(([name, oldName]) => [name, event[oldName]])), ...event };
}

/** `{{auto}}` asks the server to note the sender's address, which Watchpost does not do. */
function readUser(user) {
  const { id, email, username, ip_address: ip } = asRecord(user);
  return { id, email, username, ip: ip === '{{auto}}' ? null : ip };
}

function describeContext(context) {
  const { name, version } = asRecord(context);
  return firstText(name) && `${name} ${asText(version)}`;
}

/** What Sentry shows as tags. The sender's own come last, and so win. */
function readTags(event, handled) {
  const { runtime, os, browser } = asRecord(event.contexts);
  return [
    ['server_name', event.server_name],
    ['transaction', event.transaction],
    ['logger', event.logger],
    ['dist', event.dist],
    ['handled', handled],
    ['runtime', describeContext(runtime)],
    ['os', describeContext(os)],
    ['browser', describeContext(browser)],
    ...tagPairs(event.tags),
  ];
}

const fromPairs = (value) =>
  Array.isArray(value)
    ? Object.fromEntries(value.filter((pair) => Array.isArray(pair) && typeof pair[0] === 'string'))
    : value;

/** Cookies are left behind: every one of them would be scrubbed. */
const readRequest = (request) =>
  isRecord(request) && {
    method: request.method,
    url: request.url,
    headers: fromPairs(request.headers),
    query: fromPairs(request.query_string),
    data: request.data,
  };

/** Fills in the variables, such as `{{ transaction }}`, that Sentry allows in a fingerprint. */
function readFingerprint(event, { type, value, frames = [] }, message) {
  if (!Array.isArray(event.fingerprint)) return event.fingerprint;
  const top = frames.find((frame) => frame.inApp) ?? frames[0];
  const variables = new Map([
    ['type', type],
    ['error.type', type],
    ['value', value],
    ['error.value', value],
    ['function', top?.function],
    ['stack.function', top?.function],
    ['message', message],
    ['transaction', event.transaction],
    ['level', event.level],
    ['logger', event.logger],
    ...tagPairs(event.tags).map(([key, tag]) => [`tags.${asText(key)}`, tag]),
  ]);
  return event.fingerprint.map((part) => {
    const name = typeof part === 'string' && /^\{\{ ?([\w.-]+) ?\}\}$/.exec(part)?.[1];
    const filling = variables.get(name);
    // Each only once, so that a fingerprint cannot outgrow its event.
    variables.delete(name);
    return filling ?? part;
  });
}

/** Reads a Sentry error event as a draft event. */
export function readSentryEvent(sent, envelopeHeader = {}) {
  const event = withCurrentNames(sent);
  const { exceptions, mechanism } = readExceptions(event);
  const thrown = exceptions[0] ?? {};
  const { title, message, template } = readWording(event, thrown, mechanism);
  return {
    eventId: firstText(event.event_id, envelopeHeader.event_id),
    title,
    message,
    template,
    errorCode: mechanism.meta?.ns_error?.code,
    severity: LEVELS.get(asText(event.level).toLowerCase()) ?? event.level,
    fingerprint: readFingerprint(event, thrown, title),
    environment: event.environment,
    release: event.release,
    timestamp: event.timestamp,
    tags: readTags(event, mechanism.handled),
    exceptions,
    breadcrumbs: event.breadcrumbs && valuesOf(event.breadcrumbs),
    request: readRequest(event.request),
    user: readUser(event.user),
    payload: { extra: event.extra, contexts: event.contexts, sdk: describeContext(event.sdk) },
  };
}
