import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { importFolder } from '../../core/importFolder.js';
import { appliedMigrations } from '../../db/migrate.js';
import { inspect } from '../support/database.js';
import { scratchSettings, succeed } from '../support/process.js';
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
