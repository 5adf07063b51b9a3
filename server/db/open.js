import { join } from 'node:path';
import { migrate } from './migrate.js';

export const sqliteFileIn = (dataDir) => join(dataDir, 'watchpost.db');

/** Opens and migrates the database. Each engine is loaded only when used, to save memory. */
export async function openDatabase({ databaseUrl, dataDir, file = sqliteFileIn(dataDir) }, log) {
  const engine = databaseUrl
    ? await (await import('./postgres.js')).openPostgres(databaseUrl, log)
    : await (await import('./sqlite/engine.js')).openSqlite(file);
  try {
    await migrate(engine);
  } catch (error) {
    await engine.db.destroy();
    throw error;
  }
  return engine;
}
