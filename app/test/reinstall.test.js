import { screen } from '@testing-library/react-native';
import { tokenStore } from '../src/services/platform/tokenStore';
import { useSession } from '../src/services/session/session';
import { renderApp, startTeam } from './support/renderApp';

test('a token that the keychain kept through an uninstall is discarded', async () => {
  const team = await startTeam();
  await tokenStore.write(team.token);

  await renderApp(team, { signedIn: false });

  await screen.findByText('Continue with Google');
  expect([useSession.getState().token, await tokenStore.read()]).toEqual([null, null]);
});
