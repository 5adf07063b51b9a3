import { randomUUID } from 'node:crypto';
import * as z from 'zod';
import { INVITE_LIFETIME } from '../../../rules/limits.js';
import { INVITABLE_ROLES } from '../../../rules/permissions.js';
import { inviteStatus, WHY_INVITE_IS_CLOSED } from '../../../rules/workspaces.js';
import { conflict, notFound } from '../../core/errors.js';
import { rooms } from '../../core/rooms.js';
import { newToken, sha256 } from '../../core/tokens.js';
import { lockAsOwner, lockWorkspace } from '../scope/locks.js';
import { findMembership } from '../scope/membership.js';
import { time } from '../views.js';
import { addMember } from './members.js';

export const inviteView = z.object({
  id: z.string(),
  workspaceId: z.string(),
  role: z.enum(INVITABLE_ROLES),
  createdAt: time,
  expiresAt: time,
});

export const invitePreview = z.object({
  workspaceName: z.string(),
  inviterName: z.string().nullable(),
  role: z.enum(INVITABLE_ROLES),
  expiresAt: time,
});

const announceInvites = (tx, workspaceId) =>
  tx.publish(rooms.workspace(workspaceId), 'invite:changed', { workspaceId });

export const readInvite = ({ db }, id) =>
  db
    .selectFrom('invites')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('That invite'));

export const listOpenInvites = ({ db, clock }, workspaceId) =>
  db
    .selectFrom('invites')
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .where('usedAt', 'is', null)
    .where('revokedAt', 'is', null)
    .where('expiresAt', '>', clock.now())
    .orderBy('createdAt', 'desc')
    .execute();

export async function createInvite(tx, { workspaceId, userId }, { id = randomUUID(), role }) {
  await lockAsOwner(tx, { workspaceId, userId });
  const token = newToken();
  const createdAt = tx.clock.now();
  await tx.db
    .insertInto('invites')
    .values({
      id,
      workspaceId,
      role,
      tokenHash: sha256(token),
      createdBy: userId,
      createdAt,
      expiresAt: createdAt + INVITE_LIFETIME,
    })
    .execute();
  announceInvites(tx, workspaceId);
  return { id, token, url: `${tx.settings.publicUrl}/app/invite#invite=${token}` };
}

export async function revokeInvite(tx, { workspaceId, userId, id }) {
  await lockAsOwner(tx, { workspaceId, userId });
  if ((await readInvite(tx, id)).usedAt) {
    throw conflict('This invite was already used. Remove the member instead');
  }
  await tx.db
    .updateTable('invites')
    .set({ revokedAt: tx.clock.now() })
    .where('id', '=', id)
    .execute();
  announceInvites(tx, workspaceId);
}

const findByToken = ({ db }, token) =>
  db
    .selectFrom('invites')
    .innerJoin('workspaces', 'workspaces.id', 'invites.workspaceId')
    .leftJoin('users', 'users.id', 'invites.createdBy')
    .selectAll('invites')
    .select(['workspaces.name as workspaceName', 'users.displayName as inviterName'])
    .where('tokenHash', '=', sha256(token))
    .where('workspaces.deletedAt', 'is', null)
    .executeTakeFirstOrThrow(() => notFound('That invite'));

function assertOpen({ clock }, invite) {
  const status = inviteStatus(invite, clock.now());
  if (status !== 'open') throw conflict(WHY_INVITE_IS_CLOSED[status], { status });
}

/** Who invites to what. It spends nothing, and a link that no longer works reveals no names. */
export async function previewInvite(ctx, token) {
  const invite = await findByToken(ctx, token);
  assertOpen(ctx, invite);
  return invite;
}

/** Resolves to the workspace's id. Someone who is a member already spends nothing. */
export async function acceptInvite(tx, userId, token) {
  const { id, workspaceId } = await findByToken(tx, token);
  await lockWorkspace(tx, workspaceId);
  if (await findMembership(tx, userId, workspaceId)) return workspaceId;
  const invite = await findByToken(tx, token);
  assertOpen(tx, invite);
  await tx.db
    .updateTable('invites')
    .set({ usedBy: userId, usedAt: tx.clock.now() })
    .where('id', '=', id)
    .execute();
  await addMember(tx, { workspaceId, userId, role: invite.role });
  announceInvites(tx, workspaceId);
  return workspaceId;
}
