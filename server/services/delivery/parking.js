import { rowsWhereIn } from '../../db/rowsWhereIn.js';
import { addPushes, distinct } from './outbox.js';
import { announceDestinations, readRecipients } from './recipients.js';

// A channel that refuses this server's credentials is not called again until it is mended, since
// ntfy counts failed sign-ins by address, and past 30 refuses everyone's good tokens too.

const KIND_NAMES = { ntfy: 'ntfy topic', webhook: 'webhook', chat: 'chat channel' };

async function ownerOf({ db }, { userId, workspaceId }) {
  if (userId) return userId;
  const owner = await db
    .selectFrom('memberships')
    .select('userId')
    .where((eb) => eb.and({ workspaceId, role: 'owner' }))
    .executeTakeFirst();
  return owner?.userId;
}

/** Parks destinations, and tells each one's owner once, by whatever else reaches them. */
export async function park(tx, destinationIds) {
  const parking = tx.db
    .updateTable('push_destinations')
    .set({ parkedAt: tx.clock.now() })
    .where('parkedAt', 'is', null)
    .returning(['id', 'userId', 'workspaceId']);
  for (const channel of await rowsWhereIn(parking, 'id', destinationIds)) {
    const userId = await ownerOf(tx, channel);
    if (!userId) continue;
    const { destinations } = (await readRecipients(tx, [userId]))[userId];
    const push = {
      kind: 'parked',
      userId,
      workspaceId: channel.workspaceId,
      channelId: channel.id,
    };
    await addPushes(tx, [{ ...push, destinations: destinations.filter((one) => !one.parkedAt) }]);
    tx.wake('push');
  }
}

/** Lets parked destinations be called again, with one catch-up of what they missed. */
export async function unpark(tx, destinationIds) {
  const unparking = tx.db
    .updateTable('push_destinations')
    .set({ parkedAt: null, lastError: null })
    .where('parkedAt', 'is not', null)
    .returning(['id', 'userId', 'workspaceId']);
  const mended = await rowsWhereIn(unparking, 'id', destinationIds);
  const catchingUp = tx.db
    .updateTable('push_deliveries')
    .set({ state: 'held', dueAt: tx.clock.now() })
    .where('state', '=', 'missed');
  await rowsWhereIn(catchingUp, 'destinationId', distinct(mended, 'id'));
  for (const channel of mended) announceDestinations(tx, channel);
  if (mended.length > 0) tx.wake('push');
}

/** What becomes of a delivery at a parked channel. Only a member's alerts and mentions keep. */
export function whileParked({ userId, content }, error) {
  const keeps = userId && !['test', 'parked'].includes(content.kind);
  return { state: keeps ? 'missed' : 'failed', dueAt: null, error };
}

/** The channel that a push tells of, as its `subject`, for as long as it is parked. */
export const readParkedChannel = ({ db }, { channelId }) =>
  db
    .selectFrom('push_destinations')
    .select(['kind', 'address', 'userId'])
    .where('id', '=', channelId)
    .where('parkedAt', 'is not', null)
    .executeTakeFirst();

export const wordParked = ({ subject: { kind, address, userId } }) => ({
  kind: 'mention',
  title: `${userId ? 'Your' : 'The team’s'} ${KIND_NAMES[kind]} gets no more alerts`,
  body: `${new URL(address).host} refused Watchpost’s access. Nothing is sent there until you mend it in Settings.`,
  path: userId ? 'settings/notifications' : 'settings/channels',
});
