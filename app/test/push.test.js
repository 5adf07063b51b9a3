import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { api } from '../src/services/sync/http';
import { PushGateway } from '../src/services/push/gateway';
import { useSession, wipeSession } from '../src/services/session/session';
import { runBackgroundTasks } from './support/backgroundTasks';
import { createLocalPushGateway } from './support/localPushGateway';
import { centre } from './support/notificationCentre';
import { navigate, outside, renderApp, startTeam } from './support/renderApp';

beforeEach(() => centre.reset());

const titles = () => centre.shown.map(({ content }) => content.title);
const untilRegistered = () =>
  waitFor(async () => expect((await api.get('/me/channels')).data).toHaveLength(1));

test('a push is allowed, rings, is acknowledged from its button, and ends at sign-out', async () => {
  const team = await startTeam();
  await renderApp(team);
  await fireEventAsync.press(await screen.findByText('Allow notifications'));
  await screen.findByText('Get paged on a locked phone');

  const { alertId } = await team.ingest({ message: 'Database down', severity: 'critical' });
  await waitFor(() => expect(titles()).toEqual(['[Critical] Database down']));
  const [{ content, trigger }] = centre.shown;
  expect(content).toMatchObject({ interruptionLevel: 'timeSensitive', badge: 1 });
  expect(centre.categories[content.categoryIdentifier].map((one) => one.buttonTitle)).toEqual([
    'Acknowledge',
    'Resolve',
  ]);
  expect(centre.channels[trigger?.channelId]?.name).toBe(
    Platform.select({ android: 'Critical alerts' }),
  );

  await act(async () => centre.tap(centre.shown[0], 'acknowledge'));
  await screen.findByText('First seen');
  await waitFor(async () =>
    expect((await api.get(`/alerts/${alertId}`)).status).toBe('acknowledged'),
  );

  await team.ingest({ message: 'Disk full' });
  await waitFor(() => expect(titles()).toEqual(['[Error] Disk full']));
  await act(wipeSession);
  await waitFor(() => expect([titles(), centre.badge]).toEqual([[], 0]));
  expect(await outside(runBackgroundTasks)).toEqual([]);
});

test('an old button does not answer a rise, and a recovery replaces a notification silently', async () => {
  centre.permission = { granted: true };
  const team = await startTeam();
  await renderApp(team);
  await untilRegistered();
  await team.ingest({ message: 'Build fails' });
  await waitFor(() => expect(titles()).toEqual(['[Error] Build fails']));
  await team.ingest({ message: 'Build fails', status: 'resolved' });
  await waitFor(() => expect(titles()).toEqual([expect.stringMatching(/^Recovered after/)]));
  const [{ content, trigger }] = centre.shown;
  expect([content.sound, content.categoryIdentifier, centre.badge]).toEqual([false, undefined, 1]);
  expect(trigger?.channelId).toBe(Platform.select({ android: 'ending' }));

  const { alertId } = await team.ingest({ message: 'Disk full' });
  await waitFor(() => expect(titles()[1]).toBe('[Error] Disk full'));
  await team.ingest({ message: 'Disk full', severity: 'critical' });
  await act(async () => centre.tap(centre.shown[1], 'acknowledge'));
  await screen.findByText(/has risen to critical/);
  expect((await outside(() => api.get(`/alerts/${alertId}`))).status).toBe('open');
});

test('a closed app fetches what it missed, and a tap starts it in that workspace', async () => {
  centre.permission = { granted: true };
  const team = await startTeam();
  const other = await team.post('/workspaces', { name: 'Globex', projectName: 'Billing' });
  await renderApp(team);
  await untilRegistered();
  expect(useSession.getState().workspaceId).toBe(team.workspace.id);
  await screen.unmountAsync();

  const headers = { Authorization: `Bearer ${other.ingestKey}` };
  await api.post('/ingest', { message: 'Invoices fail' }, { headers });
  await waitFor(async () => {
    await runBackgroundTasks();
    expect(titles()).toEqual(['[Error] Invoices fail']);
  });

  await api.post('/ingest', { message: 'Refunds fail' }, { headers });
  centre.tap(centre.shown[0]);
  await renderApp(team, { signedIn: false });
  await screen.findByText('First seen');
  await waitFor(() => expect(titles()).toEqual(['[Error] Refunds fail']));
  expect(useSession.getState().workspaceId).toBe(other.workspace.id);
});

test('a repeated push rings once, and one from a workspace that is gone says so', async () => {
  const log = jest.fn();
  const { fire, ...local } = createLocalPushGateway(log);
  for (const [name, stand] of Object.entries(local)) {
    jest.spyOn(PushGateway, name).mockImplementation(stand);
  }
  const team = await startTeam();
  await renderApp(team);
  await untilRegistered();
  expect(log).toHaveBeenCalledWith('Push token: local-push-gateway-token');

  const id = '00000000-0000-4000-8000-000000000001';
  const push = {
    id,
    title: '[Error] Disk full',
    severity: 'error',
    count: 1,
    workspaceId: id,
    url: `${team.serverUrl}/app/alerts/${id}`,
    deliveryIds: [id],
  };
  await act(() => Promise.all([fire(push), fire(push)]));
  expect(titles()).toEqual(['[Error] Disk full']);
  await act(async () => centre.tap(centre.shown[0]));
  expect(await screen.findByText(/no longer in its workspace/)).toBeOnTheScreen();
});

test('when notifications are denied, Settings links to the system’s and the screens still work', async () => {
  centre.permission = { granted: false, canAskAgain: false };
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await renderApp(await startTeam());
  await navigate('Settings');
  await fireEventAsync.press(await screen.findByText('Open system settings'));
  expect(openSettings).toHaveBeenCalled();

  await navigate('Notifications');
  await screen.findByText(/Nothing can reach you now/);
  await fireEventAsync.press(screen.getByText('Quiet hours'));
  await fireEventAsync.press(await screen.findByText('Turn on quiet hours'));
  await screen.findByText(/22:00 to 07:00/);
  await fireEventAsync.press(screen.getByText('Add a channel'));
  expect(await screen.findByLabelText('Topic address')).toBeOnTheScreen();
});
