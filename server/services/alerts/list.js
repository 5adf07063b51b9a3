import { ALERT_STATUSES, UNASSIGNED } from '../../../rules/alerts.js';
import { severityRank } from '../../../rules/severity.js';
import { readPage } from '../../db/paging.js';
import { projectIdsInScope } from '../projects/projects.js';
import { idsMatching } from '../search/entries.js';
import { readTrends } from './counts.js';
import { readAlerts } from './records.js';

const NEWEST_FIRST = [
  ['lastSeen', 'desc'],
  ['id', 'asc'],
];

const ORDERS = {
  severity: [['severityRank', 'desc'], ...NEWEST_FIRST],
  lastSeen: NEWEST_FIRST,
  eventCount: [['eventCount', 'desc'], ...NEWEST_FIRST],
};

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

/** A page of alerts. The first also has the `total`, and in `asOf` the time that it was read. */
export async function listAlerts(ctx, workspaceId, query) {
  const asOf = ctx.clock.now();
  const projectIds = await projectIdsInScope(ctx, workspaceId, query.projectId);
  if (projectIds.length === 0) return { data: [], nextCursor: null, total: 0, asOf };
  const matching = matchingAlerts(ctx, workspaceId, projectIds, query);
  const order = ORDERS[query.sort ?? 'severity'];
  const keys = matching.select(order.map(([column]) => column));
  const { data, nextCursor } = await readPage(keys, order, query);
  const ids = data.map(({ id }) => id);
  const page = { data: await withTrends(ctx, ids), nextCursor };
  if (query.cursor) return page;
  return { ...page, total: nextCursor ? await countOf(matching) : ids.length, asOf };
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
