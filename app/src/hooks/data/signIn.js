import { useQuery } from '@tanstack/react-query';
import { moveToServer } from '../../services/platform/serverChoice';
import { forgetAllIncoming, forgetIncoming } from '../../services/session/incomingLink';
import { useSession } from '../../services/session/session';
import {
  finishGoogle,
  openGoogle,
  signInAt,
  signUpWithInvite,
} from '../../services/session/signIn';
import { api } from '../../services/sync/http';
import { queryKeys } from '../../services/sync/queryKeys';
import { maySignOut } from './profile';
import { useRead } from './reads';
import { useAction } from './useAction';

const signInKeys = {
  options: (serverUrl) => queryKeys.reply('/auth/options', serverUrl),
  linkPreview: (token) => queryKeys.reply('/auth/link/preview', token),
};

export const useServerUrl = () => useSession((session) => session.serverUrl);

/** `{google, publicUrl}` */
export function useSignInOptions() {
  const serverUrl = useServerUrl();
  return useRead('/auth/options', {
    queryKey: signInKeys.options(serverUrl),
    enabled: Boolean(serverUrl),
  });
}

// Asked once: a refetch that raced the sign-in would report the link as used.
export const useLinkPreview = (token) =>
  useQuery({
    queryKey: signInKeys.linkPreview(token),
    queryFn: () => api.post('/auth/link/preview', { token }),
    meta: { memoryOnly: true },
    staleTime: 'static',
    gcTime: 0,
  });

export const useLinkSignIn = (token) =>
  useAction(
    async (fields) => (await maySignOut()) && signInAt('/auth/link', { ...fields, token }),
    { inline: true },
  );

export const useInviteSignUp = (token) =>
  useAction((fields) => signUpWithInvite(token, fields), { inline: true });

export const useGoogleSignIn = () => useAction(() => openGoogle(), { inline: true });

export const useLinkGoogle = (userId) => useAction(() => openGoogle(userId));

export const useFinishGoogle = () =>
  useAction(finishGoogle, { inline: true, onDone: () => forgetIncoming('google') });

/** What a link brought was for the old server, so it must not reach the new one. */
export const useChangeServer = (onDone) =>
  useAction(
    (serverUrl) => {
      forgetAllIncoming();
      return moveToServer(serverUrl);
    },
    { inline: true, onDone },
  );

export const useFollowLinkToServer = () =>
  useAction(async (serverUrl) => (await maySignOut()) && moveToServer(serverUrl), { inline: true });
