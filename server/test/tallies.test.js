import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sum } from 'es-toolkit/math';
import { recentDays } from '../../rules/days.js';
import { DAY, QUARTER_HOUR } from '../../rules/time.js';
import { copyDatabase } from '../db/copy.js';
import { insertRows } from '../db/insertRows.js';
import { searchOfItems } from '../services/items/search.js';
import { useEverything } from './deletion/support.js';
import { loadRelease, releases, settingOf } from './operations/releases.js';
import { LOOPBACK_ALLOWED } from './push/support.js';
import { startServer, startTeam } from './support/server.js';
import { assertTalliesTrue, rowsOf, TALLIES } from './support/tallies.js';

async function startUsedTeam(t) {
  const team = await startTeam(t, { env: LOOPBACK_ALLOWED });
  const teammate = await team.addMember();
  const used = await useEverything(t, team, { user: team.owner, teammate, word: 'walnut' });
  return { ...team, ...used, teammate };
}

test('tallies follow every kind of change, and go with their workspace', async (t) => {
  const { server, owner, teammate, path, ingest, alertId, item } = await startUsedTeam(t);
  const changes = [
    () => owner.post(`${path}/alerts/bulk`, { action: 'resolve', filter: {} }),
    () => ingest({ message: 'Last walnut' }),
    () => owner.post(`/alerts/${alertId}`, { changes: { assigneeId: teammate.id } }),
    () => owner.post(`/alerts/${alertId}`, { changes: { severity: 'info' } }),
    () => owner.post(`/items/${item.id}`, { changes: { status: 'todo', labels: ['a', 'b'] } }),
    () => owner.post(`/items/${item.id}`, { changes: { cancelled: true, releaseId: null } }),
    () => teammate.post('/me/deletion').then(() => server.runJob('purge')),
    () => owner.delete(`/alerts/${alertId}`),
  ];
  for (const change of changes) {
    await change();
    assert.deepEqual(await assertTalliesTrue(server.ctx.db), []);
  }

  await owner.delete(path);
  await server.runJob('purge');
  assert.deepEqual(await assertTalliesTrue(server.ctx.db), Object.keys(TALLIES));
});

test('a copy over other data counts each row once', async (t) => {
  const [source, target] = [await startUsedTeam(t), await startUsedTeam(t)];
  await copyDatabase(source.server.ctx.engine, target.server.ctx.engine);
  assert.deepEqual(await assertTalliesTrue(target.server.ctx.db), []);
  const found = await target.server.client(source.owner.token).get(`${source.path}/alerts?q=waln`);
  assert.equal(found.total, 4);
});

for (const release of releases) {
  test(`an upgrade from ${release.version} fills the tallies, and finds words within labels`, async (t) => {
    const server = await startServer(t, {
      ...settingOf(release),
      prepare: (env) => loadRelease(release, env),
    });
    assert.deepEqual(await assertTalliesTrue(server.ctx.db), []);

    const [{ itemId, label }] = await rowsOf(server.ctx.db, 'item_labels');
    const owner = server.client(release.token);
    const { workspaceId, title, type } = await owner.get(`/items/${itemId}`);
    const found = (within) =>
      searchOfItems(server.ctx, { workspaceId, type, q: title, label: within })
        .entries.select('id')
        .execute();
    assert.deepEqual(await found(label), [{ id: itemId }]);
    assert.deepEqual(await found(label.slice(0, -1)), []);
  });
}

test('days add up exactly in any time zone, also after a change of zone or of the clocks', async (t) => {
  const { server, clock, owner, project, path } = await startTeam(t, { now: '2027-04-06T10:00Z' });
  const quarters = Array.from({ length: (61 * DAY) / QUARTER_HOUR }, (_, back) => ({
    projectId: project.id,
    quarter: clock.now() - back * QUARTER_HOUR,
    count: 1 + ((back * back) % 97),
  }));
  await insertRows(server.ctx.db, 'project_counts', quarters);
  const within = ({ start, end }) =>
    sum(quarters.filter(({ quarter }) => quarter >= start && quarter < end).map((q) => q.count));

  const zones = ['UTC', 'Asia/Kathmandu', 'Australia/Lord_Howe', 'America/New_York', 'Europe/Oslo'];
  for (const timeZone of zones) {
    await owner.post(path, { changes: { timeZone } });
    const totals = recentDays(clock.now(), timeZone, 60).map(within);
    const { errors } = await owner.get(`${path}/insights?periodDays=30`);
    assert.deepEqual(errors.points, totals.slice(30), timeZone);
    assert.equal(errors.previous, sum(totals.slice(0, 30)), timeZone);
  }
});

test('items of two workspaces change at once, in opposite directions', async (t) => {
  const server = await startServer(t);
  const statuses = ['todo', 'in_progress'];
  async function createMover(first) {
    const { owner, project } = await server.createTeam();
    const create = (status) =>
      owner.post(`/projects/${project.id}/items`, { type: 'task', title: 'Ship it', status });
    // These stay, so that both of the tally's rows are always there to be locked.
    for (const status of statuses) await create(status);
    const { id } = await create(statuses[first]);
    return (step) =>
      owner.post(`/items/${id}`, { changes: { status: statuses[(first + step) % 2] } });
  }
  const movers = [await createMover(0), await createMover(1)];

  for (let step = 1; step <= 150; step += 1) await Promise.all(movers.map((move) => move(step)));

  await assertTalliesTrue(server.ctx.db);
});
