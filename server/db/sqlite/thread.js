import { workerData } from 'node:worker_threads';
import Database from 'better-sqlite3';
import { LRUCache } from 'lru-cache';
import { answerCalls } from '../../core/threads.js';

const connection = new Database(workerData.file, { timeout: 10_000 });
for (const pragma of workerData.pragmas) connection.pragma(pragma);

// By the length of their text, since a statement of many rows takes much memory.
const statements = new LRUCache({
  maxSize: 150_000,
  sizeCalculation: (_statement, sql) => sql.length,
  memoMethod: (sql) => connection.prepare(sql),
});

const columnsOf = new WeakMap();

/** As lists of values, which are quicker than objects both to make and to send. */
function readRows(statement, parameters) {
  const lists = statement.raw().all(parameters);
  // A migration may have changed what `*` stands for.
  if (lists.length > 0 && lists[0].length !== columnsOf.get(statement)?.length) {
    const names = statement.columns().map(({ name }) => name);
    columnsOf.set(statement, names);
  }
  return { lists, columns: columnsOf.get(statement) };
}

function run({ sql, parameters }) {
  // Some pragmas do one step of their work for each row that is read, and claim to have none.
  if (sql.startsWith('pragma ')) return { rows: connection.pragma(sql.slice('pragma '.length)) };
  const statement = statements.memo(sql);
  if (!statement.reader) return { changes: statement.run(parameters).changes };
  return readRows(statement, parameters);
}

/** As on PostgreSQL, a failure ends the transaction: the commit may be on its way already. */
function runInTransaction(call) {
  if (!connection.inTransaction) {
    if (call.sql === 'rollback') return {};
    throw Object.assign(new Error('The database is full or locked'), { code: 'SQLITE_BUSY' });
  }
  try {
    return run(call);
  } catch (error) {
    if (connection.inTransaction) connection.exec('rollback');
    throw error;
  }
}

answerCalls((call) => {
  if (call === 'close') return void connection.close();
  return call.inTransaction ? runInTransaction(call) : run(call);
});
