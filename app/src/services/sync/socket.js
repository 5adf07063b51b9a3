import { io } from 'socket.io-client';
import { CALL_TIMEOUT } from '../../../../rules/limits';
import { onSessionRefused, useSession } from '../session/session';
import { refreshEverything } from './cache/refresh';
import { noteConnection } from './connection';
import { applyLiveEvent, refreshWatchers } from './liveCache';
import { retryDelay } from './queue/failures';

const SESSION_REFUSALS = ['unauthorized', 'session_ended'];

const listeners = new Set();

/** Calls `handler(payload, acknowledge)` on a server event, until the returned function is called. */
export function onSocketEvent(event, handler) {
  const listener = { event, handler };
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function dispatch(event, ...args) {
  for (const listener of listeners) if (listener.event === event) listener.handler(...args);
}

const openWorkspaceId = () => useSession.getState().workspaceId;

/**
 * Keeps the signed-in account connected and in its open workspace's room. Returns `stop`, and
 * `hurry`, which cuts short the wait before the next try.
 */
export function startSocket() {
  const { serverUrl, token } = useSession.getState();
  const socket = io(serverUrl, {
    auth: { token },
    transports: ['websocket', 'polling'],
    tryAllTransports: true,
    timeout: CALL_TIMEOUT,
    forceNew: true,
    // Socket.IO's own reconnection gives up after a refused handshake or a goodbye from the server.
    reconnection: false,
  });
  let failures = 0;
  let timer;

  function connectOrJoin() {
    clearTimeout(timer);
    timer = undefined;
    if (socket.connected) joinThenRefetch();
    else socket.connect();
  }

  function retryLater() {
    clearTimeout(timer);
    timer = setTimeout(connectOrJoin, retryDelay(failures++));
  }

  // Joining first means that nothing falls between the refetch and the first event.
  function joinThenRefetch() {
    const workspaceId = openWorkspaceId();
    if (!workspaceId) return refreshEverything();
    return socket.emit('join', { workspaceId }, ({ ok }) => {
      if (workspaceId !== openWorkspaceId()) return;
      if (ok) {
        failures = 0;
        refreshEverything();
      } else {
        // Either the user is no longer a member, which the list will show, or the server is unwell.
        refreshWatchers('workspace');
        retryLater();
      }
    });
  }

  function onDown() {
    noteConnection({ isSocketDown: true });
    retryLater();
  }

  const onRefused = (code) => token === useSession.getState().token && onSessionRefused(code);

  socket.on('connect', () => {
    noteConnection({ isSocketDown: false, answersCalls: true });
    joinThenRefetch();
    dispatch('connect');
  });
  socket.on('disconnect', onDown);
  socket.on('connect_error', ({ data }) =>
    SESSION_REFUSALS.includes(data?.code) ? onRefused(data.code) : onDown(),
  );
  socket.on('session:ended', () => onRefused('session_ended'));
  socket.onAny((event, payload, acknowledge) => {
    applyLiveEvent(event, payload);
    dispatch(event, payload, acknowledge);
  });

  const stopFollowing = useSession.subscribe(({ workspaceId }, before) => {
    if (workspaceId === before.workspaceId || !socket.connected) return;
    if (before.workspaceId) socket.emit('leave', { workspaceId: before.workspaceId });
    connectOrJoin();
  });

  return {
    hurry: () => timer && !socket.connected && connectOrJoin(),
    stop() {
      stopFollowing();
      socket.off().offAny().close();
      clearTimeout(timer);
    },
  };
}
