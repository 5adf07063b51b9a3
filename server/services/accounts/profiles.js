import { randomUUID } from 'node:crypto';
import * as z from 'zod';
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

export async function createAccount({ db, clock }, { displayName, email, googleId }) {
  const id = randomUUID();
  await db
    .insertInto('users')
    .values({ id, displayName, email, googleId, createdAt: clock.now() })
    .execute();
  // First-start links are only for a server that has no account yet.
  await db.deleteFrom('sign_in_links').where('userId', 'is', null).execute();
  return id;
}

export const listAccounts = ({ db }) =>
  db
    .selectFrom('users')
    .select(['id', 'displayName', 'email'])
    .where('deletionRequestedAt', 'is', null)
    .orderBy('createdAt')
    .execute();
