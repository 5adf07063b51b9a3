import { isIP } from 'node:net';
import { maxBy } from 'es-toolkit/array';
import { CUT_MARK } from '../../../rules/text.js';

export const ERASED = '[erased]';

// Letters with case only: Chinese, Japanese and Korean set no space around an address.
const LETTER = String.raw`[\p{LC}\p{N}]`;
// Before a match, an escape such as %3D, \n or \u003c ends in a letter but is no part of the word.
const AFTER_ESCAPE = String.raw`(?<=%[\da-f]{2}|\\[nrt]|\\u[\da-f]{4})`;
const SHORTEST_CUT_NAME = 3;

export const isAddress = (name) => /\S@\S/.test(name);

/** Whether a name means its bearer even in a sentence, as "42", "marketing" and an IP do not. */
export const isDistinctive = (name) =>
  isAddress(name) || (/^(?=.*\d)\S{8,}$|^\S{20,}$/.test(name) && !isIP(name));

/** A pattern for each character of a name, as it is or percent-encoded. */
const spell = (name) =>
  Array.from(name, (character) => {
    const literal = character.replace(/[\\^$.*+?()[\]{}|/]/, '\\$&');
    const encoded = encodeURIComponent(character);
    return encoded === character ? literal : `(?:${literal}|${encoded})`;
  });

/** What makes a name part of a longer one: jo.ann@x.io is not ann@x.io, nor 0.12345678 an id. */
function neighboursOf(name) {
  if (isAddress(name)) return { before: `${LETTER}(?:[.+_'-]|%2b)?`, after: `[.-]?${LETTER}` };
  return { before: String.raw`${LETTER}|\d[.-]`, after: String.raw`${LETTER}|[.-]\d` };
}

const wordStart = (before) => `(?:(?<!${before})|${AFTER_ESCAPE}(?<!%2b))`;

function wholeName(name, { before, after } = neighboursOf(name)) {
  return `${wordStart(before)}${spell(name).join('')}(?!${after})`;
}

/** What is left of a name when a title or another long text was cut in the middle of it. */
function cutName(name) {
  const characters = spell(name);
  const rest = characters
    .slice(SHORTEST_CUT_NAME)
    .reduceRight((later, character) => `(?:${character}${later})?`, '');
  const start = characters.slice(0, SHORTEST_CUT_NAME).join('');
  return `${wordStart(neighboursOf(name).before)}${start}${rest}(?=${CUT_MARK})`;
}

const joinedName = (name) => wholeName(name, { ...neighboursOf(name), before: LETTER });

/** Rules out most texts quickly, by the longest piece of each name that no encoding changes. */
function hintOf(names) {
  const pieces = names.map((name) => maxBy(name.split(/[^a-z\d]+/), ({ length }) => length));
  const hint = new RegExp(pieces.join('|'), 'i');
  return (text) => hint.test(text);
}

function eraserOf(names, ...forms) {
  if (names.length === 0) return (text) => text;
  // The longest first, or the id "ann12345" would leave the rest of ann12345@x.io.
  const sources = names
    .toSorted((a, b) => b.length - a.length)
    .flatMap((name) => forms.map((form) => form(name)));
  const pattern = new RegExp(sources.join('|'), 'giu');
  return (text) => text.replace(pattern, ERASED);
}

/**
 * Functions that erase a customer from a text:
 * - `anywhere` takes only what identifies them beyond doubt;
 * - `aboutThem`, for a record that is known to concern them, also their full name and a cut name;
 * - `inKey`, for such a record's key, also a name that is joined to a word, as in cart-ann@x.io.
 *
 * `mayName` is false for a text, JSON too, that surely holds none of their names.
 */
export function createTextEraser({ names, fullNames }) {
  const values = names.map(({ value }) => value);
  const distinctive = values.filter(isDistinctive);
  const [mayHold, eraseWhole] = [hintOf(distinctive), eraserOf(distinctive, wholeName)];
  const all = [...distinctive, ...fullNames];
  return {
    mayName: hintOf(values),
    anywhere: (text) => (mayHold(text) ? eraseWhole(text) : text),
    aboutThem: eraserOf(all, wholeName, cutName),
    inKey: eraserOf(all, joinedName, cutName),
  };
}
