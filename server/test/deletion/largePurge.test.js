import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { statSync } from 'node:fs';
import { test } from 'node:test';
import { insertRows } from '../../db/insertRows.js';
import { runCommand, serveProcess } from '../support/process.js';
import { startTeam } from '../support/server.js';
import { eventually } from '../support/waiting.js';
import { assertGone, assertOnDisk, filesHolding } from './support.js';

const EVENTS = 200_000;

async function addEvents({ db, clock }, { alertId, projectId, body }, count) {
  const rows = Array(count).fill({ alertId, projectId, body, receivedAt: clock.now() });
  await db.transaction().execute((tx) => insertRows(tx, 'events', rows));
}

const anyEvent = ({ db }) => db.selectFrom('events').selectAll().executeTakeFirst();

test('a large purge takes turns with ingest, and resumes after kill -9', async (t) => {
  const env = { WATCHPOST_KEEP_EVENTS: '1000000' };
  const { server, owner, project, workspace, path, ingest } = await startTeam(t, {
    now: null,
    env,
  });
  const neighbour = await server.createTeam({ name: 'Neighbour' });
  await ingest({ message: 'Doomed' });
  await addEvents(server.ctx, await anyEvent(server.ctx), EVENTS - 1);
  const eventsLeft = async () => {
    const events = server.ctx.db.selectFrom('events').where('projectId', '=', project.id);
    return (await events.select((eb) => eb.fn.countAll().as('count')).executeTakeFirst()).count;
  };
  const running = await serveProcess(t, server.env);

  await running.client(owner.token).delete(path);
  await eventually(async () => assert.ok((await eventsLeft()) < EVENTS));
  const { alertId } = await running
    .client(neighbour.ingestKey)
    .post('/ingest', { message: 'Still here' });
  await running.kill();

  assert.ok((await eventsLeft()) > 0, 'the calls and the kill came while the purge was under way');
  await server.stop();
  await server.start({ jobs: true });
  await eventually(
    async () =>
      assert.deepEqual(await server.ctx.db.selectFrom('due_wipes').selectAll().execute(), []),
    120_000,
  );
  await assertGone(server, [workspace.id, project.id, 'Doomed']);
  assert.equal((await neighbour.owner.get(`/alerts/${alertId}`)).eventCount, 1);
});

test('a SQLite file too large to rewrite still loses a name, and gives freed space back', async (t) => {
  const { server, owner, path, ingest, addMember } = await startTeam(t, {
    env: { WATCHPOST_DATABASE_URL: '' },
  });
  const member = await addMember('qa', 'Zebulon Quixotry');
  await ingest({ message: 'Bulk' });
  const bulky = { ...(await anyEvent(server.ctx)), body: new Uint8Array(randomBytes(2 ** 20)) };
  await addEvents(server.ctx, bulky, 66);
  const doomed = await owner.post(`${path}/projects`, { name: 'Doomed' });
  await addEvents(server.ctx, { ...bulky, projectId: doomed.id }, 10);
  assertOnDisk(server, 'Quixotry');

  await member.post('/me/deletion');
  await owner.delete(`/projects/${doomed.id}`);
  await server.runJob('purge');

  assert.deepEqual(filesHolding(server, 'Quixotry'), []);
  assert.ok(statSync(server.ctx.engine.file).size < 70 * 2 ** 20);
  assert.equal((await owner.get('/me')).displayName, 'Olive Owner');
  await server.stop();
  assert.equal((await runCommand(['compact'], server.env)).code, 0);
});
