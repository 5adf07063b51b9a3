import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { insertRows } from '../../db/insertRows.js';

/**
 * Records, in the alerts' own transaction, that they may be worth a push. Each of `causes` is
 * `{alert, cause}`, where `cause` is that of a step in rules/alertLifecycle.js.
 */
export async function recordCauses(tx, causes) {
  // Not the event's arrival: a resolve that overtook it in the queue would seem to have answered it.
  const at = tx.clock.now();
  const rows = causes.map(({ alert, cause }) => ({
    id: randomUUID(),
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
 * Removes the causes of up to `limit` alerts and returns each one's latest. Projects take turns,
 * oldest cause first, so that one's storm does not delay another's first push.
 */
export async function takeCauses({ db }, { critical, limit }) {
  const oldest = db
    .selectFrom('push_causes')
    .select('alertId')
    .where('critical', '=', Number(critical))
    .orderBy(sql`row_number() over (partition by "workspaceId", "projectId" order by at)`)
    .limit(limit);
  const causes = await db
    .deleteFrom('push_causes')
    .where('alertId', 'in', oldest)
    .returningAll()
    .execute();
  causes.sort((a, b) => a.at - b.at || a.critical - b.critical);
  return [...new Map(causes.map((cause) => [cause.alertId, cause])).values()];
}
