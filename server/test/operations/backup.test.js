import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { open } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { restore } from '../../services/operations/restoring.js';
import { dumpTables, useEverything } from '../deletion/support.js';
import { LOOPBACK_ALLOWED } from '../push/support.js';
import { ON_SQLITE } from '../support/database.js';
import { assertNothingLost, sendUntilRefused, UNLIMITED } from '../support/load.js';
import { assertRefused, scratchSettings, startCommand, succeed } from '../support/process.js';
import { startServer, startTeam } from '../support/server.js';
import { eventually } from '../support/waiting.js';

async function backUp({ env }) {
  const file = join(env.WATCHPOST_DATA_DIR, 'backup.db');
  await succeed(['backup', file], env);
  return file;
}

const startRestored = (t, file) =>
  startServer(t, { prepare: (env) => succeed(['restore', file], env) });

test('a backup taken under load is of one moment, and the restored copy goes on working', async (t) => {
  const { server, owner, path, source, ingestKey } = await startTeam(t, { env: UNLIMITED });
  const acknowledged = [];
  const load = new AbortController();
  const sending = sendUntilRefused(source, acknowledged, load.signal);
  await eventually(() => assert.ok(acknowledged.length >= 100));
  const beforeBackup = [...acknowledged];

  const file = await backUp(server).finally(() => load.abort());

  await sending;
  assert.equal(statSync(file).mode & 0o077, 0);
  const copy = await startRestored(t, file);
  const eventId = crypto.randomUUID().replaceAll('-', '');
  await copy.client(ingestKey).post('/ingest', { message: 'Payment failed', eventId });
  const member = copy.client(owner.token);
  await assertNothingLost(copy.env, member, path, [...beforeBackup, eventId]);
  assert.equal((await member.get(`${path}/alerts?q=load`)).data.length, 24);
});

test('every row of every table comes back as it was', async (t) => {
  const team = await startTeam(t, { env: LOOPBACK_ALLOWED });
  await useEverything(t, team, { user: team.owner, teammate: await team.addMember(), word: 'oak' });
  await team.server.restart();
  const rowsOf = async (server) =>
    (await dumpTables(server)).map(({ name, rows }) => [
      name,
      rows.map((row) => JSON.stringify(row)).sort(),
    ]);

  const copy = await startRestored(t, await backUp(team.server));

  assert.deepEqual(await rowsOf(copy), await rowsOf(team.server));
});

test('nothing is overwritten unasked, or under a running server', async (t) => {
  const { server, owner, path, ingest } = await startTeam(t);
  const file = await backUp(server);
  await ingest({ message: 'After the backup' });
  const alertCount = async () => (await owner.get(`${path}/alerts`)).data.length;

  await assertRefused(['backup', file], server.env, /exists already/);
  await assertRefused(['restore', file, '--replace'], server.env, /Stop every server/);
  await server.stop();
  await assertRefused(['restore', file], server.env, /has accounts already. Add --replace/);
  await server.start();
  assert.equal(await alertCount(), 1);

  await server.stop();
  await succeed(['restore', file, '--replace'], server.env);
  await server.start();
  assert.equal(await alertCount(), 0);
});

test('a wrong path or a bad file gets one line, and changes nothing', async (t) => {
  const { server, owner, path } = await startTeam(t);
  const { env } = server;
  const bytes = readFileSync(await backUp(server));
  await server.stop();
  const folder = env.WATCHPOST_DATA_DIR;
  const restoring = (content, expected) => {
    writeFileSync(join(folder, 'bad.db'), content);
    return assertRefused(['restore', join(folder, 'bad.db'), '--replace'], env, expected);
  };

  await assertRefused(['backup', join(folder, 'no/b.db')], env, /Cannot back up to .*ENOENT/);
  await assertRefused(['backup', join(folder, 'b.db')], await scratchSettings(t), /Check WATCHP/);
  await assertRefused(['restore', folder, '--replace'], env, /Cannot restore .*EISDIR/);
  await restoring('', /bad\.db is not a Watchpost database/);
  await restoring('Dear diary'.repeat(100), /bad\.db \(file is not a database/);
  await restoring(bytes.subarray(0, bytes.length / 2), /bad\.db.*(malformed|damaged)/);
  await restoring(
    Buffer.from(bytes.toString('latin1').replaceAll('011-cluster', '011-clustex'), 'latin1'),
    /bad\.db was made by a newer Watchpost/,
  );

  assert.deepEqual(
    readdirSync(folder).filter((name) => name !== 'watchpost.db'),
    ['backup.db', 'bad.db'],
  );
  await server.start();
  assert.equal((await owner.get(path)).name, 'Acme');
});

test('a backup replaces a SQLite file that a newer version upgraded, or that is damaged', async (t) => {
  const { server, owner, path } = await startTeam(t, { env: ON_SQLITE });
  const file = await backUp(server);
  async function assertRestores() {
    await succeed(['restore', file, '--replace'], server.env);
    await server.start();
    assert.equal((await owner.get(path)).name, 'Acme');
    await server.stop();
  }

  await server.ctx.db
    .insertInto('kysely_migration')
    .values({ name: '999-future', timestamp: '2999-01-01T00:00:00.000Z' })
    .execute();
  await server.stop();
  await assertRestores();

  writeFileSync(server.ctx.engine.file, 'Noise'.repeat(1000));
  await assertRefused(['restore', file], server.env, /is damaged. Add --replace/);
  await assertRestores();
});

test('a restore that finds no room leaves the log of the destination', async (t) => {
  const { server } = await startTeam(t, { env: ON_SQLITE });
  const backup = await backUp(server);
  await server.stop();
  // SQLite would fold the log into a sound file when that is inspected, given the room.
  const { file } = server.ctx.engine;
  writeFileSync(file, '');
  writeFileSync(`${file}-wal`, 'The latest commits');
  const handle = await open(backup);
  await handle.close();
  const sync = t.mock.method(Object.getPrototypeOf(handle), 'sync', async () => {
    throw new Error('ENOSPC');
  });

  await assert.rejects(restore(server.ctx, backup, { replace: true }), /ENOSPC/);
  assert.equal(readFileSync(`${file}-wal`, 'utf8'), 'The latest commits');

  sync.mock.restore();
  await restore(server.ctx, backup, { replace: true });
  assert.ok(!existsSync(`${file}-wal`));
});

test('an interrupted restore leaves no copy, and the next run removes a killed one’s', async (t) => {
  const env = { ...(await scratchSettings(t)), ...ON_SQLITE };
  const partials = () => readdirSync(env.WATCHPOST_DATA_DIR).filter((name) => /partial/.test(name));
  // Reading a pipe that nobody writes to holds the command half way.
  const pipe = join(env.WATCHPOST_DATA_DIR, 'pipe');
  execFileSync('mkfifo', [pipe]);
  async function interrupt(signal) {
    const earlier = partials();
    const command = startCommand(t, ['restore', pipe], env);
    await eventually(() => assert.notDeepEqual(partials(), earlier));
    await eventually(() => assert.equal(partials().length, 1));
    await command.kill(signal);
    return partials().length;
  }

  assert.deepEqual([await interrupt('SIGKILL'), await interrupt('SIGINT')], [1, 0]);
  assert.ok(!existsSync(join(env.WATCHPOST_DATA_DIR, 'watchpost.db')));
  await assertRefused(['compact'], env, /There is no database/);
});
