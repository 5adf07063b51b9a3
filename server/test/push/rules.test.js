import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, MINUTE, SECOND } from '../../../rules/time.js';
import { addWebhook, event, startPagedTeam, titlesOf } from './support.js';

test('by default errors push and warnings do not, and the log says why', async (t) => {
  const { ingest, hook, logOf, workspace, server } = await startPagedTeam(t);
  const warning = await ingest(event('Slow query', 'warning'));
  const error = await ingest(event('Payment failed', 'error', { stack: 'at charge (app.js:1)' }));
  await ingest(event('Payment failed'));

  assert.deepEqual(hook.taken, [
    {
      id: hook.taken[0].id,
      kind: 'alert',
      title: '[Error] Payment failed',
      body: 'Web · production\ncharge\nNew alert',
      severity: 'error',
      count: 1,
      alertIds: [error],
      workspaceId: workspace.id,
      url: `${server.url}/app/alerts/${error}`,
    },
  ]);
  assert.equal((await logOf(warning)).reason, 'below_minimum');
  const { state, deliveries } = await logOf(error);
  assert.deepEqual([state, deliveries[0].kind, deliveries[0].state], ['sent', 'webhook', 'sent']);
});

test('each member has a minimum and opt-outs of their own', async (t) => {
  const { ingest, hook, owner, addMember, path, project, logOf } = await startPagedTeam(t);
  const [keen, absent] = [await addMember(), await addMember()];
  const [keenHook, absentHook] = [await addWebhook(t, keen), await addWebhook(t, absent)];
  await keen.post('/me/notifications', { minSeverity: 'INFO' });
  await owner.post(`${path}/opt-outs`, { skippedEnvironments: ['Staging'] });
  await absent.post(`${path}/opt-outs`, { skippedProjectIds: [project.id] });

  await ingest(event('Cache warmed', 'info'));
  const staged = await ingest(event('Staging down', 'critical', { environment: 'staging' }));
  await ingest(event('Disk full'));

  assert.deepEqual(titlesOf(hook), ['[Error] Disk full']);
  assert.equal(keenHook.taken.length, 3);
  assert.deepEqual(absentHook.taken, []);
  assert.equal((await logOf(staged)).reason, 'opted_out');
});

test('an acknowledged warning that turns critical pushes once, and info does not lower it', async (t) => {
  const { ingest, hook, owner, path } = await startPagedTeam(t);
  const id = await ingest(event('Queue is long', 'warning'));
  await ingest(event('Another warning', 'warning'));
  await owner.post(`/alerts/${id}/acknowledge`);
  await ingest(event('Queue is long', 'critical'));
  await ingest(event('Queue is long', 'info'));

  const [first] = (await owner.get(`${path}/alerts`)).data;
  assert.deepEqual([first.id, first.severity, first.status], [id, 'critical', 'acknowledged']);
  assert.deepEqual(titlesOf(hook), ['[Critical] Queue is long']);
});

test('a mute holds across a restart, and ends with one push if events came', async (t) => {
  const { ingest, hook, owner, pass, server } = await startPagedTeam(t);
  const id = await ingest(event('Noisy'));
  const silent = await ingest(event('Silent'));
  for (const muted of [id, silent]) await owner.post(`/alerts/${muted}/mute`, { hours: 1 });
  await pass(15 * MINUTE);
  for (let n = 0; n < 30; n += 1) await ingest(event('Noisy', 'critical'));
  await pass(15 * MINUTE);
  await server.restart();
  await pass(30 * MINUTE - 1);
  await server.runJob('mute-expiry');
  await pass(1);
  assert.equal(hook.taken.length, 2);

  await server.runJob('mute-expiry');
  await pass(0);
  const alert = await owner.get(`/alerts/${id}`);
  assert.deepEqual([alert.status, alert.eventCount], ['open', 31]);
  assert.deepEqual(titlesOf(hook).slice(2), ['[Critical] Noisy']);
});

test('a regression inside the 10 minutes waits for their end, across a restart', async (t) => {
  const { ingest, hook, owner, jumpTo, server, logOf } = await startPagedTeam(t);
  const id = await ingest(event('Flaky'));
  await jumpTo('2027-03-10T10:02:00Z');
  await server.restart();
  await jumpTo('2027-03-10T10:03:00Z');
  await owner.post(`/alerts/${id}/resolve`);
  await ingest(event('Flaky'));
  await jumpTo('2027-03-10T10:09:59Z');

  assert.equal(hook.taken.length, 1);
  const { state, reason, dueAt } = await logOf(id);
  assert.deepEqual([state, reason, dueAt], ['waiting', 'window', '2027-03-10T10:10:00.000Z']);
  await jumpTo('2027-03-10T10:10:00Z');
  await jumpTo('2027-03-10T10:15:00Z');
  assert.deepEqual(titlesOf(hook), ['[Error] Flaky', '[Critical] Flaky']);
});

for (const [action, body] of [['acknowledge'], ['mute', { hours: 1 }], ['resolve']]) {
  test(`a waiting push is dropped by ${action} after its cause`, async (t) => {
    const { ingest, hook, owner, pass, logOf } = await startPagedTeam(t);
    const id = await ingest(event('Flaky'));
    await ingest(event('Flaky', 'critical'));
    await owner.post(`/alerts/${id}/${action}`, body);
    assert.equal((await logOf(id)).state, 'skipped');
    await pass(10 * MINUTE);
    assert.equal(hook.taken.length, 1);
  });
}

