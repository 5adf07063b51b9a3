import assert from 'node:assert/strict';
import { test } from 'node:test';
import { recentDays } from '../../../rules/days.js';
import { HOUR, MINUTE } from '../../../rules/time.js';
import { uptimeByDay } from '../../services/insights/uptime.js';
import { monitorHealth } from '../../services/monitors/series.js';
import { startWatching, summaryOf } from './support.js';

const BACKUP = { kind: 'heartbeat', name: 'Nightly backup', intervalMinutes: 10, graceMinutes: 2 };

async function start(t, fields, options) {
  const team = await startWatching(t, options);
  const heartbeat = await team.create({ ...BACKUP, ...fields });
  const state = async () => (await team.alerts()).map(summaryOf);
  return { ...team, heartbeat, state, ping: (ending) => team.ping(heartbeat, ending) };
}

test('a missed interval alerts once after its grace, and the next ping resolves', async (t) => {
  const { server, project, heartbeat, read, ping, pass, state, alerts } = await start(t);
  await pass(15);
  assert.deepEqual([(await read(heartbeat)).state, await state()], ['waiting', []]);

  await ping();
  await pass(11);
  assert.deepEqual(await state(), []);
  await pass(1);
  const [alert] = await alerts();
  assert.equal(alert.title, 'Heartbeat down: Nightly backup');
  assert.equal((await read(heartbeat)).alertId, alert.id);
  assert.deepEqual(await monitorHealth(server.ctx, [project.id]), [
    { projectId: project.id, total: 1, down: 1 },
  ]);

  await pass(20);
  assert.deepEqual(await state(), [['open', 'error', 1]]);
  await ping();
  assert.deepEqual(
    [(await read(heartbeat)).state, await state()],
    ['up', [['resolved', 'error', 1]]],
  );
});

test('a cron schedule follows its own zone across a change of the clocks', async (t) => {
  const { clock, heartbeat, read, ping } = await start(t, {
    intervalMinutes: null,
    cron: ' 0  6 * * * ',
    timeZone: 'Europe/Berlin',
  });
  // The second is from a job whose clock is 3 seconds ahead.
  for (const [pingedAt, dueAt] of [
    ['2027-03-26T05:00:20Z', '2027-03-27T05:02:00.000Z'],
    ['2027-03-27T04:59:57Z', '2027-03-28T04:02:00.000Z'],
  ]) {
    clock.set(pingedAt);
    await ping();
    assert.equal((await read(heartbeat)).dueAt, dueAt);
  }
});

test('a reported failure alerts at once, and a second outage reopens with no rise', async (t) => {
  const { ping, state, alerts } = await start(t);
  await ping('/137');
  assert.equal((await alerts())[0].message, 'The job exited with code 137');
  await ping('/0');
  await ping('/fail');
  assert.deepEqual(await state(), [['open', 'error', 2]]);
  assert.equal((await ping('/finished')).status, 404);
});

test('a run is timed, and one that hangs alerts however often it starts again', async (t) => {
  const { owner, heartbeat, ping, pass, alerts } = await start(t, { maxRunMinutes: 5 });
  await ping('/start');
  await pass(4);
  await ping();
  const [result] = (await owner.get(`/monitors/${heartbeat.id}/results`)).data;
  assert.deepEqual([result.ok, result.durationMs], [true, 4 * MINUTE]);

  await ping('/start');
  await pass(3);
  await ping('/start');
  await pass(2);
  assert.equal((await alerts())[0].message, 'The job started, but did not finish in time');
});

test('a job that goes on missing reopens an alert that was resolved by hand', async (t) => {
  const { owner, ping, pass, state, alerts } = await start(t);
  await ping('/fail');
  await owner.post(`/alerts/${(await alerts())[0].id}/resolve`);
  await pass(12);
  assert.deepEqual(await state(), [['open', 'error', 1]]);
});

