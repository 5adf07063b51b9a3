import { ALERT_ORDERS, ALERT_STATUSES, UNASSIGNED } from '../../../rules/alerts.js';
import { severityRank } from '../../../rules/severity.js';
import { readPage } from '../../db/paging.js';
import { projectIdsInScope } from '../projects/projects.js';
import { entryInIndex, entryMatching, idsMatching } from '../search/entries.js';
import { readTrends } from './counts.js';
import { readAlerts } from './records.js';

// A word is common if this many pages of alerts hold one page of matches.
const PAGES_SAMPLED = 12;

/** The alerts of some projects that pass the filters. It needs only the index `alerts_listed`. */
export function matchingAlerts(ctx, workspaceId, projectIds, filters) {
  const { status = ALERT_STATUSES, severity, environment, assigneeId, q } = filters;
  return ctx.db
    .selectFrom('alerts')
    .where('workspaceId', '=', workspaceId)
    .where('status', 'in', status)
    .where('projectId', 'in', projectIds)
    .$if(Boolean(severity), (rows) => rows.where('severityRank', 'in', severity.map(severityRank)))
    .$if(Boolean(environment), (rows) => rows.where('environment', '=', environment))
    .$if(Boolean(assigneeId), (rows) =>
      assigneeId === UNASSIGNED
        ? rows.where('assigneeId', 'is', null)
        : rows.where('assigneeId', '=', assigneeId),
    )
    .$if(Boolean(q), (rows) => rows.where('id', 'in', idsMatching(ctx, 'alert', q)));
}

async function withTrends(ctx, ids) {
  if (ids.length === 0) return [];
  const [alerts, trends] = await Promise.all([readAlerts(ctx, ids), readTrends(ctx, ids)]);
  return alerts
    .map((alert) => ({ ...alert, trend: trends.get(alert.id) }))
    .sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
}

async function countOf(matching) {
  const { total } = await matching.select((eb) => eb.fn.countAll().as('total')).executeTakeFirst();
  return total;
}

const readKeys = (rows, order, paging) =>
  readPage(rows.select(order.map(([column]) => column)), order, paging);

/** A common word is slow to look up, but fills a page from the next few alerts in order. */
async function searchNextAlerts(ctx, rows, order, { q, limit, cursor }) {
  const next = await readKeys(rows, order, { cursor, limit: limit * PAGES_SAMPLED });
  if (next.data.length === 0) return next;
  const found = ctx.db
    .selectFrom('alerts')
    .where(
      'id',
      'in',
      next.data.map(({ id }) => id),
    )
    .where(({ exists }) => exists(entryMatching(ctx, 'alerts.id', q)));
  const page = await readKeys(found, order, { limit });
  const counted = rows.where(({ exists }) => exists(entryInIndex(ctx, 'alerts.id', q)));
  return page.nextCursor || !next.nextCursor
    ? { ...page, count: () => countOf(counted) }
    : undefined;
}

/** The keys of a page, with the quickest way to `count` the whole list. */
async function findPage(ctx, workspaceId, projectIds, query) {
  const order = ALERT_ORDERS[query.sort ?? 'severity'];
  const passing = (filters) => matchingAlerts(ctx, workspaceId, projectIds, filters);
  const { q, ...otherFilters } = query;
  const matching = passing(query);
  if (!q) return { ...(await readKeys(matching, order, query)), count: () => countOf(matching) };
  const near = await searchNextAlerts(ctx, passing(otherFilters), order, query);
  if (near) return near;
  // Sorting reads every match anyway, so they are counted in the same look-up.
  const withTotal = matching.select((eb) => eb.fn.countAll().over().as('total'));
  const page = await readKeys(withTotal, order, query);
  return { ...page, count: () => page.data[0].total };
}

/** A page of alerts. The first also has the `total`, and in `asOf` the time that it was read. */
export async function listAlerts(ctx, workspaceId, query) {
  const asOf = ctx.clock.now();
  const projectIds = await projectIdsInScope(ctx, workspaceId, query.projectId);
  if (projectIds.length === 0) return { data: [], nextCursor: null, total: 0, asOf };
  const { data, nextCursor, count } = await findPage(ctx, workspaceId, projectIds, query);
  const ids = data.map(({ id }) => id);
  const page = { data: await withTrends(ctx, ids), nextCursor };
  if (query.cursor) return page;
  return { ...page, total: nextCursor ? await count() : ids.length, asOf };
}

/** The names of the environments that a workspace has alerts in, busiest first. */
export async function listEnvironments(ctx, workspaceId, { projectId, limit }) {
  const projectIds = await projectIdsInScope(ctx, workspaceId, projectId);
  if (projectIds.length === 0) return [];
  const rows = await matchingAlerts(ctx, workspaceId, projectIds, {})
    .select('environment')
    .groupBy('environment')
    .orderBy((eb) => eb.fn.countAll(), 'desc')
    .orderBy('environment')
    .limit(limit)
    .execute();
  return rows.map(({ environment }) => environment);
}
