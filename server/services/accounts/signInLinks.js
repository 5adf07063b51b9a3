import { randomUUID } from 'node:crypto';
import * as z from 'zod';
import { SIGN_IN_LINK_LIFETIME } from '../../../rules/limits.js';
import { unauthorized } from '../../core/errors.js';
import { newToken, sha256 } from '../../core/tokens.js';
import { createAccount } from './profiles.js';
import { startSession } from './sessions.js';

/** Both are null for a link that creates the first account. */
export const linkPreview = z.object({
  userId: z.string().nullable(),
  displayName: z.string().nullable(),
});

const spent = () =>
  unauthorized(
    'This sign-in link has expired or was already used. Make another under Settings, Devices, or run "watchpost sign-in-link"',
  );

/** With no user, the link creates the first account. The fragment keeps the token out of logs. */
export async function createSignInLink({ db, clock, settings }, { userId, sessionId } = {}) {
  const token = newToken();
  const expiresAt = clock.now() + SIGN_IN_LINK_LIFETIME;
  await db
    .insertInto('sign_in_links')
    .values({ id: randomUUID(), tokenHash: sha256(token), userId, sessionId, expiresAt })
    .execute();
  return { token, expiresAt, url: `${settings.publicUrl}/app/sign-in#link=${token}` };
}

/** Whose link it is. This spends nothing. */
export const previewLink = ({ db, clock }, token) =>
  db
    .selectFrom('sign_in_links')
    .leftJoin('users', 'users.id', 'sign_in_links.userId')
    .select(['sign_in_links.id', 'userId', 'displayName'])
    .where('tokenHash', '=', sha256(token))
    .where('expiresAt', '>', clock.now())
    .executeTakeFirstOrThrow(spent);

export async function signInWithLink(tx, { token, displayName = 'Owner', deviceName }) {
  const { id, userId } = await previewLink(tx, token);
  // First-start links go in one statement, so that two of them cannot both make a first account.
  const taken = await tx.db
    .deleteFrom('sign_in_links')
    .where((eb) => (userId ? eb('id', '=', id) : eb('userId', 'is', null)))
    .returning('id')
    .execute();
  if (!taken.some((link) => link.id === id)) throw spent();
  return startSession(tx, userId ?? (await createAccount(tx, { displayName })), deviceName);
}
