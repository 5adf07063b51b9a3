import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, MINUTE, SECOND } from '../../../rules/time.js';
import { addWebhook, event, LOOPBACK_ALLOWED } from '../push/support.js';
import { startSite, startWatching } from './support.js';

const HOURLY = { kind: 'heartbeat', name: 'Sync', intervalMinutes: 60, graceMinutes: 5 };

async function start(t, fields) {
  const team = await startWatching(t, { env: LOOPBACK_ALLOWED });
  const heartbeat = await team.create({ ...HOURLY, ...fields });
  await team.ping(heartbeat);
  const settle = async () => {
    for (const job of ['push', 'push-attempts']) await team.server.runJob(job);
  };
  return { ...team, heartbeat, settle, current: () => team.read(heartbeat) };
}

test('a day field that starts with a star must match as well as the other', async (t) => {
  const { heartbeat, current, edit } = await start(t);
  for (const [cron, day] of [
    ['0 0 1-7 * */7', '04-04'],
    ['0 0 */2 * 1', '03-15'],
    ['0 0 1-7 * 0', '03-14'],
    ['@monthly', '04-01'],
  ]) {
    await edit(heartbeat, { cron });
    assert.equal((await current()).dueAt, `2027-${day}T00:05:00.000Z`);
  }
});

test('a change of grace moves the deadline, and forgives no run', async (t) => {
  const { heartbeat, current, edit, pass } = await start(t);
  await pass(58);
  await edit(heartbeat, { graceMinutes: 2 });
  await pass(3);
  assert.equal((await current()).state, 'up');
  await pass(1);
  assert.equal((await current()).state, 'down');
});

test('a restart excuses a run only if its ping could have come meanwhile', async (t) => {
  const { server, clock, current } = await start(t, { intervalMinutes: 1440, graceMinutes: 120 });
  async function restartAt(time) {
    // In one step, which would itself count as time away if a round came between.
    clock.set(time);
    await server.ctx.db.updateTable('monitor_rounds').set({ at: clock.now() }).execute();
    clock.advance(5 * SECOND);
    await server.restart();
    await server.runJob('monitors');
    const { dueAt, excusedAt } = await current();
    return [dueAt, excusedAt];
  }
  assert.deepEqual(await restartAt('2027-03-11T08:05:00Z'), ['2027-03-11T12:00:00.000Z', null]);
  assert.deepEqual(await restartAt('2027-03-11T10:00:00Z'), [
    '2027-03-12T12:00:05.000Z',
    '2027-03-11T10:00:05.000Z',
  ]);
});

test('a clock that is set back delays no check, heartbeat or push', async (t) => {
  const { server, clock, owner, ingest, create, current, pass, settle } = await start(t);
  const [site, hook] = [await startSite(t), await addWebhook(t, owner)];
  await pass(55);
  await create({ kind: 'http', name: 'Shop', url: site.url });
  await server.runJob('http-checks');
  await ingest(event('Waits for its window'));
  const answered = await ingest(event('Was answered', 'warning'));
  await owner.post(`/alerts/${answered}/resolve`);
  await settle();
  await ingest(event('Waits for its window', 'critical'));
  await settle();

  clock.advance(-HOUR);
  await server.runJob('monitors');
  await ingest(event('Was answered', 'warning'));
  await pass(9);
  await settle();
  assert.deepEqual([site.requests.length, (await current()).state], [10, 'up']);
  assert.equal(hook.taken.length, 2);
  clock.advance(MINUTE);
  await server.runJob('monitors');
  await settle();
  assert.equal((await current()).state, 'down');
  assert.deepEqual(
    hook.taken
      .slice(2)
      .map(({ severity }) => severity)
      .sort(),
    ['critical', 'error'],
  );
});

test('raising the severity of a monitor that is down raises its alert, and pushes', async (t) => {
  const { owner, heartbeat, edit, ping, alerts, settle } = await start(t, { severity: 'warning' });
  const hook = await addWebhook(t, owner);
  await ping(heartbeat, '/fail');
  await settle();
  await edit(heartbeat, { severity: 'critical' });
  await settle();
  assert.equal((await alerts())[0].severity, 'critical');
  assert.deepEqual(
    hook.taken.map(({ severity }) => severity),
    ['critical'],
  );
});
