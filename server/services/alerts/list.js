import { sum } from 'es-toolkit/math';
import { ALERT_ORDERS } from '../../../rules/alerts.js';
import { SEVERITIES } from '../../../rules/severity.js';
import { countOfGroups } from '../../db/counting.js';
import { inOrderOf, keysOf, nextInOrder, readPage } from '../../db/paging.js';
import { unindexed } from '../../db/unindexed.js';
import { projectIdsInScope } from '../scope/projects.js';
import { PAGES_SAMPLED, searchFor, searchNextRecords } from '../search/matching.js';
import { readTrends } from './counts.js';
import { alertsPassing, entriesPassing, passing, talliesPassing } from './filters.js';
import { countWide, isNarrowed, LOOKED_UP, narrow } from './narrowing.js';
import { readAlerts } from './records.js';

// Every event rewrites the one index that has lastSeen, so no sort has its own. It is in order of
// status, severity and lastSeen, and a sort merges the heads of its runs, within which these columns
// are the same. A sort by a count reads each run whole, but in one go PostgreSQL would read the table.
const runColumnsOf = (sort) => (sort === 'severity' ? ['status'] : ['status', 'severityRank']);

// Looking up this many matches is as quick as picking them out of the index.
const FEW = 300;

/** The runs that have alerts which pass all but the search, each with their `count`. */
async function findRuns(ctx, query) {
  const columns = runColumnsOf(query.sort);
  const runs = await talliesPassing(ctx, query)
    .select(({ fn }) => [...columns, fn.sum('count').as('count')])
    .groupBy(columns)
    .execute();
  return runs.filter(({ count }) => count > 0);
}

/** Selects the keys of the first `limit` alerts of each run after the cursor. */
function headsOf(ctx, runs, query, limit) {
  const order = ALERT_ORDERS[query.sort];
  const heads = runs.map(({ status, severityRank }) => {
    const run = alertsPassing(ctx, {
      ...query,
      status: [status],
      ...(severityRank !== undefined && { severity: [SEVERITIES[severityRank]] }),
    });
    const head = nextInOrder(run.select(keysOf(order)), order, { ...query, limit });
    return ctx.db.selectFrom(head.as('head')).selectAll();
  });
  return ctx.db.selectFrom(heads.reduce((all, head) => all.unionAll(head)).as('heads')).selectAll();
}

/** The `total` of a search, and the `severity` list of its matches, beyond which none need look. */
async function countMatches(ctx, query) {
  const counts = await entriesPassing(ctx, query)
    .select(({ fn }) =>
      SEVERITIES.map((name, rank) => fn.countAll().filterWhere('severityRank', '=', rank).as(name)),
    )
    .executeTakeFirst();
  const severity = SEVERITIES.filter((name) => counts[name] > 0);
  return { total: sum(Object.values(counts)), severity };
}

/** A page of the keys of `alerts`. */
function readKeys(alerts, query) {
  const order = ALERT_ORDERS[query.sort];
  return readPage(alerts.select(keysOf(order)), order, query);
}

const withIds = ({ db }, ids) => db.selectFrom('alerts').where('id', 'in', ids);

/** The page, if so many pass the `test` that the next few alerts of the list hold it. */
async function findNear(ctx, runs, query, { test, total }) {
  if (total * PAGES_SAMPLED < countOfGroups(runs)) return undefined;
  const order = ALERT_ORDERS[query.sort];
  const nextKeys = (limit) => nextInOrder(headsOf(ctx, runs, query, limit), order, { limit });
  return searchNextRecords(ctx, { test }, nextKeys, order, query);
}

/** The keys of a page of matches, by the way that suits their `total`, which a later page lacks. */
async function findMatches(ctx, runs, query, total) {
  const ids = entriesPassing(ctx, query).select('id');
  if (total <= FEW) return readKeys(withIds(ctx, ids), query);
  const { test } = searchFor(ctx, 'alert', query.q);
  const near = await findNear(ctx, runs, query, { test, total });
  return near ?? readKeys(alertsPassing(ctx, query).where(unindexed('id'), 'in', ids), query);
}

const NOTHING = { data: [], nextCursor: null, total: 0 };

