import { randomUUID } from 'node:crypto';
import { ACCOUNT_GONE_WITHIN } from '../../../rules/deletion.js';
import { FORMER_MEMBER } from '../../../rules/permissions.js';
import { conflict } from '../../core/errors.js';
import { rooms } from '../../core/rooms.js';
import { endSessions } from '../accounts/sessions.js';
import { lockAsOwner, lockWorkspace } from '../scope/locks.js';
import { listMembers } from '../scope/members.js';
import { removeMember } from '../workspaces/members.js';
import { listWorkspaces } from '../workspaces/workspaces.js';
import { deleteOwnRows } from './purge.js';

// Each of these ends access in its own short transaction, and leaves the rows to the purge.

export async function schedulePurge(tx) {
  await tx.db.insertInto('due_wipes').values({ id: randomUUID() }).execute();
  tx.wake('purge');
}

const markProjects = ({ db, clock }, column, id) =>
  db
    .updateTable('projects')
    .set({ deletedAt: clock.now(), archived: 1, ingestKeyHash: null })
    .where(column, '=', id)
    .execute();

export async function deleteProject(tx, { workspaceId, projectId }) {
  await markProjects(tx, 'id', projectId);
  tx.publish(rooms.workspace(workspaceId), 'project:delete', { id: projectId, workspaceId });
  await schedulePurge(tx);
}

export async function deleteWorkspace(tx, { workspaceId, userId }) {
  await lockAsOwner(tx, { workspaceId, userId });
  for (const member of await listMembers(tx, workspaceId)) {
    tx.publish(rooms.user(member.userId), 'workspace:gone', { workspaceId });
  }
  await tx.db
    .updateTable('workspaces')
    .set({ deletedAt: tx.clock.now() })
    .where('id', '=', workspaceId)
    .execute();
  await markProjects(tx, 'workspaceId', workspaceId);
  for (const table of ['memberships', 'invites']) {
    await tx.db.deleteFrom(table).where('workspaceId', '=', workspaceId).execute();
  }
  await schedulePurge(tx);
}

async function everJoined({ db }, userId) {
  const invites = await db
    .selectFrom('invites')
    .select('workspaceId')
    .where((eb) => eb('usedBy', '=', userId).or('createdBy', '=', userId))
    .execute();
  return invites.map(({ workspaceId }) => workspaceId);
}

/** So that none can be handed to them meanwhile. In the order of ids, so two leavers cannot deadlock. */
async function lockWorkspacesOf(tx, userId) {
  const ids = (await listWorkspaces(tx, userId)).map(({ id }) => id);
  for (const id of ids.sort()) await lockWorkspace(tx, id);
  return listWorkspaces(tx, userId);
}

/** Names are joined from the user's row, so emptying it makes every screen read "Former member". */
export async function deleteAccount(tx, userId) {
  const workspaces = await lockWorkspacesOf(tx, userId);
  const owned = workspaces.filter(({ role }) => role === 'owner');
  if (owned.length > 0) {
    throw conflict('First transfer or delete the workspaces that you own', {
      workspaces: owned.map(({ id, name, memberCount }) => ({ id, name, memberCount })),
    });
  }

  await endSessions(tx, { userId });
  for (const { id: workspaceId } of workspaces) await removeMember(tx, { workspaceId, userId });
  // Also the workspaces that they had left, where their comments still bear their name.
  for (const workspaceId of new Set([
    ...workspaces.map(({ id }) => id),
    ...(await everJoined(tx, userId)),
  ])) {
    tx.publish(rooms.workspace(workspaceId), 'member:erased', { workspaceId });
  }
  await deleteOwnRows(tx, userId);
  const deletionRequestedAt = tx.clock.now();
  await tx.db
    .updateTable('users')
    .set({ displayName: FORMER_MEMBER, email: null, googleId: null, deletionRequestedAt })
    .where('id', '=', userId)
    .execute();
  await schedulePurge(tx);
  return { deletionRequestedAt, goneBy: deletionRequestedAt + ACCOUNT_GONE_WITHIN };
}
