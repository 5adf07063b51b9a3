import { forbidden } from '../../core/errors.js';
import { acceptInvite } from '../workspaces/invites.js';
import { hasGoogle } from './googleTokens.js';
import { createAccount } from './profiles.js';
import { startSession } from './sessions.js';

/** On a server without Google, an invite makes a new account. Nothing is ever matched by name. */
export async function signUpWithInvite(tx, { token, displayName, deviceName }) {
  if (hasGoogle(tx.settings)) throw forbidden('Continue with Google to accept this invite');
  const userId = await createAccount(tx, { displayName });
  await acceptInvite(tx, userId, token);
  return startSession(tx, userId, deviceName);
}
