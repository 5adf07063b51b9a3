import { idsMatching } from '../search/entries.js';
import { wordsOf } from '../search/words.js';

// A word in each entry by which the search index itself tells one workspace's bugs from its tasks
// and from everything else. Its first letter is one that no search begins with.
export const scopeWord = ({ workspaceId, type = '' }) =>
  `ǂ${workspaceId.replaceAll('-', '')}${type}`;

/** The ids of the items of `{workspaceId, type}` that the search index finds for `text`. */
export const idsFound = (ctx, scope, text) =>
  idsMatching(ctx, 'item', wordsOf(text).length > 0 ? `${text} ${scopeWord(scope)}` : '');
