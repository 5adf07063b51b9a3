import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { plural } from '../../rules/text.js';
import { OperatorError } from '../core/errors.js';
import { readSettings } from '../core/settings.js';
import { sqliteFileIn } from '../db/open.js';
import { backUp, loadFrom, restore } from '../services/operations/backups.js';
import { withDatabase } from './support/running.js';

const REPLACE = ['--replace', 'overwrite a database that has accounts already'];

/** Opening a database would create it, and a backup of nothing must not pass for a backup. */
function existingSqliteFile({ dataDir }) {
  const file = sqliteFileIn(dataDir);
  if (!existsSync(file))
    throw new OperatorError(`There is no database at ${file}. Check WATCHPOST_DATA_DIR`);
  return file;
}

async function backupCommand(file) {
  const settings = readSettings(process.env);
  if (!settings.databaseUrl) existingSqliteFile(settings);
  await withDatabase((ctx) => backUp(ctx, resolve(file)));
  console.log(`Backed up to ${resolve(file)}`);
}

async function restoreCommand(file, options) {
  const rows = await withDatabase((ctx) => restore(ctx, resolve(file), options));
  console.log(`Restored ${plural(rows, 'row')}`);
}

async function moveCommand(options) {
  const settings = readSettings(process.env);
  if (!settings.databaseUrl)
    throw new OperatorError('Set WATCHPOST_DATABASE_URL to the PostgreSQL database to move to');
  const file = existingSqliteFile(settings);
  const rows = await withDatabase((ctx) => loadFrom(ctx, file, options));
  console.log(
    `Copied ${plural(rows, 'row')} to PostgreSQL. Delete ${file} once you have checked them`,
  );
}

export default function addCommands(program) {
  program
    .command('backup')
    .description('write the whole database to one file, while the server runs')
    .argument('<file>')
    .action(backupCommand);
  program
    .command('restore')
    .description('load a backup into SQLite or PostgreSQL, with the server stopped')
    .argument('<file>')
    .option(...REPLACE)
    .action(restoreCommand);
  program
    .command('move-to-postgres')
    .description("copy the data folder's SQLite database to WATCHPOST_DATABASE_URL")
    .option(...REPLACE)
    .action(moveCommand);
}
