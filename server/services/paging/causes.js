import { newOrderedId } from '../../core/tokens.js';
import { insertRows } from '../../db/insertRows.js';

/**
 * Records, in the alerts' own transaction, that they may be worth a push. Each of `causes` is
 * `{alert, cause}`, where `cause` is that of a step in rules/alertLifecycle.js.
 */
export async function recordCauses(tx, causes) {
  // Not the event's arrival: a resolve that overtook it in the queue would seem to have answered it.
  const at = tx.clock.now();
  const rows = causes.map(({ alert, cause }) => ({
    id: newOrderedId(),
    workspaceId: alert.workspaceId,
    projectId: alert.projectId,
    alertId: alert.id,
    critical: Number(alert.severity === 'critical'),
    wasAcknowledged: Number(alert.status === 'acknowledged'),
    cause,
    at,
  }));
  await insertRows(tx.db, 'push_causes', rows);
  if (rows.length > 0) tx.wake('push');
}

/**
 * Removes the causes of about `limit` alerts and returns each one's latest. Projects have equal
 * shares, oldest cause first, so that one's storm does not delay another's first push.
 */
export async function takeCauses({ db }, { critical, limit }) {
  const waiting = db.selectFrom('push_causes').where('critical', '=', Number(critical));
  // Both read the index in its order. Sorting a storm's backlog would slow planning as it grew.
  const projects = await waiting
    .select('projectId')
    .groupBy('projectId')
    .orderBy(({ fn }) => fn.min('at'))
    .limit(limit)
    .execute();
  const share = Math.ceil(limit / projects.length);
  const takeShare = ({ projectId }) => {
    const oldest = waiting
      .select('alertId')
      .where('projectId', '=', projectId)
      .orderBy('at')
      .limit(share);
    return db.deleteFrom('push_causes').where('alertId', 'in', oldest).returningAll().execute();
  };
  const causes = (await Promise.all(projects.map(takeShare))).flat();
  causes.sort((a, b) => a.at - b.at || a.critical - b.critical);
  return [...new Map(causes.map((cause) => [cause.alertId, cause])).values()];
}
