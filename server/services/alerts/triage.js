import { ALERT_ACTIONS, canApply } from '../../../rules/alerts.js';
import { HOUR } from '../../../rules/time.js';
import { conflict } from '../../core/errors.js';
import { changeAlert, lockAlert } from './records.js';

const CHANGES = {
  acknowledge: ({ now, userId }) => ({ actedAt: now, acknowledgedBy: userId }),
  mute: ({ now, hours }) => ({ actedAt: now, mutedUntil: now + hours * HOUR }),
  unmute: () => ({ mutedUntil: null }),
  resolve: ({ now }) => ({ actedAt: now, resolvedAt: now, mutedUntil: null }),
};

export async function triageAlert(tx, { id, projectId, userId }, action, { hours } = {}) {
  const alert = await lockAlert(tx, { id, projectId });
  const status = ALERT_ACTIONS[action].to;
  if (alert.status === status) return;
  if (!canApply(action, alert.status)) {
    throw conflict(`This alert is ${alert.status}, so you cannot ${action} it`);
  }
  const changes = CHANGES[action]({ now: tx.clock.now(), userId, hours });
  await changeAlert(
    tx,
    alert,
    { status, ...changes },
    { kind: status, actorId: userId, details: { hours } },
  );
}
