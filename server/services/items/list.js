import { sql } from 'kysely';
import { readPage } from '../../db/paging.js';
import { projectIdsInScope } from '../projects/projects.js';
import { filtersOf } from './filters.js';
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

// Sorting this many is as quick as walking an index until a page of them has turned up.
const FEW = 2000;

async function countOf({ db }, rows) {
  const { total } = await db
    .selectFrom(
      rows
        .clearSelect()
        .select(sql`1`.as('one'))
        .as('counted'),
    )
    .select(({ fn }) => fn.countAll().as('total'))
    .executeTakeFirst();
  return total;
}

async function firstWithFewItems(ctx, filters) {
  for (const filter of filters) {
    if ((await countOf(ctx, filter.ids.limit(FEW + 1))) <= FEW) return filter;
  }
  return undefined;
}

/**
 * A page of items. If a filter has few, they are looked up and sorted. Otherwise the index of the
 * sort order is walked, and soon fills a page. The first page has the `total` that match, unless
 * counting them would mean testing thousands one by one.
 */
export async function listItems(ctx, workspaceId, given) {
  const projectIds = await projectIdsInScope(ctx, workspaceId, given.projectId);
  if (projectIds.length === 0) return { data: [], nextCursor: null, total: 0 };
  const query = { ...given, workspaceId, projectIds };
  const filters = filtersOf(ctx, query);
  const start = await firstWithFewItems(ctx, filters);
  const items = ctx.db.selectFrom('items');
  const matching = filters
    .filter((filter) => filter !== start)
    .reduce(
      (rows, { test }) => rows.where(test),
      start ? items.where('id', 'in', start.ids) : items.where('workspaceId', '=', workspaceId),
    );

  const sortable = matching.selectAll().select(DUE_ORDER.as('dueOrder')).as('items');
  const order = ORDERS[query.sort ?? 'priority'];
  const page = await readPage(ctx.db.selectFrom(sortable).selectAll(), order, query);

  function countAll() {
    if (!page.nextCursor) return page.data.length;
    if (filters.length === 1) return countOf(ctx, filters[0].ids);
    return start && countOf(ctx, matching);
  }
  const total = query.cursor ? undefined : await countAll();
  return { ...page, total, data: await withLabels(ctx, page.data) };
}
