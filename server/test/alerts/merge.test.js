import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY, HOUR } from '../../../rules/time.js';
import { childrenOf } from '../../db/catalog.js';
import { readAlert } from '../../services/alerts/records.js';
import { buttonUrlMaker } from '../../services/delivery/buttons.js';
import { startSourceTeam } from '../sources/support.js';

const DISK = { message: 'Disk full', severity: 'warning' };
const WRITE = { message: 'Write refused', severity: 'critical' };

async function startWithTwo(t) {
  const team = await startSourceTeam(t);
  const disk = await team.ingest(DISK);
  team.clock.advance(HOUR);
  const write = await team.ingest({ ...WRITE, eventId: 'first' });
  const merge = (into, ...ids) => team.owner.post(`/alerts/${into}/merge`, { ids });
  const addBug = (alertId) =>
    team.owner.post(`/projects/${team.project.id}/items`, {
      type: 'bug',
      title: 'Fix it',
      alertId,
    });
  return { ...team, disk, write, merge, addBug };
}

test('every table that goes with an alert says how it merges', () => {
  const silent = childrenOf('alerts').filter(({ parent }) => !parent.onMerge);
  assert.deepEqual(
    silent.map(({ name }) => name),
    [],
  );
});

test('counts, charts, events, history and the bug end up on one alert', async (t) => {
  const { owner, clock, ingest, alerts, eventsOf, disk, write, merge, addBug } =
    await startWithTwo(t);
  await ingest(DISK);
  clock.advance(1);
  const bug = await addBug(write);
  clock.advance(1);
  await owner.post(`/alerts/${disk}/acknowledge`);

  const merged = await merge(disk, write);

  const { eventCount, severity, status, linkedItemId, firstSeen } = merged;
  assert.deepEqual(
    [eventCount, severity, status, linkedItemId, firstSeen],
    [3, 'critical', 'open', bug.id, '2027-03-10T10:00:00.000Z'],
  );
  assert.deepEqual(
    (await alerts()).map(({ id, trend }) => [id, trend.slice(-2)]),
    [[disk, [1, 2]]],
  );
  assert.equal((await eventsOf(disk)).length, 3);
  assert.equal((await owner.get(`/items/${bug.id}`)).alertId, disk);
  const history = (await owner.get(`/alerts/${disk}/history`)).data;
  assert.deepEqual(
    history.map(({ kind }) => kind),
    ['merged', 'acknowledged', 'linked', 'new', 'new'],
  );
  assert.deepEqual(await merge(disk, write), merged);
});

test('later events, repeats, old links and a late bug all lead to the merged alert', async (t) => {
  const { owner, ingest, disk, write, merge, addBug } = await startWithTwo(t);
  await merge(disk, write);
  const third = await ingest({ message: 'Cache cold' });
  await merge(third, disk);

  for (const event of [DISK, WRITE, { ...WRITE, eventId: 'first' }])
    assert.equal(await ingest(event), third);
  assert.equal((await owner.get(`/alerts/${write}`)).eventCount, 5);
  assert.equal((await owner.post(`/alerts/${write}/acknowledge`)).id, third);
  assert.equal((await addBug(write)).alertId, third);
  assert.equal((await owner.send('DELETE', `/alerts/${write}`)).status, 404);

  await owner.send('DELETE', `/alerts/${third}`);
  assert.notEqual(await ingest(DISK), await ingest(WRITE));
});

test('a resolved alert takes the state of an unresolved part, and a merge outlasts it', async (t) => {
  const { owner, clock, ingest, disk, write, merge } = await startWithTwo(t);
  await owner.post(`/alerts/${disk}/resolve`);
  const { status, resolvedAt } = await merge(disk, write);
  assert.deepEqual([status, resolvedAt], ['open', null]);

  await owner.post(`/alerts/${disk}/resolve`);
  clock.advance(15 * DAY);
  const next = await ingest(WRITE);
  assert.notEqual(next, disk);
  assert.equal(await ingest(DISK), next);
  assert.equal((await owner.get(`/alerts/${next}/grouping`)).parts[0].id, write);
  await assert.rejects(merge(disk, await ingest({ message: 'Cache cold' })), /newer alert/);
});

