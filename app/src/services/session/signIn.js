import AsyncStorage from '@react-native-async-storage/async-storage';
import { modelName } from 'expo-device';
import { Platform } from 'react-native';
import { googlePage } from '../platform/googlePage';
import { api } from '../sync/http';
import { forgetIncoming, useIncomingLink } from './incomingLink';
import { beginSession, useSession } from './session';
import { signOut } from './signOut';

const GOOGLE_ATTEMPT = 'watchpost:googleVerifier';

// The server names a browser by its user agent.
const deviceName = (Platform.OS !== 'web' && modelName) || undefined;

/** Whoever was signed in is signed out only once the new session is certain. */
export async function signInAt(route, proof) {
  const session = await api.post(route, { ...proof, deviceName });
  forgetIncoming('link');
  if (useSession.getState().token) await signOut();
  await beginSession(session);
}

/** The verifier is stored, because the page, or the app, may not live until Google answers. */
export async function openGoogle() {
  const { url, verifier } = await api.post('/auth/google/start', { client: googlePage.client });
  await AsyncStorage.setItem(GOOGLE_ATTEMPT, verifier);
  await googlePage.open(url);
}

async function exchange(idToken) {
  const isLinking = Boolean(useSession.getState().token);
  if (isLinking) useIncomingLink.setState({ destination: '/settings' });
  const verifier = await AsyncStorage.getItem(GOOGLE_ATTEMPT);
  await AsyncStorage.removeItem(GOOGLE_ATTEMPT);
  if (!idToken) throw new Error('Google sign-in was cancelled');
  if (!verifier) throw new Error('That Google sign-in was not started here. Try again');
  const proof = { idToken, verifier };
  if (isLinking) useSession.setState({ profile: await api.post('/auth/google/link', proof) });
  else await signInAt('/auth/google', { ...proof, invite: useIncomingLink.getState().invite });
}

let latest = {};

/**
 * Signs in with Google's answer, or links it to the account that is signed in. An answer works
 * once, and Android delivers it twice, so a repeat gets the first outcome.
 */
export function finishGoogle(idToken) {
  if (latest.idToken !== idToken) latest = { idToken, outcome: exchange(idToken) };
  return latest.outcome;
}
