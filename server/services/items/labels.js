import { sql } from 'kysely';
import { isFinished } from '../../../rules/items.js';
import { foldCase } from '../../../rules/text.js';
import { insertRows } from '../../db/insertRows.js';

const MAX_LISTED = 200;

/** By item id, its labels in order. */
export async function readLabels({ db }, itemIds) {
  const labelsOf = new Map(itemIds.map((id) => [id, []]));
  const rows = await db
    .selectFrom('item_labels')
    .select(['itemId', 'label'])
    .where('itemId', 'in', itemIds)
    .orderBy('position')
    .execute();
  for (const { itemId, label } of rows) labelsOf.get(itemId).push(label);
  return labelsOf;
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

export const addLabels = ({ db }, item) => insertRows(db, 'item_labels', labelRowsOf(item));

export async function replaceLabels(tx, item) {
  await tx.db.deleteFrom('item_labels').where('itemId', '=', item.id).execute();
  await addLabels(tx, item);
}

/** Selects one spelling of the label `folded`, which is a value or a reference to a column. */
export const spellingOf = ({ db }, projectIds, folded) =>
  db
    .selectFrom('item_labels')
    .select('label')
    .where('projectId', 'in', projectIds)
    .where('folded', '=', folded)
    .limit(1);

/** The labels in use in some projects, most used first, each in one of its spellings. */
export async function listLabels(ctx, projectIds) {
  if (projectIds.length === 0) return [];
  const mostUsed = (rows) => rows.orderBy('itemCount', 'desc').orderBy('folded');
  const uses = ctx.db
    .selectFrom('label_tallies')
    .select(({ fn }) => ['folded', fn.sum('count').as('itemCount')])
    .where('projectId', 'in', projectIds)
    .groupBy('folded');
  return mostUsed(ctx.db.selectFrom(mostUsed(uses).limit(MAX_LISTED).as('uses')))
    .select([spellingOf(ctx, projectIds, sql.ref('uses.folded')).as('label'), 'itemCount'])
    .execute();
}
