import { sql } from 'kysely';
import { readPage } from '../../db/paging.js';
import { projectIdsInScope } from '../projects/projects.js';
import { bySearch, filtersOf } from './filters.js';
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
const FEW = 1000;
const NEXT_ITEMS = 600;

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

const passing = (rows, filters) => filters.reduce((kept, { test }) => kept.where(test), rows);

const among = ({ db }, ids) => db.selectFrom('items').where('id', 'in', ids);

const inWorkspace = ({ db }, { workspaceId }) =>
  db.selectFrom('items').where('workspaceId', '=', workspaceId);

function readSorted({ db }, rows, query, { keysOnly = false } = {}) {
  const order = ORDERS[query.sort ?? 'priority'];
  const sortable = db.selectFrom(rows.selectAll().select(DUE_ORDER.as('dueOrder')).as('items'));
  const keys = order.map(([column]) => column);
  return readPage(keysOnly ? sortable.select(keys) : sortable.selectAll(), order, query);
}

/** Looks up the items of a filter that has few, and sorts them. */
async function startFrom(ctx, start, filters, query) {
  const others = filters.filter((filter) => filter !== start);
  const matching = passing(among(ctx, start.ids), others);
  return { ...(await readSorted(ctx, matching, query)), counted: matching };
}

/** A common word is slow to look up, but fills a page from the next few items in order. */
async function searchNextItems(ctx, search, filters, query) {
  const rows = passing(inWorkspace(ctx, query), filters);
  const next = await readSorted(ctx, rows, { ...query, limit: NEXT_ITEMS }, { keysOnly: true });
  if (next.data.length === 0) return next;
  const ids = next.data.map(({ id }) => id);
  const page = await readSorted(ctx, among(ctx, ids).where(search.test), query);
  return page.nextCursor || !next.nextCursor ? page : undefined;
}

/** A page by the quickest way to it, with the rows to be `counted` where that is quick too. */
async function findPage(ctx, query) {
  const filters = filtersOf(ctx, query);
  const search = query.q && bySearch(ctx, query);
  const all = search ? [...filters, search] : filters;
  const start = await firstWithFewItems(ctx, filters);
  if (start) return startFrom(ctx, start, all, query);
  if (search) {
    const page = await searchNextItems(ctx, search, filters, query);
    if (page) return page;
    // Read once, since each look in the search index costs as much as the rest of the list.
    const ids = (await search.ids.limit(FEW + 1).execute()).map(({ recordId }) => recordId);
    if (ids.length === 0) return { data: [], nextCursor: null };
    if (ids.length <= FEW) return startFrom(ctx, { ids }, filters, query);
  }
  // Every filter has many items, so walking the sort order's index soon fills a page.
  const page = await readSorted(ctx, passing(inWorkspace(ctx, query), all), query);
  return { ...page, counted: all.length === 1 ? all[0].ids : undefined };
}

/** The first page has the `total` that match, unless that means testing thousands one by one. */
export async function listItems(ctx, workspaceId, query) {
  const projectIds = await projectIdsInScope(ctx, workspaceId, query.projectId);
  if (projectIds.length === 0) return { data: [], nextCursor: null, total: 0 };
  const { data, nextCursor, counted } = await findPage(ctx, { ...query, workspaceId, projectIds });
  const page = { data: await withLabels(ctx, data), nextCursor };
  if (query.cursor) return page;
  return { ...page, total: nextCursor ? counted && (await countOf(ctx, counted)) : data.length };
}
