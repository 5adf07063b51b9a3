import { api } from '../sync/http';
import { wipeSession } from './session';

/** Ends the session and wipes the device. The device is wiped even if the server does not answer. */
export async function signOut() {
  await api.post('/auth/sign-out').catch(() => {});
  await wipeSession();
}
