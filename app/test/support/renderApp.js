import './leftTimers';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure, render, screen } from '@testing-library/react-native';
import axios from 'axios';
import { App } from '../../src/App';
import { navigationRef } from '../../src/navigation/navigationRef';
import { beginSession, loseSession, useSession } from '../../src/services/session';

configure({ asyncUtilTimeout: 20_000 });

// A real server answers when it likes, so React schedules updates as it does on a phone. The
// library still turns this on around each of its own renders and events.
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

let child;
afterEach(async () => {
  if (child) {
    child.disconnect();
    await once(child, 'exit');
  }
  child = null;
  await loseSession();
  await AsyncStorage.clear();
});

/** The real server in a process of its own: its team, with `post` as the owner and `ingest`. */
export async function startTeam() {
  child = fork(join(__dirname, 'realServer.mjs'));
  const [team] = await once(child, 'message');
  const poster = (token) => async (url, data) =>
    (
      await axios.post(team.serverUrl + url, data ?? {}, {
        headers: { Authorization: `Bearer ${token}` },
      })
    ).data;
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
  render(<App />);
  if (signedIn) await screen.findByLabelText('Settings');
}

export const navigate = (name, params) => act(async () => navigationRef.navigate(name, params));
