import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { navigate, renderApp, startTeam } from './support/renderApp';

test('Back leads to the list from a detail that fills a narrowed tablet', async () => {
  const team = await startTeam();
  const { alertId } = await team.ingest({ message: 'No basket' });
  await renderApp(team);
  await navigate('Tabs', { screen: 'Alerts', params: { open: alertId } });
  await screen.findByTestId('detail-pane');

  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

  expect(await screen.findByTestId('alert-row')).toBeOnTheScreen();
  expect(screen.queryByTestId('detail-pane')).toBeNull();
});
