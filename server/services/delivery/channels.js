import { randomInt, randomUUID } from 'node:crypto';
import { PUSH } from '../../../rules/push.js';
import { newWebhookSecret } from '../../channels/webhook.js';
import { conflict, invalid, notFound } from '../../core/errors.js';
import { wipeSoon } from '../../db/wipeSoon.js';
import { catchUpNewChannel } from './newChannels.js';
import { lockOutbox } from './outbox.js';
import { unpark } from './parking.js';
import { announceDestinations, readDestinations } from './recipients.js';
import { sendConfirmation } from './requestedPushes.js';

export const newCode = () => String(randomInt(1e8)).padStart(8, '0');

const COLUMNS = {
  ntfy: ({ url, accessToken }) => ({ address: url.replace(/\/$/, ''), secret: accessToken }),
  webhook: ({ url }) => ({ address: url, secret: newWebhookSecret() }),
  email: ({ address }) => ({ address, secret: newCode(), confirmedAt: null }),
};

/** Leaves out a password and a query, where secrets usually are. */
function nameOf({ kind, address, deviceName }) {
  if (kind === 'device') return deviceName;
  if (kind === 'email') return address;
  const { origin, pathname } = new URL(address);
  return origin + pathname;
}

/** A member's devices and channels, as `destinationView` needs them. */
export async function listDestinations(ctx, { userId, sessionId }) {
  return (await readDestinations(ctx, [userId])).map(({ secret: _secret, ...destination }) => ({
    ...destination,
    name: nameOf(destination),
    isThisDevice: destination.sessionId === sessionId,
  }));
}

export async function findChannel(tx, { userId, id }) {
  const channel = (await readDestinations(tx, [userId])).find((own) => own.id === id);
  if (!channel) throw notFound('That channel');
  return channel;
}

export async function readChannel(ctx, call) {
  const channel = (await listDestinations(ctx, call)).find(({ id }) => id === call.id);
  if (!channel) throw notFound('That channel');
  return channel;
}

/** Refuses a channel that this server would never call. One that is merely down passes. */
export async function assertUsable({ settings, outbound }, { kind, url }) {
  if (kind === 'email' && !settings.smtpUrl) {
    throw invalid('This server sends no e-mail. The operator can set WATCHPOST_SMTP_URL');
  }
  if (url) await outbound.assertCallable(url);
}

async function replaceToken(tx, { id }, secret = null) {
  await tx.db.updateTable('push_destinations').set({ secret }).where('id', '=', id).execute();
  await wipeSoon(tx);
  await unpark(tx, [id]);
  return { id };
}

/** Adding a parked ntfy topic again mends it, with the token that is now given. */
export async function addChannel(tx, userId, fields) {
  await lockOutbox(tx);
  const now = tx.clock.now();
  const { id = randomUUID(), kind } = fields;
  const channel = { id, userId, kind, confirmedAt: now, ...COLUMNS[kind](fields) };
  const channels = (await readDestinations(tx, [userId])).filter((own) => own.kind !== 'device');
  const same = channels.find((own) => own.kind === kind && own.address === channel.address);
  if (same?.status === 'parked' && kind === 'ntfy') return replaceToken(tx, same, channel.secret);
  if (same) throw conflict('You have that channel already');
  if (channels.length >= PUSH.channelsPerMember) {
    throw conflict(`You can have at most ${PUSH.channelsPerMember} channels. Remove one first`);
  }
  await tx.db
    .insertInto('push_destinations')
    .values({ ...channel, createdAt: now })
    .execute();
  await (kind === 'email' ? sendConfirmation : catchUpNewChannel)(tx, channel);
  announceDestinations(tx, { userId });
  return { id: channel.id, ...(kind === 'webhook' && { secret: channel.secret }) };
}

export async function removeChannel(tx, call) {
  const { id } = await findChannel(tx, call);
  await tx.db.deleteFrom('push_destinations').where('id', '=', id).execute();
  announceDestinations(tx, call);
}
