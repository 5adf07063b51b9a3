import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LOOPBACK_ALLOWED } from '../push/support.js';
import { bundleOf, cartSource, minify, startBuildTeam } from '../sourceMaps/support.js';
import { startTeam } from '../support/server.js';
import { assertGone, assertOnDisk } from './support.js';

const [ANN, BOB] = ['annika@buyer.example', 'bobbin@buyer.example'];

/** Resolves to the count of each kind that the owner was shown. */
async function erase({ server, owner, path }, identifier) {
  const { id } = await owner.post(`${path}/erasures`, { identifier });
  await server.runJob('erasures');
  const { kinds } = await owner.post(`/erasures/${id}/confirm`);
  for (const job of ['erasures', 'purge']) await server.runJob(job);
  return Object.fromEntries(kinds.map(({ label, count }) => [label, count]));
}

const customMetric = (customName, value = 1) => ({ name: 'custom', customName, value });

test('a customer goes from labels and metric names, even where that makes two alike', async (t) => {
  const team = await startTeam(t);
  const { server, owner, project, path, source } = team;
  const bug = await owner.post(`/projects/${project.id}/items`, {
    type: 'bug',
    title: 'Twice charged',
    labels: ['billing', ANN.toUpperCase(), BOB],
  });
  for (const name of [`Logins of ${ANN}`, `Logins of ${BOB}`, 'Logins'])
    await source.post('/ingest/metrics', customMetric(name));
  const labels = async () => (await owner.get(`/items/${bug.id}`)).labels;
  const metrics = async () =>
    (await owner.get(`${path}/metrics`)).data.map(({ customName }) => customName).sort();

  assert.deepEqual(await erase(team, ANN), { Labels: 1, 'Metric values': 1 });
  assert.deepEqual(await labels(), ['billing', '[erased]', BOB]);
  assert.deepEqual(await metrics(), ['Logins', 'Logins of [erased]', `Logins of ${BOB}`]);

  await erase(team, BOB);
  assert.deepEqual(await labels(), ['billing', '[erased]']);
  assert.deepEqual(await metrics(), ['Logins', 'Logins of [erased]']);
  const found = await owner.get(`${path}/items?q=twice&label=${encodeURIComponent('[erased]')}`);
  assert.equal(found.data.length, 1);
  // The search index holds a label in hex.
  await assertGone(server, [ANN, BOB, Buffer.from(ANN).toString('hex')]);
});

test('a customer goes from a monitor’s address', async (t) => {
  const team = await startTeam(t, { env: LOOPBACK_ALLOWED });
  const { server, owner, project } = team;
  const monitors = `/projects/${project.id}/monitors`;
  const url = `${server.url}/health?as=${encodeURIComponent(ANN)}`;
  const check = await owner.post(monitors, { kind: 'http', name: 'Sign-in', url });

  assert.deepEqual(await erase(team, ANN), { Monitors: 1 });

  assert.equal((await owner.get(`/monitors/${check.id}`)).url, `${server.url}/health?as=[erased]`);
  await assertGone(server, ['annika']);
});

test('an erased customer’s stack is still made readable by a late source map', async (t) => {
  const team = await startBuildTeam(t);
  const build = minify(cartSource());
  await team.send(build.crash((shop) => shop.checkOut({}), { user: { email: ANN } }));

  await erase(team, ANN);
  await team.upload(bundleOf(build));

  assert.equal((await team.frames())[0].file, 'src/cart.js');
  await assertGone(team.server, [ANN]);
});

test('a report on all projects loses a deleted project’s metrics, and no other’s', async (t) => {
  const { server, owner, project, path, source } = await startTeam(t);
  const neighbour = await owner.post(`${path}/projects`, { name: 'API' });
  await source.post('/ingest/metrics', customMetric('Zeppelins sold'));
  await server.client(neighbour.ingestKey).post('/ingest/metrics', customMetric('Calls'));
  const { id, snapshot } = await owner.post(`${path}/reports`, { periodDays: 7 });

  await owner.delete(`/projects/${project.id}`);
  await server.runJob('purge');

  const calls = snapshot.customMetrics.find(({ label }) => label === 'Calls');
  assert.deepEqual((await owner.get(`/reports/${id}`)).snapshot, {
    ...snapshot,
    customMetrics: [calls],
  });
  await assertGone(server, ['Zeppelins', project.id]);
});

test('a deleted metric value, and a report that charted it, leave the files', async (t) => {
  const { server, owner, project, path, source } = await startTeam(t);
  await source.post('/ingest/metrics', customMetric('Zeppelins sold'));
  const [point] = (await owner.get(`${path}/metrics`)).data;
  const report = await owner.post(`${path}/reports`, { periodDays: 7, projectId: project.id });
  assertOnDisk(server, 'Zeppelins');

  await owner.delete(`/metrics/${point.id}`);
  await owner.delete(`/reports/${report.id}`);
  await server.runJob('wipe');

  await assertGone(server, ['Zeppelins']);
});
