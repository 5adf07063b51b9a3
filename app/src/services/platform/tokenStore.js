import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

const KEY = 'sessionToken';

// Readable while the phone is locked, so that a background fetch can sign its calls.
const options = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore = {
  read: () => getItemAsync(KEY, options),
  write: (token) => setItemAsync(KEY, token, options),
  clear: () => deleteItemAsync(KEY, options),
};
