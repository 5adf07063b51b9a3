import { chmod, copyFile, mkdtemp, open, rename, rm, writeFile } from 'node:fs/promises';
import { existsSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';
import { OperatorError } from '../../core/errors.js';
import { copyDatabase } from '../../db/copy.js';
import { migrate } from '../../db/migrate.js';
import { openSqlite } from '../../db/sqlite/engine.js';

// A backup is a SQLite file whichever engine made it, so it can be restored to either.

async function withSqlite(file, work) {
  const engine = await openSqlite(file);
  try {
    return await work(engine);
  } finally {
    await engine.db.destroy();
  }
}

async function writeSnapshot(engine, file) {
  if (engine.name === 'sqlite') {
    await sql`vacuum into ${file}`.execute(engine.db);
    return;
  }
  await withSqlite(file, async (copy) => {
    await migrate(copy);
    await copyDatabase(engine, copy);
  });
}

/** Safe while the server runs. The file has its name only once it is whole and on the disk. */
export async function backUp({ engine }, file) {
  if (existsSync(file)) throw new OperatorError(`${file} exists already. Choose a new name`);
  const partial = `${file}.partial`;
  await writeFile(partial, '', { mode: 0o600 }).catch(({ code }) => {
    throw new OperatorError(`Cannot write ${file} (${code})`);
  });
  try {
    await writeSnapshot(engine, partial);
    const handle = await open(partial, 'r+');
    await handle.sync().finally(() => handle.close());
    await rename(partial, file);
  } finally {
    await rm(partial, { force: true });
  }
}

/** Copies a Watchpost SQLite file, first bringing it up to date, into the database. */
export const loadFrom = ({ engine }, file, options) =>
  withSqlite(file, async (source) => {
    const tables = await source.db.introspection.getTables();
    if (!tables.some(({ name }) => name === 'alerts'))
      throw new OperatorError('That file is not a Watchpost database');
    await migrate(source);
    return copyDatabase(source, engine, options);
  });

/** Works on a copy, so that upgrading an older backup never changes the backup itself. */
export async function restore(ctx, file, options) {
  if (!existsSync(file)) throw new OperatorError(`${file} does not exist`);
  const folder = await mkdtemp(join(ctx.engine.file ? ctx.settings.dataDir : tmpdir(), 'restore-'));
  try {
    await copyFile(file, join(folder, 'backup.db'));
    await chmod(join(folder, 'backup.db'), 0o600);
    return await loadFrom(ctx, join(folder, 'backup.db'), options);
  } finally {
    await rm(folder, { recursive: true });
  }
}
