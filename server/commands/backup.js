import { resolve } from 'node:path';
import { plural } from '../../rules/text.js';
import { OperatorError } from '../core/errors.js';
import { isOutage } from '../db/failures.js';
import { backUp } from '../services/operations/backups.js';
import { moveToPostgres, restore } from '../services/operations/restoring.js';
import { operatorContext } from './support/running.js';

const REPLACE = ['--replace', 'overwrite a database that has accounts already'];

/** Files and databases fail with a code, for reasons that the operator can mend. */
const explaining = (what) => (error) => {
  if (error instanceof OperatorError || !(error.code || isOutage(error))) throw error;
  throw new OperatorError(`Cannot ${what} (${error.message || error.code})`);
};

async function backupCommand(name) {
  const file = resolve(name);
  await backUp(operatorContext(), file).catch(explaining(`back up to ${file}`));
  console.log(`Backed up to ${file}`);
}

async function restoreCommand(name, options) {
  const file = resolve(name);
  const rows = await restore(operatorContext(), file, options).catch(explaining(`restore ${file}`));
  console.log(`Restored ${plural(rows, 'row')}`);
}

async function moveCommand(options) {
  const { file, rows } = await moveToPostgres(operatorContext(), options).catch(
    explaining('move to PostgreSQL'),
  );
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
