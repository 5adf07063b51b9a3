import { Server } from 'socket.io';
import { Refusal } from '../core/errors.js';
import { rooms } from '../core/rooms.js';
import { authenticate } from '../services/accounts/sessions.js';
import { findLapsedAccess } from '../services/operations/lapsedAccess.js';
import { findMembership } from '../services/scope/membership.js';

/** Events that also end access, so that no service can announce the one and forget the other. */
const EVICTIONS = {
  'session:ended': (sockets) => sockets.disconnectSockets(),
  'workspace:gone': (sockets, { workspaceId }) =>
    sockets.socketsLeave(rooms.workspace(workspaceId)),
};

const acknowledge = (callback, reply) => typeof callback === 'function' && callback(reply);

function serve(ctx, socket) {
  const { userId, sessionId } = socket.data;
  socket.join([rooms.user(userId), rooms.session(sessionId)]);

  socket.on('join', async (message, callback) => {
    const workspaceId = String(message?.workspaceId).toLowerCase();
    const isMember = () => findMembership(ctx, userId, workspaceId).then(Boolean, () => false);
    let ok = await isMember();
    if (ok) {
      socket.join(rooms.workspace(workspaceId));
      // A removal between the check and the join would have found nothing to evict.
      ok = await isMember();
      if (!ok) socket.leave(rooms.workspace(workspaceId));
    }
    acknowledge(callback, { ok });
  });

  socket.on('leave', (message, callback) => {
    socket.leave(rooms.workspace(String(message?.workspaceId).toLowerCase()));
    acknowledge(callback, { ok: true });
  });
}

export async function createSockets(ctx, httpServer) {
  const io = new Server(httpServer, {
    serveClient: false,
    cors: { origin: '*' },
    maxHttpBufferSize: 16_384,
  });

  io.use(async (socket, next) => {
    try {
      const { token } = socket.handshake.auth;
      socket.data = await authenticate(ctx, typeof token === 'string' ? token : undefined);
      next();
    } catch (error) {
      const code = error instanceof Refusal ? error.code : 'unavailable';
      next(Object.assign(new Error(code), { data: { code } }));
    }
  });
  io.on('connection', (socket) => serve(ctx, socket));

  function deliver(room, event, data) {
    io.local.to(room).emit(event, data);
    EVICTIONS[event]?.(io.local.in(room), data);
  }
  // Without a goodbye, so that clients reconnect by themselves, prove their access and refetch.
  // One by one, since closing the engine would refuse every later WebSocket.
  const onGap = () => Object.values(io.engine.clients).forEach((client) => client.close(true));
  const cluster =
    ctx.engine.pool &&
    (await (await import('./cluster.js')).joinCluster(ctx, io, { deliver, onGap }));

  return {
    publish(room, event, data) {
      deliver(room, event, data);
      cluster?.share(room, event, data);
    },
    /** How many listen here. Another server may have listeners of its own. */
    audienceOf: (room) => io.sockets.adapter.rooms.get(room)?.size ?? (cluster ? 1 : 0),
    async recheckAccess() {
      const connected = [...io.sockets.sockets.values()].map((socket) => ({
        ...socket.data,
        rooms: [...socket.rooms],
      }));
      const lapsed = await findLapsedAccess(ctx, connected);
      for (const sessionId of lapsed) io.local.in(rooms.session(sessionId)).disconnectSockets();
    },
    dropConnections: () => io.engine.close(),
    leaveCluster: () => cluster?.leave(),
  };
}
