import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { Kysely, SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler } from 'kysely';
import { OperatorError } from '../../core/errors.js';
import { connect, createDriver } from './driver.js';
import { wipeFreedSpace } from './wipe.js';
import { withWordStarts } from './wordStarts.js';

export const IN_MEMORY = ':memory:';

// A larger cache saves little that the system's own does not, and a commit empties a reader's.
const SMALL_CACHE = 'cache_size = -4000';

const WRITER_PRAGMAS = [
  'auto_vacuum = incremental',
  'journal_mode = wal',
  'synchronous = full',
  'secure_delete = on',
  // Or each statement of many rows spills its undo journal to a temporary file.
  'temp_store = memory',
  // A storm rewrites the same pages, which a longer log then copies only once.
  'wal_autocheckpoint = 30000',
  'journal_size_limit = 134217728',
  SMALL_CACHE,
];
const READER_PRAGMAS = ['query_only = on', SMALL_CACHE];

/** Without this, Kysely leaves a failed migration half applied. */
class TransactionalAdapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

/** SQLite gives its log files the mode of the database file, so that file is made first. */
async function createPrivateFile(file) {
  try {
    await mkdir(dirname(file), { recursive: true, mode: 0o700 });
    await writeFile(file, '', { flag: 'a', mode: 0o600 });
  } catch ({ code }) {
    throw new OperatorError(
      `Cannot write to the data folder ${dirname(file)} (${code}). Set WATCHPOST_DATA_DIR to a folder that you own`,
    );
  }
}

async function startThreads(file) {
  if (file === IN_MEMORY) return { writer: await connect(file, WRITER_PRAGMAS) };
  await createPrivateFile(file);
  try {
    const writer = await connect(file, WRITER_PRAGMAS);
    return { writer, reader: await connect(file, READER_PRAGMAS) };
  } catch (error) {
    throw new OperatorError(`Cannot open the database ${file} (${error.message ?? error.code})`);
  }
}

export async function openSqlite(file) {
  const threads = await startThreads(file);
  const dialect = {
    createAdapter: () => new TransactionalAdapter(),
    createDriver: () => createDriver(threads),
    createIntrospector: (handle) => new SqliteIntrospector(handle),
    createQueryCompiler: () => new SqliteQueryCompiler(),
  };
  const db = new Kysely({ dialect });
  return {
    name: 'sqlite',
    db,
    dialect,
    file,
    wipeFreedSpace(options) {
      return wipeFreedSpace(this, options);
    },
    rowAddress: 'rowid',
    async *readInBatches(transaction, table, size) {
      for (let last = 0; ;) {
        const rows = await transaction
          .selectFrom(table)
          .selectAll()
          .select('rowid as _position')
          .where('rowid', '>', last)
          .orderBy('rowid')
          .limit(size)
          .execute();
        if (rows.length === 0) return;
        last = rows.at(-1)._position;
        yield rows.map(({ _position, ...row }) => row);
      }
    },
    types: { bytes: 'blob', serial: 'integer' },
    exclusively: (_name, work) => work(),
    withWordStarts,
  };
}
