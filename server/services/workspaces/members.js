import * as z from 'zod';
import { ROLES } from '../../../rules/permissions.js';
import { conflict } from '../../core/errors.js';
import { rooms } from '../../core/rooms.js';
import { forgetMemberPushes } from '../paging/cleanUp.js';
import { recheckEscalations } from '../paging/escalationRecords.js';
import { takeOffRota } from '../rota/changes.js';
import { lockWorkspace } from '../scope/locks.js';
import { listMembers, readMember } from '../scope/members.js';
import { time } from '../views.js';
import { clearAssignments } from './assignments.js';

export const memberView = z.object({
  workspaceId: z.string(),
  userId: z.string(),
  displayName: z.string(),
  email: z.string().nullable(),
  role: z.enum(ROLES),
  joinedAt: time,
});

/** Tells every member, whichever workspace they have open, since their switcher shows this one. */
export async function announceWorkspace(tx, workspaceId) {
  for (const { userId } of await listMembers(tx, workspaceId)) {
    tx.publish(rooms.user(userId), 'workspace:changed', { workspaceId });
  }
}

async function announceMembers(tx, workspaceId) {
  tx.publish(rooms.workspace(workspaceId), 'member:changed', { workspaceId });
  await announceWorkspace(tx, workspaceId);
}

const setRole = ({ db }, { workspaceId, userId }, role) =>
  db
    .updateTable('memberships')
    .set({ role })
    .where((eb) => eb.and({ workspaceId, userId }))
    .execute();

async function lockNonOwner(tx, member) {
  await lockWorkspace(tx, member.workspaceId);
  if ((await readMember(tx, member)).role === 'owner') {
    throw conflict('A workspace needs its owner. Transfer ownership first');
  }
}

export async function addMember(tx, { workspaceId, userId, role }) {
  await tx.db
    .insertInto('memberships')
    .values({ workspaceId, userId, role, joinedAt: tx.clock.now() })
    .execute();
  await tx.db
    .deleteFrom('former_members')
    .where((eb) => eb.and({ workspaceId, userId }))
    .execute();
  await announceMembers(tx, workspaceId);
}

export async function changeRole(tx, member, role) {
  await lockNonOwner(tx, member);
  await setRole(tx, member, role);
  await announceMembers(tx, member.workspaceId);
}

/** Makes a member the owner, and the old owner a developer. */
export async function transferOwnership(tx, { workspaceId, userId }) {
  const { ownerId, version } = await lockWorkspace(tx, workspaceId);
  await readMember(tx, { workspaceId, userId });
  await setRole(tx, { workspaceId, userId: ownerId }, 'developer');
  await setRole(tx, { workspaceId, userId }, 'owner');
  await tx.db
    .updateTable('workspaces')
    .set({ ownerId: userId, version: version + 1 })
    .where('id', '=', workspaceId)
    .execute();
  await announceMembers(tx, workspaceId);
}

/** Ends a member's access at once. What they wrote stays, under their name. Refuses the owner. */
export async function removeMember(tx, { workspaceId, userId }, actorId = userId) {
  const member = { workspaceId, userId };
  await lockNonOwner(tx, member);
  // First, so that their sockets have left the room before anything else is sent to it.
  tx.publish(rooms.user(userId), 'workspace:gone', { workspaceId });
  await tx.db
    .deleteFrom('memberships')
    .where((eb) => eb.and(member))
    .execute();
  await tx.db.insertInto('former_members').values(member).execute();
  // A former owner could otherwise come back by a link that they had kept.
  await tx.db
    .updateTable('invites')
    .set({ revokedAt: tx.clock.now() })
    .where((eb) => eb.and({ workspaceId, createdBy: userId }))
    .where('usedAt', 'is', null)
    .execute();
  await clearAssignments(tx, member, actorId);
  await forgetMemberPushes(tx, member);
  await recheckEscalations(tx, workspaceId);
  // After the outbox's lock, which the planner also takes before a rota's.
  await takeOffRota(tx, member);
  await announceMembers(tx, workspaceId);
}
