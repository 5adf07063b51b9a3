import { sql } from 'kysely';
import { inOrderOf, keysOf, nextInOrder, readPage } from '../../db/paging.js';
import { unindexed } from '../../db/unindexed.js';
import { projectIdsInScope } from '../scope/projects.js';
import { searchNextRecords } from '../search/matching.js';
import { filtersOf } from './filters.js';
import { readItems } from './records.js';
import { searchOfItems } from './search.js';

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

const orderOf = ({ sort = 'priority' }) => ORDERS[sort];

/** The keys of those of `rows` that pass every test. */
function keysPassing({ db }, rows, tests, query) {
  const passing = tests.reduce((kept, test) => kept.where(test), rows);
  return db
    .selectFrom(passing.selectAll().select(DUE_ORDER.as('dueOrder')).as('items'))
    .select(keysOf(orderOf(query)));
}

/** Looks up some items and sorts them. That reads every match, so it counts them too. */
async function sortAll(ctx, ids, tests, query) {
  const rows = ctx.db.selectFrom('items').where('id', 'in', ids);
  const keys = keysPassing(ctx, rows, tests, query).$if(!query.cursor, (first) =>
    first.select(({ fn }) => fn.countAll().over().as('total')),
  );
  const page = await readPage(keys, orderOf(query), query);
  return { ...page, total: page.data[0]?.total };
}

/** The keys of a page by the quickest way to them, with the `total` where that is quick too. */
async function findPage(ctx, workspaceId, query) {
  const filters = filtersOf(ctx, query);
  const tests = filters.map(({ test }) => test);
  const search = query.q && searchOfItems(ctx, query);
  const counts = await Promise.all(filters.map(({ count }) => count(FEW + 1)));
  const fewest = Math.min(...counts);
  if (fewest <= FEW) {
    const start = filters[counts.indexOf(fewest)];
    const others = tests.filter((test) => test !== start.test);
    return sortAll(ctx, start.ids, search ? [...others, search.test('items.id')] : others, query);
  }

  // Every filter has many items, so walking the sort order's index soon fills a page.
  const order = orderOf(query);
  const inWorkspace = ctx.db.selectFrom('items').where('workspaceId', '=', workspaceId);
  const keys = keysPassing(ctx, inWorkspace, tests, query);
  if (!search) {
    const page = await readPage(keys, order, query);
    return { ...page, total: filters.length === 1 ? fewest : undefined };
  }
  const nextKeys = (limit) => nextInOrder(keys, order, { ...query, limit });
  const near = await searchNextRecords(ctx, search, nextKeys, order, query);
  if (near) return near;
  const matches = search.entries.select('id');
  const ids = (await matches.limit(FEW + 1).execute()).map(({ id }) => id);
  if (ids.length === 0) return { data: [], nextCursor: null };
  if (ids.length <= FEW) return sortAll(ctx, ids, tests, query);
  return readPage(keys.where(unindexed('id'), 'in', matches), order, query);
}

/** The first page has the `total` that match, unless that means testing thousands one by one. */
export async function listItems(ctx, workspaceId, query) {
  const projectIds = await projectIdsInScope(ctx, workspaceId, query.projectId);
  if (projectIds.length === 0) return { data: [], nextCursor: null, total: 0 };
  const found = await findPage(ctx, workspaceId, { ...query, workspaceId, projectIds });
  const ids = found.data.map(({ id }) => id);
  const page = { data: inOrderOf(ids, await readItems(ctx, ids)), nextCursor: found.nextCursor };
  if (query.cursor) return page;
  return { ...page, total: page.nextCursor ? found.total : ids.length };
}
