import { io } from 'socket.io-client';
import { setOnline } from './connection';
import { applyLiveEvent } from './liveCache';
import { queryClient } from './queryClient';
import { loseSession, useSession } from './session';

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

/** Keeps the signed-in account connected and in its open workspace's room. Returns a stop. */
export function startSocket() {
  const { serverUrl, token } = useSession.getState();
  const socket = io(serverUrl, {
    auth: { token },
    transports: ['websocket', 'polling'],
    tryAllTransports: true,
  });

  // Joining first means that nothing falls between the refetch and the first event.
  function joinThenRefetch() {
    const { workspaceId } = useSession.getState();
    socket.emit('join', { workspaceId }, () => queryClient.invalidateQueries());
  }

  socket.on('connect', () => {
    setOnline(true);
    joinThenRefetch();
    dispatch('connect');
  });
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') socket.connect();
    else if (socket.active) setOnline(false);
  });
  socket.on('connect_error', (error) =>
    error.data?.code === 'unauthorized' ? loseSession() : setOnline(false),
  );
  socket.onAny((event, payload, acknowledge) => {
    applyLiveEvent(event, payload);
    dispatch(event, payload, acknowledge);
  });

  const stopFollowing = useSession.subscribe(({ workspaceId }, before) => {
    if (workspaceId === before.workspaceId || !socket.connected) return;
    socket.emit('leave', { workspaceId: before.workspaceId });
    joinThenRefetch();
  });
  return () => {
    stopFollowing();
    socket.close();
  };
}
