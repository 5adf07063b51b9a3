import AsyncStorage from '@react-native-async-storage/async-storage';
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { originOf, PHONE_APP_URL } from '../../../../rules/accounts';
import { useSession } from './session';

const IS_WEB = Platform.OS === 'web';
const APP_LINK = /^(?:watchpost:\/\/|(https?:\/\/[^/]+)\/)app(\/[^#]*)?(?:#(.*))?$/i;
const ENTRY_PATH = /^\/((sign-in|invite|welcome)\b|\?|$)/;

/**
 * What links have brought and the app has not yet acted on:
 * - `invite`, a token, with `isInviteWanted` once someone has set out to sign in for it;
 * - `signUp`, a sign-up with that invite that has had no answer;
 * - `link`, a one-time sign-in token, and `google`, Google's answer. Neither is ever stored;
 * - `server`, the address that the link is for, which may not be the app's;
 * - `destination`, the path of a screen to open once there is a workspace to open it in.
 */
export const useIncomingLink = create(
  persist(() => ({}), {
    name: 'watchpost:incoming',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ link: _link, google: _google, ...kept }) => kept,
    skipHydration: true,
  }),
);

export const forgetIncoming = (...names) =>
  useIncomingLink.setState(Object.fromEntries(names.map((name) => [name, undefined])));

export const forgetAllIncoming = () => useIncomingLink.setState({}, true);

/** The first of our links in pasted text, such as a shared message, less the punctuation around it. */
export const linkIn = (text) =>
  /(?:watchpost:\/\/|https?:\/\/[^\s/]+\/)app\/[^\s#]*#[\w=&%.*+-]*[\w-]/i.exec(text)?.[0];

/** Takes in a link, opened or pasted. Returns whether it held an invite or a sign-in token. */
export function receiveLink(url) {
  const [isOurs, origin, path = '/', fragment] = APP_LINK.exec(url?.trim()) ?? [];
  if (!isOurs) return false;
  const {
    invite,
    link,
    google,
    server = origin,
  } = Object.fromEntries(new URLSearchParams(fragment));
  // A page can talk only to the server that it came from.
  const linkServer = !IS_WEB && server && originOf(server);
  useIncomingLink.setState({
    ...(invite && { invite, isInviteWanted: false }),
    ...(link && { link }),
    ...(google !== undefined && { google }),
    ...(linkServer && { server: linkServer }),
    ...(!ENTRY_PATH.test(path) && { destination: path }),
  });
  return Boolean(invite || link);
}

/** The same invite or sign-in link, for the installed app. */
export const phoneAppLink = (path, tokens) =>
  `${PHONE_APP_URL}/${path}#${new URLSearchParams({ ...tokens, server: useSession.getState().serverUrl })}`;

function receiveOpened(url) {
  receiveLink(url);
  // Android can start the screens again in the same process, which must not open the link again.
  clearInitialURL();
  // A token must not stay in the address bar or the browser's history.
  if (IS_WEB) window.history.replaceState(window.history.state, '', url.split('#')[0]);
}

export async function watchIncomingLinks() {
  await useIncomingLink.persist.rehydrate();
  // On iOS JavaScript starts before the window that brings the link, so `getInitialURL` has none.
  receiveOpened(getLinkingURL());
  if (IS_WEB) window.addEventListener('hashchange', ({ newURL }) => receiveOpened(newURL));
  else addEventListener('url', ({ url }) => receiveOpened(url));
}
