import { fireEventAsync, screen } from '@testing-library/react-native';
import { renderApp, startTeam } from './support/renderApp';

test('Connect waits for the first event, and a test event ends the wait', async () => {
  const team = await startTeam();
  await renderApp(team);
  await fireEventAsync.press(await screen.findByText('Connect Web'));

  await fireEventAsync.press(await screen.findByText('Python'));
  expect(await screen.findByText(/dsn="http:\/\/YOUR_INGEST_KEY@/)).toBeOnTheScreen();

  await fireEventAsync.press(screen.getByText('Send a test event'));
  expect(await screen.findByText(/^Last event /)).toBeOnTheScreen();
});
