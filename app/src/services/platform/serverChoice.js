import axios from 'axios';
import { CALL_TIMEOUT } from '../../../../rules/limits';
import { useSession } from '../session/session';
import { signOut } from '../session/signOut';

/** Moves the app to another server, once that has answered. No credential goes along. */
export async function moveToServer(serverUrl) {
  const reply = await axios
    .get(`${serverUrl}/auth/options`, { timeout: CALL_TIMEOUT })
    .catch(() => null);
  if (!reply?.data?.publicUrl) throw new Error(`No Watchpost server answers at ${serverUrl}`);
  if (useSession.getState().token) await signOut();
  useSession.setState({ serverUrl });
}
