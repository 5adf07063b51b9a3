import { useEffect } from 'react';
import { plural } from '../../../../rules/text';
import { useSession } from '../../services/session/session';
import { signOut } from '../../services/session/signOut';
import { api } from '../../services/sync/http';
import { useWriteQueue } from '../../services/sync/writeQueue';
import { confirm } from '../../services/ui/confirm';
import { showToast } from '../../services/ui/toast';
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

/** What signing out of this device would cost, in sentences. */
async function signOutWarnings() {
  const unsent = useWriteQueue.getState().writes.length;
  const hasOtherWayIn =
    useSession.getState().profile.hasGoogle ||
    (await api.get('/me/sessions').then(
      ({ data }) => data.length > 1,
      () => false,
    ));
  return [
    unsent > 0 && `${plural(unsent, 'change')} not yet sent will be lost.`,
    !hasOtherWayIn &&
      'You have no Google account linked and no other device, so only a link from the server’s operator can sign you in again.',
  ].filter(Boolean);
}

/** Whether this device may be signed out: nobody is signed in, or they agree to what it costs. */
export async function maySignOut() {
  if (!useSession.getState().token) return true;
  const warnings = await signOutWarnings();
  return confirm({
    title: 'Sign out?',
    message: [...warnings, 'Everything stored on this device is erased.'].join('\n\n'),
    action: warnings.length > 0 ? 'Sign out anyway' : 'Sign out',
    danger: warnings.length > 0,
  });
}

export const useSignOut = () => useAction(async () => (await maySignOut()) && signOut());
