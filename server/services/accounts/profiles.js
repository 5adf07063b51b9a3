import { randomUUID } from 'node:crypto';
import * as z from 'zod';
import { rooms } from '../../core/rooms.js';
import { time } from '../views.js';

export const profileView = z.object({
  id: z.string(),
  displayName: z.string(),
  email: z.string().nullable(),
  avatarUrl: z.null(),
  hasGoogle: z.boolean(),
  createdAt: time,
  deletionRequestedAt: time.nullable(),
});

export async function readProfile({ db }, userId) {
  const user = await db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return { ...user, avatarUrl: null, hasGoogle: user.googleId !== null };
}

/** Two first sign-ins that race with one Google id get the same account. */
export async function createAccount({ db, clock }, { displayName, email, googleId }) {
  const { id } = await db
    .insertInto('users')
    .values({
      id: randomUUID(),
      displayName,
      email: email?.toLowerCase(),
      googleId,
      createdAt: clock.now(),
    })
    .onConflict((clash) => clash.column('googleId').doUpdateSet({ googleId: googleId ?? null }))
    .returning('id')
    .executeTakeFirstOrThrow();
  // First-start links are only for a server that has no account yet.
  await db.deleteFrom('sign_in_links').where('userId', 'is', null).execute();
  return id;
}

export async function changeProfile(tx, userId, changes) {
  await tx.db.updateTable('users').set(changes).where('id', '=', userId).execute();
  const memberships = await tx.db
    .selectFrom('memberships')
    .select('workspaceId')
    .where('userId', '=', userId)
    .execute();
  tx.publish(rooms.user(userId), 'profile:changed', {});
  for (const { workspaceId } of memberships) {
    tx.publish(rooms.workspace(workspaceId), 'member:changed', { workspaceId });
  }
}

export const listAccounts = ({ db }) =>
  db
    .selectFrom('users')
    .select(['id', 'displayName', 'email'])
    .where('deletionRequestedAt', 'is', null)
    .orderBy('createdAt')
    .execute();
