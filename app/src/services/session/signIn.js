import AsyncStorage from '@react-native-async-storage/async-storage';
import { deviceName } from '../platform/device';
import { googlePage } from '../platform/googlePage';
import { api } from '../sync/http';
import { newRepeatKeys } from '../sync/unanswered';
import { forgetIncoming, useIncomingLink } from './incomingLink';
import { beginSession, useSession } from './session';
import { signOut } from './signOut';

const GOOGLE_ATTEMPT = 'watchpost:googleAttempt';

/** Whoever was signed in is signed out only once the new session is certain. */
export async function signInAt(route, proof, options) {
  const session = await api.post(route, { ...proof, deviceName }, options);
  forgetIncoming('link', 'signUp');
  if (useSession.getState().token) await signOut();
  await beginSession(session);
}

/** The attempt is stored, since it spends the invite, and the app may be closed before its reply. */
export function signUpWithInvite(token, { displayName }) {
  const earlier = useIncomingLink.getState().signUp;
  const headers = earlier?.token === token ? earlier.headers : newRepeatKeys();
  useIncomingLink.setState({ signUp: { token, displayName, headers } });
  return signInAt('/auth/invite', { token, displayName }, { headers });
}

/**
 * Signs in, or links Google to the account `linkTo`. The attempt is stored, because the page, or
 * the app, may not live until Google answers.
 */
export async function openGoogle(linkTo) {
  const { url, verifier } = await api.post('/auth/google/start', { client: googlePage.client });
  await AsyncStorage.setItem(GOOGLE_ATTEMPT, JSON.stringify({ verifier, linkTo }));
  await googlePage.open(url);
}

async function exchange(idToken) {
  const { verifier, linkTo } = JSON.parse(await AsyncStorage.getItem(GOOGLE_ATTEMPT)) ?? {};
  if (linkTo) useIncomingLink.setState({ destination: '/settings' });
  await AsyncStorage.removeItem(GOOGLE_ATTEMPT);
  if (!idToken) throw new Error('Google sign-in was cancelled');
  if (!verifier) throw new Error('That Google sign-in was not started here. Try again');
  const { token, profile } = useSession.getState();
  if (linkTo !== (token ? profile?.id : undefined))
    throw new Error('Someone has signed in or out here since that began. Try again');
  const proof = { idToken, verifier };
  if (linkTo) useSession.setState({ profile: await api.post('/auth/google/link', proof) });
  else await signInAt('/auth/google', { ...proof, invite: useIncomingLink.getState().invite });
}

let latest = {};

/**
 * Signs in with Google's answer, or links it to the account that asked for that. An answer works
 * once, and Android delivers it twice, so a repeat gets the first outcome.
 */
export function finishGoogle(idToken) {
  if (latest.idToken !== idToken) latest = { idToken, outcome: exchange(idToken) };
  return latest.outcome;
}
