import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addWebhook, LOOPBACK_ALLOWED } from '../push/support.js';
import { startServer, startTeam } from '../support/server.js';
import {
  assertEveryTableUsed,
  assertGone,
  assertOnDisk,
  dumpTables,
  tablesHolding,
  useEverything,
} from './support.js';

const WORD = 'xylophagous';

async function startUsedTeam(t) {
  const server = await startServer(t, { env: LOOPBACK_ALLOWED });
  const team = await server.createTeam({ name: `Team ${WORD}`, projectName: `Project ${WORD}` });
  const teammate = await team.addMember();
  const used = await useEverything(t, team, { user: team.owner, teammate, word: WORD });
  return { teammate, ...team, ...used };
}

test('a deleted workspace ends all access at once, and leaves none of its bytes', async (t) => {
  const { server, owner, teammate, workspace, project, path, source, alertId, hook } =
    await startUsedTeam(t);
  const before = await dumpTables(server);
  const bodies = before
    .find(({ name }) => name === 'events')
    .rows.map(({ body }) => Buffer.from(body));
  assertEveryTableUsed(before);
  for (const table of [
    'events',
    'alert_entries',
    'item_entries',
    'alerts',
    'items',
    'comments',
    'item_labels',
    'monitors',
  ]) {
    assert.ok(tablesHolding(before, WORD).includes(table), table);
  }
  for (const marker of [WORD, ...bodies]) assertOnDisk(server, marker);
  const { token: invite } = await owner.post(`${path}/invites`, { role: 'qa' });
  const stranger = await server.signIn('Stranger');
  const phone = await server.socket(teammate);
  await phone.join(workspace.id);
  const pushesBefore = hook.calls.length;
  const { wake } = server.ctx;
  server.ctx.wake = () => {};

  await owner.delete(path);

  await phone.heard('workspace:gone');
  assert.deepEqual(await phone.join(workspace.id), { ok: false });
  assert.equal((await teammate.send('GET', `/alerts/${alertId}`)).status, 404);
  assert.equal((await source.send('POST', '/ingest', { message: 'Too late' })).status, 401);
  assert.equal((await stranger.send('POST', `/invites/${invite}/accept`)).status, 404);
  server.ctx.wake = wake;
  for (const job of ['push', 'push-attempts']) await server.runJob(job);
  assert.equal(hook.calls.length, pushesBefore);

  await server.runJob('purge');
  await assertGone(server, [WORD, workspace.id, project.id, alertId, ...bodies]);
  assert.deepEqual((await teammate.get('/workspaces')).data, []);
});

test('a deleted project goes, and its neighbour stays whole', async (t) => {
  const { server, owner, project, path, source, alertId } = await startUsedTeam(t);
  const neighbour = await owner.post(`${path}/projects`, { name: 'API' });
  const kept = await server.client(neighbour.ingestKey).post('/ingest', { message: 'Disk full' });

  await owner.delete(`/projects/${project.id}`);

  assert.equal((await source.send('POST', '/ingest', { message: 'Too late' })).status, 401);
  assert.deepEqual(
    (await owner.get(`${path}/alerts`)).data.map(({ id }) => id),
    [kept.alertId],
  );
  await server.runJob('purge');
  await assertGone(server, [project.id, alertId, `Cannot reach ${WORD}`]);
  assert.equal((await owner.get(`${path}/alerts?q=disk`)).data.length, 1);
  assert.equal((await owner.get(`/alerts/${kept.alertId}/events`)).data.length, 1);
});

test('a member keeps their channels when a workspace goes', async (t) => {
  const { server, owner, path } = await startTeam(t, { env: LOOPBACK_ALLOWED });
  await addWebhook(t, owner);

  await owner.delete(path);
  await server.runJob('purge');

  assert.equal((await owner.get('/me/channels')).data.length, 1);
});
