import { foldCase } from '../../../rules/text.js';

// Scripts that are written without spaces are searched by character.
const UNSPACED = String.raw`\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}`;
const WORD = new RegExp(String.raw`[${UNSPACED}]|(?:(?![${UNSPACED}])[\p{L}\p{N}\p{M}])+`, 'gu');

// PostgreSQL refuses words over 2 KB, and nobody types this far to find something.
const MAX_WORD_LENGTH = 40;

/** Words of letters and digits only, so that none can mean anything to a search engine. */
export function wordsOf(text) {
  const words = foldCase(text).match(WORD) ?? [];
  return [...new Set(words.map((word) => Array.from(word).slice(0, MAX_WORD_LENGTH).join('')))];
}
