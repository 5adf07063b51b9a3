import { addEventListener, getInitialURL } from 'expo-linking';
import { Platform } from 'react-native';
import { create } from 'zustand';

/** What the fragment of the link that opened the app held, such as `link`, a sign-in token. */
export const useIncomingLink = create(() => ({}));

function receive(url) {
  const fragment = url?.split('#')[1];
  if (!fragment) return;
  useIncomingLink.setState(Object.fromEntries(new URLSearchParams(fragment)));
  // A token must not stay in the address bar or the browser's history.
  if (Platform.OS === 'web')
    window.history.replaceState(window.history.state, '', window.location.pathname);
}

export async function watchIncomingLinks() {
  receive(await getInitialURL());
  if (Platform.OS === 'web') window.addEventListener('hashchange', ({ newURL }) => receive(newURL));
  else addEventListener('url', ({ url }) => receive(url));
}
