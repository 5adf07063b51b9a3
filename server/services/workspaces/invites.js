import { randomUUID } from 'node:crypto';
import { INVITE_LIFETIME } from '../../../rules/limits.js';
import { notFound } from '../../core/errors.js';
import { newToken, sha256 } from '../../core/tokens.js';
import { addMember } from './members.js';

export async function createInvite({ db, clock, settings }, { workspaceId, userId }, { role }) {
  const id = randomUUID();
  const token = newToken();
  const createdAt = clock.now();
  await db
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
  return { id, token, url: `${settings.publicUrl}/app/invite#invite=${token}` };
}

export async function acceptInvite(tx, userId, token) {
  const now = tx.clock.now();
  const { workspaceId, role } = await tx.db
    .updateTable('invites')
    .set({ usedBy: userId, usedAt: now })
    .where('tokenHash', '=', sha256(token))
    .where('usedAt', 'is', null)
    .where('revokedAt', 'is', null)
    .where('expiresAt', '>', now)
    .returning(['workspaceId', 'role'])
    .executeTakeFirstOrThrow(() => notFound('That invite'));
  await addMember(tx, { workspaceId, userId, role });
  return { id: workspaceId };
}
