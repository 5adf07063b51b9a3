import { INGEST } from '../../../rules/limits.js';

// How releases before 1.2.0 masked a message. Their alerts are found by it, so it must not change.

const UUID = /\b[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}\b/gi;
const EMAIL = /(?<![\w.+-])[\w.+-]+@[\w-]+\.[\w.-]*\w/g;
const IPV6 = /(?<![\w:])(?=[\da-f:]{0,30}\d)[\da-f]{0,4}(?::[\da-f]{0,4}){2,7}(?![\w:])/gi;
const WORD_WITH_DIGIT = /(?<![a-z\d])[a-z]*\d[a-z\d]*/gi;
const DAY_OR_MONTH =
  /\b(?:Mon|Tues?|Wed(?:nes)?|Thu(?:rs)?|Fri|Sat(?:ur)?|Sun)(?:day)?\b|\b(?:Jan|Feb|Ma[ry]|Apr|Ju[nl]|Aug|Sep|Oct|Nov|Dec)(?:r?uary|ch|il|e|y|ust|(?:t?em|o)?ber)?(?= +#)|(?<=# )[AP]M\b/g;
// Ruby's `#<User name: "Ann">`, and the values that databases and their drivers quote.
const RECORD_VALUES =
  /(#<[A-Z]\w*(?:::\w+)*)(?: |:0x)[^<\n]*>|(Duplicate entry )'[^']*'|(?:\((?:Connection: \w+, )?SQL: |\[parameters: |(?:DETAIL|Detail): +(?:Key \(|Failing row))[^]*/g;
const RUN_OF_MASKS = /-?#(?:[-:.,/+_ ]{0,2}#)*/g;

/** `shard12` keeps its word, while `3fa9c1` and `9xQ2` are ids through and through. */
function maskWord(word) {
  const name = /^([a-z]+)\d+$/i.exec(word)?.[1];
  const isId = !name || /^[a-f]+$/i.test(name) || /[a-z][A-Z].*[A-Z]/.test(name);
  return isId ? '#' : `${name}#`;
}

/** Hides numbers, ids, times and addresses. */
export function maskNumbers(original) {
  let text = original.replace(RECORD_VALUES, '$1$2');
  if (text.includes('@')) text = text.replace(EMAIL, '#');
  if (/\d/.test(text)) {
    text = text.replace(UUID, '#').replace(IPV6, '#').replace(WORD_WITH_DIGIT, maskWord);
    text = text.replace(DAY_OR_MONTH, '#').replace(RUN_OF_MASKS, '#');
  }
  // Where a long message was cut depends on how long its numbers were.
  return text.replace(/\s+/g, ' ').slice(0, INGEST.messageLength / 2);
}
