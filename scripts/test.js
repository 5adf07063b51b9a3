import { installPackages } from './install.js';
import { ensureChromium } from './programs.js';
import { APP, run, runNodeTests, testFilesIn } from './support.js';
import { buildWebApp } from './webBuild.js';

const SUITES = {
  server: () => runNodeTests(testFilesIn('rules/test', 'server/test')),
  app() {
    installPackages('app');
    run('npx', ['jest'], { cwd: APP });
  },
  async browser() {
    ensureChromium();
    await buildWebApp();
    runNodeTests(testFilesIn('e2e'), { concurrency: 2 });
  },
};

const asked = process.argv.slice(2);
installPackages('.');
for (const name of asked.length > 0 ? asked : Object.keys(SUITES)) await SUITES[name]();
