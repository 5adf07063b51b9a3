import { isOffered } from '../../../rules/alerts.js';
import { archived } from '../../core/errors.js';
import { lockProject } from '../scope/locks.js';
import { projectIdsInScope } from '../scope/projects.js';
import { transact } from '../transact.js';
import { alertsPassing, entriesPassing } from './filters.js';
import { stepAlerts } from './steps.js';

// Incoming events wait for each transaction.
export const ALERTS_PER_TRANSACTION = 500;

async function findChosenIds(ctx, workspaceId, projectIds, { ids, filter = {}, except }) {
  if (projectIds.length === 0 || ids?.length === 0) return [];
  const matching = filter.q ? entriesPassing : alertsPassing;
  const rows = await matching(ctx, { ...filter, workspaceId, projectIds })
    .select('id')
    .$if(Boolean(ids), (alerts) => alerts.where('id', 'in', ids))
    .execute();
  const leftOut = new Set(except);
  // In the order of the indexes, so that each transaction rewrites few of their pages.
  return rows
    .map(({ id }) => id)
    .filter((id) => !leftOut.has(id))
    .sort();
}

/** Skips those that the action does not apply to, and those that opened or got worse after `asOf`. */
async function triageBatch(tx, { userId, body }, projectIds, ids) {
  if (ids.length === 0) return 0;
  const { action, hours, asOf } = body;
  for (const projectId of projectIds.toSorted()) {
    if ((await lockProject(tx, projectId)).archived) throw archived();
  }
  const chosen = await tx.db
    .selectFrom('alerts')
    .select(['id', 'workspaceId', 'projectId', 'status', 'escalatedAt', 'actedAt', 'version'])
    .where('id', 'in', ids)
    .execute();
  const seenUntil = asOf ? Date.parse(asOf) : Infinity;
  const alerts = chosen.filter(
    (alert) => isOffered(action, alert) && alert.escalatedAt <= seenUntil,
  );
  await stepAlerts(tx, alerts, { type: action, actorId: userId, hours });
  return alerts.length;
}

/**
 * Applies one action to the alerts with `ids`, or to all that pass `filter`. Ids from elsewhere are
 * treated like ids that do not exist. Resolves to a function that does the last batch, for the
 * transaction that spends the Idempotency-Key: a request that was cut short can then be repeated.
 */
export async function beginTriageOfMany(ctx, call) {
  const { workspaceId, body } = call;
  const projectIds = await projectIdsInScope(ctx, workspaceId, body.filter?.projectId);
  const ids = await findChosenIds(ctx, workspaceId, projectIds, body);
  const total = ids.length;
  let changed = 0;
  while (ids.length > ALERTS_PER_TRANSACTION) {
    const batch = ids.splice(0, ALERTS_PER_TRANSACTION);
    changed += await transact(ctx, (tx) => triageBatch(tx, call, projectIds, batch));
  }
  return async function finish(tx) {
    changed += await triageBatch(tx, call, projectIds, ids);
    return { changed, skipped: total - changed };
  };
}
