import { Migrator } from 'kysely';
import { OperatorError } from '../core/errors.js';
import { importFolder } from '../core/importFolder.js';

/** Applies every migration that is due, in one transaction. */
export async function migrate(engine, migrations) {
  const steps = migrations ?? (await importFolder(new URL('migrations/', import.meta.url)));
  const byName = Object.fromEntries(
    steps.map(({ name, up }) => [name, { up: (db) => up(db, engine) }]),
  );
  const migrator = new Migrator({ db: engine.db, provider: { getMigrations: async () => byName } });
  const { error } = await migrator.migrateToLatest();
  if (!error) return;
  if (/previously executed migration .* is missing/.test(error.message)) {
    throw new OperatorError('This database was made by a newer Watchpost. Upgrade to open it');
  }
  throw new OperatorError(`The database could not be upgraded and is unchanged (${error.message})`);
}
