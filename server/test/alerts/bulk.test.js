import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '../../../rules/time.js';
import { ALERTS_PER_TRANSACTION } from '../../services/alerts/selection.js';
import { startTeam } from '../support/server.js';

async function startWithStorm(t) {
  const team = await startTeam(t);
  const ids = await Promise.all(
    ['Queue stuck', 'Queue full', 'Cache cold'].map((message) => team.ingest({ message })),
  );
  const url = `${team.path}/alerts/bulk`;
  const statuses = () =>
    Promise.all(ids.map(async (id) => (await team.owner.get(`/alerts/${id}`)).status));
  return { ...team, ids, url, statuses };
}

test('acts on chosen ids, skips what the action does not apply to, and tells the team', async (t) => {
  const { server, owner, workspace, ids, url, statuses } = await startWithStorm(t);
  await owner.post(`/alerts/${ids[0]}/resolve`);
  const watcher = await server.socket(owner);
  await watcher.join(workspace.id);

  const reply = await owner.post(url, { action: 'mute', hours: 8, ids: ids.slice(0, 2) });

  assert.deepEqual(reply, { changed: 1, skipped: 1 });
  assert.deepEqual(await statuses(), ['resolved', 'muted', 'open']);
  await watcher.heard('alert:update', ({ id, status }) => id === ids[1] && status === 'muted');
  const [entry] = (await owner.get(`/alerts/${ids[1]}/history`)).data;
  assert.deepEqual([entry.kind, entry.actorId, entry.details], ['muted', owner.id, { hours: 8 }]);
});

test('acts on all that match, except those left out', async (t) => {
  const { owner, ids, url, statuses } = await startWithStorm(t);
  await owner.post(url, { action: 'acknowledge', filter: { q: 'queue' }, except: [ids[1]] });
  assert.deepEqual(await statuses(), ['acknowledged', 'open', 'open']);
});

test('leaves alone what opened or got worse after the member looked', async (t) => {
  const { owner, clock, ingest, path, url, statuses } = await startWithStorm(t);
  const { asOf } = await owner.get(`${path}/alerts`);
  clock.advance(MINUTE);
  await ingest({ message: 'Queue full', severity: 'critical' });
  await ingest({ message: 'Something new' });

  const reply = await owner.post(url, { action: 'resolve', filter: {}, asOf });

  assert.deepEqual(reply, { changed: 2, skipped: 2 });
  assert.deepEqual(await statuses(), ['resolved', 'open', 'resolved']);
});

test('another workspace’s ids are neither changed nor told from ids that do not exist', async (t) => {
  const { server, owner, url } = await startWithStorm(t);
  const other = await server.createTeam({ name: 'Other' });
  const theirs = await other.ingest({ message: 'Theirs' });
  const before = await other.owner.get(`/alerts/${theirs}`);

  for (const choice of [
    { ids: [theirs] },
    { ids: [crypto.randomUUID()] },
    { filter: { projectId: other.project.id } },
  ]) {
    const reply = await owner.post(url, { action: 'resolve', ...choice });
    assert.deepEqual(reply, { changed: 0, skipped: 0 });
  }
  assert.deepEqual(await other.owner.get(`/alerts/${theirs}`), before);
});

test('refuses a request that does not say exactly what to change', async (t) => {
  const { owner, ids, url, statuses } = await startWithStorm(t);
  for (const [body, message] of [
    [{ action: 'resolve' }, /either ids or a filter/],
    [{ action: 'resolve', filter: { severty: 'info' } }, /severty/],
    [{ action: 'mute', ids }, /either hours .* or until/],
  ]) {
    assert.match((await owner.send('POST', url, body)).body.error.message, message);
  }
  assert.deepEqual(await statuses(), ['open', 'open', 'open']);
});

test('more alerts than one transaction takes are each changed once, and counted', async (t) => {
  const { server, owner, ids, url, ingest, path } = await startWithStorm(t);
  for (let n = 0; n < ALERTS_PER_TRANSACTION; n += 50) {
    const events = Array.from({ length: 50 }, (_, k) => ({
      message: 'Down',
      fingerprint: `${n + k}`,
    }));
    await Promise.all(events.map((event) => ingest(event)));
  }
  await owner.post(`/alerts/${ids[0]}/resolve`);

  const reply = await owner.post(url, { action: 'acknowledge', filter: {} });

  assert.deepEqual(reply, { changed: ALERTS_PER_TRANSACTION + 2, skipped: 1 });
  assert.equal((await owner.get(`${path}/alerts?status=open`)).total, 0);
  const history = server.ctx.db.selectFrom('alert_history').select('alertId');
  assert.equal((await history.where('kind', '=', 'acknowledged').execute()).length, reply.changed);
});
