import { createAdapter } from '@socket.io/postgres-adapter';

/**
 * Carries what one server publishes to the others on the same PostgreSQL. What is published in one
 * turn of the event loop travels as one message, which keeps its order and costs one query.
 * `onGap` is called when this server may have missed messages.
 */
export function joinCluster({ engine, log }, io, { deliver, onGap }) {
  let hasListened = false;
  const connections = {
    query: (...statement) => engine.pool.query(...statement),
    async connect() {
      const client = await engine.connectListener();
      if (hasListened) onGap();
      hasListened = true;
      return client;
    },
  };
  io.adapter(
    createAdapter(connections, {
      errorHandler: (err) => log.warn({ err }, 'could not reach the other servers'),
    }),
  );
  io.on('published', (messages) => messages.forEach((message) => deliver(...message)));

  let batch = [];
  let flushing;
  function flush() {
    io.serverSideEmit('published', batch);
    batch = [];
  }

  return {
    share(...message) {
      if (batch.push(message) === 1) flushing = setImmediate(flush);
    },
    leave() {
      clearImmediate(flushing);
      if (batch.length > 0) flush();
      io.sockets.adapter.close();
    },
  };
}
