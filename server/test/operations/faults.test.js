import assert from 'node:assert/strict';
import { once } from 'node:events';
import { closeSync, existsSync, openSync } from 'node:fs';
import { createServer } from 'node:http';
import { test } from 'node:test';
import { sql } from 'kysely';
import { INGEST } from '../../../rules/limits.js';
import { freePort } from '../../../scripts/postgres.js';
import { migrate, shippedMigrations } from '../../db/migrate.js';
import { listTables } from '../../db/schema.js';
import { lockProject } from '../../services/scope/locks.js';
import { transact } from '../../services/transact.js';
import { prepareEvent } from '../../sources/event.js';
import { createClient } from '../support/client.js';
import { inspect } from '../support/database.js';
import { assertNothingLost, sendUntilRefused, UNLIMITED } from '../support/load.js';
import {
  createFirstTeam,
  runCommand,
  scratchSettings,
  serveProcess,
  startCommand,
} from '../support/process.js';
import { startServer, startTeam } from '../support/server.js';
import { eventually } from '../support/waiting.js';

test('kill -9 under load, again and again, loses no acknowledged event', async (t) => {
  const env = { ...(await scratchSettings(t)), ...UNLIMITED };
  let server = await serveProcess(t, env);
  const team = await createFirstTeam(server);
  const acknowledged = [];

  for (const more of [100, 150, 200]) {
    const target = acknowledged.length + more;
    const sending = sendUntilRefused(server.client(team.ingestKey), acknowledged);
    await eventually(() => assert.ok(acknowledged.length >= target));
    await server.kill();
    await sending;
    server = await serveProcess(t, env);
  }

  await assertNothingLost(env, server.client(team.token), team.path, acknowledged);
});

test('a full disk gives 503 and a failing health check, then recovers with no restart', async (t) => {
  const { server, source, ingest } = await startTeam(t, {
    env: { WATCHPOST_DATABASE_URL: '', WATCHPOST_LOG_LEVEL: 'silent' },
  });
  const limitPages = (pages) => sql.raw(`pragma max_page_count = ${pages}`).execute(server.ctx.db);
  const health = async () => (await server.client().send('GET', '/health')).status;
  const bulky = {
    message: 'Out of room',
    payload: Array.from({ length: 900 }, () => crypto.randomUUID()),
  };

  // Or the pages that migrations have freed would be room enough.
  await sql`pragma incremental_vacuum`.execute(server.ctx.db);
  await limitPages(1);
  const refused = await source.send('POST', '/ingest', bulky);
  assert.equal(refused.status, 503);
  assert.ok(refused.headers.get('retry-after'));
  assert.equal(await health(), 503);

  await limitPages(1_000_000);
  assert.equal(await health(), 200);
  assert.ok(await ingest(bulky));
});

test(
  'a log that the disk has no room for does not stop the server',
  { skip: !existsSync('/dev/full') },
  async (t) => {
    const { server, ingestKey } = await startTeam(t);
    await server.stop();
    const stdout = openSync('/dev/full', 'w');
    t.after(() => closeSync(stdout));
    const port = await freePort();

    const command = startCommand(
      t,
      ['serve'],
      { ...server.env, WATCHPOST_PORT: port, WATCHPOST_LOG_LEVEL: 'info' },
      { stdout },
    );

    const source = createClient(`http://127.0.0.1:${port}`, ingestKey);
    await eventually(() => source.post('/ingest', { message: 'Disk full' }), 60_000);
    const { code, stderr } = await command.kill('SIGTERM');
    assert.deepEqual([code, stderr], [0, '']);
  },
);

test('a full queue refuses with Retry-After, and stores what it took', async (t) => {
  const { server, source, owner, project, ingestKey } = await startTeam(t);
  const { ctx } = server;
  const sender = await ctx.findSender(ingestKey);
  const event = prepareEvent({ message: 'Storm' }, { source: 'api', receivedAt: ctx.clock.now() });
  let accepted;

  // Holding the project's lock stands for a disk that has stalled.
  await transact(ctx, async (tx) => {
    await lockProject(tx, project.id);
    const submitted = Array.from({ length: INGEST.queuedEvents + INGEST.batchEvents }, async () =>
      ctx.ingest.submit(sender, event),
    );
    accepted = Promise.allSettled(submitted);
    const refused = await source.send('POST', '/ingest', { message: 'One more' });
    assert.equal(refused.status, 503);
    assert.ok(refused.headers.get('retry-after'));
  });

  const stored = (await accepted).filter(({ status }) => status === 'fulfilled');
  assert.equal((await owner.get(`/alerts/${stored[0].value}`)).eventCount, stored.length);
});

test('a failed migration changes nothing', async (t) => {
  const env = await scratchSettings(t);
  await inspect(env, migrate);
  const before = await inspect(env, listTables);
  const failing = {
    name: '999-failing',
    async up(db) {
      await db.schema.createTable('half_done').addColumn('id', 'text').execute();
      throw new Error('ran out of luck');
    },
  };
  const shipped = await shippedMigrations();

  await assert.rejects(
    inspect(env, (engine) => migrate(engine, [...shipped, failing])),
    /is unchanged \(ran out of luck\)/,
  );

  assert.deepEqual(await inspect(env, listTables), before);
});

test('a database from a newer version is refused in one line', async (t) => {
  const server = await startServer(t);
  await server.ctx.db
    .insertInto('kysely_migration')
    .values({ name: '999-future', timestamp: '2999-01-01T00:00:00.000Z' })
    .execute();
  await server.stop();

  const { code, stderr } = await runCommand(['serve'], server.env);

  assert.deepEqual(
    [code, stderr],
    [1, 'watchpost: This database was made by a newer Watchpost. Upgrade to open it\n'],
  );
});

test('the outgoing heartbeat is sent only while the server is healthy', async (t) => {
  const beats = [];
  const watcher = createServer((request, response) =>
    response.end(String(beats.push(request.url))),
  ).listen(0, '127.0.0.1');
  t.after(() => watcher.close());
  await once(watcher, 'listening');
  const server = await startServer(t, {
    env: { WATCHPOST_HEARTBEAT_URL: `http://127.0.0.1:${watcher.address().port}/alive` },
  });

  await server.runJob('outgoing-heartbeat');
  await server.ctx.db.schema.dropTable('secrets').execute();
  await server.runJob('outgoing-heartbeat');

  assert.deepEqual(beats, ['/alive']);
});

test('a socket whose access ended unannounced is disconnected', async (t) => {
  const { server, workspace, owner, addMember } = await startTeam(t);
  const member = await addMember();
  const [staying, leaving] = [await server.socket(owner), await server.socket(member)];
  for (const phone of [staying, leaving]) await phone.join(workspace.id);
  await server.ctx.db.deleteFrom('memberships').where('userId', '=', member.id).execute();

  await server.runJob('socket-access');

  await eventually(() => assert.ok(leaving.socket.disconnected));
  assert.deepEqual(await staying.join(workspace.id), { ok: true });
});
