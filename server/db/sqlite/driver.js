import { SelectQueryNode } from 'kysely';
import { startThread } from '../../core/threads.js';

function rowOf(columns, values) {
  const row = {};
  for (let index = 0; index < columns.length; index += 1) row[columns[index]] = values[index];
  return row;
}

function resultOf({ changes, columns, lists, rows = [] }) {
  if (lists) return { rows: lists.map((values) => rowOf(columns, values)) };
  return { rows, numAffectedRows: BigInt(changes ?? 0) };
}

/** One SQLite connection, on a thread of its own. */
export async function connect(file, pragmas) {
  const thread = await startThread(new URL('thread.js', import.meta.url), {
    workerData: { file, pragmas },
  });
  return {
    run: ({ sql, parameters = [] }, inTransaction) =>
      thread.call({ sql, parameters, inTransaction }).then(resultOf),
    close: () => thread.call('close').finally(thread.stop),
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

  function acquire() {
    const connection = {
      endTurn: null,
      async executeQuery(statement) {
        if (connection.endTurn) return writer.run(statement, true);
        if (reader && SelectQueryNode.is(statement.query)) return reader.run(statement);
        return takeTurn().then((endTurn) => writer.run(statement).finally(endTurn));
      },
    };
    return connection;
  }

  return {
    async init() {},
    acquireConnection: async () => acquire(),
    async beginTransaction(connection) {
      connection.endTurn = await takeTurn();
      // Not awaited, to save a round trip. If it fails, so does each statement that follows.
      writer.run({ sql: 'begin immediate' }).catch(() => {});
    },
    commitTransaction: () => writer.run({ sql: 'commit' }, true),
    rollbackTransaction: () => writer.run({ sql: 'rollback' }, true),
    releaseConnection: async (connection) => connection.endTurn?.(),
    async destroy() {
      await takeTurn();
      await reader?.close();
      await writer.close();
    },
  };
}
