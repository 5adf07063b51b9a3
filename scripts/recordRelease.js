// At each release: keeps what this version stores, on both engines and on a device.
import { readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { startPostgres } from './postgres.js';
import { filesIn, ROOT, runNodeTests } from './support.js';
import { buildWebApp } from './webBuild.js';

const RECORDS = ['server/test/operations/releases', 'e2e/upgrade/devices'];
const SERVER = ['server/test/operations/recordRelease.js'];

const { version } = JSON.parse(readFileSync(join(ROOT, 'package.json')));
const versionOf = (file) => basename(file).replace(/(-sqlite|-postgres)?\.jsonl?$/, '');
if (filesIn(...RECORDS).some((file) => versionOf(file) === version)) {
  console.error(`${version} is recorded already. Raise the version in package.json first.`);
  process.exit(1);
}

await buildWebApp();
const postgres = await startPostgres();
runNodeTests(SERVER);
runNodeTests(SERVER, { env: { WATCHPOST_TEST_POSTGRES_URL: postgres.url } });
runNodeTests(['e2e/upgrade/recordDevice.js']);
