import { INGEST } from '../../../rules/limits.js';
import { remembering } from '../remembering.js';
import { CODES, NAMES } from './codes.js';
import { DUMPS, MASK, VALUES } from './values.js';
import { isValue } from './words.js';

/** How a masked value is shown. */
export const SHOWN_MASK = '<*>';

// While values are masked, each code or name that is kept hides behind a private-use character.
const FIRST_STAND_IN = 0xe000;
const STAND_IN = /[\uE000-\uF8FF]/g;
const MAX_KEPT = 20;

// A C string's closing NUL is stored as U+FFFD.
const TERMINATOR = /(?<![ \uFFFD])[ \uFFFD]+$/;

const withIndices = (rules) =>
  Object.values(rules).map((pattern) => new RegExp(pattern, `${pattern.flags}d`));
const CODE_PATTERNS = withIndices(CODES);
const NAME_PATTERNS = withIndices(NAMES);
const DUMP_RULES = Object.values(DUMPS);
const VALUE_RULES = Object.values(VALUES);

const applyAll = (rules, text) =>
  rules.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), text);

const LONE_NUMBER = /(?<![\w$.-])\d+(?![\w$.-])/g;

/**
 * A number that stands alone is masked whatever its digits are, and a storm's messages often differ
 * in nothing else. With zeros for those digits, what was made of the first is remembered for all.
 */
export const withZeros = (text) => text.replace(LONE_NUMBER, ({ length }) => '0'.repeat(length));

const maskValues = remembering((text) => applyAll(VALUE_RULES, text));

/** `address2` is a name. `user_1841` is not, though it stands where one would. */
const isName = (text) =>
  !/\w@/.test(text) &&
  text.split(/[^\w-]+/).every((word) => /^[a-z_]+\d{1,2}$/i.test(word) || !isValue(word));

/** Moves what `pattern` finds to `kept`. A name takes its quotes along, or they would mask it. */
function setAside(text, pattern, kept, isWanted = () => true) {
  let result = '';
  let from = 0;
  pattern.lastIndex = 0;
  for (let match; kept.length < MAX_KEPT && (match = pattern.exec(text));) {
    if (!isWanted(match[1])) continue;
    let [start, end] = match.indices[1];
    if (/["'`‘“]/.test(text[start - 1] ?? '') && /["'`’”]/.test(text[end] ?? '')) {
      start -= 1;
      end += 1;
    }
    result += text.slice(from, start) + String.fromCharCode(FIRST_STAND_IN + kept.length);
    kept.push(text.slice(start, end));
    from = end;
  }
  return result + text.slice(from);
}

/**
 * A message's `pattern`, in which values are masked, and the codes and names from the code that
 * were `kept` in it.
 */
export const maskMessage = remembering((message) => {
  const kept = [];
  let text = message.normalize().replace(STAND_IN, '').replace(/\s+/g, ' ');
  text = applyAll(DUMP_RULES, text.replace(TERMINATOR, ''));
  if (/\d/.test(text)) for (const pattern of CODE_PATTERNS) text = setAside(text, pattern, kept);
  if (/["'`‘“=]/.test(text))
    for (const pattern of NAME_PATTERNS) text = setAside(text, pattern, kept, isName);

  const shown = [];
  // Where a long message was cut depends on how long its values were.
  const length = INGEST.messageLength / (message.length < INGEST.messageLength ? 2 : 8);
  const pattern = maskValues(withZeros(text))
    .slice(0, length)
    .replace(STAND_IN, (standIn) => {
      shown.push(kept[standIn.charCodeAt(0) - FIRST_STAND_IN]);
      return shown.at(-1);
    })
    .replaceAll(MASK, SHOWN_MASK);
  return { pattern: pattern.toWellFormed(), kept: shown.join(' ') };
});
