import { mapValues } from 'es-toolkit/object';
import { INGEST } from '../../rules/limits.js';
import { cut } from '../../rules/text.js';
import { readDebugId } from './maps/keys.js';
import { remembering } from './remembering.js';
import { asText, cleanData, cleanLine, cleanText, makeStorable } from './repair.js';
import { isSecretParameter } from './scrub/links.js';
import { FILTERED, scrubCode } from './scrub/text.js';
import { isRecord, readTime, recordsIn } from './values.js';

// The structured parts of an event, each repaired into the shape that the app renders.

// An event has many frames and breadcrumbs, so what they lack is stored as nothing at all.
const NO_FRAME = {
  function: null,
  file: null,
  line: null,
  column: null,
  inApp: false,
  code: null,
  before: [],
  after: [],
};
const NO_BREADCRUMB = { category: null, level: null, message: null, data: null };

const shortLine = (value) => cleanLine(value, INGEST.lineLength);
const rememberedLine = remembering(shortLine);
/** For what comes again in event after event, such as a frame's file. */
const usualLine = (value) => (typeof value === 'string' ? rememberedLine(value) : shortLine(value));
const codeLine = (value) => makeStorable(cut(scrubCode(asText(value)), INGEST.lineLength));
const codeLines = (lines, start, end) =>
  Array.isArray(lines) ? lines.slice(start, end).map(codeLine) : undefined;

function position(value) {
  const number = typeof value === 'string' ? Number(value) : value;
  return Number.isSafeInteger(number) && number > 0 ? number : undefined;
}

export const cleanFrame = (frame) => ({
  function: usualLine(frame.function),
  file: usualLine(frame.file),
  line: position(frame.line),
  column: position(frame.column),
  // What a source map is found by, and whether one knew the frame.
  url: usualLine(frame.url) ?? undefined,
  debugId: readDebugId(frame.debugId),
  mapped: typeof frame.mapped === 'boolean' ? frame.mapped : undefined,
  inApp: frame.inApp === true || undefined,
  code: typeof frame.code === 'string' ? codeLine(frame.code) : undefined,
  before: codeLines(frame.before, -INGEST.contextLines),
  after: codeLines(frame.after, 0, INGEST.contextLines),
});

function cleanFrames(given) {
  const frames = recordsIn(given);
  if (frames.length <= INGEST.frames) return frames.map(cleanFrame);
  const kept = frames.slice(0, INGEST.frames - 1);
  return [...kept, { function: `… ${frames.length - kept.length} more frames` }].map(cleanFrame);
}

export const cleanExceptions = (exceptions) =>
  recordsIn(exceptions)
    .slice(0, INGEST.exceptions)
    .map(({ type, value, frames }) => ({
      type: shortLine(type),
      value: cleanText(value, INGEST.messageLength),
      frames: cleanFrames(frames),
    }));

export const cleanBreadcrumbs = (breadcrumbs) =>
  recordsIn(breadcrumbs)
    .slice(-INGEST.breadcrumbs)
    .map(({ timestamp, category, level, message, data }) => ({
      timestamp: readTime(timestamp),
      category: usualLine(category) ?? undefined,
      level: usualLine(level) ?? undefined,
      message: cleanText(message, INGEST.messageLength) ?? undefined,
      data: isRecord(data) ? cleanData(data, INGEST.breadcrumbValues) : undefined,
    }));

function withDefaults(defaults, record) {
  const full = { ...defaults, ...record };
  for (const key in defaults) full[key] = record[key] ?? defaults[key];
  return full;
}

/** A stored exception or breadcrumb, with every field that the app may read. */
export const fullException = (exception) => ({
  ...exception,
  frames: exception.frames.map((frame) => withDefaults(NO_FRAME, frame)),
});

export const fullBreadcrumb = ({ timestamp, ...breadcrumb }) => ({
  timestamp: timestamp && new Date(timestamp).toISOString(),
  ...withDefaults(NO_BREADCRUMB, breadcrumb),
});

const unlessEmpty = (record) =>
  Object.values(record).some((value) => value !== null) ? record : null;

function cleanQuery(query) {
  if (!isRecord(query)) return cleanData(query);
  return mapValues(cleanData(query), (value, name) =>
    isSecretParameter(name, value) ? FILTERED : value,
  );
}

export function cleanRequest(request) {
  if (!isRecord(request)) return null;
  return unlessEmpty({
    method: shortLine(request.method),
    url: cleanLine(request.url, INGEST.urlLength),
    headers: isRecord(request.headers) ? cleanData(request.headers) : null,
    query: cleanQuery(request.query) || null,
    data: cleanData(request.data) ?? null,
  });
}

export function cleanUser(user) {
  if (!isRecord(user)) return null;
  const { id, email, username, ip, ...others } = user;
  return unlessEmpty({
    id: shortLine(id),
    email: shortLine(email),
    username: shortLine(username),
    ip: shortLine(ip),
    ...cleanData(others),
  });
}

/** Only web addresses, since a tap opens them. */
export const cleanLinks = (links) =>
  recordsIn(links)
    .slice(0, INGEST.links)
    .map(({ label, url }) => ({
      label: shortLine(label) ?? 'Source',
      url: cleanLine(url, INGEST.messageLength),
    }))
    .filter(({ url }) => /^https?:\/\//i.test(url));

export function cleanPayload(payload) {
  if (payload === undefined || payload === null || payload === '') return {};
  return cleanData(isRecord(payload) ? payload : { value: payload });
}
