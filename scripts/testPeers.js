import { installPackages } from './install.js';
import { startPostgres } from './postgres.js';
import { runNodeTests, testFilesIn } from './support.js';

// The server's suites again on PostgreSQL, and those that need other programs or outside samples.
const asked = process.argv.slice(2);
installPackages('.');
const postgres = await startPostgres();
runNodeTests(asked.length > 0 ? asked : testFilesIn('server/test', 'server/peer-test'), {
  env: { WATCHPOST_TEST_POSTGRES_URL: postgres.url },
});
