import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE, SECOND } from '../../../rules/time.js';
import { eventually } from '../support/waiting.js';
import { addWebhook, event, startPagedTeam, titlesOf } from './support.js';

test('a channel that fails for a minute, over a restart, gets one push afterwards', async (t) => {
  const { ingest, hook, pass, server, addMember, owner, logOf } = await startPagedTeam(t);
  const other = await addWebhook(t, await addMember());
  hook.status = 500;
  const id = await ingest(event('Disk full'));
  assert.equal(other.taken.length, 1);
  await pass(2 * SECOND);
  assert.equal(hook.calls.length, 2);
  const { state, deliveries } = await logOf(id);
  assert.deepEqual(
    [state, deliveries[0].error],
    ['waiting', 'The address answered with status 500'],
  );
  assert.equal((await owner.get('/me/channels')).data[0].status, 'failing');

  await pass(28 * SECOND);
  await server.restart();
  await pass(30 * SECOND);
  hook.status = 200;
  await pass(15 * SECOND);
  await pass(MINUTE);
  assert.deepEqual([hook.taken.length, other.taken.length], [1, 1]);
  assert.equal(new Set(hook.calls.map(({ headers }) => headers['webhook-id'])).size, 1);
  assert.equal((await owner.get('/me/channels')).data[0].status, 'ready');

  // The 10 minutes count from when each member's push was taken: 10:00:00 and 10:01:15.
  await ingest(event('Disk full', 'critical'));
  await pass(8 * MINUTE);
  assert.deepEqual([hook.taken.length, other.taken.length], [1, 2]);
  await pass(MINUTE);
  assert.equal(hook.taken.length, 2);
});

test('each of a member’s channels has its own outcome and its own retries', async (t) => {
  const { ingest, hook, owner, pass, logOf } = await startPagedTeam(t);
  const broken = await addWebhook(t, owner);
  broken.status = 502;
  const { state, deliveries } = await logOf(await ingest(event('Disk full')));
  assert.deepEqual(
    [state, ...deliveries.map((one) => one.state).sort()],
    ['sent', 'sent', 'waiting'],
  );
  broken.status = 200;
  await pass(2 * SECOND);
  assert.deepEqual([hook.taken.length, broken.taken.length], [1, 1]);
});

test('a restart tries at once what had a long pause ahead', async (t) => {
  const { ingest, hook, pass, server } = await startPagedTeam(t);
  hook.status = 500;
  await ingest(event('Disk full'));
  await pass(HOUR);
  hook.status = 200;
  await pass(MINUTE);
  assert.equal(hook.taken.length, 0);
  await server.restart();
  await pass(0);
  assert.equal(hook.taken.length, 1);
});

test('a channel that never answers delays nobody, and does not hold up a shutdown', async (t) => {
  const { ingestOnly, hook, addMember, owner, server, pass } = await startPagedTeam(t);
  const receivers = [await addWebhook(t, owner), await addWebhook(t, await addMember())];
  hook.status = null;
  for (const message of ['First', 'Second']) await ingestOnly(event(message));
  await eventually(() => {
    assert.deepEqual([hook.calls.length, ...receivers.map(({ taken }) => taken.length)], [2, 2, 2]);
  });
  assert.equal(
    (await owner.get('/me/channels')).data.some(({ lastError }) => lastError),
    false,
  );

  hook.status = 200;
  await server.restart();
  await pass(0);
  assert.deepEqual(
    [hook, ...receivers].map(({ taken }) => taken.length),
    [2, 2, 2],
  );
});

test('a retry is worded anew, and is dropped once the alert is dealt with', async (t) => {
  const { ingest, hook, pass, owner, logOf } = await startPagedTeam(t);
  hook.status = 503;
  const resolved = await ingest(event('Fixed meanwhile'));
  await ingest(event('Grows'));
  await ingest(event('Grows', 'critical'));
  await owner.post(`/alerts/${resolved}/resolve`);
  hook.status = 200;
  await pass(MINUTE);
  await pass(MINUTE);
  assert.deepEqual(titlesOf(hook), ['[Critical] Grows']);
  assert.equal((await logOf(resolved)).reason, 'resolved');
});

test('a channel that comes back after many pushes gets one catch-up', async (t) => {
  const { ingest, hook, pass } = await startPagedTeam(t);
  hook.status = 503;
  for (let n = 0; n < 8; n += 1) {
    await ingest(event(`Error ${n}`));
    await pass(MINUTE);
  }
  hook.status = 200;
  await pass(5 * MINUTE);
  await pass(5 * MINUTE);
  assert.deepEqual(titlesOf(hook), ['[Error] 8 alerts that you missed']);
});

test('after a day of failures the log says failed, and after 30 days it is cleared', async (t) => {
  const { ingest, hook, pass, logOf, server } = await startPagedTeam(t);
  hook.status = 404;
  const id = await ingest(event('Disk full'));
  await pass(DAY);
  await pass(HOUR);
  await server.runJob('push-pruning');
  assert.deepEqual([(await logOf(id)).state, hook.calls.length], ['failed', 2]);

  await pass(29 * DAY);
  await server.runJob('push-pruning');
  for (const table of ['push_pages', 'pushes', 'push_deliveries']) {
    assert.deepEqual(await server.ctx.db.selectFrom(table).selectAll().execute(), [], table);
  }
});

test('waiting pushes end when the member is removed, the project archived or the workspace deleted', async (t) => {
  const endings = [
    ({ owner, path }, member) => owner.delete(`${path}/members/${member.id}`),
    ({ owner, project }) => owner.post(`/projects/${project.id}/archive`),
    ({ owner, path }) => owner.delete(path),
  ];
  const { server, pass } = await startPagedTeam(t);
  for (const end of endings) {
    const team = await server.createTeam();
    const member = await team.addMember();
    const hook = await addWebhook(t, member);
    await team.ingest(event('Due a reminder', 'critical'));
    await pass(0);
    hook.status = 500;
    await team.ingest(event('Being retried'));
    await pass(0);
    await end(team, member);
    hook.status = 200;
    await pass(10 * MINUTE);
    assert.deepEqual(titlesOf(hook), ['[Critical] Due a reminder']);
  }
});

test('a mention and an assignment reach the member, never their author', async (t) => {
  const { owner, addMember, project, hook, settle, server } = await startPagedTeam(t);
  const member = await addMember();
  const memberHook = await addWebhook(t, member);
  const item = await owner.post(`/projects/${project.id}/items`, {
    type: 'bug',
    title: 'Checkout hangs',
    assigneeId: member.id,
  });
  await settle();
  await owner.post(`/items/${item.id}/comments`, {
    body: '@Dev Member and @Olive Owner, please look',
    mentions: [member.id, owner.id],
  });
  await settle();
  const url = `${server.url}/app/items/${item.id}`;
  assert.deepEqual(
    memberHook.taken.map((push) => [push.kind, push.title, push.body, push.url]),
    [
      ['mention', 'Checkout hangs', 'Olive Owner assigned this to you in Web', url],
      ['mention', 'Checkout hangs', 'Olive Owner mentioned you in Web', url],
    ],
  );
  assert.deepEqual(hook.taken, []);
});
