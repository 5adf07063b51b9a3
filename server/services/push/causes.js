import { randomUUID } from 'node:crypto';
import { insertRows } from '../../db/insertRows.js';

/**
 * Records, in the alerts' own transaction, that they may be worth a push. Each of `causes` is
 * `{alert, cause, at}`, where `cause` is new, regression, rise or unmute.
 */
export async function queuePushes(tx, causes) {
  const rows = causes.map(({ alert, cause, at }) => ({
    id: randomUUID(),
    workspaceId: alert.workspaceId,
    projectId: alert.projectId,
    alertId: alert.id,
    severity: alert.severity,
    cause,
    at,
  }));
  await insertRows(tx.db, 'push_causes', rows);
}
