import { deburr } from 'es-toolkit/string';
import { foldCase } from '../../../rules/text.js';

// Scripts that are written without spaces are searched by character.
const UNSPACED = String.raw`\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}`;
const WORD = new RegExp(String.raw`[${UNSPACED}]|(?:(?![${UNSPACED}])[\p{L}\p{N}\p{M}])+`, 'gu');

// Where a part of a camel-case name begins: payment|Gateway, HTTP|Error, utf8|Decode.
const HUMP = /(?<=\p{Ll})(?=\p{Lu})|(?<=[\p{Lu}\p{N}])(?=\p{Lu}\p{Ll})/u;
// A word with more is a token, not a name.
const MAX_PARTS = 12;

// PostgreSQL refuses words over 2 KB, and nobody types this far to find something.
const MAX_WORD_LENGTH = 40;

/** Words of letters and digits only, so that none can mean anything to a search engine. */
export function wordsOf(text) {
  const words = deburr(foldCase(text)).normalize().match(WORD) ?? [];
  return [...new Set(words.map((word) => Array.from(word).slice(0, MAX_WORD_LENGTH).join('')))];
}

/** A name from each of its later parts on, so that "timeout" and "GatewayTimeout" both begin one. */
function tailsOf(word) {
  const parts = word.split(HUMP);
  return parts.length > MAX_PARTS
    ? []
    : parts.slice(1).map((_, at) => parts.slice(at + 1).join(''));
}

/** The words by which a text is found. */
export const findableWordsOf = (text) =>
  wordsOf([text, ...(text.normalize().match(WORD) ?? []).flatMap(tailsOf)].join(' '));
