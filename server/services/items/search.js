import { foldCase } from '../../../rules/text.js';
import { replaceInSearch } from '../search/entries.js';
import { searchFor } from '../search/matching.js';
import { readLabels } from './labels.js';

// By these marks the search index itself tells one workspace's bugs from its tasks and from
// everything else, and finds a word within a label.
const scopeMark = ({ workspaceId, type = '' }) => `§${workspaceId.replaceAll('-', '')}${type}`;
const labelMark = (label) => `¶${Buffer.from(foldCase(label)).toString('hex')}¶`;

/** `item` is a row of `items` with its `labels`. */
export const searchEntryOf = (item) => ({
  id: item.id,
  projectId: item.projectId,
  text: `${item.title} ${item.description}`,
  marks: [scopeMark(item), ...item.labels.map(labelMark)],
});

/** For a row of `items` whose text has been changed other than by an edit. */
export async function reindexItem(tx, row) {
  const labels = (await readLabels(tx, [row.id])).get(row.id);
  await replaceInSearch(tx, 'item', searchEntryOf({ ...row, labels }));
}

/** The search for a list's `q`, within its `label` if it has one. */
export const searchOfItems = (ctx, query) =>
  searchFor(ctx, 'item', query.q, {
    marks: query.label ? [labelMark(query.label)] : [],
    scope: [scopeMark(query)],
  });
