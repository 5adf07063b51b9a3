import assert from 'node:assert/strict';
import { cpSync, existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { importFolder } from '../../core/importFolder.js';
import { appliedMigrations, shippedMigrations } from '../../db/migrate.js';
import { inspect, ON_SQLITE } from '../support/database.js';
import { assertRefused, scratchSettings, succeed } from '../support/process.js';
import { startServer } from '../support/server.js';
import { assertWhole, loadRelease, releases, settingOf } from './releases.js';

const jobs = await importFolder(new URL('../../workers/jobs/', import.meta.url));

for (const release of releases) {
  test(`what ${release.version} stored opens whole, and every job runs on it`, async (t) => {
    const server = await startServer(t, {
      ...settingOf(release),
      prepare: (env) => loadRelease(release, env),
    });

    await assertWhole(server, release);
    for (const { name } of jobs) await server.runJob(name);
  });

  test(`a backup leaves ${release.version}'s database as it is, and restores whole`, async (t) => {
    const old = await scratchSettings(t);
    await loadRelease(release, old);
    const file = join(old.WATCHPOST_DATA_DIR, 'backup.db');

    await succeed(['backup', file], old);
    const bytes = readFileSync(file);
    const server = await startServer(t, {
      ...settingOf(release),
      prepare: (env) => succeed(['restore', file], env),
    });

    await assertWhole(server, release);
    assert.ok(readFileSync(file).equals(bytes));
    const applied = await inspect(old, appliedMigrations);
    assert.deepEqual(
      applied.map(({ name }) => name),
      release.migrations,
    );
  });
}

test('no command upgrades a SQLite file that an older server has open', async (t) => {
  const env = { ...(await scratchSettings(t)), ...ON_SQLITE };
  const [release] = releases;
  await loadRelease(release, env);

  await inspect(env, async (olderServer) => {
    for (const command of ['sign-in-link', 'set-owner', 'compact', 'serve'])
      await assertRefused([command], env, /is unchanged \(an older server is running/);
    assert.equal((await appliedMigrations(olderServer)).length, release.migrations.length);
  });

  await succeed(['compact'], env);
  assert.deepEqual(await inspect(env, appliedMigrations), await shippedMigrations());
});

test('a SQLite file that an older server left in a crash is upgraded', async (t) => {
  const old = { ...(await scratchSettings(t)), ...ON_SQLITE };
  const [release] = releases;
  await loadRelease(release, old);
  const prepare = (env) =>
    inspect(old, async (olderServer) => {
      assert.equal((await appliedMigrations(olderServer)).length, release.migrations.length);
      cpSync(old.WATCHPOST_DATA_DIR, env.WATCHPOST_DATA_DIR, { recursive: true });
      assert.ok(existsSync(join(env.WATCHPOST_DATA_DIR, 'watchpost.db-wal')));
    });
  const { now, env } = settingOf(release);

  const server = await startServer(t, { now, env: { ...env, ...ON_SQLITE }, prepare });

  await assertWhole(server, release);
});