async function searchPage(ctx, runs, query) {
  if (query.cursor) return findMatches(ctx, runs, query);
  const { total, severity } = await countMatches(ctx, query);
  if (total === 0) return NOTHING;
  return { ...(await findMatches(ctx, runs, { ...query, severity }, total)), total };
}

async function findByIds(ctx, query) {
  const matching = query.q
    ? entriesPassing(ctx, query)
    : passing(ctx.db.selectFrom('alerts'), query);
  const found = await matching.select('id').where('id', 'in', query.ids).execute();
  if (found.length === 0) return NOTHING;
  const ids = found.map(({ id }) => id);
  return { ...(await readKeys(withIds(ctx, ids), query)), total: found.length };
}

/** One reading of the `alerts` gives both the page and their `total`. */
async function sortAll(ctx, alerts, query) {
  const order = ALERT_ORDERS[query.sort];
  const matches = ctx.db
    .with(
      (table) => table('narrowed').materialized(),
      () =>
        alerts
          .select(keysOf(order))
          .$if(Boolean(query.ids), (all) => all.where('id', 'in', query.ids)),
    )
    .selectFrom('narrowed')
    .selectAll()
    .select((eb) => eb.selectFrom('narrowed').select(eb.fn.countAll().as('all')).as('total'));
  const page = await readPage(matches, order, query);
  return { ...page, total: page.data[0]?.total ?? 0 };
}

async function findNarrowed(ctx, runs, query) {
  const narrowed = await narrow(ctx, query);
  const { alerts, isWide, test } = narrowed;
  if (!isWide || query.ids) return sortAll(ctx, alerts, query);
  const { total, ids } = query.cursor ? {} : await countWide(ctx, query, narrowed);
  if (total === 0) return NOTHING;
  const page =
    ids?.length <= LOOKED_UP
      ? await readKeys(withIds(ctx, ids), query)
      : await findNear(ctx, runs, query, { test, total });
  return { ...(page ?? (await readKeys(alerts, query))), total };
}

/** The keys of a page. That of the first has the `total`. */
async function findPage(ctx, query) {
  const runs = query.projectIds.length > 0 ? await findRuns(ctx, query) : [];
  if (runs.length === 0) return NOTHING;
  if (isNarrowed(query)) return findNarrowed(ctx, runs, query);
  if (query.ids) return findByIds(ctx, query);
  if (query.q) return searchPage(ctx, runs, query);
  const { limit, sort } = query;
  const page = await readPage(headsOf(ctx, runs, query, limit + 1), ALERT_ORDERS[sort], { limit });
  return { ...page, total: countOfGroups(runs) };
}

async function withTrends(ctx, ids) {
  if (ids.length === 0) return [];
  const [alerts, trends] = await Promise.all([readAlerts(ctx, ids), readTrends(ctx, ids)]);
  return inOrderOf(ids, alerts).map((alert) => ({ ...alert, trend: trends.get(alert.id) }));
}

/** A page of alerts. The first also has the `total`, and in `asOf` the time that it was read. */
export async function listAlerts(ctx, workspaceId, { sort = 'severity', ...query }) {
  const asOf = ctx.clock.now();
  const projectIds = await projectIdsInScope(ctx, workspaceId, query.projectId);
  const found = await findPage(ctx, { ...query, sort, workspaceId, projectIds });
  const ids = found.data.map(({ id }) => id);
  const page = { data: await withTrends(ctx, ids), nextCursor: found.nextCursor };
  if (query.cursor) return page;
  return { ...page, total: page.nextCursor ? found.total : ids.length, asOf };
}

/** The names of the environments that a workspace has alerts in, busiest first. */
export async function listEnvironments(ctx, workspaceId, { projectId, limit }) {
  const projectIds = await projectIdsInScope(ctx, workspaceId, projectId);
  if (projectIds.length === 0) return [];
  const rows = await talliesPassing(ctx, { projectIds })
    .select('environment')
    .groupBy('environment')
    .orderBy(({ fn }) => fn.sum('count'), 'desc')
    .orderBy('environment')
    .limit(limit)
    .execute();
  return rows.map(({ environment }) => environment);
}
