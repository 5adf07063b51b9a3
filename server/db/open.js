import { join } from 'node:path';
import { migrate } from './migrate.js';

export const sqliteFileIn = (dataDir) => join(dataDir, 'watchpost.db');

/** Each engine is loaded only when used, to save memory. */
const openEngine = async ({ databaseUrl, dataDir, file = sqliteFileIn(dataDir) }, log) =>
  databaseUrl
    ? (await import('./postgres.js')).openPostgres(databaseUrl, log)
    : (await import('./sqlite/engine.js')).openSqlite(file);

/** Runs `work(engine)` on the database as it is, with no migration. */
export async function withEngine(settings, log, work) {
  const engine = await openEngine(settings, log);
  try {
    return await work(engine);
  } finally {
    await engine.db.destroy();
  }
}

/** Opens and migrates the database. */
export async function openDatabase(settings, log) {
  const engine = await openEngine(settings, log);
  try {
    await migrate(engine);
  } catch (error) {
    await engine.db.destroy();
    throw error;
  }
  return engine;
}
