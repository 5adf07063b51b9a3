import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { SelectQueryNode } from 'kysely';

/** One SQLite connection on a thread of its own, which answers in the order that it is asked. */
export async function startThread(file, pragmas) {
  const worker = new Worker(new URL('thread.js', import.meta.url), {
    workerData: { file, pragmas },
    resourceLimits: { maxYoungGenerationSizeMb: 4 },
  });
  await once(worker, 'message');
  const waiting = [];
  worker.on('message', ({ result, failure }) => {
    const { resolve, reject } = waiting.shift();
    if (failure) reject(Object.assign(new Error(failure.message), failure));
    else resolve(result);
  });
  return {
    run: (sql, parameters = []) =>
      new Promise((resolve, reject) => {
        worker.postMessage({ sql, parameters });
        waiting.push({ resolve, reject });
      }),
    async close() {
      worker.postMessage({ close: true });
      await once(worker, 'exit');
    },
  };
}

function createTurns() {
  let last = Promise.resolve();
  return function takeTurn() {
    const previous = last;
    let end;
    last = new Promise((resolve) => (end = resolve));
    return previous.then(() => end);
  };
}

/**
 * A Kysely driver with one writer, used by one transaction at a time, and a reader that never
 * waits for it. An in-memory database has no reader, since a second connection cannot see it.
 */
export function createDriver({ writer, reader }) {
  const takeTurn = createTurns();

  function connect() {
    const connection = {
      endTurn: null,
      async executeQuery({ sql, parameters, query }) {
        if (connection.endTurn) return writer.run(sql, parameters);
        if (reader && SelectQueryNode.is(query)) return reader.run(sql, parameters);
        return takeTurn().then((endTurn) => writer.run(sql, parameters).finally(endTurn));
      },
    };
    return connection;
  }

  return {
    async init() {},
    acquireConnection: async () => connect(),
    async beginTransaction(connection) {
      connection.endTurn = await takeTurn();
      await writer.run('begin immediate');
    },
    commitTransaction: () => writer.run('commit'),
    rollbackTransaction: () => writer.run('rollback'),
    releaseConnection: async (connection) => connection.endTurn?.(),
    async destroy() {
      await takeTurn();
      await reader?.close();
      await writer.close();
    },
  };
}
