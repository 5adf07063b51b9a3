import { SESSION_LIFETIME } from '../../../rules/limits.js';
import { DEFAULT_PREFERENCES } from '../../../rules/push.js';
import { liveMemberships } from '../access/membership.js';
import { groupBy, indexBy, rowsWhereIn } from './outbox.js';

function statusOf({ confirmedAt, lastError }) {
  if (confirmedAt === null) return 'unconfirmed';
  return lastError === null ? 'ready' : 'failing';
}

/** The channels of these users, and their devices whose sessions are alive, oldest first. */
export async function readDestinations({ db, clock }, userIds) {
  const query = db
    .selectFrom('push_destinations')
    .leftJoin('sessions', 'sessions.id', 'push_destinations.sessionId')
    .selectAll('push_destinations')
    .select('sessions.deviceName')
    .where((eb) =>
      eb('kind', '<>', 'device').or('sessions.lastUsedAt', '>', clock.now() - SESSION_LIFETIME),
    )
    .orderBy('push_destinations.createdAt')
    .orderBy('push_destinations.id');
  const rows = await rowsWhereIn(query, 'push_destinations.userId', userIds);
  return rows.map((row) => ({ ...row, status: statusOf(row) }));
}

export async function readPreferences({ db }, userIds) {
  const rows = await rowsWhereIn(db.selectFrom('push_preferences').selectAll(), 'userId', userIds);
  const stored = indexBy(rows, 'userId');
  return userIds.map((userId) => {
    const preferences = { ...DEFAULT_PREFERENCES, ...stored.get(userId), userId };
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

/** By user id, all that decides whether and where someone is told. */
export async function readRecipients(ctx, userIds) {
  const byUser = (rows) => groupBy(rows, ({ userId }) => userId);
  const preferences = await readPreferences(ctx, userIds);
  const optOuts = byUser(
    await rowsWhereIn(ctx.db.selectFrom('push_opt_outs').selectAll(), 'userId', userIds),
  );
  const destinations = byUser(await readDestinations(ctx, userIds));
  const memberships = byUser(await membershipsWhere(ctx, 'userId', userIds));
  const recipients = userIds.map((userId, index) => {
    const own = destinations.get(userId) ?? [];
    const confirmed = own.filter(({ status }) => status !== 'unconfirmed');
    return {
      userId,
      preferences: preferences[index],
      optOuts: optOuts.get(userId) ?? [],
      workspaceIds: (memberships.get(userId) ?? []).map(({ workspaceId }) => workspaceId),
      allDestinations: own,
      destinations: confirmed,
      isReachable: confirmed.length > 0,
    };
  });
  return indexBy(recipients, 'userId');
}
