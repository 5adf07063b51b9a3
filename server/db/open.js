import { join } from 'node:path';
import { assertMayChangeSqlite, migrate } from './migrate.js';

export const sqliteFileIn = (dataDir) => join(dataDir, 'watchpost.db');

const fileOf = ({ dataDir, file }) => file ?? sqliteFileIn(dataDir);

/** Each engine is loaded only when used, to save memory. */
const openEngine = async (settings, log) =>
  settings.databaseUrl
    ? (await import('./postgres.js')).openPostgres(settings.databaseUrl, log)
    : (await import('./sqlite/engine.js')).openSqlite(fileOf(settings));

/** Opens and migrates the database. */
export async function openDatabase(settings, log) {
  if (!settings.databaseUrl) await assertMayChangeSqlite(fileOf(settings));
  const engine = await openEngine(settings, log);
  try {
    await migrate(engine);
  } catch (error) {
    await engine.db.destroy();
    throw error;
  }
  return engine;
}

const closingAfter = (open) => async (settings, log, work) => {
  const engine = await open(settings, log);
  try {
    return await work(engine);
  } finally {
    await engine.db.destroy();
  }
};

/** Runs `work(engine)` on the database as it is, with no migration. */
export const withEngine = closingAfter(openEngine);

/** The same, once it is migrated. */
export const withMigratedEngine = closingAfter(openDatabase);
