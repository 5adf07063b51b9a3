import { useEffect } from 'react';
import { plural } from '../../../../rules/text';
import { useSession } from '../../services/session/session';
import { signOut } from '../../services/session/signOut';
import { api } from '../../services/sync/http';
import { useWriteQueue } from '../../services/sync/writeQueue';
import { confirm } from '../../services/ui/confirm';
import { showToast } from '../../services/ui/toast';
import { formatAgo } from '../../utils/format';
import { useRead } from './reads';
import { useAction } from './useAction';

/** Keeps the session's copy of the profile current with changes made on other devices. */
export function useFreshProfile(isSignedIn) {
  const { data: profile } = useRead('/me', {
    watches: ['profile'],
    enabled: isSignedIn,
    memoryOnly: true,
  });
  useEffect(() => {
    if (profile && profile.id === useSession.getState().profile?.id)
      useSession.setState({ profile });
  }, [profile]);
}

export const useRename = (onDone) =>
  useAction((displayName) => api.post('/me', { displayName }), {
    inline: true,
    changes: ['profile', 'member'],
    onDone,
  });

export const useDevices = () =>
  useRead('/me/sessions', { watches: ['session'], select: (reply) => reply.data });

export const useNewDeviceLink = () => useAction(() => api.post('/me/sign-in-links'));

export const useSignOutDevice = () =>
  useAction(
    async ({ id, deviceName }) => {
      const agreed = await confirm({
        title: `Sign out ${deviceName}?`,
        message: 'It loses access at once, and erases what it has stored, sent or not.',
        action: 'Sign it out',
      });
      if (!agreed) return;
      await api.delete(`/me/sessions/${id}`);
      showToast(`${deviceName} was signed out`);
    },
    { changes: ['session'] },
  );

const NO_GOOGLE = 'You have no Google account linked';
const OPERATOR = 'a link from the server’s operator';

/** A listed session proves nothing: its device may have been wiped, lost or signed out offline. */
function lockOutWarning(others) {
  if (others.length === 0)
    return `${NO_GOOGLE} and no other device, so only ${OPERATOR} can sign you in again.`;
  const [{ deviceName, lastUsedAt }] = others;
  return `${NO_GOOGLE}. Check that another device is still signed in, such as ${deviceName} (last used ${formatAgo(lastUsedAt, Date.now())}). If none is, only ${OPERATOR} can sign you in again.`;
}

/** What signing out of this device would cost, as `{text, isWarning}`. */
async function signOutCosts() {
  const unsent = useWriteQueue.getState().writes.length;
  const costs =
    unsent > 0
      ? [{ text: `${plural(unsent, 'change')} not yet sent will be lost.`, isWarning: true }]
      : [];
  if (useSession.getState().profile.hasGoogle) return costs;
  const wayBack = await api.get('/me/sessions').then(
    ({ data }) => ({
      text: lockOutWarning(data.filter(({ current }) => !current)),
      isWarning: true,
    }),
    () => ({ text: `Signing in again takes a link from another of your devices, or ${OPERATOR}.` }),
  );
  return [...costs, wayBack];
}

/** Whether this device may be signed out: nobody is signed in, or they agree to what it costs. */
export async function maySignOut() {
  if (!useSession.getState().token) return true;
  const costs = await signOutCosts();
  const danger = costs.some(({ isWarning }) => isWarning);
  return confirm({
    title: 'Sign out?',
    message: [...costs.map(({ text }) => text), 'Everything stored on this device is erased.'].join(
      '\n\n',
    ),
    action: danger ? 'Sign out anyway' : 'Sign out',
    danger,
  });
}

export const useSignOut = () => useAction(async () => (await maySignOut()) && signOut());
