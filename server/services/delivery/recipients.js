import { groupBy, keyBy } from 'es-toolkit/array';
import { SESSION_LIFETIME } from '../../../rules/limits.js';
import { DEFAULT_PREFERENCES } from '../../../rules/push.js';
import { rooms } from '../../core/rooms.js';
import { rowsWhereIn } from '../../db/rowsWhereIn.js';
import { liveMemberships } from '../scope/membership.js';
import { distinct } from './outbox.js';

// A recipient owns destinations. It is a member, or a workspace, whose rows have no `userId`.

export const recipientIdOf = ({ userId, workspaceId }) => userId ?? workspaceId;

/** Tells the screens that list a destination, given it or one of its deliveries. */
export function announceDestinations(ctx, { userId, workspaceId }) {
  const room = userId ? rooms.user(userId) : rooms.workspace(workspaceId);
  ctx.publish(room, 'destination:changed', {});
}

function statusOf({ confirmedAt, parkedAt, lastError }) {
  if (confirmedAt === null) return 'unconfirmed';
  if (parkedAt !== null) return 'parked';
  return lastError === null ? 'ready' : 'failing';
}

/** The channels of these recipients, and their devices whose sessions are alive, oldest first. */
export async function readDestinations({ db, clock }, ids) {
  if (ids.length === 0) return [];
  const rows = await db
    .selectFrom('push_destinations')
    .leftJoin('sessions', 'sessions.id', 'push_destinations.sessionId')
    .selectAll('push_destinations')
    .select('sessions.deviceName')
    .where((eb) =>
      eb('kind', '<>', 'device').or('sessions.lastUsedAt', '>', clock.now() - SESSION_LIFETIME),
    )
    .where((eb) => eb('push_destinations.userId', 'in', ids).or('workspaceId', 'in', ids))
    .orderBy('push_destinations.createdAt')
    .orderBy('push_destinations.id')
    .execute();
  return rows.map((row) => ({ ...row, status: statusOf(row) }));
}

export async function readPreferences({ db }, userIds) {
  const rows = await rowsWhereIn(db.selectFrom('push_preferences').selectAll(), 'userId', userIds);
  const stored = keyBy(rows, ({ userId }) => userId);
  return userIds.map((userId) => {
    const preferences = { ...DEFAULT_PREFERENCES, ...stored[userId], userId };
    return { ...preferences, reminders: Boolean(preferences.reminders) };
  });
}

const membershipsWhere = ({ db }, column, values) =>
  rowsWhereIn(
    liveMemberships(db).select(['memberships.workspaceId', 'memberships.userId']),
    `memberships.${column}`,
    values,
  );

export const readMemberships = (ctx, workspaceIds) =>
  membershipsWhere(ctx, 'workspaceId', workspaceIds);

/** By id, all that decides whether and where a recipient is told. A workspace has the defaults. */
export async function readRecipients(ctx, ids) {
  const byRecipient = (rows) => groupBy(rows, recipientIdOf);
  const preferences = await readPreferences(ctx, ids);
  const optOuts = byRecipient(
    await rowsWhereIn(ctx.db.selectFrom('push_opt_outs').selectAll(), 'userId', ids),
  );
  const destinations = byRecipient(await readDestinations(ctx, ids));
  const memberships = byRecipient(await membershipsWhere(ctx, 'userId', ids));
  const recipients = ids.map((id, index) => {
    const own = destinations[id] ?? [];
    const confirmed = own.filter(({ status }) => status !== 'unconfirmed');
    return {
      id,
      preferences: preferences[index],
      optOuts: optOuts[id] ?? [],
      workspaceIds: distinct([...(memberships[id] ?? []), ...own], 'workspaceId'),
      allDestinations: own,
      destinations: confirmed,
      isReachable: confirmed.length > 0,
    };
  });
  return keyBy(recipients, ({ id }) => id);
}
