import { Migrator, sql } from 'kysely';
import { OperatorError } from '../core/errors.js';
import { importFolder } from '../core/importFolder.js';
import { hasListeners } from './listeners.js';
import { hasLog, inspectFile, runOnFile } from './sqlite/files.js';

const OLDER_SERVER = 'an older server is running on it: stop that first';

const notUpgraded = (reason) =>
  new OperatorError(`The database could not be upgraded and is unchanged (${reason})`);

const tooNew = (what) =>
  new OperatorError(`${what} was made by a newer Watchpost. Upgrade to open it`);

export const shippedMigrations = () => importFolder(new URL('migrations/', import.meta.url));

/** The migrations that a database has had: none if it is empty, or is not Watchpost's. */
export async function appliedMigrations({ db }, what = 'This database') {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some(({ name }) => name === 'alerts')) return [];
  if (!tables.some(({ name }) => name === 'kysely_migration')) return [];
  const rows = await db.selectFrom('kysely_migration').select('name').execute();
  const applied = (await shippedMigrations()).filter((step) =>
    rows.some(({ name }) => name === step.name),
  );
  if (applied.length < rows.length) throw tooNew(what);
  return applied;
}

/** Runs under the migration lock, so a server that started beside this one is not yet listening. */
async function assertMayChangePostgres(db, { isFirst }) {
  if (await hasListeners(db)) throw new Error(OLDER_SERVER);
  if (!isFirst) return;
  const [{ server_encoding: encoding }] = (await sql`show server_encoding`.execute(db)).rows;
  if (encoding !== 'UTF8') throw new Error(`its encoding is ${encoding}, and must be UTF8`);
}

async function isOutdatedAndInUse(file) {
  const applied = await runOnFile(file, { sql: 'select name from kysely_migration' });
  const isOutdated = applied.length > 0 && applied.length < (await shippedMigrations()).length;
  return isOutdated && (await inspectFile(file)) === 'in use';
}

/** Call it before opening the file, or this process's own connections would count as a server's. */
export async function assertMayChangeSqlite(file) {
  if (!hasLog(file)) return;
  // A file that cannot be read is new, or has a fault that opening it explains.
  if (await isOutdatedAndInUse(file).catch(() => false)) throw notUpgraded(OLDER_SERVER);
}

/** Applies every migration that is due, in one transaction. */
export async function migrate(engine, migrations) {
  const steps = migrations ?? (await shippedMigrations());
  const apply = (step) => async (db) => {
    if (engine.name === 'postgres')
      await assertMayChangePostgres(db, { isFirst: step === steps[0] });
    await step.up(db, engine);
  };
  const byName = Object.fromEntries(steps.map((step) => [step.name, { up: apply(step) }]));
  const migrator = new Migrator({ db: engine.db, provider: { getMigrations: async () => byName } });
  const { error } = await migrator.migrateToLatest();
  if (!error) return;
  if (/previously executed migration .* is missing/.test(error.message))
    throw tooNew('This database');
  throw notUpgraded(error.message);
}
