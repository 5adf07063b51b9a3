import { INGEST } from '../../rules/limits.js';
import { sha256 } from '../core/tokens.js';
import { remembering } from './remembering.js';
import { asText } from './repair.js';
import { parseStack } from './stacks/parseStack.js';

/** Raise it with any change that would give an event another derived fingerprint. */
const FINGERPRINT_VERSION = 1;

const TOP_FRAMES = 3;
const DEFAULT_MARKER = /^\{\{ ?default ?\}\}$/;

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

/** Hides what differs between occurrences of one problem: numbers, ids, times and addresses. */
function mask(original) {
  let text = original.replace(RECORD_VALUES, '$1$2');
  if (text.includes('@')) text = text.replace(EMAIL, '#');
  if (/\d/.test(text)) {
    text = text.replace(UUID, '#').replace(IPV6, '#').replace(WORD_WITH_DIGIT, maskWord);
    text = text.replace(DAY_OR_MONTH, '#').replace(RUN_OF_MASKS, '#');
  }
  // Where a long message was cut depends on how long its numbers were.
  return text.replace(/\s+/g, ' ').slice(0, INGEST.messageLength / 2);
}

/** Browsers disagree about `Cart.total` and `total/<`, and minifiers rename at every build. */
const functionName = remembering((name) => {
  const bare = name.replace(/ \[as .*|[/<]+$/, '');
  const last = bare.slice(bare.lastIndexOf('.') + 1);
  return last.length <= 2 || last === '<anonymous>' ? '' : mask(last);
});

/** The file's own name: no folder, query, extension or bundle hash. */
const fileName = remembering((path) => {
  // React Native names one bundle in two ways, for Android and for iOS.
  if (/\.(?:android\.|ios\.|js)bundle$/.test(path)) return '';
  const [name] = path.split(/[?#]/)[0].split(/[/\\]/).at(-1).split('.');
  const isHash = (part) => /\d|[A-Z].*[A-Z]/.test(part);
  return mask(name.replace(/-(?:[\w-]{8}|[\da-f]{6,})$/, (part) => (isHash(part) ? '' : part)));
});

const maskType = remembering(mask);

/** Remembered, since a storm is the same few problems over and over. */
export const shortHash = remembering((text) => sha256(text).slice(0, 32));

const isNative = ({ file }) => file === '[native code]' || file === '<anonymous>';

const isOwn = (frame) => frame.inApp && !isNative(frame);

/** A framework's wrapper has none of the team's frames, which are then found in its cause. */
function topFrames(chain) {
  const own = chain.find(({ frames }) => frames.some(isOwn))?.frames.filter(isOwn);
  return (own ?? chain[0]?.frames.filter((frame) => !isNative(frame)) ?? [])
    .slice(0, TOP_FRAMES)
    .map((frame) => `${fileName(frame.file ?? '')} ${functionName(frame.function ?? '')}`);
}

function derive({ message, stack, exceptions }, { template, errorCode }) {
  const chain = exceptions.length === 0 && stack ? parseStack(stack, TOP_FRAMES) : exceptions;
  const parts = [maskType(chain[0]?.type ?? '') + asText(errorCode), mask(template ?? message)];
  return shortHash([...parts, ...topFrames(chain)].join('\n'));
}

/**
 * What makes two events the same problem, as `{fingerprint, version}`. What the sender `supplied`
 * is used exactly, with version 0. In a list, `{{ default }}` stands for the derived fingerprint.
 */
export function fingerprintOf(record, supplied, hints) {
  const given = (Array.isArray(supplied) ? supplied : [supplied]).map(asText);
  const parts = given.some((part) => part.trim()) ? given : ['{{ default }}'];
  const isDerived = parts.some((part) => DEFAULT_MARKER.test(part));
  const derived = isDerived && derive(record, hints);
  const filled = parts.map((part) => (DEFAULT_MARKER.test(part) ? derived : part));
  return {
    fingerprint: filled.length === 1 ? filled[0] : JSON.stringify(filled),
    version: isDerived ? FINGERPRINT_VERSION : 0,
  };
}
