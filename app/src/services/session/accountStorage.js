import AsyncStorage from '@react-native-async-storage/async-storage';
import { accountOf, useSession } from './session';

export const CACHE_NAME = 'cache';
export const CHOICES_NAME = 'choices';

function parsed(text) {
  try {
    return JSON.parse(text);
  } catch {
    // A damaged entry must not keep the app from starting.
    return null;
  }
}

const keysWhere = async (matches) => (await AsyncStorage.getAllKeys()).filter(matches);

/** Makes room for what cannot be fetched again, at the cost of every account's saved cache. */
export const dropSavedCaches = async () =>
  AsyncStorage.multiRemove(
    await keysWhere((key) => key.startsWith('watchpost:') && key.endsWith(`:${CACHE_NAME}`)),
  );

/**
 * One account's part of the device's storage, holding JSON by name. It stops changing the moment
 * that the account is signed out, so that nothing lands after a wipe, and no write is removed
 * whose replacement was not saved.
 */
export function openAccountStorage(account) {
  const keyOf = (name) => `${account}:${name}`;
  const isOpen = () => accountOf(useSession.getState()) === account;
  return {
    keyOf,
    isOpen,
    read: (name) => AsyncStorage.getItem(keyOf(name)).then(parsed, () => null),
    async readAll(prefix) {
      const keys = await keysWhere((key) => key.startsWith(keyOf(prefix)));
      const pairs = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
      return pairs.map(([, text]) => parsed(text)).filter(Boolean);
    },
    /** Saves `{name: value}`. Rejects when the device has no room. */
    async save(values) {
      if (!isOpen()) return;
      await AsyncStorage.multiSet(
        Object.entries(values).map(([name, value]) => [keyOf(name), JSON.stringify(value)]),
      );
    },
    /** After a sign-out or an expiry. A tab that hears of it late may have saved since the wipe. */
    async close() {
      if (isOpen()) return;
      await AsyncStorage.multiRemove([CACHE_NAME, CHOICES_NAME].map(keyOf));
    },
    async remove(names) {
      if (isOpen()) await AsyncStorage.multiRemove(names.map(keyOf));
    },
  };
}
