import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { tokenStore } from './tokenStore';

const builtInServerUrl = () =>
  Platform.OS === 'web' ? window.location.origin : (Constants.expoConfig?.extra?.serverUrl ?? '');

/** Who is signed in, to which server, and which workspace is open. */
export const useSession = create(
  persist(
    () => ({ serverUrl: builtInServerUrl(), token: null, profile: null, workspaceId: null }),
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

export async function restoreSession() {
  await useSession.persist.rehydrate();
  useSession.setState({ token: await tokenStore.read() });
}

export async function beginSession({ token, profile }) {
  await tokenStore.write(token);
  useSession.setState({ token, profile });
}

/** After a 401. What is stored for the account stays, for when the same person signs in again. */
export async function loseSession() {
  useSession.setState({ token: null, profile: null });
  await tokenStore.clear();
}

/** After signing out or deletion: nothing of the account stays on the device. */
export async function wipeSession() {
  const account = accountOf(useSession.getState());
  useSession.setState({ workspaceId: null });
  await loseSession();
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(`${account}:`)));
}

export const openWorkspace = (workspaceId) => useSession.setState({ workspaceId });
