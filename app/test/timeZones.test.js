import { fireEventAsync, screen } from '@testing-library/react-native';
import { DAY } from '../../rules/time';
import { whoIsOnCall } from '../src/hooks/data/onCall';
import { navigate, renderApp, startTeam } from './support/renderApp';

/** The owner's week is over, so it is the turn of Ben, who is second in the rota. */
async function openWithRota(timeZone) {
  const team = await startTeam();
  const path = `/workspaces/${team.workspace.id}`;
  const { token } = await team.post(`${path}/invites`, { role: 'developer' });
  const ben = await team.post('/auth/invite', { token, displayName: 'Ben' });
  await team.post(`${path}/rota`, {
    memberIds: [team.profile.id, ben.profile.id],
    timeZone,
    firstHandover: new Date(Date.now() - 10 * DAY).toISOString().slice(0, 16),
    shiftDays: 7,
  });
  await renderApp(team);
  return team;
}

test('a rota works on a phone that knows its zone by another name', async () => {
  await openWithRota('Asia/Kolkata');
  await fireEventAsync.press(await screen.findByText('Ben is on call'));
  await screen.findByText('Coming weeks');
  await fireEventAsync.press(screen.getByText('Take over'));
  expect(await screen.findByText('Change who is on call')).toBeOnTheScreen();
});

test('a phone that does not know the zone shows the server’s answer, and says what it lacks', async () => {
  const team = await openWithRota('America/Montevideo');
  await fireEventAsync.press(await screen.findByText('Ben is on call'));
  await screen.findByText(/does not know the time zone America\/Montevideo/);
  await navigate('RotaEdit');
  expect(screen.queryByText('Save rota')).toBeNull();

  const quiet = { quietStart: '00:00', quietEnd: '23:59', timeZone: 'America/Montevideo' };
  await team.post('/me/notifications', quiet);
  await team.post('/me/device', { token: '00000000-0000-4000-8000-000000000001' });
  await navigate('Notifications');
  expect(await screen.findByText(/^Outside quiet hours, /)).toBeOnTheScreen();
});

test('the server’s answer is not shown past its handover', () => {
  const answer = { userId: 'ben', until: 5000 };
  expect(whoIsOnCall({ ...answer, isZoneKnown: false }, 4999)).toEqual(answer);
  expect(whoIsOnCall({ ...answer, isZoneKnown: false }, 5000)).toBeNull();
});
