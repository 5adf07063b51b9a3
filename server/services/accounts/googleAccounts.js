import { LENGTHS } from '../../../rules/limits.js';
import { cut, oneLine, storable } from '../../../rules/text.js';
import { conflict, forbidden } from '../../core/errors.js';
import { isDuplicateKey } from '../../db/failures.js';
import { transact } from '../transact.js';
import { acceptInvite } from '../workspaces/invites.js';
import { verifyGoogleToken } from './googleTokens.js';
import { changeProfile, createAccount, readProfile } from './profiles.js';
import { startSession } from './sessions.js';

const tidy = (text) => oneLine(storable(text ?? ''));

// The operator's commands find accounts by address, so one that Google has not verified is dropped.
const emailOf = (claims) =>
  (String(claims.email_verified) === 'true' && tidy(claims.email).toLowerCase()) || null;

const nameOf = ({ name, email }) =>
  cut(tidy(name) || tidy(email).split('@')[0] || 'Member', LENGTHS.displayName.max);

/** Only `hd` proves a domain: anyone can make a personal Google account with a work address. */
function maySignUpUninvited({ signUp, signUpDomains }, { hd }) {
  if (signUpDomains.length === 0) return signUp === 'open';
  return signUpDomains.some(
    (domain) => domain.replace(/^@/, '').toLowerCase() === hd?.toLowerCase(),
  );
}

async function signUpWithGoogle(tx, claims, invite) {
  const needsInvite = !maySignUpUninvited(tx.settings, claims);
  if (needsInvite && !invite) {
    throw forbidden('Sign-up on this server is limited. Ask a workspace’s owner for an invite');
  }
  const account = { displayName: nameOf(claims), email: emailOf(claims), googleId: claims.sub };
  const userId = await createAccount(tx, account);
  // Spent with the sign-up, so that one invite cannot let in many accounts.
  if (needsInvite) await acceptInvite(tx, userId, invite);
  return userId;
}

export async function signInWithGoogle(ctx, { invite, deviceName, ...proof }) {
  const claims = await verifyGoogleToken(ctx, proof);
  return transact(ctx, async (tx) => {
    const known = await tx.db
      .updateTable('users')
      .set({ email: emailOf(claims) })
      .where('googleId', '=', claims.sub)
      .returning('id')
      .executeTakeFirst();
    return startSession(tx, known?.id ?? (await signUpWithGoogle(tx, claims, invite)), deviceName);
  });
}

/** Lets an account that began with a link or an invite sign in with Google from now on. */
export async function linkGoogle(ctx, userId, proof) {
  const claims = await verifyGoogleToken(ctx, proof);
  return transact(ctx, async (tx) => {
    const { googleId } = await readProfile(tx, userId);
    if (googleId && googleId !== claims.sub) {
      throw conflict('Your account is already linked to another Google account');
    }
    await changeProfile(tx, userId, { googleId: claims.sub, email: emailOf(claims) });
    return readProfile(tx, userId);
  }).catch((error) => {
    throw isDuplicateKey(error)
      ? conflict('That Google account already has a Watchpost account of its own')
      : error;
  });
}
