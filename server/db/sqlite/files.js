import { existsSync, realpathSync, statSync } from 'node:fs';
import { connect } from './driver.js';

export const holdsData = (file) => existsSync(file) && statSync(file).size > 0;

/** A file has a log beside it while a process has it open, and after a crash. */
export const hasLog = (file) => existsSync(file) && existsSync(`${realpathSync(file)}-wal`);

/** Runs one statement without the engine, which writes as it opens and so fails on a full disk. */
export async function runOnFile(file, statement, pragmas = []) {
  const connection = await connect(file, pragmas);
  try {
    return (await connection.run(statement)).rows;
  } finally {
    await connection.close();
  }
}

/** `'in use'` by another process, `'damaged'`, `'has accounts'` or `'empty'`. */
export async function inspectFile(file) {
  if (!holdsData(file)) return 'empty';
  try {
    const alone = ['busy_timeout = 0', 'locking_mode = exclusive'];
    const users = await runOnFile(file, { sql: 'select 1 from users limit 1' }, alone);
    return users.length > 0 ? 'has accounts' : 'empty';
  } catch (error) {
    if (/^SQLITE_BUSY/.test(error.code)) return 'in use';
    if (/^SQLITE_(CORRUPT|NOTADB)/.test(error.code)) return 'damaged';
    if (/no such table/.test(error.message)) return 'empty';
    throw error;
  }
}
