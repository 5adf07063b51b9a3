import { notFound } from '../../core/errors.js';
import { lockProject } from '../projects/projects.js';
import { publishRecord } from '../views.js';
import { withLabels } from './labels.js';
import { itemView } from './views.js';

/** An item as `itemView` needs it. */
export async function readItem(ctx, id) {
  const row = await ctx.db
    .selectFrom('items')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('That item'));
  return (await withLabels(ctx, [row]))[0];
}

/** An item that nobody else can change or delete until the transaction ends. */
export async function lockItem(tx, { projectId, id }) {
  await lockProject(tx, projectId);
  return readItem(tx, id);
}

export async function announceItem(tx, id) {
  const item = await readItem(tx, id);
  publishRecord(tx, item.workspaceId, 'item:update', itemView, item);
}

/** The `position` of an item's next row in `comments` or `item_history`. Lock the item first. */
export async function nextPosition({ db }, table, itemId) {
  const { last } = await db
    .selectFrom(table)
    .select(({ fn }) => fn.max('position').as('last'))
    .where('itemId', '=', itemId)
    .executeTakeFirst();
  return (last ?? 0) + 1;
}
