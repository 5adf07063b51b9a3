import { randomUUID } from 'node:crypto';
import { SIGN_IN_LINK_LIFETIME } from '../../../rules/limits.js';
import { unauthorized } from '../../core/errors.js';
import { newToken, sha256 } from '../../core/tokens.js';
import { transact } from '../transact.js';
import { createAccount, readProfile } from './profiles.js';
import { startSession } from './sessions.js';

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

export const signInWithLink = (ctx, { token, displayName = 'Owner' }, deviceName) =>
  transact(ctx, async (tx) => {
    const link = await tx.db
      .deleteFrom('sign_in_links')
      .where('tokenHash', '=', sha256(token))
      .where('expiresAt', '>', tx.clock.now())
      .returning('userId')
      .executeTakeFirst();
    if (!link) {
      throw unauthorized(
        'This sign-in link has expired or was already used. Run "watchpost sign-in-link" for a new one',
      );
    }
    const userId = link.userId ?? (await createAccount(tx, { displayName }));
    return {
      token: await startSession(tx, userId, deviceName),
      profile: await readProfile(tx, userId),
    };
  });
