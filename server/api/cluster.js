import { setImmediate as nextTurn } from 'node:timers/promises';
import { createAdapter } from '@socket.io/postgres-adapter';
import { dropAttachments } from '../db/attachments.js';

/**
 * Carries what one server publishes to the others on the same PostgreSQL. What is published in one
 * turn of the event loop travels as one message, which keeps its order and costs one query.
 * `onGap` is called when this server may have missed messages.
 */
export async function joinCluster({ engine, log }, io, { deliver, onGap }) {
  // Before any phone connects, or it would miss the first messages.
  let first = await engine.connectListener();
  let hasLeft = false;
  let lastQuery;

  async function reconnect() {
    const [{ value: listener, reason }] = await Promise.allSettled([engine.connectListener()]);
    if (hasLeft) {
      listener?.release();
      // Given any answer, even a closed adapter would keep the connection or try again for ever.
      return new Promise(() => {});
    }
    if (!listener) throw reason;
    onGap();
    return listener;
  }

  const connections = {
    query: (...statement) => (lastQuery = engine.pool.query(...statement)),
    connect() {
      const listener = first ?? reconnect();
      first = null;
      return listener;
    },
  };
  io.adapter(
    createAdapter(connections, {
      // NOTIFY takes under 8,000 bytes, and by default the adapter sends exactly 8,000 that way.
      payloadThreshold: 7999,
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
    async leave() {
      hasLeft = true;
      clearImmediate(flushing);
      if (batch.length > 0) flush();
      io.sockets.adapter.close();
      await nextTurn();
      // Only a running adapter clears away what was parked, and this may have been the last.
      await Promise.resolve(lastQuery)
        .then(() => dropAttachments(engine.db))
        .catch((err) => log.warn({ err }, 'could not drop the last socket messages'));
    },
  };
}
