import { installPackages } from './install.js';
import { startPostgres } from './postgres.js';
import { runNodeTests, testFilesIn } from './support.js';

// The server's suites again on PostgreSQL, and those that need other programs or outside samples.

/** These never open PostgreSQL, so they would only repeat `npm test`. */
const SAME_ON_BOTH = /(demo.command|sources.(languages|properties|stacks))\.test\.js$/;

const asked = process.argv.slice(2);
installPackages('.');
const postgres = await startPostgres();
const all = testFilesIn('server/test', 'server/peer-test').filter(
  (file) => !SAME_ON_BOTH.test(file),
);
runNodeTests(asked.length > 0 ? asked : all, {
  env: { WATCHPOST_TEST_POSTGRES_URL: postgres.url },
});
