import { isFinished } from '../../../rules/items.js';
import { foldCase } from '../../../rules/text.js';
import { insertRows } from '../../db/insertRows.js';

const MAX_LISTED = 200;

/** Rows of `items`, each with its `labels`. */
export async function withLabels({ db }, items) {
  if (items.length === 0) return [];
  const labelsOf = new Map(items.map(({ id }) => [id, []]));
  const rows = await db
    .selectFrom('item_labels')
    .select(['itemId', 'label'])
    .where('itemId', 'in', [...labelsOf.keys()])
    .orderBy('position')
    .execute();
  for (const { itemId, label } of rows) labelsOf.get(itemId).push(label);
  return items.map((item) => ({ ...item, labels: labelsOf.get(item.id) }));
}

/** The rows of `item_labels` for an item with its `labels`. */
export function labelRowsOf(item) {
  const isCountedBug = item.type === 'bug' && !item.cancelled;
  return item.labels.map((label, position) => ({
    itemId: item.id,
    projectId: item.projectId,
    label,
    position,
    folded: foldCase(label),
    bugCreatedAt: isCountedBug ? item.createdAt : null,
    openBug: isCountedBug ? Number(!isFinished(item.status)) : null,
  }));
}

export async function replaceLabels({ db }, item) {
  await db.deleteFrom('item_labels').where('itemId', '=', item.id).execute();
  await insertRows(db, 'item_labels', labelRowsOf(item));
}

/** The labels in use in some projects, most used first, each in one of its spellings. */
export async function listLabels({ db }, projectIds) {
  if (projectIds.length === 0) return [];
  const inScope = db.selectFrom('item_labels').where('projectId', 'in', projectIds);
  // Counted by project first, which is the order of the index.
  const byProject = inScope
    .select(({ fn }) => ['folded', fn.countAll().as('count')])
    .groupBy(['projectId', 'folded'])
    .as('byProject');
  const uses = db
    .selectFrom(byProject)
    .select(({ fn }) => ['folded', fn.sum('count').as('itemCount')])
    .groupBy('folded')
    .as('uses');
  const spelling = inScope.select('label').whereRef('folded', '=', 'uses.folded').limit(1);
  return db
    .selectFrom(uses)
    .select([spelling.as('label'), 'itemCount'])
    .orderBy('itemCount', 'desc')
    .orderBy('folded')
    .limit(MAX_LISTED)
    .execute();
}
