import { act, fireEventAsync, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { editItem } from '../src/hooks/data/items';
import { whyNotPlainHttp } from '../src/services/platform/plainHttp';
import { forgetAllIncoming } from '../src/services/session/incomingLink';
import { useWriteQueue } from '../src/services/sync/writeQueue';
import { confirm } from '../src/services/ui/confirm';
import { showToast } from '../src/services/ui/toast';
import { systemSheet } from './support/iosModal';
import { navigate, renderApp, startTeam } from './support/renderApp';

jest.mock('expo-linking', () => {
  const launch = { url: null };
  return {
    ...jest.requireActual('expo-linking'),
    launch,
    getLinkingURL: () => launch.url,
    clearInitialURL: () => void (launch.url = null),
  };
});

beforeEach(() => void forgetAllIncoming());

const press = async (words) => fireEventAsync.press(await screen.findByText(words));

/** Opens the app on an item. `clash()` edits what a teammate has changed, and awaits the refusal. */
async function openChangedItem() {
  const team = await startTeam();
  const item = await team.post(`/projects/${team.project.id}/items`, { title: 'Checkout hangs' });
  await team.post(`/items/${item.id}`, { changes: { title: 'Checkout is slow' } });
  await renderApp(team);
  await navigate('ItemDetail', { id: item.id });
  await screen.findByText('Checkout is slow');
  return () =>
    act(async () => {
      const refused = new Promise((resolve) =>
        useWriteQueue.subscribe(({ writes }) => writes[0]?.problem && resolve()),
      );
      await editItem(item, { title: 'Checkout fails' });
      await refused;
    });
}

test('a conflict waits for an open sheet, which goes on showing toasts', async () => {
  const clash = await openChangedItem();
  await fireEventAsync.press(screen.getByLabelText('More'));
  await clash();
  await act(async () => showToast('Resolved'));
  expect(screen.getByText('Resolved')).toBeOnTheScreen();
  expect(screen.queryByText('Needs your decision')).toBeNull();

  await fireEventAsync.press(screen.getByLabelText('Close'));
  expect(await screen.findByText('Needs your decision')).toBeOnTheScreen();
});

test('a conflict waits for the answer to a question', async () => {
  const clash = await openChangedItem();
  await act(async () => void confirm({ title: 'Delete it?', action: 'Delete' }));
  await clash();
  await press('Cancel');
  expect(await screen.findByText('Needs your decision')).toBeOnTheScreen();
});

test('a conflict that comes under the share sheet shows once that has closed', async () => {
  const clash = await openChangedItem();
  systemSheet.isOpen = true;
  await clash();
  systemSheet.isOpen = false;
  expect(await screen.findByText('Needs your decision')).toBeOnTheScreen();
});

test('the comment box has a greatest height and no fixed one, so that it can grow', async () => {
  await openChangedItem();
  const box = screen.getByLabelText('Comment');
  await fireEventAsync.changeText(box, 'One\nTwo\nThree');
  expect(box).toHaveStyle({ height: undefined, maxHeight: 130 });
});

test('a link that started the app is not opened again when its screens restart', async () => {
  const team = await startTeam();
  Linking.launch.url = (await team.post('/me/sign-in-links')).url;
  await renderApp(team, { signedIn: false });
  await press('Sign in');
  await screen.findByLabelText('Settings');

  await screen.unmountAsync();
  await renderApp(team, { signedIn: false });
  expect(await screen.findByLabelText('Settings')).toBeOnTheScreen();
});

test('plain HTTP is for a private network, and any other address is told to use HTTPS', async () => {
  const isAllowed = (host) => !whyNotPlainHttp(`http://${host}`);
  const near = ['10.0.2.2:4400', '172.31.0.1', '100.101.1.2', '[fd00::1]:80', 'nas', 'nas.local'];
  const far = ['172.32.0.1', '100.128.0.1', '[2001:db8::1]', '10.0.0.1.example.com'];
  expect([...near, ...far].filter(isAllowed)).toEqual(near);

  await renderApp({ serverUrl: '' }, { signedIn: false });
  await press('Choose your server');
  await fireEventAsync.changeText(await screen.findByLabelText('Server address'), '203.0.113.7');
  await press('Connect');
  expect(await screen.findByText(/203.0.113.7 is not on a private network/)).toBeOnTheScreen();
});
