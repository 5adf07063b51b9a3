import { OperatorError } from '../core/errors.js';
import { withDatabase } from './support/running.js';

async function compact({ engine }) {
  if (engine.name !== 'sqlite') throw new OperatorError('On PostgreSQL, run VACUUM FULL instead');
  if (!(await engine.wipeFreedSpace({ whole: true })))
    throw new OperatorError('The database is in use. Stop the server first');
  console.log('The database has been rewritten, and holds nothing that was deleted');
}

export default (program) =>
  program
    .command('compact')
    .description('rewrite the SQLite file without any deleted bytes, with the server stopped')
    .action(() => withDatabase(compact));
