import assert from 'node:assert/strict';
import { once } from 'node:events';
import { statSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { test } from 'node:test';
import { version } from '../../core/product.js';
import {
  assertRefused,
  createFirstTeam,
  runCommand,
  scratchSettings,
  serveProcess,
} from '../support/process.js';

const assertOneLine = (env, expected) => assertRefused(['serve'], env, expected);

test('--version and --help work', async () => {
  assert.equal((await runCommand(['--version'])).stdout.trim(), version);
  assert.match((await runCommand(['--help'])).stdout, /serve .*run the server/);
});

test('a bad setting gets one line that names it', async () => {
  await assertOneLine({ WATCHPOST_PORT: 'eighty' }, /WATCHPOST_PORT must be a whole number/);
  await assertOneLine(
    { WATCHPOST_PUBLIC_URL: 'example.com' },
    /WATCHPOST_PUBLIC_URL must be an address/,
  );
  await assertOneLine({ WATCHPOST_TRUST_PROXY: 'true' }, /WATCHPOST_TRUST_PROXY must be/);
  await assertOneLine({ WATCHPOST_DATABASE_URL: 'mysql://db' }, /WATCHPOST_DATABASE_URL must be/);
});

test('a taken port gets one line', async (t) => {
  const squatter = createServer().listen(0, '127.0.0.1');
  t.after(() => squatter.close());
  await once(squatter, 'listening');
  const env = { ...(await scratchSettings(t)), WATCHPOST_PORT: String(squatter.address().port) };
  await assertOneLine(env, /Port \d+ is already in use/);
});

test('a data folder that cannot be written gets one line', async (t) => {
  const file = join((await scratchSettings(t)).WATCHPOST_DATA_DIR, 'a-file');
  writeFileSync(file, '');
  await assertOneLine(
    { WATCHPOST_DATA_DIR: join(file, 'data') },
    /Cannot write to the data folder/,
  );
});

test('a first start prints a link, logs no secret, keeps its file private and stops cleanly', async (t) => {
  const { WATCHPOST_DATA_DIR } = await scratchSettings(t);
  const server = await serveProcess(t, { WATCHPOST_DATA_DIR, WATCHPOST_LOG_LEVEL: 'debug' });
  const team = await createFirstTeam(server);
  await server.client(team.ingestKey).post('/ingest', { message: 'Disk full' });
  await server
    .client()
    .send('POST', `/api/1/envelope/?sentry_key=${team.ingestKey}`, 'not an envelope');
  await server.socket(team);
  for (const name of ['watchpost.db', 'watchpost.db-wal']) {
    assert.equal(statSync(join(WATCHPOST_DATA_DIR, name)).mode & 0o077, 0);
  }

  const { code, stdout, stderr } = await server.kill('SIGTERM');

  assert.deepEqual([code, stderr], [0, '']);
  for (const secret of [team.token, team.ingestKey, 'Olive']) assert.ok(!stdout.includes(secret));
  const again = await serveProcess(t, { WATCHPOST_DATA_DIR });
  assert.doesNotMatch(again.output.stdout, /#link=/);
});
