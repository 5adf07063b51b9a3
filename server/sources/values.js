// Senders put anything anywhere, so every reader takes its fields through these.

export const isRecord = (value) =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

export const asRecord = (value) => (isRecord(value) ? value : {});

export const recordsIn = (value) => (Array.isArray(value) ? value.filter(isRecord) : []);

export const isBlank = (value) =>
  value === undefined || value === null || (typeof value === 'string' && value.trim() === '');

/** The first of `values` that is text and not blank. */
export const firstText = (...values) =>
  values.find((value) => typeof value === 'string' && !isBlank(value));

const utf8 = new TextDecoder();
const STRING_OR_NON_NUMBER = /"[^"\\]*(?:\\[^][^"\\]*)*"?|-?Infinity|NaN/g;

/** Python writes a bare NaN, and a shell script leaves a stack's line breaks in its string. */
const mend = (token) =>
  token[0] === '"'
    ? token.replace(/[^ -\uffff]/g, (control) => JSON.stringify(control).slice(1, -1))
    : 'null';

function attempt(parse) {
  try {
    return parse();
  } catch {
    return undefined;
  }
}

/** The JSON value in some bytes, or undefined if there is none. */
export function parseJson(bytes) {
  const text = utf8.decode(bytes);
  return (
    attempt(() => JSON.parse(text)) ??
    attempt(() => JSON.parse(text.replace(STRING_OR_NON_NUMBER, mend)))
  );
}

const ISO_TIME =
  /^(\d{4})[-/](\d\d)[-/](\d\d)(?:[T ](\d\d:\d\d(?::\d\d)?)(?:[.,](\d+))?)? ?(?:Z|UTC|GMT|([+-]\d\d):?(\d\d)?(?: [a-z]+)?)?$/i;
// As most SDKs write the time of each breadcrumb.
const USUAL_TIME = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(?:\.\d+)?Z$/;
const MAIL_TIME = /^\w{3},? (\d\d? \w{3}|\w{3} \d\d?) \d{4} [\d:]+ (GMT|UTC|[+-]\d{4})/;
const YEAR_10000 = Date.UTC(10_000, 0);

/** Seconds, milliseconds, microseconds or nanoseconds: only one of them gives a likely year. */
function fromEpoch(number) {
  if (number < 1e11) return number * 1e3;
  if (number < 1e14) return number;
  return number < 1e17 ? number / 1e3 : number / 1e6;
}

function fromText(text) {
  if (USUAL_TIME.test(text)) return Date.parse(text);
  if (/^\d+(\.\d+)?$/.test(text)) return fromEpoch(Number(text));
  const iso = ISO_TIME.exec(text);
  if (!iso) return MAIL_TIME.test(text) ? Date.parse(text) : NaN;
  const [, year, month, day, clock = '00:00', fraction, hours = '+00', minutes = '00'] = iso;
  const seconds = fraction ? `${clock}.${fraction}` : clock;
  return Date.parse(`${year}-${month}-${day}T${seconds}${hours}:${minutes}`);
}

/**
 * A time in epoch milliseconds, fraction included. One with no zone is in UTC. Null for anything
 * else, such as 01/02/2027, which could be either of two days.
 */
export function readPreciseTime(value) {
  let time = NaN;
  if (typeof value === 'number') time = fromEpoch(value);
  if (typeof value === 'string' && value.length < 100) time = fromText(value.trim());
  return time > 0 && time < YEAR_10000 ? time : null;
}

export function readTime(value) {
  const time = readPreciseTime(value);
  return time && Math.round(time);
}
