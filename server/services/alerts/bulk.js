import { isOffered } from '../../../rules/alerts.js';
import { archived } from '../../core/errors.js';
import { lockProject, projectIdsInScope } from '../projects/projects.js';
import { matchingAlerts } from './list.js';
import { addHistory } from './records.js';
import { effectOf } from './triage.js';

const IDS_PER_STATEMENT = 5000;

async function findChosen(tx, workspaceId, { ids, filter = {}, except }) {
  const projectIds = await projectIdsInScope(tx, workspaceId, filter.projectId);
  if (projectIds.length === 0 || ids?.length === 0) return [];
  for (const projectId of projectIds.toSorted()) {
    if ((await lockProject(tx, projectId)).archived) throw archived();
  }
  const rows = await matchingAlerts(tx, workspaceId, projectIds, filter)
    .select(['id', 'projectId', 'status', 'escalatedAt', 'actedAt', 'version'])
    .$if(Boolean(ids), (alerts) => alerts.where('id', 'in', ids))
    .execute();
  const leftOut = new Set(except);
  return rows.filter(({ id }) => !leftOut.has(id));
}

/**
 * Applies one action to the alerts with `ids`, or to all that pass `filter`. It skips those that
 * the action does not apply to, and those that opened or got worse after `asOf`, which the member
 * has not seen. Ids from elsewhere are treated like ids that do not exist.
 */
export async function triageMany(tx, { workspaceId, userId }, { action, hours, asOf, ...choice }) {
  const chosen = await findChosen(tx, workspaceId, choice);
  const seenUntil = asOf ? Date.parse(asOf) : Infinity;
  const alerts = chosen.filter(
    (alert) => isOffered(action, alert) && alert.escalatedAt <= seenUntil,
  );
  const ids = alerts.map(({ id }) => id);
  const { changes, entry } = effectOf(tx, action, { userId, hours });
  for (let start = 0; start < ids.length; start += IDS_PER_STATEMENT) {
    await tx.db
      .updateTable('alerts')
      .set((eb) => ({ ...changes, version: eb('version', '+', 1) }))
      .where('id', 'in', ids.slice(start, start + IDS_PER_STATEMENT))
      .execute();
  }
  const at = tx.clock.now();
  await addHistory(
    tx,
    alerts.map((alert) => ({ ...entry, at, alert: { ...alert, version: alert.version + 1 } })),
  );
  tx.announceAlerts(
    workspaceId,
    ids.map((id) => ({ id, urgent: true })),
  );
  if (action === 'unmute') tx.wake('mute-expiry');
  return { changed: alerts.length, skipped: chosen.length - alerts.length };
}
