import { randomUUID } from 'node:crypto';
import { groupBy, keyBy, uniqBy } from 'es-toolkit/array';
import { PUSH } from '../../../rules/push.js';
import { rowsWhereIn } from '../../db/rowsWhereIn.js';
import { ENDINGS } from '../delivery/endingNews.js';
import { addPushes, distinct, lockOutbox } from '../delivery/outbox.js';

const REPLACING_KINDS = ['device', 'ntfy'];

// Around a mute, a recovery is recorded at another time than the alert closes.
const isEnding = ({ kind, details }) =>
  ENDINGS[kind] && !details?.afterMute && !details?.stillMuted;

const readNotifications = ({ db, clock }, alertIds) =>
  rowsWhereIn(
    db
      .selectFrom('push_deliveries as shown')
      .innerJoin('push_destinations', 'push_destinations.id', 'destinationId')
      .select(['shown.id', 'shown.userId', 'alertId', 'destinationId'])
      .where('kind', 'in', REPLACING_KINDS)
      .where('state', 'in', ['sent', 'sending'])
      .where('endingId', 'is', null)
      .where('shown.createdAt', '>', clock.now() - PUSH.replaceableFor),
    'alertId',
    alertIds,
  );

/**
 * Queues, in the alerts' own transaction, a silent replacement for each notification that their
 * history's `entries` outdate. Whoever acted knows already.
 */
export async function recordEndings(tx, entries) {
  const endings = keyBy(entries.filter(isEnding), ({ alert }) => alert.id);
  const outdated = (await readNotifications(tx, Object.keys(endings))).filter(
    ({ alertId, userId }) => endings[alertId].actorId !== userId,
  );
  // The courier changes these deliveries too, in an order of its own.
  if (outdated.length > 0) await lockOutbox(tx);
  const pushes = [];
  for (const own of Object.values(groupBy(outdated, (one) => one.alertId + one.userId))) {
    const [{ alertId, userId }] = own;
    const { alert, kind, actorId } = endings[alertId];
    const { workspaceId, projectId } = alert;
    const id = randomUUID();
    const destinations = uniqBy(own, (one) => one.destinationId).map((one) => ({
      id: one.destinationId,
    }));
    const about = { workspaceId, projectId, alertId, actorId: actorId ?? null };
    pushes.push({ id, kind: 'ending', bundle: kind, userId, destinations, ...about });
    // Otherwise an alert that flaps within its 10 minutes would rewrite a notification each time.
    if (ENDINGS[kind].status === 'resolved') {
      const closing = tx.db.updateTable('push_deliveries').set({ endingId: id });
      await rowsWhereIn(closing, 'id', distinct(own, 'id'));
    }
  }
  await addPushes(tx, pushes);
  if (pushes.length > 0) tx.wake('push');
}
