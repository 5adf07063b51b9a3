import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { createLog } from '../../core/log.js';
import { readSettings } from '../../core/settings.js';
import { withEngine } from '../../db/open.js';

/** Set by `npm run test:peers`, which runs the same suites on PostgreSQL. */
const postgresUrl = process.env.WATCHPOST_TEST_POSTGRES_URL;

/** Settings for a test that needs SQLite, whichever engine is under test. */
export const ON_SQLITE = { WATCHPOST_DATABASE_URL: '' };

export async function asAdmin(statement) {
  const client = new pg.Client(postgresUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database on the engine under test: the settings that name it, and `remove()`. */
export async function createScratchDatabase() {
  const dataDir = await mkdtemp(join(tmpdir(), 'watchpost-test-'));
  const env = { WATCHPOST_DATA_DIR: dataDir };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  if (postgresUrl) {
    await asAdmin(`create database ${name}`);
    env.WATCHPOST_DATABASE_URL = new URL(`/${name}`, postgresUrl).href;
  }
  async function remove() {
    await rm(dataDir, { recursive: true, force: true });
    if (postgresUrl) await asAdmin(`drop database ${name} with (force)`);
  }
  return { env, remove };
}

/** Runs `work(engine)` on the database that these settings name, without upgrading it. */
export const inspect = (env, work) => withEngine(readSettings(env), createLog('silent'), work);
