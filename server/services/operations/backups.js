import { existsSync } from 'node:fs';
import { OperatorError } from '../../core/errors.js';
import { copyDatabase } from '../../db/copy.js';
import { appliedMigrations, migrate } from '../../db/migrate.js';
import { withEngine } from '../../db/open.js';
import { runOnFile } from '../../db/sqlite/files.js';
import { putInPlace, withPartialFile } from './partialFile.js';
import { existingSqliteFile } from './sqliteFiles.js';

const copySqlite = ({ settings }, file) =>
  runOnFile(existingSqliteFile(settings), { sql: 'vacuum into ?', parameters: [file] });

const copyPostgres = ({ settings, log }, file) =>
  withEngine(settings, log, async (source) => {
    const applied = await appliedMigrations(source);
    if (applied.length === 0)
      throw new OperatorError('That database holds no Watchpost. Check WATCHPOST_DATABASE_URL');
    await withEngine({ file }, log, async (copy) => {
      await migrate(copy, applied);
      await copyDatabase(source, copy);
    });
  });

/**
 * Writes a SQLite file whichever the engine, so that it can be restored to either. The database is
 * only read, never upgraded: an older server may be running on it, and this may be its way back.
 */
export async function backUp(ctx, file) {
  if (existsSync(file)) throw new OperatorError(`${file} exists already. Choose a new name`);
  await withPartialFile(file, async (partial) => {
    await (ctx.settings.databaseUrl ? copyPostgres : copySqlite)(ctx, partial);
    await putInPlace(partial, file);
  });
}
