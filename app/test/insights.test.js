import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { navigate, renderApp, startTeam } from './support/renderApp';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: async () => '/tmp/report.png' }));

test('the Dashboard counts live, and draws its sparkline', async () => {
  const team = await startTeam();
  await renderApp(team);
  await screen.findByText('No releases');

  await team.ingest({ message: 'Payment failed', severity: 'critical' });
  expect(await screen.findByLabelText('Open alerts, Critical: 1')).toBeOnTheScreen();

  const sparkline = screen.getByLabelText(/ 0 errors, \w+ 1 error$/);
  await fireEventAsync(sparkline, 'layout', { nativeEvent: { layout: { width: 340 } } });
  expect(sparkline).not.toBeEmptyElement();
});

test('a typed value reaches Insights, and its report goes to the share sheet', async () => {
  await renderApp(await startTeam());
  await navigate('Metrics');
  await screen.findByText('No values yet');
  await navigate('MetricEntry');
  await fireEventAsync.changeText(await screen.findByLabelText('Value (%)'), '99,5');
  await fireEventAsync.press(screen.getByText('Save value'));
  await screen.findByText('99.5%');

  await navigate('Tabs', { screen: 'Insights' });
  await screen.findByText('Risk areas');
  await fireEventAsync.press(screen.getByText('Share report'));
  await fireEventAsync.press(await screen.findByText('Share as image'));
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(
      'file:///tmp/report.png',
      expect.objectContaining({ mimeType: 'image/png' }),
    ),
  );

  await navigate('Reports');
  expect(await screen.findByText('All projects, 7 days')).toBeOnTheScreen();
});
