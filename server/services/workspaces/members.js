import * as z from 'zod';
import { ROLES } from '../../../rules/permissions.js';
import { rooms } from '../../core/rooms.js';
import { time } from '../views.js';

export const memberView = z.object({
  workspaceId: z.string(),
  userId: z.string(),
  displayName: z.string(),
  role: z.enum(ROLES),
  joinedAt: time,
});

export const listMembers = ({ db }, workspaceId) =>
  db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .selectAll('memberships')
    .select('users.displayName')
    .where('workspaceId', '=', workspaceId)
    .orderBy('joinedAt')
    .orderBy('userId')
    .execute();

export async function addMember(tx, { workspaceId, userId, role }) {
  await tx.db
    .insertInto('memberships')
    .values({ workspaceId, userId, role, joinedAt: tx.clock.now() })
    .execute();
  tx.publish(rooms.workspace(workspaceId), 'member:changed', { workspaceId });
  tx.publish(rooms.user(userId), 'workspace:changed', { workspaceId });
}
