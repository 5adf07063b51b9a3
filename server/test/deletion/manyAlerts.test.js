import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { countBy } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { SECOND } from '../../../rules/time.js';
import { insertRows } from '../../db/insertRows.js';
import { startTeam } from '../support/server.js';
import { assertGone, dumpTables, tablesHolding } from './support.js';

async function sendMany({ ingest }, count, eventOf) {
  const ids = [];
  for (const start of range(0, count, 50)) {
    ids.push(...(await Promise.all(range(start, start + 50).map((n) => ingest(eventOf(n))))));
  }
  return ids;
}

async function finishDeleting(server) {
  await server.runJob('deleted-alerts');
  await server.runJob('wipe');
}

test('a large alert is gone at once, and its rows follow, after a restart too', async (t) => {
  const team = await startTeam(t);
  const { server, owner, path, ingest } = team;
  const crash = () => ({ message: 'Crash', eventId: randomUUID(), stack: 'at pay (app.js:1:1)' });
  const [id] = await sendMany(team, 450, () => ({ ...crash(), payload: { pasted: 'sesame' } }));
  server.ctx.wake = () => {};

  await owner.delete(`/alerts/${id}`);

  assert.equal((await owner.send('GET', `/alerts/${id}`)).status, 404);
  assert.deepEqual((await owner.get(`${path}/alerts?q=crash`)).data, []);
  assert.ok(tablesHolding(await dumpTables(server), id).includes('events'));
  const next = await ingest(crash());
  await server.restart();
  await finishDeleting(server);
  await assertGone(server, [id, 'sesame']);
  assert.equal((await owner.get(`/alerts/${next}/events`)).data.length, 1);
});

test('the owner deletes all that a filter showed, and nothing that came later', async (t) => {
  const team = await startTeam(t);
  const { server, clock, owner, path, project, ingest } = team;
  const junk = (n) => ({ message: 'Junk', fingerprint: `junk ${n}`, severity: 'info' });
  const [spared, linked, deleted] = await sendMany(team, 550, junk);
  const real = await ingest({ message: 'Disk full' });
  const bug = { type: 'bug', title: 'Look at this', alertId: linked };
  const item = await owner.post(`/projects/${project.id}/items`, bug);
  const { asOf } = await owner.get(`${path}/alerts?severity=info`);
  clock.advance(SECOND);
  const later = await ingest(junk('later'));
  const phone = await server.socket(owner);
  await phone.join(team.workspace.id);

  const selection = { filter: { severity: 'info' }, except: [spared], asOf };
  const reply = await owner.post(`${path}/alerts/deletion`, selection);

  assert.deepEqual(reply, { changed: 549, skipped: 1 });
  const { data, total } = await owner.get(`${path}/alerts`);
  assert.deepEqual([total, data.map(({ id }) => id).sort()], [3, [spared, real, later].sort()]);
  assert.equal((await owner.get(`/items/${item.id}`)).alertId, null);
  await phone.heard('alert:changed');
  await finishDeleting(server);
  assert.deepEqual(tablesHolding(await dumpTables(server), deleted), []);
});

test('a selection deletes nothing of another workspace', async (t) => {
  const { server, owner, path, ingest } = await startTeam(t);
  const neighbour = await server.createTeam();
  const ids = [await ingest({ message: 'Mine' }), await neighbour.ingest({ message: 'Theirs' })];

  assert.equal((await owner.post(`${path}/alerts/deletion`, { ids })).changed, 1);
  assert.equal((await neighbour.owner.get(`/alerts/${ids[1]}`)).title, 'Theirs');
});

test('a deleted alert’s event ids go from among many of another’s', async (t) => {
  const { server, owner, project, clock, ingest } = await startTeam(t);
  const { db } = server.ctx;
  const alertIds = [await ingest({ message: 'Junk' }), await ingest({ message: 'Disk full' })];
  const rows = range(9000).map((n) => ({
    projectId: project.id,
    eventId: `event ${n}`,
    alertId: alertIds[n % 2],
    receivedAt: clock.now() + Math.floor(n / 7),
  }));
  await db.transaction().execute((tx) => insertRows(tx, 'event_ids', rows));

  await owner.delete(`/alerts/${alertIds[0]}`);
  await server.runJob('deleted-alerts');

  const left = await db.selectFrom('event_ids').select('alertId').execute();
  assert.deepEqual(
    countBy(left, ({ alertId }) => alertId),
    { [alertIds[1]]: 4500 },
  );
});
