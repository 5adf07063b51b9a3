import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';
import { appliedMigrations, migrate, shippedMigrations } from '../db/migrate.js';
import { runOnFile } from '../db/sqlite/files.js';
import { assertWhole, loadRelease, releases, settingOf } from '../test/operations/releases.js';
import { asAdmin, inspect, ON_SQLITE } from '../test/support/database.js';
import {
  assertRefused,
  runCommand,
  scratchSettings,
  serveProcess,
  succeed,
} from '../test/support/process.js';
import { startServer, startTeam } from '../test/support/server.js';
import { eventually } from '../test/support/waiting.js';

for (const release of releases) {
  test(`move-to-postgres carries over all that ${release.version} stored in SQLite`, async (t) => {
    async function prepare(env) {
      await loadRelease(release, { ...env, ...ON_SQLITE });
      assert.match(await succeed(['move-to-postgres'], env), /Copied \d+ rows/);
    }
    await assertWhole(await startServer(t, { ...settingOf(release), prepare }), release);
  });
}

test('two servers that start at once upgrade the database once', async (t) => {
  const env = await scratchSettings(t);
  const steps = await shippedMigrations();
  await inspect(env, (engine) => migrate(engine, steps.slice(0, 5)));

  for (const server of await Promise.all([serveProcess(t, env), serveProcess(t, env)]))
    await server.client().get('/health');
});

test('a database is not upgraded under a server that is still running', async (t) => {
  const server = await startServer(t);
  const steps = [...(await shippedMigrations()), { name: '999-next', async up() {} }];
  const upgrade = () => inspect(server.env, (engine) => migrate(engine, steps));

  await assert.rejects(upgrade(), /is unchanged \(an older server is running/);
  await server.stop();
  await eventually(upgrade);
});

test('a move waits for the SQLite server to stop, or its later events would stay behind', async (t) => {
  const { server } = await startTeam(t, { env: ON_SQLITE });
  const { WATCHPOST_DATABASE_URL } = await scratchSettings(t);
  const env = { ...server.env, WATCHPOST_DATABASE_URL };
  await assertRefused(['move-to-postgres'], env, /Stop every server/);
});

test('a restore that fails half way leaves the rows, and the counters that number them', async (t) => {
  const { server, owner, ingest } = await startTeam(t);
  const alertId = await ingest({ message: 'Disk full' });
  const file = join(server.env.WATCHPOST_DATA_DIR, 'backup.db');
  await succeed(['backup', file], server.env);
  await runOnFile(file, { sql: `update workspaces set "createdAt" = 'not a time'` });
  await ingest({ message: 'Disk full' });
  await server.stop();

  await assertRefused(['restore', file, '--replace'], server.env, /Cannot restore .*not a time/);

  await server.start();
  await ingest({ message: 'Disk full' });
  assert.equal((await owner.get(`/alerts/${alertId}/events`)).data.length, 3);
});

test('a restore does not upgrade the database of an older version', async (t) => {
  const env = await scratchSettings(t);
  const [release] = releases;
  await loadRelease(release, env);
  const file = join(env.WATCHPOST_DATA_DIR, 'backup.db');
  await succeed(['backup', file], env);
  await runOnFile(file, { sql: `update workspaces set "createdAt" = 'not a time'` });

  const { stderr } = await runCommand(['restore', file, '--replace'], env);

  assert.equal((await inspect(env, appliedMigrations)).length, release.migrations.length);
  assert.match(stderr, /is from an older Watchpost/);
});

test('a new database that could not hold every character is refused', async (t) => {
  const env = await scratchSettings(t);
  const name = new URL(env.WATCHPOST_DATABASE_URL).pathname.slice(1);
  await asAdmin(`drop database ${name}`);
  await asAdmin(`create database ${name} encoding 'LATIN1' template template0`);
  await assertRefused(['serve'], env, /its encoding is LATIN1, and must be UTF8/);
});
