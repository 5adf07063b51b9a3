import { once } from 'node:events';
import { createServer } from 'node:http';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { navigate, renderApp, startTeam } from './support/renderApp';

const ntfy = createServer((_request, response) => response.end('{}'));
afterAll(() => ntfy.close());

test('a new topic is handed to the ntfy app, and a phone without that app is told', async () => {
  await once(ntfy.listen(0, '127.0.0.1'), 'listening');
  const host = `127.0.0.1:${ntfy.address().port}`;
  const openURL = jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No Activity found'));
  await renderApp(await startTeam({ WATCHPOST_NTFY_URL: `http://${host}` }));
  await navigate('AddChannel');

  await fireEventAsync.press(await screen.findByText('Make my topic'));

  await screen.findByText(/^Install the ntfy app/);
  const [address, options] = openURL.mock.lastCall[0].split('?');
  expect(address).toMatch(new RegExp(`^ntfy://${host}/watchpost-[\\w-]+$`));
  expect(options).toBe('display=Watchpost&secure=false');
});
