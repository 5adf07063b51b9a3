import { sql } from 'kysely';
import { NONE } from '../../../rules/items.js';
import { foldCase } from '../../../rules/text.js';
import { readPage } from '../../db/paging.js';
import { projectIdsInScope } from '../projects/projects.js';
import { idsMatching } from '../search/entries.js';
import { withLabels } from './labels.js';

// Each order has an index, whose expression for undated items this must repeat exactly.
const DUE_ORDER = sql`coalesce("dueDate", '9999-12-31')`;
const ORDERS = {
  priority: [
    ['priority', 'asc'],
    ['updatedAt', 'desc'],
    ['id', 'asc'],
  ],
  updated: [
    ['updatedAt', 'desc'],
    ['id', 'asc'],
  ],
  due: [
    ['dueOrder', 'asc'],
    ['priority', 'asc'],
    ['id', 'asc'],
  ],
};

const refersTo = (column) => (rows, id) =>
  id === NONE ? rows.where(column, 'is', null) : rows.where(column, '=', id);

const FILTERS = {
  type: (rows, type) => rows.where('type', '=', type),
  status: (rows, statuses) => rows.where('status', 'in', statuses).where('cancelled', '=', 0),
  priority: (rows, priorities) => rows.where('priority', 'in', priorities),
  assigneeId: refersTo('assigneeId'),
  releaseId: refersTo('releaseId'),
  label: (rows, label, { db }, projectIds) =>
    rows.where(
      'id',
      'in',
      db
        .selectFrom('item_labels')
        .select('itemId')
        .where('projectId', 'in', projectIds)
        .where('folded', '=', foldCase(label)),
    ),
  q: (rows, text, ctx) => rows.where('id', 'in', idsMatching(ctx, 'item', text)),
};

/** A page of items. The first also has the `total` that match. */
export async function listItems(ctx, workspaceId, query) {
  const projectIds = await projectIdsInScope(ctx, workspaceId, query.projectId);
  if (projectIds.length === 0) return { data: [], nextCursor: null, total: 0 };
  const inScope = ctx.db
    .selectFrom('items')
    .where('workspaceId', '=', workspaceId)
    .where('projectId', 'in', projectIds);
  const matching = Object.entries(FILTERS)
    .filter(([name]) => query[name])
    .reduce((rows, [name, narrow]) => narrow(rows, query[name], ctx, projectIds), inScope);

  const sortable = matching.selectAll().select(DUE_ORDER.as('dueOrder')).as('items');
  const [page, count] = await Promise.all([
    readPage(ctx.db.selectFrom(sortable).selectAll(), ORDERS[query.sort ?? 'priority'], query),
    !query.cursor && matching.select(({ fn }) => fn.countAll().as('total')).executeTakeFirst(),
  ]);
  return { ...page, ...count, data: await withLabels(ctx, page.data) };
}
