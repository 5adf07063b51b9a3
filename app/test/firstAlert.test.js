import { fireEventAsync, screen } from '@testing-library/react-native';
import { navigate, renderApp, startTeam } from './support/renderApp';

test('an alert arrives live and opens', async () => {
  const team = await startTeam();
  await renderApp(team);
  await navigate('Tabs', { screen: 'Alerts' });
  await screen.findByText('All clear');

  await team.ingest({ message: 'Payment failed' });
  await fireEventAsync.press(await screen.findByText('Payment failed'));

  expect(await screen.findByText('First seen')).toBeOnTheScreen();
});
