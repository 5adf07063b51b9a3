import { groupBy } from 'es-toolkit/array';
import { stepOf } from '../../../rules/alertLifecycle.js';
import { recordCauses } from '../paging/causes.js';
import { addHistory, withRank } from './records.js';

/**
 * Takes locked alerts through their lifecycle by what happened now, `{type, actorId, ...}`: their
 * rows, history, causes for a push and open screens. Resolves to the alerts as they then are.
 */
export async function stepAlerts(tx, alerts, happened) {
  const at = tx.clock.now();
  const steps = alerts.map((before) => {
    const step = stepOf(before, { ...happened, at });
    const changes = withRank(step.changes);
    return { ...step, changes, alert: { ...before, ...changes, version: before.version + 1 } };
  });
  const idsOf = (some) => some.map(({ alert }) => alert.id);
  const update = (alike) =>
    tx.db
      .updateTable('alerts')
      .set((eb) => ({ ...alike[0].changes, version: eb('version', '+', 1) }))
      .where('id', 'in', idsOf(alike))
      .execute();
  const entries = steps.filter(({ kind }) => kind);
  await Promise.all([
    ...Object.values(groupBy(steps, ({ changes }) => JSON.stringify(changes))).map(update),
    addHistory(
      tx,
      entries.map((entry) => ({ ...entry, at, actorId: happened.actorId })),
    ),
    recordCauses(
      tx,
      steps.filter(({ cause }) => cause),
    ),
  ]);
  for (const [workspaceId, own] of Object.entries(
    groupBy(steps, ({ alert }) => alert.workspaceId),
  )) {
    tx.announceAlerts(
      workspaceId,
      idsOf(own).map((id) => ({ id, urgent: true })),
    );
  }
  // That job also resolves an alert whose source recovered while it was muted.
  if (happened.type === 'unmute') tx.wake('mute-expiry');
  return steps.map(({ alert }) => alert);
}
