import * as z from 'zod';
import { ALERT_ACTIONS, isOffered } from '../../../rules/alerts.js';
import { HOUR } from '../../../rules/time.js';
import { conflict } from '../../core/errors.js';
import { changeAlert, lockAlert } from './records.js';
import { alertView } from './views.js';

const EFFECTS = {
  acknowledge: ({ now, userId }) => ({ actedAt: now, acknowledgedBy: userId }),
  mute: ({ now, hours }) => ({ actedAt: now, mutedUntil: now + hours * HOUR }),
  unmute: () => ({ mutedUntil: null }),
  resolve: ({ now }) => ({ actedAt: now, resolvedAt: now, mutedUntil: null }),
};

const ESCALATIONS = ['regression', 'rise', 'still_failing'];

/** What an action writes to an alert, and the entry for its history. */
export function effectOf({ clock }, action, { userId, hours }) {
  const status = ALERT_ACTIONS[action].to;
  return {
    changes: { status, ...EFFECTS[action]({ now: clock.now(), userId, hours }) },
    entry: {
      kind: action === 'unmute' ? 'unmuted' : status,
      actorId: userId,
      details: action === 'mute' ? { hours } : {},
    },
  };
}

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

export async function triageAlert(tx, call, action, { hours, seenEscalatedAt } = {}) {
  const alert = await lockAlert(tx, call);
  if (!isOffered(action, alert)) {
    if (alert.status === ALERT_ACTIONS[action].to) return;
    throw refusal(alert, `This alert is ${alert.status}, so you cannot ${action} it`);
  }
  const unseen =
    seenEscalatedAt &&
    (await findUnseenEscalation(tx, alert, call.userId, Date.parse(seenEscalatedAt)));
  if (unseen) {
    const what = unseen.kind === 'rise' ? `risen to ${alert.severity}` : 'come back';
    throw refusal(alert, `This alert has ${what} since you saw it`, { conflicts: ['status'] });
  }
  const { changes, entry } = effectOf(tx, action, { userId: call.userId, hours });
  await changeAlert(tx, alert, changes, entry);
  // That job also resolves an alert whose source recovered while it was muted.
  if (action === 'unmute') tx.wake('mute-expiry');
}
