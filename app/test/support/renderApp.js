import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanupAsync, configure, renderAsync, screen } from '@testing-library/react-native';
import axios from 'axios';
import { App } from '../../src/App';
import { navigationRef } from '../../src/navigation/navigationRef';
import { beginSession, loseSession, useSession } from '../../src/services/session/session';

configure({ asyncUtilTimeout: 20_000 });

let child;
beforeEach(() => jest.spyOn(console, 'error'));
afterEach(async () => {
  await cleanupAsync();
  if (child) {
    child.disconnect();
    await once(child, 'exit');
  }
  child = null;
  await loseSession();
  await AsyncStorage.clear();
  // React reports an update outside `act` in this way.
  const errors = console.error.mock.calls;
  jest.restoreAllMocks();
  expect(errors).toEqual([]);
});

/** Waits for something outside the app, whose live events may meanwhile change the screen. */
export async function outside(work) {
  let result;
  await act(async () => void (result = await work()));
  return result;
}

/** The real server in a process of its own: its team, with `post` as the owner and `ingest`. */
export async function startTeam(env = {}) {
  child = fork(join(__dirname, 'realServer.mjs'), [JSON.stringify(env)]);
  const [team] = await once(child, 'message');
  const poster = (token) => async (url, data) => {
    const headers = { Authorization: `Bearer ${token}` };
    return (await outside(() => axios.post(team.serverUrl + url, data ?? {}, { headers }))).data;
  };
  return {
    ...team,
    post: poster(team.token),
    ingest: (event) => poster(team.ingestKey)('/ingest', event),
  };
}

/** The whole app against that server, signed in as the team's owner unless told otherwise. */
export async function renderApp(team, { signedIn = true } = {}) {
  useSession.setState({ serverUrl: team.serverUrl });
  if (signedIn) await beginSession(team);
  await renderAsync(<App />);
  if (signedIn) await screen.findByLabelText('Settings');
}

export const navigate = (name, params) => act(async () => navigationRef.navigate(name, params));
