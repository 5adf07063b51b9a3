import { PUSH } from '../../../rules/push.js';
import { plural } from '../../../rules/text.js';
import { MINUTE, SECOND } from '../../../rules/time.js';
import { conflict, tooFast } from '../../core/errors.js';
import { addPushes } from './outbox.js';
import { readRecipients } from './recipients.js';

/** Queues a push that its recipient asked for, at most `count` times in a `period`. */
async function addRequestedPush(tx, push, { count, period }) {
  const now = tx.clock.now();
  const recent = await tx.db
    .selectFrom('pushes')
    .select('createdAt')
    .where('userId', push.userId ? '=' : 'is', push.userId ?? null)
    .$if(!push.userId, (pushes) => pushes.where('workspaceId', '=', push.workspaceId))
    .where('createdAt', '>', now - period)
    .where('kind', '=', push.kind)
    .orderBy('createdAt')
    .execute();
  if (recent.length >= count) {
    const wait = recent[0].createdAt + period - now;
    const minutes = plural(Math.ceil(wait / MINUTE), 'minute');
    throw tooFast(`That is ${count} in a row. Try again in ${minutes}`, wait / SECOND);
  }
  await addPushes(tx, [push]);
  tx.wake('push');
}

export async function sendTestPush(tx, userId) {
  const { destinations } = (await readRecipients(tx, [userId]))[userId];
  if (destinations.length === 0) {
    throw conflict('Nothing can reach you yet. Allow notifications on a device, or add a channel');
  }
  await addRequestedPush(tx, { kind: 'test', userId, destinations }, PUSH.tests);
}

export const sendTestTo = (tx, { userId, id }) =>
  addRequestedPush(tx, { kind: 'test', userId, destinations: [{ id }] }, PUSH.tests);

export const sendTeamTest = (tx, { workspaceId, id }) =>
  addRequestedPush(tx, { kind: 'test', workspaceId, destinations: [{ id }] }, PUSH.tests);

export const sendConfirmation = (tx, channel) =>
  addRequestedPush(
    tx,
    { kind: 'confirmation', userId: channel.userId, destinations: [channel] },
    PUSH.confirmations,
  );
