import { limitAsync } from 'es-toolkit/array';
import { sql } from 'kysely';
import { TABLES } from '../catalog.js';
import { insertRows } from '../insertRows.js';
import { runOnFile } from './files.js';
import { rebuildSearchIndexes } from './wordStarts.js';

// Rewriting this much keeps writers waiting for about a second.
const REWRITE_UP_TO_BYTES = 64 * 2 ** 20;
const QUICKLY_UP_TO_BYTES = REWRITE_UP_TO_BYTES / 4;
const WAIT_FOR_READERS_MS = 200;
const PAGES_A_STEP = 2000;

const pragma = async (db, text) => (await sql.raw(`pragma ${text}`).execute(db)).rows[0];
const freePages = async (db) => (await pragma(db, 'freelist_count')).freelist_count;

async function bytesInUse(db) {
  const { page_count: pages } = await pragma(db, 'page_count');
  return (pages - (await freePages(db))) * (await pragma(db, 'page_size')).page_size;
}

/** Emptying a table zeroes all its pages. These are small, and hold every name and address. */
async function rewritePersonalTables(engine) {
  const isPersonal = ({ name, ownedBy }) => name === 'users' || ownedBy[0] === 'userId';
  for (const { name } of TABLES.filter(isPersonal)) {
    await engine.db.transaction().execute(async (db) => {
      const rows = await db.selectFrom(name).selectAll().execute();
      await db.deleteFrom(name).execute();
      await insertRows(db, name, rows);
    });
  }
}

/** Writers wait while the log is emptied, so most of it is first copied beside them. */
async function emptyLog({ db, file }) {
  await runOnFile(file, { sql: 'pragma wal_checkpoint(passive)' });
  const { timeout } = await pragma(db, 'busy_timeout');
  await pragma(db, `busy_timeout = ${WAIT_FOR_READERS_MS}`);
  try {
    return (await pragma(db, 'wal_checkpoint(truncate)')).busy === 0;
  } finally {
    await pragma(db, `busy_timeout = ${timeout}`);
  }
}

/**
 * Removes deleted bytes from the files, and resolves to whether the log could be emptied too.
 * `secure_delete` zeroes a deleted row, but not a copy that was left in a page's unused space when
 * the row once moved. Only a rewrite does: of everything if that is quick or asked for (`whole`),
 * and otherwise of the personal tables. A `quick` wipe, for single records, rewrites only a small file.
 */
async function wipe(engine, { whole = false, quick = false } = {}) {
  const { db } = engine;
  if (whole || (await bytesInUse(db)) <= (quick ? QUICKLY_UP_TO_BYTES : REWRITE_UP_TO_BYTES)) {
    // The copy that VACUUM makes of a large database would not fit in memory.
    if (whole) await pragma(db, 'temp_store = file');
    await rebuildSearchIndexes(db);
    await sql`vacuum`.execute(db);
  } else if (!quick) {
    await rewritePersonalTables(engine);
    for (let left = await freePages(db); left > 0; left -= PAGES_A_STEP) {
      await pragma(db, `incremental_vacuum(${PAGES_A_STEP})`);
    }
  }
  return emptyLog(engine);
}

/** One at a time, since each changes the connection's settings and puts them back. */
export const wipeFreedSpace = limitAsync(wipe, 1);
