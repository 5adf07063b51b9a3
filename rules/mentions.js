const escapeForPattern = (text) => text.replace(/[\\^$.*+?()[\]{}|/]/g, '\\$&');

const WORD_CHARACTER = String.raw`[\p{L}\p{N}]`;

/**
 * Cuts text into `[{text, person}]`, where a part with a `person` is "@" and the `displayName` of
 * one of `people`, in any letter case. The longest name wins, and among equals the first.
 */
export function splitMentions(text, people) {
  if (people.length === 0) return [{ text }];
  const longestFirst = [...people].sort((a, b) => b.displayName.length - a.displayName.length);
  const names = longestFirst.map(({ displayName }) => `(${escapeForPattern(displayName)})`);
  const mention = new RegExp(
    `(?<!${WORD_CHARACTER})@(?:${names.join('|')})(?!${WORD_CHARACTER})`,
    'giu',
  );
  const parts = [];
  let end = 0;
  for (const match of text.matchAll(mention)) {
    const person = longestFirst[match.slice(1).findIndex(Boolean)];
    parts.push({ text: text.slice(end, match.index) }, { text: match[0], person });
    end = match.index + match[0].length;
  }
  return [...parts, { text: text.slice(end) }].filter((part) => part.text !== '');
}

/** The mention being typed at the end of `text`, as `{start, typed}` from its "@", or null. */
export function mentionInProgress(text) {
  const match = /(?<![\p{L}\p{N}])@([^@\n]{0,60})$/u.exec(text);
  return match && { start: match.index, typed: match[1] };
}
