import { AppState } from 'react-native';
import { onNetworkChange } from '../platform/device';
import { refreshEverything, refreshFailed } from './cache/refresh';
import { useConnection } from './connection';
import { api } from './http';
import { retryDelay } from './queue/failures';
import { onSocketEvent, startSocket } from './socket';
import { flushWrites, releaseHeldWrites } from './writeQueue';

// Any answer will do: the call itself notes whether there was one.
const askServer = () => api.get('/health').catch(() => {});

/**
 * Gets the app back in step after a gap: a dropped socket, an unanswered call, a change of network
 * or time in the background. Calls `onLeave` when the app leaves the screen. Returns a stop.
 */
export function startReconnection({ onLeave }) {
  const socket = startSocket();
  let failures = 0;
  let timer;
  let wasAway = false;

  // A call can fail while the socket lives on, and then no reconnection would end the banner.
  function keepAsking() {
    timer = setTimeout(() => {
      if (!useConnection.getState().isSocketDown) askServer();
      keepAsking();
    }, retryDelay(failures++));
  }

  function onConnectionChange({ answersCalls }, before) {
    if (answersCalls === before.answersCalls) return;
    clearTimeout(timer);
    if (!answersCalls) return keepAsking();
    socket.hurry();
    flushWrites();
    // A socket that is down refetches everything once it has rejoined.
    return !before.isSocketDown && refreshFailed();
  }

  function onAppStateChange(state) {
    if (state === 'background') {
      wasAway = true;
      releaseHeldWrites();
      onLeave();
    } else if (state === 'active' && wasAway) {
      wasAway = false;
      socket.hurry();
      flushWrites();
      refreshEverything();
    }
  }

  const appState = AppState.addEventListener('change', onAppStateChange);
  const stops = [
    socket.stop,
    useConnection.subscribe(onConnectionChange),
    onSocketEvent('connect', () => {
      failures = 0;
      flushWrites();
    }),
    onNetworkChange(() => {
      socket.hurry();
      askServer();
    }),
  ];
  return () => {
    appState.remove();
    stops.forEach((stop) => stop());
    clearTimeout(timer);
  };
}