test('the URL is shown once, stored hashed, takes any body and dies when rotated', async (t) => {
  const { server, owner, heartbeat, read, ping } = await start(t);
  const { pathname } = new URL(heartbeat.pingUrl);
  const stored = await server.ctx.db.selectFrom('monitors').selectAll().execute();
  assert.ok(!JSON.stringify([stored, await read(heartbeat)]).includes(pathname.split('/').at(-1)));
  const form = { 'content-type': 'application/x-www-form-urlencoded' };
  assert.equal((await server.client().send('POST', `${pathname}/`, 'done', form)).status, 200);

  const { pingUrl } = await owner.post(`/monitors/${heartbeat.id}/rotate`);
  assert.equal((await ping()).status, 401);
  await server.client().post(new URL(pingUrl).pathname);
});

for (const [cause, restarts] of [
  ['a stopped server', true],
  ['a sleeping machine', false],
]) {
  test(`${cause} raises no false alarm, and a job that really died is still noticed`, async (t) => {
    const { server, clock, ping, pass, state } = await start(t);
    await ping();
    clock.advance(3 * HOUR);
    if (restarts) await server.restart();
    await server.runJob('monitors');

    await pass(11);
    assert.deepEqual(await state(), []);
    await pass(1);
    assert.deepEqual(await state(), [['open', 'error', 1]]);
  });
}

test('a quick restart excuses a run that was due just then, and no other', async (t) => {
  const { server, heartbeat, read, ping, pass } = await start(t);
  const restartAndRead = async () => {
    await server.restart();
    await server.runJob('monitors');
    return (await read(heartbeat)).dueAt;
  };
  await ping();
  await pass(3);
  assert.equal(await restartAndRead(), '2027-03-10T10:12:00.000Z');
  await pass(7);
  assert.equal(await restartAndRead(), '2027-03-10T10:22:00.000Z');
});

test('archiving pauses a heartbeat, and restoring gives it a whole interval', async (t) => {
  const { server, owner, project, ping, pass, state } = await start(t);
  await ping();
  await owner.post(`/projects/${project.id}/archive`);
  await pass(20);
  assert.equal((await ping()).status, 403);

  await owner.post(`/projects/${project.id}/restore`);
  await server.runJob('monitors');
  await pass(11);
  assert.deepEqual(await state(), []);
  await pass(1);
  assert.deepEqual(await state(), [['open', 'error', 1]]);
});

test('pausing resolves the outage and ignores pings, until it is resumed', async (t) => {
  const { heartbeat, edit, ping, pass, state } = await start(t);
  await ping('/fail');
  await edit(heartbeat, { paused: true });
  await ping('/fail');
  await pass(15);
  assert.deepEqual(await state(), [['resolved', 'error', 1]]);

  await edit(heartbeat, { paused: false });
  await pass(12);
  assert.equal((await state())[0][0], 'open');
});

test('uptime is the share of watched time, by day, and our downtime counts for nothing', async (t) => {
  const team = await start(t, {}, { now: '2027-03-10T23:50:00Z' });
  const { server, clock, owner, project, monitorsPath, ping, pass } = team;
  await ping();
  await pass(10);
  await ping();
  await pass(3);
  await ping('/fail');
  await pass(1);
  clock.advance(HOUR);
  await server.runJob('monitors');

  const days = recentDays(clock.now(), 'UTC', 3);
  assert.deepEqual(await uptimeByDay(server.ctx, [project.id], days), {
    points: [null, 100, 75],
    overall: 92.857,
  });
  const [{ uptime }] = (await owner.get(monitorsPath)).data;
  assert.deepEqual([uptime.overall, uptime.points.slice(-4)], [92.857, [null, 100, 75, null]]);
});

test('a GET is no ping, and is told to be a POST', async (t) => {
  const { server, create, read } = await startWatching(t);
  const heartbeat = await create({ kind: 'heartbeat', name: 'Backup', intervalMinutes: 5 });
  const { status, body } = await server.client().send('GET', new URL(heartbeat.pingUrl).pathname);
  assert.equal(status, 405);
  assert.match(body.error.message, /-X POST/);
  assert.equal((await read(heartbeat)).state, 'waiting');
});
