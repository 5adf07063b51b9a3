import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { describe, test } from 'node:test';
import { startPostgres } from '../../scripts/postgres.js';
import { isOutage } from '../db/failures.js';
import { lockProject } from '../services/scope/locks.js';
import { transact } from '../services/transact.js';
import { asAdmin } from '../test/support/database.js';
import { createFirstTeam, scratchSettings, serveProcess } from '../test/support/process.js';
import { startRelay } from '../test/support/relay.js';
import { startServer, startTeam } from '../test/support/server.js';
import { eventually } from '../test/support/waiting.js';

const QUIET = { WATCHPOST_LOG_LEVEL: 'silent' };

/**
 * A real process with a team. `statuses()` are those of an event and of the health check, and an
 * event that gets 503 must be told when to try again.
 */
async function startWatched(t, env) {
  const server = await serveProcess(t, env);
  const team = await createFirstTeam(server);
  async function statuses() {
    const ingest = await server.client(team.ingestKey).send('POST', '/ingest', { message: 'Hi' });
    if (ingest.status === 503) assert.match(ingest.headers.get('retry-after'), /^[1-9]\d*$/);
    return [ingest.status, (await server.client().send('GET', '/health')).status];
  }
  const assertRecovers = () =>
    eventually(async () => assert.deepEqual(await statuses(), [200, 200]));
  assert.deepEqual(await statuses(), [200, 200]);
  return { server, team, statuses, assertRecovers };
}

test('a lost database gives 503 and a failing health check, then recovers with no restart', async (t) => {
  const postgres = await startPostgres();
  const { server, team, statuses, assertRecovers } = await startWatched(t, {
    WATCHPOST_DATABASE_URL: postgres.url,
  });
  const phone = await server.socket(team);

  postgres.stop();
  assert.deepEqual(await statuses(), [503, 503]);

  postgres.start();
  await assertRecovers();
  // It may have missed messages from other servers, so it is made to reconnect and refetch.
  await eventually(() => assert.ok(phone.socket.disconnected));
  const reconnected = await server.socket(team);
  await reconnected.join(team.workspace.id);
  const other = await serveProcess(t, { WATCHPOST_DATABASE_URL: postgres.url });
  await other.client(team.ingestKey).post('/ingest', { message: 'Back again' });
  await reconnected.heard('alert:new', ({ title }) => title === 'Back again');
  assert.equal((await server.kill('SIGTERM')).code, 0);
});

// Side by side, since they mostly wait for a silence to be noticed.
describe('on PostgreSQL', { concurrency: true, timeout: 180_000 }, () => {
  test('a database that turns read-only, or admits nobody, is an outage too', async (t) => {
    const env = await scratchSettings(t);
    const { statuses, assertRecovers } = await startWatched(t, env);
    const name = new URL(env.WATCHPOST_DATABASE_URL).pathname.slice(1);
    async function alter(change) {
      await asAdmin(`alter database ${name} ${change}`);
      await asAdmin(
        `select pg_terminate_backend(pid, 20000) from pg_stat_activity where datname = '${name}'`,
      );
    }

    for (const [fault, cure] of [
      ['set default_transaction_read_only = on', 'reset all'],
      ['allow_connections false', 'allow_connections true'],
    ]) {
      await alter(fault);
      // The first answers may come from connections whose end has not been noticed yet.
      for (let round = 0; round < 3; round += 1) assert.deepEqual(await statuses(), [503, 503]);
      await alter(cure);
      await assertRecovers();
    }
  });

  test('a database that falls silent gives 503 rather than no answer', async (t) => {
    const relay = await startRelay(t, (await scratchSettings(t)).WATCHPOST_DATABASE_URL);
    const { statuses, assertRecovers } = await startWatched(t, {
      WATCHPOST_DATABASE_URL: relay.url,
    });

    relay.freeze();
    assert.deepEqual(await statuses(), [503, 503]);

    relay.thaw();
    await assertRecovers();
  });

  test('a server that falls silent holds up neither a project nor a job for long', async (t) => {
    const { server, project, ingest } = await startTeam(t);
    const relay = await startRelay(t, server.env.WATCHPOST_DATABASE_URL);
    const silent = await startServer(t, { env: { ...QUIET, WATCHPOST_DATABASE_URL: relay.url } });
    const tryJob = () => server.ctx.engine.exclusively('sweep', () => 'ran');

    const events = new EventEmitter();
    const stuck = silent.ctx.engine.exclusively('sweep', () =>
      transact(silent.ctx, async (tx) => {
        await lockProject(tx, project.id);
        events.emit('locked');
        await once(events, 'resume');
      }),
    );
    await once(events, 'locked');
    assert.equal(await tryJob(), undefined);

    relay.freeze();

    assert.ok(await ingest({ message: 'Disk full' }));
    await eventually(async () => assert.equal(await tryJob(), 'ran'));
    events.emit('resume');
    await assert.rejects(stuck, isOutage);
    relay.thaw();
    await silent.stop();
  });

  test('a job keeps its lock for as long as it works', async (t) => {
    const { engine, db } = (await startServer(t)).ctx;
    const outcome = await engine.exclusively('sweep', async () => {
      await db.selectNoFrom((eb) => eb.fn('pg_sleep', [eb.lit(17)]).as('slept')).execute();
      return { second: await engine.exclusively('sweep', () => 'ran') };
    });
    assert.deepEqual(outcome, { second: undefined });
  });

  test('a server that stops while it reconnects leaves no connection to keep it alive', async (t) => {
    const relay = await startRelay(t, (await scratchSettings(t)).WATCHPOST_DATABASE_URL);
    const server = await startServer(t, { env: { ...QUIET, WATCHPOST_DATABASE_URL: relay.url } });
    relay.freeze();
    relay.cut();
    await eventually(() => assert.ok(relay.held > 0));

    await server.stop();
    relay.thaw();

    await eventually(() => assert.equal(relay.open(), 0));
  });
});
