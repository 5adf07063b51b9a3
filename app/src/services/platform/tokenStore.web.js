const KEY = 'watchpost:token';

/** A browser has no keychain. The content security policy keeps other scripts off this origin. */
export const tokenStore = {
  read: async () => localStorage.getItem(KEY),
  write: async (token) => localStorage.setItem(KEY, token),
  clear: async () => localStorage.removeItem(KEY),
};
