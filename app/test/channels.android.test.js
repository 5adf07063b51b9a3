import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { startActivityAsync } from 'expo-intent-launcher';
import { AndroidImportance } from 'expo-notifications';
import { checkIn } from '../src/services/push/inbox';
import { notifier } from '../src/services/push/notifier';
import { api } from '../src/services/sync/http';
import { centre } from './support/notificationCentre';
import { navigate, outside, renderApp, startTeam } from './support/renderApp';

beforeEach(async () => {
  centre.reset();
  centre.permission = { granted: true };
  await notifier.prepare();
});

const titles = () => centre.shown.map(({ content }) => content.title);
const openedChannel = () =>
  startActivityAsync.mock.lastCall[1].extra['android.provider.extra.CHANNEL_ID'];

async function statesOf(alertId) {
  const [{ deliveries }] = (await api.get(`/alerts/${alertId}/deliveries`)).data;
  return deliveries.map(({ state }) => state);
}

test('a push in a channel that is turned off is not confirmed, and Settings says so', async () => {
  centre.channels.error.importance = AndroidImportance.NONE;
  const team = await startTeam();
  await renderApp(team);
  await outside(checkIn);
  const blocked = await team.ingest({ message: 'Disk full' });
  await waitFor(async () => expect(await statesOf(blocked.alertId)).toHaveLength(1));
  const shown = await team.ingest({ message: 'Database down', severity: 'critical' });
  await waitFor(async () => expect(await statesOf(shown.alertId)).toEqual(['sent']));
  expect(await outside(() => statesOf(blocked.alertId))).not.toContain('sent');
  expect(titles()).toEqual(['[Critical] Database down']);

  await navigate('Settings');
  await screen.findByText(/“Errors” is turned off/);
  await fireEventAsync.press(screen.getByText('Open system settings'));
  expect(openedChannel()).toBe('error');
});

test('a filling tray gives up its oldest, but keeps a critical alert', async () => {
  const show = (title, severity) => notifier.show({ id: title, title, severity, count: 1 });
  await show('Database down', 'critical');
  for (let number = 1; number <= 60; number += 1) await show(`Error ${number}`, 'error');
  expect(titles()).toHaveLength(20);
  expect([titles()[0], titles()[1], titles().at(-1)]).toEqual([
    'Database down',
    'Error 42',
    'Error 60',
  ]);
});

test('Notifications shows whether critical alerts pass Do Not Disturb, and leads to the switch', async () => {
  await renderApp(await startTeam());
  await navigate('Notifications');
  await fireEventAsync.press(await screen.findByText(/It silences critical alerts/));
  expect(openedChannel()).toBe('critical');

  centre.channels.critical.bypassDnd = true;
  await act(checkIn);
  expect(screen.getByText('Critical alerts ring through it')).toBeOnTheScreen();
});
