import { createReadStream, existsSync } from 'node:fs';
import { chown, mkdir, realpath, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { OperatorError } from '../../core/errors.js';
import { sha256 } from '../../core/tokens.js';
import { copyDatabase } from '../../db/copy.js';
import { hasListeners } from '../../db/listeners.js';
import { appliedMigrations, migrate, shippedMigrations } from '../../db/migrate.js';
import { sqliteFileIn, withEngine } from '../../db/open.js';
import { countRows } from '../../db/schema.js';
import { inspectFile, runOnFile } from '../../db/sqlite/files.js';
import { putInPlace, withPartialFile } from './partialFile.js';
import { existingSqliteFile } from './sqliteFiles.js';

const inUse = () => new OperatorError('The database is in use. Stop every server first');

function assertMayOverwrite(state, { replace }) {
  if (state === 'in use') throw inUse();
  if (state === 'empty' || replace) return;
  const reason = state === 'damaged' ? 'is damaged' : 'has accounts already';
  throw new OperatorError(
    `The destination ${reason}. Add --replace to overwrite all that it holds`,
  );
}

async function inspectPostgres(engine) {
  if (await hasListeners(engine.db)) return 'in use';
  const applied = await appliedMigrations(engine);
  if (applied.length === 0) return 'empty';
  const users = await engine.db.selectFrom('users').select('id').limit(1).execute();
  if (users.length === 0) return 'empty';
  // Migrations commit by themselves, so a copy that then failed would leave it upgraded.
  if (applied.length < (await shippedMigrations()).length)
    throw new OperatorError(
      'The destination is from an older Watchpost. Use an empty database, or upgrade it first with watchpost serve',
    );
  return 'has accounts';
}

/** Runs `work(source)` on a SQLite file, once that is up to date. `name` is what errors call it. */
const withUpgraded = ({ log }, { file, name = file }, work) =>
  withEngine({ file }, log, async (source) => {
    if ((await appliedMigrations(source, name)).length === 0)
      throw new OperatorError(`${name} is not a Watchpost database`);
    await migrate(source);
    return work(source);
  });

/** The same on a checked copy of a backup, so that the backup itself never changes. */
async function withCopyOf(ctx, backup, copy, work) {
  // A data folder's own file, as a crash left it, has its latest commits in the log.
  for (const ending of existsSync(`${backup}-wal`) ? ['', '-wal'] : [''])
    await writeFile(copy + ending, createReadStream(backup + ending), { mode: 0o600 });
  const [{ integrity_check: verdict }] = await runOnFile(copy, {
    sql: 'pragma integrity_check(1)',
  });
  if (verdict !== 'ok') throw new OperatorError(`${backup} is damaged`);
  return withUpgraded(ctx, { file: copy, name: backup }, work);
}

/** `withSource(work)` provides the SQLite database to copy from. */
const loadIntoPostgres = ({ settings, log }, options, withSource) =>
  withEngine(settings, log, async (target) => {
    assertMayOverwrite(await inspectPostgres(target), options);
    return withSource(async (source) => {
      await migrate(target);
      return copyDatabase(source, target);
    });
  });

/** The file is swapped whole, so that a damaged or newer one can be replaced too. */
async function restoreSqlite(ctx, backup, options) {
  await mkdir(ctx.settings.dataDir, { recursive: true, mode: 0o700 });
  const named = sqliteFileIn(ctx.settings.dataDir);
  const file = existsSync(named) ? await realpath(named) : named;
  assertMayOverwrite(await inspectFile(file), options);
  return withPartialFile(file, async (partial) => {
    const rows = await withCopyOf(ctx, backup, partial, countRows);
    // Root restores for the account that runs the server.
    const { uid, gid } = await stat(existsSync(file) ? file : ctx.settings.dataDir);
    if (process.getuid?.() === 0) await chown(partial, uid, gid);
    await putInPlace(partial, file, async () => {
      // Again, since a supervisor may have started the server meanwhile.
      assertMayOverwrite(await inspectFile(file), options);
      for (const ending of ['-wal', '-shm']) await rm(file + ending, { force: true });
    });
    return rows;
  });
}

/** Resolves to the number of rows. No data changes unless all of them arrive. */
export async function restore(ctx, backup, options) {
  if (!existsSync(backup)) throw new OperatorError(`${backup} does not exist`);
  if (!ctx.settings.databaseUrl) return restoreSqlite(ctx, backup, options);
  // One name for each database, made without its password.
  const name = `watchpost-${sha256(ctx.settings.databaseUrl.split('@').at(-1)).slice(0, 12)}`;
  return loadIntoPostgres(ctx, options, (load) =>
    withPartialFile(join(tmpdir(), name), (partial) => withCopyOf(ctx, backup, partial, load)),
  );
}

export async function moveToPostgres(ctx, options) {
  if (!ctx.settings.databaseUrl)
    throw new OperatorError('Set WATCHPOST_DATABASE_URL to the PostgreSQL database to move to');
  const file = existingSqliteFile(ctx.settings);
  // What a running server acknowledged from here on would be left behind.
  if ((await inspectFile(file)) === 'in use') throw inUse();
  const rows = await loadIntoPostgres(ctx, options, (load) => withUpgraded(ctx, { file }, load));
  return { file, rows };
}
