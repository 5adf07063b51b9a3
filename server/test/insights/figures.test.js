import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '../../../rules/time.js';
import { startTeam } from '../support/server.js';

async function start(t, now) {
  const team = await startTeam(t, { now, timeZone: 'UTC' });
  const { owner, project, path } = team;
  return {
    ...team,
    metrics: `/projects/${project.id}/metrics`,
    insights: () => owner.get(`${path}/insights`),
  };
}

test('a count has a trend only once both periods were watched from their first day', async (t) => {
  const { server, clock, owner, path, project, ingest, insights } = await start(
    t,
    '2027-03-01T10:00Z',
  );
  const trends = [];
  for (let day = 1; day <= 14; day += 1) {
    await ingest({ message: 'Timeout' });
    await owner.post(`/projects/${project.id}/items`, { title: 'Broken' });
    const { errors, bugsOpened } = await insights();
    trends.push([errors.previous, errors.trend, bugsOpened.trend]);
    clock.advance(DAY);
  }
  assert.deepEqual(trends, [...Array(13).fill([null, null, null]), [7, 0, 0]]);

  const added = await owner.post(`${path}/projects`, { name: 'API' });
  assert.equal((await insights()).errors.previous, 7);
  await server.client(added.ingestKey).post('/ingest', { message: 'Timeout' });
  assert.equal((await insights()).errors.previous, null);
});

test('a value from a member who is already in tomorrow counts as today’s', async (t) => {
  const { owner, metrics, insights } = await start(t, '2027-03-10T22:00Z');
  await owner.post(metrics, { name: 'p95_ms', day: '2027-03-09', value: 200 });
  await owner.post(metrics, { name: 'p95_ms', day: '2027-03-11', value: 3000 });
  const { points, value, previous } = (await insights()).p95Ms;
  assert.deepEqual([points.slice(-2), value, previous], [[200, 3000], 3000, null]);
});

test('a custom metric is a series of its own, in any letter case', async (t) => {
  const { owner, project, metrics, insights } = await start(t, '2027-03-10T10:00Z');
  const point = { name: 'custom', unit: 'min' };
  await owner.post(metrics, { ...point, customName: 'build time', day: '2027-03-08', value: -2 });
  await owner.post(metrics, { ...point, customName: 'Build time', day: '2027-03-09', value: 0 });
  const points = [null, null, null, null, -2, 0, null];
  assert.deepEqual((await insights()).customMetrics, [
    { projectId: project.id, label: 'Build time', unit: 'min', points, value: 0 },
  ]);
});

test('with replace=false, a value is neither added nor moved onto another', async (t) => {
  const { owner, metrics, insights } = await start(t, '2027-03-10T10:00Z');
  const point = { name: 'p95_ms', day: '2027-03-10', value: 200 };
  await owner.post(metrics, point);
  const { id } = await owner.post(metrics, { ...point, day: '2027-03-09', value: 300 });
  for (const [url, body] of [
    [metrics, point],
    [`/metrics/${id}`, { changes: { day: point.day } }],
  ]) {
    assert.equal((await owner.send('POST', `${url}?replace=false`, body)).status, 409);
  }
  assert.deepEqual((await insights()).p95Ms.points.slice(-2), [300, 200]);
});
