import { INGEST } from '../../rules/limits.js';
import { CUT_MARK, cut, oneLine, storable } from '../../rules/text.js';
import { remembering } from './remembering.js';
import { isIdUnder, isSecretKey } from './scrub/keys.js';
import { isPasswordArgument } from './scrub/links.js';
import { FILTERED, scrubText, scrubTextAsAtFirst } from './scrub/text.js';
import { isBlank, isRecord } from './values.js';

// Whatever a sender wrote passes through here once, and comes out scrubbed, storable and within
// the limits. Scrubbing comes before cutting, since half a secret would not be recognised.

const SMALLEST_CARD_NUMBER = 1e12;
const COLOUR_CODE = /\p{Cc}\[[\d;]{0,40}[mK]/gu;

export const makeStorable = (text) =>
  text.includes('\0') || !text.isWellFormed() ? storable(text) : text;

/** A terminal's colour codes are noise on a screen, and would hide a secret from its pattern. */
const withoutColours = (text) => (text.includes('\u001b') ? text.replace(COLOUR_CODE, '') : text);

const cleanString = (text, max, scrub = scrubText) =>
  makeStorable(cut(scrub(withoutColours(text)), max));

const couldBeSecret = (value) => value !== null && value !== '' && typeof value !== 'boolean';

/** A key's clean `name`, and whether it `isSecret`. The same few keys come in every event. */
const judgeKey = remembering((key) => {
  // Assigning to this one name would change the copy's prototype.
  const name = key === '__proto__' ? '_proto_' : cleanString(key, INGEST.tagLength);
  return { name, isSecret: isSecretKey(name) };
});

const isSecretName = (name) =>
  typeof name === 'string' && /^[\w.[\]-]{1,60}$/.test(name) && judgeKey(name).isSecret;

const isSecretOption = (item) => typeof item === 'string' && item[0] === '-' && isSecretName(item);

/** As many of `entries` as there is room for. Taking them all at once spares a wide one's siblings. */
function fitting(entries, room) {
  const count = Math.min(entries.length, INGEST.entries, room.left);
  room.left -= count;
  return count < entries.length ? entries.slice(0, count) : entries;
}

function cleanList(list, depth, room) {
  // Headers and query strings often come as pairs.
  if (list.length === 2 && isSecretName(list[0])) return [list[0], FILTERED];
  const kept = fitting(list, room);
  // Python's SDK sends the command line.
  const cleaned = kept.map((item, at) =>
    at > 0 && (isSecretOption(list[at - 1]) || isPasswordArgument(list, at))
      ? FILTERED
      : cleanValue(item, depth, room),
  );
  if (kept !== list) cleaned.push(`${CUT_MARK} ${list.length - kept.length} more`);
  return cleaned;
}

function cleanRecord(record, depth, room) {
  const cleaned = {};
  const holdsNamedSecret = 'value' in record && isSecretName(record.name ?? record.key);
  const keys = Object.keys(record);
  const kept = fitting(keys, room);
  for (const key of kept) {
    const value = record[key];
    if (value === undefined) continue;
    const { name, isSecret } = judgeKey(key);
    const isHidden = (isSecret || (holdsNamedSecret && key === 'value')) && couldBeSecret(value);
    if (isHidden) cleaned[name] = FILTERED;
    else cleaned[name] = isIdUnder(name, value) ? value : cleanValue(value, depth, room);
  }
  if (kept !== keys) cleaned[CUT_MARK] = `${keys.length - kept.length} more`;
  return cleaned;
}

function cleanValue(value, depth, room) {
  if (typeof value === 'string') return cleanString(value, INGEST.messageLength);
  if (typeof value === 'number' && value >= SMALLEST_CARD_NUMBER) {
    return scrubText(String(value)) === FILTERED ? FILTERED : value;
  }
  if (typeof value !== 'object' || value === null) return value;
  if (depth >= INGEST.depth) return CUT_MARK;
  return Array.isArray(value)
    ? cleanList(value, depth + 1, room)
    : cleanRecord(value, depth + 1, room);
}

/** A clean copy of any JSON value, cut to so many `values` within it. */
export const cleanData = (value, values = INGEST.values) => cleanValue(value, 0, { left: values });

/** Any value as text, not yet scrubbed. A structure becomes JSON. */
export function asText(value) {
  if (typeof value === 'string') return value;
  if (value === undefined || value === null) return '';
  return typeof value === 'object' ? JSON.stringify(cleanData(value)) : String(value);
}

/** Null when blank. */
export const cleanText = (value, max) => cleanString(asText(value).trim(), max) || null;

export const cleanTextAsAtFirst = (value, max) =>
  cleanString(asText(value).trim(), max, scrubTextAsAtFirst);

/** Text of one line. Null when blank. */
export function cleanLine(value, max) {
  if (value === undefined || value === null) return null;
  const text = cleanString(asText(value), Infinity);
  return cut(/[^!-~]/.test(text) ? oneLine(text) : text, max) || null;
}

function tagPair(tag) {
  if (Array.isArray(tag)) return tag;
  if (isRecord(tag)) return [tag.key ?? tag.name, tag.value];
  const [, key, value = true] = /^([^:=]*)(?:[:=]([^]*))?$/.exec(asText(tag));
  return [key, value];
}

export function tagPairs(tags) {
  if (isRecord(tags)) return Object.entries(tags);
  if (typeof tags === 'string') return tags.split(',').map(tagPair);
  return Array.isArray(tags) ? tags.map(tagPair) : [];
}

/** Tags as a map of text, from a map, pairs, `{key, value}` records or `key:value` text. */
export function cleanTags(tags) {
  const pairs = tagPairs(tags).filter(([key, value]) => !isBlank(key) && !isBlank(value));
  const kept = pairs.length > INGEST.tags ? pairs.slice(0, INGEST.tags - 1) : pairs;
  const cleaned = {};
  for (const [key, value] of kept) {
    const { name, isSecret } = judgeKey(asText(key).trim());
    const isHidden = isSecret && couldBeSecret(value);
    if (isHidden) cleaned[name] = FILTERED;
    else if (isIdUnder(name, value)) cleaned[name] = String(value);
    else cleaned[name] = cleanLine(value, INGEST.tagLength) ?? '';
  }
  if (kept !== pairs) cleaned[CUT_MARK] = `${pairs.length - kept.length} more`;
  return cleaned;
}
