import { splitMentions } from '../../../rules/mentions.js';
import { FORMER_MEMBER } from '../../../rules/permissions.js';

// A stored body never holds the name of someone it mentions, so that a new name shows everywhere
// and a deleted account leaves none. `<@id>` stands for "@Their Name", `<@!id>` mentions someone
// whom the text does not name, and `<@@` is a "<@" that the author typed.
const TOKEN = /<@(?:@|(!?)([\da-f-]{36})>)/g;

/** `people` are those who may be named in `text`; `listedIds` are mentioned in any case. */
export function toStoredBody(text, people, listedIds) {
  const isListed = ({ userId }) => listedIds.includes(userId);
  const listedFirst = [...people].sort((a, b) => isListed(b) - isListed(a));
  const parts = splitMentions(text, listedFirst);
  const unnamed = [...new Set(listedIds)].filter((id) =>
    parts.every(({ person }) => person?.userId !== id),
  );
  return [
    ...parts.map((part) =>
      part.person ? `<@${part.person.userId}>` : part.text.replaceAll('<@', '<@@'),
    ),
    ...unnamed.map((id) => `<@!${id}>`),
  ].join('');
}

export const mentionedIds = (stored) => [
  ...new Set([...stored.matchAll(TOKEN)].map(([, , id]) => id).filter(Boolean)),
];

/** `names` maps a user's id to their name. */
export const toReadableBody = (stored, names) =>
  stored.replace(TOKEN, (_token, unnamed, id) => {
    if (!id) return '<@';
    return unnamed ? '' : `@${names.get(id) ?? FORMER_MEMBER}`;
  });
