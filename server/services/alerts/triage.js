import * as z from 'zod';
import { ESCALATIONS } from '../../../rules/alertLifecycle.js';
import { ALERT_ACTIONS, isOffered } from '../../../rules/alerts.js';
import { archived, conflict, notFound } from '../../core/errors.js';
import { readButtonToken } from '../delivery/buttons.js';
import { findMembershipByProject } from '../scope/membership.js';
import { survivorOf } from './parts.js';
import { lockAlert } from './records.js';
import { reopenable } from './reopening.js';
import { stepAlerts } from './steps.js';
import { alertView } from './views.js';

/** A member's own rise does not count, as their queue may hold it just before their resolve. */
const findUnseenEscalation = ({ db }, alert, userId, seenAt) =>
  db
    .selectFrom('alert_history')
    .select('kind')
    .where('alertId', '=', alert.id)
    .where('kind', 'in', ESCALATIONS)
    .where('at', '>', seenAt)
    .where((eb) => eb.or([eb('actorId', 'is', null), eb('actorId', '<>', userId)]))
    .orderBy('version', 'desc')
    .limit(1)
    .executeTakeFirst();

const refusal = (alert, message, extra) =>
  conflict(message, { current: z.encode(alertView, alert), ...extra });

export async function triageAlert(tx, call, action, { seenEscalatedAt, ...options } = {}) {
  const alert = await lockAlert(tx, call);
  if (!isOffered(action, alert, options)) {
    if (alert.status === ALERT_ACTIONS[action].to) return;
    throw refusal(alert, `This alert is ${alert.status}, so you cannot ${action} it`);
  }
  if (action === 'reopen' && (await reopenable(tx, [alert])).length === 0) {
    throw refusal(
      alert,
      'Another alert for this problem is not resolved, so this one stays closed',
    );
  }
  const unseen =
    seenEscalatedAt &&
    (await findUnseenEscalation(tx, alert, call.userId, Date.parse(seenEscalatedAt)));
  if (unseen) {
    const what =
      { rise: `risen to ${alert.severity}`, spike: 'spiked' }[unseen.kind] ?? 'come back';
    throw refusal(alert, `This alert has ${what} since you saw it`, { conflicts: ['status'] });
  }
  await stepAlerts(tx, [alert], { ...options, type: action, actorId: call.userId });
}

export async function acknowledgeByButton(tx, token) {
  const { id: pushedId, userId, seenEscalatedAt } = await readButtonToken(tx, token);
  const id = await survivorOf(tx, pushedId);
  const membership = await findMembershipByProject(tx, userId, 'alerts', id);
  if (!membership) throw notFound('That alert');
  if (membership.archived) throw archived();
  const target = { id, userId, projectId: membership.projectId };
  const { status } = await lockAlert(tx, target);
  // Someone got there first, which is no error to show on a lock screen.
  if (['muted', 'resolved'].includes(status)) return;
  await triageAlert(tx, target, 'acknowledge', { seenEscalatedAt });
}