test('200 errors and then a critical one are all announced in 7 pushes', async (t) => {
  const { ingest, ingestOnly, hook, pass } = await startPagedTeam(t);
  for (let wave = 0; wave < 10; wave += 1) {
    const errors = Array.from({ length: 20 }, (_, n) =>
      event(`Error ${wave} ${n} ${'😀'.repeat(99)}`),
    );
    await Promise.all(errors.map(ingestOnly));
    await pass(3 * SECOND);
  }
  assert.equal(hook.taken.length, 5);
  await ingest(event('Database down', 'critical'));
  assert.equal(hook.taken.at(-1).title, '[Critical] Database down');
  for (let step = 0; step < 9; step += 1) await pass(10 * SECOND);

  assert.deepEqual(
    hook.taken.map(({ count }) => count),
    [1, 1, 1, 1, 1, 1, 195],
  );
  assert.equal(hook.taken[6].kind, 'summary');
  assert.match(hook.taken[6].body, /and 190 more$/);
  const bytes = Buffer.byteLength(hook.calls[6].raw);
  assert.ok(bytes > 3900 && bytes <= 4000, `${bytes} bytes`);
});

test('a storm makes one summary although time passes while it is planned', async (t) => {
  const { ingest, ingestOnly, server, hook, clock, settle, logOf } = await startPagedTeam(t);
  const { now } = clock;
  clock.now = () => {
    clock.advance(1);
    return now();
  };
  const { wake } = server.ctx;
  server.ctx.wake = () => {};
  const first = await Promise.all(Array.from({ length: 7 }, (_, n) => ingestOnly(event(`E${n}`))));
  server.ctx.wake = wake;
  await settle();
  const last = await ingest(event('Last'));

  const entries = await Promise.all([...first, last].map((id) => logOf(id)));
  const dueTimes = entries.map(({ dueAt }) => dueAt).filter(Boolean);
  assert.deepEqual([hook.taken.length, dueTimes.length, new Set(dueTimes).size], [5, 3, 1]);
});

test('a storm tells each of several members exactly what they asked for', async (t) => {
  const { ingestOnly, hook, pass, addMember, path } = await startPagedTeam(t);
  const [second, picky] = [await addMember(), await addMember()];
  const hooks = [hook, await addWebhook(t, second), await addWebhook(t, picky)];
  await picky.post(`${path}/opt-outs`, { skippedEnvironments: ['staging'] });
  for (const environment of ['production', 'staging']) {
    const errors = Array.from({ length: 80 }, (_, n) => event(`E${n}`, 'error', { environment }));
    await Promise.all(errors.map(ingestOnly));
  }
  await pass(0);
  await pass(MINUTE);
  await pass(MINUTE);
  assert.deepEqual(
    hooks.map(({ taken }) => taken.map(({ count }) => count)),
    [155, 155, 75].map((rest) => [1, 1, 1, 1, 1, rest]),
  );
});

test('a storm that goes on gets one summary a minute, and single pushes return after it', async (t) => {
  const { ingest, hook, pass } = await startPagedTeam(t);
  for (let n = 0; n < 30; n += 1) {
    await ingest(event(`Error ${n}`));
    await pass(6 * SECOND);
  }
  await pass(MINUTE);
  await ingest(event('Much later'));
  assert.deepEqual(
    hook.taken.map(({ count }) => count),
    [1, 1, 1, 1, 1, 5, 10, 10, 1],
  );
});

test('a critical alert that nobody acts on is repeated three times', async (t) => {
  const { ingest, hook, pass, addMember } = await startPagedTeam(t);
  const sleeper = await addMember();
  const sleeperHook = await addWebhook(t, sleeper);
  await sleeper.post('/me/notifications', { reminders: false });
  await ingest(event('Database down', 'critical'));
  await ingest(event('Only an error'));

  await pass(10 * MINUTE - 1);
  assert.equal(hook.taken.length, 2);
  await pass(1);
  for (let step = 0; step < 5; step += 1) await pass(10 * MINUTE);
  assert.deepEqual(
    hook.taken.map(({ kind }) => kind),
    ['alert', 'alert', 'reminder', 'reminder', 'reminder'],
  );
  assert.match(hook.taken[4].body, /Reminder 3 of 3/);
  assert.equal(sleeperHook.taken.length, 2);
});

test('reminders stop at an acknowledgement, and do not follow a mute', async (t) => {
  const { ingest, hook, pass, owner, server } = await startPagedTeam(t);
  const seen = await ingest(event('Seen', 'critical'));
  const muted = await ingest(event('Muted', 'critical'));
  await pass(MINUTE);
  await owner.post(`/alerts/${seen}/acknowledge`);
  await owner.post(`/alerts/${muted}/mute`, { hours: 1 });
  await pass(MINUTE);
  await ingest(event('Muted', 'critical'));
  await pass(HOUR);
  await server.runJob('mute-expiry');
  await pass(0);
  await pass(10 * MINUTE);
  assert.deepEqual(titlesOf(hook), ['[Critical] Seen', '[Critical] Muted', '[Critical] Muted']);
});

test('an acknowledgement from before the alert became critical stops no reminder', async (t) => {
  const { ingest, hook, pass, owner } = await startPagedTeam(t);
  const id = await ingest(event('Queue is long', 'warning'));
  await owner.post(`/alerts/${id}/acknowledge`);
  await pass(MINUTE);
  await ingest(event('Queue is long', 'critical'));
  await pass(10 * MINUTE);
  assert.equal(hook.taken.at(-1).kind, 'reminder');

  await owner.post(`/alerts/${id}/acknowledge`);
  await pass(10 * MINUTE);
  assert.equal(hook.taken.length, 2);
});
