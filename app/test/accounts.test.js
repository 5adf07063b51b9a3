import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { forgetAllIncoming, receiveLink } from '../src/services/session/incomingLink';
import { useSession } from '../src/services/session/session';
import { tokenStore } from '../src/services/platform/tokenStore';
import { navigate, outside, renderApp, startTeam } from './support/renderApp';

// The system's browser: it visits the issuer, and does what the server's return page does.
jest.mock('expo-web-browser', () => ({
  async openAuthSessionAsync(url, returnUrl) {
    const { headers } = await require('axios').get(url, { maxRedirects: 0, validateStatus: null });
    const idToken = new URLSearchParams(headers.location.split('#')[1]).get('id_token');
    return { type: 'success', url: `${returnUrl}#google=${idToken}` };
  },
}));

const press = async (words) => fireEventAsync.press((await screen.findAllByText(words)).at(-1));
const openLink = (url) => act(async () => receiveLink(url));

let child;
afterEach(() => {
  if (child?.connected) child.disconnect();
  forgetAllIncoming();
});

test('an invite to another server asks first, then leads through Google to an alert', async () => {
  child = fork(join(__dirname, 'support/googleServer.mjs'));
  const [[globex], team] = await Promise.all([once(child, 'message'), startTeam()]);
  await renderApp(team);

  await openLink(globex.invite.url);
  await screen.findByText('Use another server?');
  await press('Cancel');
  await screen.findByLabelText('Settings');
  expect(useSession.getState().serverUrl).toBe(team.serverUrl);

  await openLink(`watchpost://app/invite#invite=${globex.invite.token}&server=${globex.serverUrl}`);
  await press('Use that server');
  await press('Sign out anyway');
  await screen.findByText('Join Globex');
  await openLink(`watchpost://app/alerts/${globex.alertId}`);
  await press('Continue with Google');

  await screen.findByText('First seen');
  const stored = JSON.stringify(
    await outside(async () => AsyncStorage.multiGet(await AsyncStorage.getAllKeys())),
  );
  expect(stored).not.toContain(team.profile.id);
  expect(await outside(tokenStore.read)).toBe(useSession.getState().token);
  expect(stored).not.toContain(useSession.getState().token);
});

test('the server’s address is checked, and a pasted link signs in', async () => {
  const team = await startTeam();
  await renderApp({ serverUrl: '' }, { signedIn: false });
  await press('Choose your server');
  const address = await screen.findByLabelText('Server address');
  await fireEventAsync.changeText(address, 'not an address');
  await press('Connect');
  await screen.findByText(/Enter an address such as/);
  await fireEventAsync.changeText(address, ` ${team.serverUrl.replace('http://', '')}/app/ `);
  await press('Connect');
  await screen.findByText('Continue with Google');

  await press('Use a link');
  await fireEventAsync.changeText(
    await screen.findByLabelText('Link'),
    (await team.post('/me/sign-in-links')).url,
  );
  await press('Open link');
  await press('Sign in');
  expect(await screen.findByLabelText('Settings')).toBeOnTheScreen();
});

test('an owner goes through Settings, and shares an invite by the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  const team = await startTeam();
  await renderApp(team);
  const screens = [
    ['Settings', 'Delete my data'],
    ['Devices', 'This device'],
    ['Workspace', 'Time zone'],
    ['Projects', 'No events yet'],
    ['Project', 'Rotate ingest key', { id: team.project.id }],
    ['NewProject', 'Create project'],
    ['NewWorkspace', 'Create workspace'],
    ['Members', 'Work with a team'],
  ];
  for (const [name, words, params] of screens) {
    await navigate(name, params);
    await screen.findByText(words);
  }

  await press('Work with a team');
  await press('Create invite link');
  await press('Share link');
  expect(share.mock.calls[0][0].message).toContain(`${team.serverUrl}/app/invite#invite=`);
});
