import { workerData } from 'node:worker_threads';
import Database from 'better-sqlite3';
import { LRUCache } from 'lru-cache';
import { answerCalls } from '../../core/threads.js';

const connection = new Database(workerData.file, { timeout: 10_000 });
for (const pragma of workerData.pragmas) connection.pragma(pragma);

// By the length of their text, since a statement of many rows takes much memory.
const statements = new LRUCache({
  maxSize: 300_000,
  sizeCalculation: (_statement, sql) => sql.length,
  memoMethod: (sql) => connection.prepare(sql),
});

function run({ sql, parameters, inTransaction }) {
  // It never began, or a full disk rolled it back. What was already sent must not commit alone.
  if (inTransaction && !connection.inTransaction) {
    if (sql === 'rollback') return { rows: [] };
    throw Object.assign(new Error('The database is full or locked'), { code: 'SQLITE_BUSY' });
  }
  // Some pragmas do one step of their work for each row that is read, and claim to have none.
  if (sql.startsWith('pragma ')) return { rows: connection.pragma(sql.slice('pragma '.length)) };
  const statement = statements.memo(sql);
  if (statement.reader) return { rows: statement.all(parameters) };
  return { rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) };
}

answerCalls((message) => (message === 'close' ? void connection.close() : run(message)));
