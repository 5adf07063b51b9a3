import { archived } from '../../core/errors.js';
import { readIds } from '../../db/readIds.js';
import { lockProject } from '../scope/locks.js';
import { projectIdsInScope } from '../scope/projects.js';
import { transact } from '../transact.js';
import { alertsPassing, entriesPassing } from './filters.js';
import { isNarrowed, narrow } from './narrowing.js';
import { recallList } from './seen.js';

// Incoming events wait for each transaction.
export const ALERTS_PER_TRANSACTION = 500;

const SELECTED_COLUMNS = [
  'id',
  'workspaceId',
  'projectId',
  'groupKey',
  'status',
  'severity',
  'lastSeen',
  'escalatedAt',
  'actedAt',
  'assigneeId',
  'lastRelease',
  'muteEnd',
  'muteReason',
  'inNextRelease',
  'hasRecovered',
  'version',
];

async function findChosenIds(ctx, workspaceId, projectIds, { ids, filter = {}, except }) {
  if (projectIds.length === 0 || ids?.length === 0) return [];
  const matching = filter.q ? entriesPassing : alertsPassing;
  const filters = { ...filter, workspaceId, projectIds };
  const { alerts: passing } = isNarrowed(filters)
    ? await narrow(ctx, filters)
    : { alerts: matching(ctx, filters) };
  const chosen = await readIds(ctx.db, ids ? passing.where('id', 'in', ids) : passing);
  const leftOut = new Set(except);
  // In the order of the indexes, so that each transaction rewrites few of their pages.
  return chosen.filter((id) => !leftOut.has(id));
}

/** Those of a batch that neither opened, got worse nor joined the filter after `asOf`. */
async function lockUnchanged(tx, projectIds, ids, wasSeen) {
  for (const projectId of projectIds.toSorted()) {
    if ((await lockProject(tx, projectId)).archived) throw archived();
  }
  const batch = tx.db.selectFrom('alerts').select(SELECTED_COLUMNS).where('id', 'in', ids);
  return (wasSeen ? batch.where(wasSeen(ids)) : batch).execute();
}

/**
 * Hands the alerts of the body's `alertSelection` to `act(tx, alerts)` in locked batches, and `act`
 * resolves to how many it changed. Ids from elsewhere are treated like ids that do not exist.
 * Resolves to a function that does the last batch, for the transaction that spends the
 * Idempotency-Key: a request that was cut short can then be repeated.
 */
export async function beginOnSelection(ctx, call, act, batchSize = ALERTS_PER_TRANSACTION) {
  const { workspaceId, userId, body } = call;
  const projectIds = await projectIdsInScope(ctx, workspaceId, body.filter?.projectId);
  const ids = await findChosenIds(ctx, workspaceId, projectIds, body);
  const total = ids.length;
  const seen = { userId, projectIds, filter: body.filter, time: Date.parse(body.asOf) };
  const wasSeen = body.asOf && total > 0 && (await recallList(ctx, seen));
  const actOn = async (tx, batch) =>
    batch.length === 0 ? 0 : act(tx, await lockUnchanged(tx, projectIds, batch, wasSeen));
  let changed = 0;
  while (ids.length > batchSize) {
    const batch = ids.splice(0, batchSize);
    changed += await transact(ctx, (tx) => actOn(tx, batch));
  }
  return async function finish(tx) {
    changed += await actOn(tx, ids);
    return { changed, skipped: total - changed };
  };
}
