import { SESSION_LIFETIME } from '../../../rules/limits.js';

const SHORT_LIVED = ['sign_in_links', 'spent_nonces', 'failed_tries', 'ended_sessions'];

/** Removes what has run out. Nothing depends on this for being refused. */
export async function forgetExpired({ db, clock }) {
  const now = clock.now();
  await db
    .deleteFrom('sessions')
    .where('lastUsedAt', '<=', now - SESSION_LIFETIME)
    .execute();
  for (const table of SHORT_LIVED)
    await db.deleteFrom(table).where('expiresAt', '<', now).execute();
}
