export const CUT_MARK = '…';

export const countCodePoints = (text) => Array.from(text).length;

/** Cuts to at most `max` code points, the last of which then marks the cut. */
export function cut(text, max) {
  if (text.length <= max) return text;
  const head = Array.from(text.slice(0, 2 * max + 2));
  return head.length <= max ? text : head.slice(0, max - 1).join('') + CUT_MARK;
}

export const oneLine = (text) => text.replace(/[\s\p{Cc}]+/gu, ' ').trim();

/** Replaces what a database cannot store: NUL and halves of surrogate pairs. */
export const storable = (text) => text.replace(/[\0\p{Cs}]/gu, '\uFFFD');

/** Folds letter case in any script. Upper case first, so that ß meets SS. */
export const foldCase = (text) =>
  text.normalize('NFKC').toUpperCase().toLowerCase().replaceAll('ς', 'σ').replaceAll('i̇', 'i');

export const plural = (count, noun, nouns = `${noun}s`) =>
  `${count.toLocaleString('en')} ${count === 1 ? noun : nouns}`;
