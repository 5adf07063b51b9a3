import { transact } from '../transact.js';
import { endIdleSessions } from './sessions.js';

const SHORT_LIVED = ['sign_in_links', 'spent_nonces', 'failed_tries'];

/** Removes what has run out. Each is refused from its expiry on, whether or not this has run. */
export async function forgetExpired(ctx) {
  await transact(ctx, endIdleSessions);
  for (const table of SHORT_LIVED) {
    await ctx.db.deleteFrom(table).where('expiresAt', '<', ctx.clock.now()).execute();
  }
}
