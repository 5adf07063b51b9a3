import { notFound } from '../../core/errors.js';
import { lockProject } from '../scope/locks.js';
import { publishRecord } from '../views.js';
import { readLabels } from './labels.js';
import { itemView } from './views.js';

/** Items as `itemView` needs them. */
export async function readItems(ctx, ids) {
  if (ids.length === 0) return [];
  const [rows, labelsOf] = await Promise.all([
    ctx.db.selectFrom('items').selectAll().where('id', 'in', ids).execute(),
    readLabels(ctx, ids),
  ]);
  return rows.map((row) => ({ ...row, labels: labelsOf.get(row.id) }));
}

export async function readItem(ctx, id) {
  const [item] = await readItems(ctx, [id]);
  if (!item) throw notFound('That item');
  return item;
}

/** An item that nobody else can change or delete until the transaction ends. */
export async function lockItem(tx, { projectId, id }) {
  const [, item] = await Promise.all([lockProject(tx, projectId), readItem(tx, id)]);
  // It may have moved since the call found its project.
  return item.projectId === projectId ? item : lockItem(tx, item);
}

/** `item` is as `readItem` would now give it. */
export const announceItem = (tx, item) =>
  publishRecord(tx, item.workspaceId, 'item:update', itemView, item);

/** The `position` of an item's next row in `comments` or `item_history`. Ask after the lock. */
export async function nextPosition({ db }, table, itemId) {
  const { last } = await db
    .selectFrom(table)
    .select(({ fn }) => fn.max('position').as('last'))
    .where('itemId', '=', itemId)
    .executeTakeFirst();
  return (last ?? 0) + 1;
}
