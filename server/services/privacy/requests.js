import { randomUUID } from 'node:crypto';
import { partition, union } from 'es-toolkit/array';
import { ACCOUNT_GONE_WITHIN } from '../../../rules/deletion.js';
import { FORMER_MEMBER } from '../../../rules/permissions.js';
import { conflict } from '../../core/errors.js';
import { rooms } from '../../core/rooms.js';
import { endSessions } from '../accounts/sessions.js';
import { dropProjectFromReports } from '../insights/reports.js';
import { lockAsOwner, lockWorkspace } from '../scope/locks.js';
import { listMembers } from '../scope/members.js';
import { removeMember } from '../workspaces/members.js';
import { listWorkspaces } from '../workspaces/workspaces.js';
import { announceErasure } from './devices.js';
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
  await dropProjectFromReports(tx, { workspaceId, projectId });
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

/**
 * Locks and lists the workspaces that know their name, those that they have left too. So none can
 * be handed to them meanwhile. In the order of ids, so two leavers cannot deadlock.
 */
async function lockWorkspacesOf(tx, userId) {
  const current = (await listWorkspaces(tx, userId)).map(({ id }) => id);
  const ids = union(current, await everJoined(tx, userId)).sort();
  for (const id of ids) await lockWorkspace(tx, id);
  return ids;
}

/** Someone may have joined since the owner was asked, and their workspace must not go unnamed. */
function assertMayGoAlong(owned, workspaceIds) {
  const staying = owned.filter(
    ({ id, memberCount }) => memberCount > 1 || !workspaceIds.includes(id),
  );
  if (staying.length === 0) return;
  const joined = staying.find(({ id }) => workspaceIds.includes(id));
  throw conflict(
    joined
      ? `Someone has joined ${joined.name}. Transfer or delete it first`
      : 'First transfer or delete the workspaces that you own',
    { workspaces: staying.map(({ id, name, memberCount }) => ({ id, name, memberCount })) },
  );
}

/** Names are joined from the user's row, so emptying it makes every screen read "Former member". */
export async function deleteAccount(tx, userId, { workspaceIds }) {
  const everIn = await lockWorkspacesOf(tx, userId);
  const [owned, workspaces] = partition(
    await listWorkspaces(tx, userId),
    ({ role }) => role === 'owner',
  );
  assertMayGoAlong(owned, workspaceIds);

  await endSessions(tx, { userId });
  for (const { id: workspaceId } of owned) await deleteWorkspace(tx, { workspaceId, userId });
  for (const { id: workspaceId } of workspaces) await removeMember(tx, { workspaceId, userId });
  for (const workspaceId of everIn) await announceErasure(tx, workspaceId, 'member');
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
