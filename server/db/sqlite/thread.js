import { parentPort, workerData } from 'node:worker_threads';
import Database from 'better-sqlite3';
import { LRUCache } from 'lru-cache';

const connection = new Database(workerData.file, { timeout: 10_000 });
for (const pragma of workerData.pragmas) connection.pragma(pragma);

const statements = new LRUCache({ max: 300, memoMethod: (sql) => connection.prepare(sql) });

function run(sql, parameters) {
  // After a full disk, SQLite has rolled back already and would refuse a second time.
  if (sql === 'rollback' && !connection.inTransaction) return { rows: [] };
  // Some pragmas do one step of their work for each row that is read, and claim to have none.
  if (sql.startsWith('pragma ')) return { rows: connection.pragma(sql.slice('pragma '.length)) };
  const statement = statements.memo(sql);
  if (statement.reader) return { rows: statement.all(parameters) };
  return { rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) };
}

parentPort.on('message', ({ sql, parameters, close }) => {
  if (close) {
    connection.close();
    parentPort.close();
    return;
  }
  try {
    parentPort.postMessage({ result: run(sql, parameters) });
  } catch ({ message, code }) {
    parentPort.postMessage({ failure: { message, code } });
  }
});
parentPort.postMessage({ result: 'ready' });
