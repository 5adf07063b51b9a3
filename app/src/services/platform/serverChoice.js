import axios from 'axios';
import { Platform } from 'react-native';
import { CALL_TIMEOUT } from '../../../../rules/limits';
import { useSession } from '../session/session';
import { signOut } from '../session/signOut';
import { whyNotPlainHttp } from './plainHttp';

// The call that makes iOS ask for the local network can fail before the user has answered.
const hintFor = (serverUrl) =>
  Platform.OS === 'ios' && serverUrl.startsWith('http:')
    ? '. Allow Watchpost to use the local network in Settings, and try again'
    : '';

/** Moves the app to another server, once that has answered. No credential goes along. */
export async function moveToServer(serverUrl) {
  const refusal = whyNotPlainHttp(serverUrl);
  if (refusal) throw new Error(refusal);
  const reply = await axios
    .get(`${serverUrl}/auth/options`, { timeout: CALL_TIMEOUT })
    .catch(() => null);
  if (!reply?.data?.publicUrl)
    throw new Error(`No Watchpost server answers at ${serverUrl}${hintFor(serverUrl)}`);
  if (useSession.getState().token) await signOut();
  useSession.setState({ serverUrl });
}
