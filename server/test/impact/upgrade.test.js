import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runBackfills } from '../../services/operations/backfills.js';
import { loadRelease, releases, settingOf } from '../operations/releases.js';
import { startServer } from '../support/server.js';
import { stackIn, startImpactTeam } from './support.js';

/** Takes from a project all that an upgrade has to fill in. */
async function makeOld({ server: { ctx }, project, clock }) {
  const { db } = ctx;
  for (const table of ['alert_customers', 'alert_releases']) await db.deleteFrom(table).execute();
  for (const table of ['alert_entries', 'item_entries'])
    await db.updateTable(table).set({ words: 'stale' }).execute();
  await db
    .updateTable('alerts')
    .set({ userCount: 0, culprit: null, places: null, ownCode: null })
    .execute();
  await db
    .insertInto('backfills')
    .values({ projectId: project.id, stage: 'events', until: clock.now() })
    .execute();
}

test('stored alerts are filled in from their events, across a restart and beside new ones', async (t) => {
  const team = await startImpactTeam(t);
  const { server, ingest, read, titles, owner, project, path } = team;
  const stack = stackIn(['applyCoupon', '/srv/src/discounts.js']);
  const hit = (n) =>
    ingest({ message: 'Failed', stack, release: `1.${n % 3}.0`, user: { id: n + 1 } });
  const [id] = await Promise.all(Array.from({ length: 250 }, (_, n) => hit(n % 230)));
  await ingest({ message: 'GatewayTimeout' });
  await owner.post(`/projects/${project.id}/items`, { type: 'bug', title: 'Café is closed' });
  await makeOld(team);

  let looks = 0;
  await runBackfills(server.ctx, {
    get aborted() {
      return (looks += 1) > 2;
    },
  });
  const { userCount: partly } = await read(id);
  assert.ok(partly > 0 && partly < 230, String(partly));
  await server.restart();
  for (const n of [229, 230]) await hit(n);
  await server.runJob('backfills');

  const { userCount, culprit } = await read(id);
  assert.deepEqual([userCount, culprit], [231, 'applyCoupon']);
  for (const query of [{ user: '200' }, { release: '1.0.0' }, { q: 'discounts' }])
    assert.deepEqual(await titles(query), ['Failed']);
  assert.deepEqual(await titles({ q: 'timeout' }), ['GatewayTimeout']);
  assert.equal((await owner.get(`${path}/items?q=cafe`)).data.length, 1);
  assert.deepEqual(await server.ctx.db.selectFrom('backfills').selectAll().execute(), []);
});

// The record of 1.0.0 names no customer.
for (const release of releases.filter(({ version }) => version !== '1.0.0')) {
  test(`the alerts of ${release.version} get their culprits and customers`, async (t) => {
    const server = await startServer(t, {
      ...settingOf(release),
      prepare: (env) => loadRelease(release, env),
    });
    const owner = server.client(release.token);

    await server.runJob('backfills');

    const [workspace] = (await owner.get('/workspaces')).data;
    const { data } = await owner.get(`/workspaces/${workspace.id}/alerts?sort=userCount`);
    const [event] = (await owner.get(`/alerts/${data[0].id}/events`)).data;
    assert.ok(data[0].userCount > 0 && data[0].culprit);
    const theirs = await owner.get(`/workspaces/${workspace.id}/alerts?user=${event.customer}`);
    assert.ok(theirs.data.some(({ id }) => id === data[0].id));
  });
}
