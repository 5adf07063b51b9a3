import { randomUUID } from 'node:crypto';
import { partition } from 'es-toolkit/array';
import { sha256 } from '../../core/tokens.js';
import { rowsWhereIn } from '../../db/rowsWhereIn.js';
import { soleAlertOf, wordAttempts } from './attempts.js';
import { recordTaken } from './endAttempts.js';
import { noteAlertsNamed } from './endingNews.js';
import { lockOutbox } from './outbox.js';
import { announceDestinations } from './recipients.js';
import { reviewDeliveries } from './review.js';

/** As many as one catch-up covers, and so as many as a device confirms at once. */
export const MAX_MISSED = 2000;

const UNCONFIRMED = ['waiting', 'sending', 'missed'];

/** A message with the ids by which its device confirms it, and what its buttons need of one alert. */
export function forDevice(attempt) {
  const { message, deliveries } = attempt;
  const forButtons = ({ id, title, escalatedAt }) => ({
    id,
    title,
    escalatedAt: new Date(escalatedAt).toISOString(),
  });
  const alert = soleAlertOf(attempt);
  return {
    ...message,
    ...(alert && { alert: forButtons(alert) }),
    deliveryIds: deliveries.map(({ id }) => id),
  };
}

/** Makes a session's device a destination. Whoever used the same token before stops being told. */
async function registerDevice(tx, { userId, sessionId }, token) {
  const address = sha256(token);
  const now = tx.clock.now();
  await tx.db
    .deleteFrom('push_destinations')
    .where('kind', '=', 'device')
    .where('address', '=', address)
    .where('sessionId', '<>', sessionId)
    .execute();
  await tx.db
    .insertInto('push_destinations')
    .values({
      id: randomUUID(),
      userId,
      sessionId,
      kind: 'device',
      address,
      createdAt: now,
      confirmedAt: now,
    })
    .onConflict((clash) => clash.column('sessionId').doUpdateSet({ address, lastError: null }))
    .execute();
  announceDestinations(tx, { userId });
}

export async function unregisterDevice(tx, { userId, sessionId }) {
  const removed = await tx.db
    .deleteFrom('push_destinations')
    .where('sessionId', '=', sessionId)
    .returning('id')
    .execute();
  if (removed.length > 0) announceDestinations(tx, { userId });
}

const unconfirmedOf = ({ db }, sessionId) =>
  db
    .selectFrom('push_deliveries')
    .selectAll()
    .where(
      'destinationId',
      '=',
      db.selectFrom('push_destinations').select('id').where('sessionId', '=', sessionId),
    )
    .where('state', 'in', UNCONFIRMED);

/**
 * Registers a device. Resolves to what it `missed` that is still news, as one catch-up a workspace,
 * and to the `endings` of what it has shown.
 */
export async function checkIn(tx, { userId, sessionId }, token) {
  await lockOutbox(tx);
  await registerDevice(tx, { userId, sessionId }, token);
  const missed = await unconfirmedOf(tx, sessionId)
    .orderBy('createdAt', 'desc')
    .limit(MAX_MISSED)
    .execute();
  const deliveries = await reviewDeliveries(tx, missed);
  const attempts = wordAttempts(tx, deliveries, { isLate: () => true, isCatchUp: () => true });
  await noteAlertsNamed(tx, attempts);
  const [endings, pushes] = partition(attempts.map(forDevice), ({ kind }) => kind === 'ending');
  return { missed: pushes, endings };
}

export async function confirmDeliveries(tx, sessionId, deliveryIds) {
  await lockOutbox(tx);
  const deliveries = await rowsWhereIn(unconfirmedOf(tx, sessionId), 'id', deliveryIds);
  await recordTaken(tx, deliveries, tx.clock.now());
}