test('the button of a push about a merged alert acknowledges the one that took it in', async (t) => {
  const { server, owner, disk, write, merge } = await startWithTwo(t);
  const urlOf = await buttonUrlMaker(server.ctx);
  const url = urlOf({
    message: { count: 1 },
    deliveries: [{ content: { pages: [{ alert: await readAlert(server.ctx, write) }] } }],
    destination: { userId: owner.id },
  });
  await merge(disk, write);

  await server.client().post(new URL(url).pathname);

  assert.equal((await owner.get(`/alerts/${disk}`)).status, 'acknowledged');
});

test('a part is split off for its later events', async (t) => {
  const { owner, ingest, disk, write, merge } = await startWithTwo(t);
  await merge(disk, write);
  const partsOf = async () =>
    (await owner.get(`/alerts/${disk}/grouping`)).parts.map(({ title, canSplit }) => [
      title,
      canSplit,
    ]);
  assert.deepEqual(await partsOf(), [['Write refused', true]]);

  const split = await owner.post(`/alerts/${disk}/split`, { partId: write });

  assert.deepEqual(await owner.post(`/alerts/${disk}/split`, { partId: write }), split);
  assert.deepEqual(await partsOf(), [['Write refused', false]]);
  assert.notEqual(await ingest(WRITE), disk);
  assert.equal(await ingest(DISK), disk);
});

test('a merge that cannot be made names the cause and changes nothing', async (t) => {
  const { server, owner, path, ingest, alerts, disk, write, addBug } = await startWithTwo(t);
  const staging = await ingest({ ...DISK, environment: 'staging' });
  const other = await owner.post(`${path}/projects`, { name: 'Other' });
  const elsewhere = await server.client(other.ingestKey).post('/ingest', DISK);
  await addBug(disk);
  await addBug(write);
  const free = await ingest({ message: 'Cache cold' });
  const before = await alerts();

  for (const [ids, status, cause] of [
    [undefined, 400, /must be a list/],
    [[], 400, /at least one/],
    [['a'], 400, /UUID/],
    [Array.from({ length: 101 }, () => randomUUID()), 400, /At most 100/],
    [[disk], 400, /into itself/],
    [[free, randomUUID()], 404, /The alert [\da-f-]{36}/],
    [[free, staging], 400, /one environment/],
    [[free, elsewhere.alertId], 400, /one project/],
    [[free, write], 409, /has a bug/],
  ]) {
    const reply = await owner.send('POST', `/alerts/${disk}/merge`, { ids });
    assert.equal(reply.status, status, cause.source);
    assert.match(reply.body.error.message, cause);
  }
  assert.deepEqual(await alerts(), before);
});

test('events that race a merge are all counted on one alert', async (t) => {
  const { ingest, alerts, disk, write, merge } = await startWithTwo(t);
  const storm = () => Array.from({ length: 20 }, (_, nth) => ingest(nth % 2 ? DISK : WRITE));
  await Promise.all([...storm(), merge(disk, write), ...storm()]);
  assert.deepEqual(
    (await alerts()).map(({ eventCount }) => eventCount),
    [42],
  );
});

test('merged Alertmanager alerts recover when the last of them does', async (t) => {
  const { owner, source, clock, alerts } = await startSourceTeam(t);
  const startsAt = new Date(clock.now()).toISOString();
  const report = (fingerprint, status) =>
    source.post('/ingest/alertmanager', {
      alerts: [{ status, fingerprint, startsAt, labels: { alertname: 'Down' } }],
    });
  await report('a', 'firing');
  await report('b', 'firing');
  const [first, second] = await alerts();
  await owner.post(`/alerts/${first.id}/merge`, { ids: [second.id] });
  const after = async (...args) => {
    await report(...args);
    return (await alerts()).map(({ status, eventCount }) => `${status} ${eventCount}`);
  };

  assert.deepEqual(await after('b', 'firing'), ['open 2']);
  assert.deepEqual(await after('a', 'resolved'), ['open 2']);
  assert.deepEqual(await after('b', 'resolved'), ['resolved 2']);
});

test('search finds an alert by the titles merged into it, also after a retitling', async (t) => {
  const { owner, path, ingest, disk, write, merge } = await startWithTwo(t);
  const third = await ingest({ message: 'Cache cold' });
  await merge(disk, write);
  await merge(third, disk);
  await owner.post(`/alerts/${third}`, {
    changes: { title: 'Storage trouble' },
    base: { title: 'Cache cold' },
  });

  for (const word of ['refused', 'disk', 'storage']) {
    const { data } = await owner.get(`${path}/alerts?q=${word}`);
    assert.deepEqual(
      data.map(({ id }) => id),
      [third],
      word,
    );
  }
});
