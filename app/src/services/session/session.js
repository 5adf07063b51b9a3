import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { otherTabs } from '../platform/otherTabs';
import { tokenStore } from '../platform/tokenStore';

const builtInServerUrl = () =>
  Platform.OS === 'web' ? window.location.origin : (Constants.expoConfig?.extra?.serverUrl ?? '');

/**
 * Who is signed in, to which server, and which workspace is open. `lapsed` is the account whose
 * session ran out, and whose unsent writes wait on the device for the same person's next sign-in.
 */
export const useSession = create(
  persist(
    () => ({
      serverUrl: builtInServerUrl(),
      token: null,
      profile: null,
      workspaceId: null,
      lapsed: null,
    }),
    {
      name: 'watchpost:session',
      storage: createJSONStorage(() => AsyncStorage),
      partialize: ({ token: _keptInSecureStorage, ...rest }) => rest,
      skipHydration: true,
    },
  ),
);

/** The prefix of everything stored for one person on one server, or null when signed out. */
export const accountOf = ({ serverUrl, token, profile }) =>
  token && profile ? `watchpost:${serverUrl}:${profile.id}` : null;

/** Browser tabs share one store, so they must agree on whose it is. */
function changeEverywhere(changes) {
  useSession.setState(changes);
  otherTabs.tell(changes);
}

async function dropLapsedCache() {
  const { lapsed } = useSession.getState();
  if (lapsed) await AsyncStorage.multiRemove([`${lapsed}:cache`, `${lapsed}:choices`]);
}

export async function restoreSession() {
  await useSession.persist.rehydrate();
  await dropLapsedCache();
  // iOS keeps the keychain through an uninstall, and that token may be someone else's.
  if (useSession.getState().profile) useSession.setState({ token: await tokenStore.read() });
  else await tokenStore.clear();
  otherTabs.listen((changes) => useSession.setState(changes));
}

export async function beginSession({ token, profile }) {
  await tokenStore.write(token);
  changeEverywhere({ token, profile, lapsed: null });
}

/** After an expiry. Only unsent writes stay, which the same person's next sign-in replays. */
export async function loseSession() {
  const lapsed = accountOf(useSession.getState());
  if (!lapsed) return;
  changeEverywhere({ token: null, profile: null, lapsed });
  await dropLapsedCache();
  await tokenStore.clear();
}

/** After signing out or deletion: nothing of the account stays on the device. */
export async function wipeSession() {
  const session = useSession.getState();
  const account = accountOf(session) ?? session.lapsed;
  changeEverywhere({ token: null, profile: null, workspaceId: null, lapsed: null });
  await tokenStore.clear();
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(`${account}:`)));
}

/** Acts on the error code with which the server refused this session. */
export const onSessionRefused = (code) =>
  code === 'session_ended' ? wipeSession() : loseSession();

export const openWorkspace = (workspaceId) => useSession.setState({ workspaceId });
