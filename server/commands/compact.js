import { OperatorError } from '../core/errors.js';
import { existingSqliteFile } from '../services/operations/sqliteFiles.js';
import { operatorContext, withDatabase } from './support/running.js';

async function compact() {
  const { settings } = operatorContext();
  if (settings.databaseUrl) throw new OperatorError('On PostgreSQL, run VACUUM FULL instead');
  existingSqliteFile(settings);
  if (!(await withDatabase(({ engine }) => engine.wipeFreedSpace({ whole: true }))))
    throw new OperatorError('The database is in use. Stop the server first');
  console.log('The database has been rewritten, and holds nothing that was deleted');
}

export default (program) =>
  program
    .command('compact')
    .description('rewrite the SQLite file without any deleted bytes, with the server stopped')
    .action(compact);
