import ipaddr from 'ipaddr.js';
import { FAILED_TRIES } from '../../../rules/accounts.js';
import { SECOND } from '../../../rules/time.js';
import { tooFast } from '../../core/errors.js';
import { sha256 } from '../../core/tokens.js';

// Failures are counted in the database, so that all servers share one limit. `caller` is an
// address, or the id of a signed-in user.

/** A token that is unknown or forged. An invite that is used or expired is no guess. */
const isGuess = (error) => error.status === 401 || error.status === 404;

function hashOf(caller) {
  const address = ipaddr.isValid(caller) && ipaddr.process(caller);
  if (!address) return sha256(String(caller));
  // One IPv6 subscriber has a whole /64.
  return sha256(String(address.kind() === 'ipv6' ? address.parts.slice(0, 4) : address));
}

async function assertUnderLimit({ db, clock }, caller) {
  const now = clock.now();
  const failures = await db
    .selectFrom('failed_tries')
    .select('expiresAt')
    .where('callerHash', '=', hashOf(caller))
    .where('expiresAt', '>', now)
    .orderBy('expiresAt', 'desc')
    .limit(FAILED_TRIES.max)
    .execute();
  if (failures.length < FAILED_TRIES.max) return;
  const seconds = (failures.at(-1).expiresAt - now) / SECOND;
  throw tooFast('Too many failed tries. Wait a minute and try again', seconds);
}

/** For a signed token, which cannot be guessed: past the limit, only failures are refused. */
export async function limitFailures(ctx, caller, attempt) {
  try {
    return await attempt();
  } catch (error) {
    if (!isGuess(error)) throw error;
    await assertUnderLimit(ctx, caller);
    await ctx.db
      .insertInto('failed_tries')
      .values({ callerHash: hashOf(caller), expiresAt: ctx.clock.now() + FAILED_TRIES.within })
      .execute();
    throw error;
  }
}

/** For the token of a link or an invite: past the limit, it is not even looked up. */
export async function limitGuesses(ctx, caller, attempt) {
  await assertUnderLimit(ctx, caller);
  return limitFailures(ctx, caller, attempt);
}
