import { SESSION_LIFETIME } from '../../../rules/limits.js';
import { rooms } from '../../core/rooms.js';
import { liveMemberships } from '../scope/membership.js';

/** The sessions of those sockets, `{sessionId, userId, rooms}`, that could not join their rooms now. */
export async function findLapsedAccess({ db, clock }, sockets) {
  if (sockets.length === 0) return [];
  const userIds = [...new Set(sockets.map(({ userId }) => userId))];
  const sessions = await db
    .selectFrom('sessions')
    .select('id')
    .where('userId', 'in', userIds)
    .where('lastUsedAt', '>', clock.now() - SESSION_LIFETIME)
    .execute();
  const memberships = await liveMemberships(db)
    .select(['memberships.userId', 'memberships.workspaceId'])
    .where('memberships.userId', 'in', userIds)
    .execute();
  const live = new Set(sessions.map(({ id }) => id));
  const allowed = new Set(
    memberships.map(({ userId, workspaceId }) => userId + rooms.workspace(workspaceId)),
  );
  const mayStay = ({ userId }, room) =>
    !room.startsWith(rooms.workspace('')) || allowed.has(userId + room);
  return sockets
    .filter(
      (socket) =>
        !live.has(socket.sessionId) || !socket.rooms.every((room) => mayStay(socket, room)),
    )
    .map(({ sessionId }) => sessionId);
}
