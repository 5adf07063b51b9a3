import { conflict, invalid } from '../../core/errors.js';
import { transact } from '../transact.js';
import { findChannel, newCode } from './channels.js';
import { catchUpNewChannel } from './newChannels.js';
import { lockOutbox } from './outbox.js';
import { announceDestinations } from './recipients.js';
import { sendConfirmation } from './requestedPushes.js';

const TRIES_PER_CODE = 5;

const changeChannel = ({ db }, id, changes) =>
  db.updateTable('push_destinations').set(changes).where('id', '=', id);

/** Resolves to a refusal, where throwing it would undo the count of tries. */
async function tryCode(tx, call, code) {
  await lockOutbox(tx);
  const { id, status } = await findChannel(tx, call);
  if (status !== 'unconfirmed') return undefined;
  // Counted before it is compared, so that tries sent together cannot pass the limit.
  const counted = await changeChannel(tx, id, (eb) => ({ wrongCodes: eb('wrongCodes', '+', 1) }))
    .where('wrongCodes', '<', TRIES_PER_CODE)
    .returning(['secret', 'confirmedAt'])
    .executeTakeFirst();
  if (!counted) return conflict('That code has had too many wrong tries. Ask for a new one');
  if (counted.confirmedAt !== null) return undefined;
  if (code !== counted.secret) return invalid('That is not the code in the e-mail');
  const confirmed = { confirmedAt: tx.clock.now(), secret: null, wrongCodes: 0 };
  await changeChannel(tx, id, confirmed).execute();
  await tx.db.deleteFrom('push_deliveries').where('destinationId', '=', id).execute();
  await catchUpNewChannel(tx, { userId: call.userId, id });
  announceDestinations(tx, call);
  return undefined;
}

export async function confirmChannel(ctx, call, code) {
  const refusal = await transact(ctx, (tx) => tryCode(tx, call, code));
  if (refusal) throw refusal;
}

/** The code stays the same while it has tries left, so that a slow first mail still works. */
export async function resendConfirmation(tx, call) {
  const channel = await findChannel(tx, call);
  if (channel.status !== 'unconfirmed') throw conflict('That channel needs no confirmation');
  await changeChannel(tx, channel.id, { secret: newCode(), wrongCodes: 0 })
    .where('wrongCodes', '>=', TRIES_PER_CODE)
    .execute();
  await sendConfirmation(tx, channel);
}
