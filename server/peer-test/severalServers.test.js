import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { HOUR, MINUTE } from '../../rules/time.js';
import { answering, startSite, startWatching } from '../test/monitors/support.js';
import { LOOPBACK_ALLOWED, startPagedTeam } from '../test/push/support.js';
import { assertNothingLost, sendUntilRefused, UNLIMITED } from '../test/support/load.js';
import { createFirstTeam, scratchSettings, serveProcess } from '../test/support/process.js';
import { startServer, startTeam } from '../test/support/server.js';
import { eventually } from '../test/support/waiting.js';

/** Two real processes on one PostgreSQL database, with one team. */
async function startPair(t) {
  const env = {
    ...(await scratchSettings(t)),
    ...LOOPBACK_ALLOWED,
    ...UNLIMITED,
  };
  const pair = await Promise.all([serveProcess(t, env), serveProcess(t, env)]);
  return { env, pair, team: await createFirstTeam(pair[0]) };
}

test('an event into one server shows on a phone connected to the other, however large', async (t) => {
  const {
    pair: [first, second],
    team,
  } = await startPair(t);
  const phone = await second.socket(team);
  await phone.join(team.workspace.id);

  await first.client(team.ingestKey).post('/ingest', { message: 'Disk full' });
  await first.client(team.ingestKey).post('/ingest', { title: 'Long', message: 'é'.repeat(8000) });

  await phone.heard('alert:new', ({ title }) => title === 'Disk full');
  await phone.heard('alert:new', ({ title }) => title === 'Long');
});

test('events that race through both make one alert, one push and one step of regression', async (t) => {
  const { pair, team } = await startPair(t);
  const pushes = [];
  const receiver = createServer(async (request, response) => {
    pushes.push(JSON.parse(await text(request)));
    response.end();
  }).listen(0, '127.0.0.1');
  t.after(() => receiver.close());
  await once(receiver, 'listening');
  const member = pair[0].client(team.token);
  await member.post('/me/notifications', { minSeverity: 'warning' });
  await member.post('/me/channels', {
    kind: 'webhook',
    url: `http://127.0.0.1:${receiver.address().port}/`,
  });
  const send = (index, message) =>
    pair[index % 2].client(team.ingestKey).post('/ingest', { message, severity: 'warning' });
  const race = () =>
    Promise.all(Array.from({ length: 40 }, (_, index) => send(index, 'Slow query')));

  const [{ alertId }] = await race();
  await eventually(() => assert.equal(pushes.length, 1));
  await member.post(`/alerts/${alertId}/resolve`);
  await race();
  const last = await send(1, 'Another problem');
  await eventually(() => assert.ok(pushes.some(({ alertIds }) => alertIds.includes(last.alertId))));

  const alert = await member.get(`/alerts/${alertId}`);
  assert.deepEqual([alert.eventCount, alert.severity], [80, 'error']);
  assert.equal(pushes.filter(({ alertIds }) => alertIds.includes(alertId)).length, 1);
});

test('a retry that both servers find due at once is made by one', async (t) => {
  const { server, hook, ingest } = await startPagedTeam(t);
  const other = await startServer(t, { env: server.env });
  const onBoth = (act) => Promise.all([server, other].map(act));
  await other.runJob('push');
  hook.status = 500;
  await ingest({ message: 'Disk full' });

  for (let calls = 2; calls <= 5; calls += 1) {
    await onBoth(({ clock }) => clock.advance(10 * MINUTE));
    await onBoth((one) => one.runJob('push'));
    await onBoth((one) => one.runJob('push-attempts'));
    assert.equal(hook.calls.length, calls);
  }
  await other.stop();
});

test('a rotation, a removal and a sign-out on one server hold on the other', async (t) => {
  const { server, owner, workspace, project, path, ingestKey, addMember } = await startTeam(t, {
    now: null,
  });
  const member = await addMember();
  const other = await serveProcess(t, server.env);
  const [ownersPhone, membersPhone] = [await other.socket(owner), await other.socket(member)];
  for (const phone of [ownersPhone, membersPhone]) await phone.join(workspace.id);
  await other.client(ingestKey).post('/ingest', { message: 'Before' });

  const rotated = await owner.post(`/projects/${project.id}/rotate-key`);
  assert.equal(
    (await other.client(ingestKey).send('POST', '/ingest', { message: 'Old key' })).status,
    401,
  );

  await owner.delete(`${path}/members/${member.id}`);
  await membersPhone.heard('workspace:gone');
  await other.client(rotated.ingestKey).post('/ingest', { message: 'After' });
  await ownersPhone.heard('alert:new', ({ title }) => title === 'After');
  await membersPhone.join(workspace.id);
  assert.ok(!membersPhone.received.some(({ data }) => data.title === 'After'));

  await owner.post('/auth/sign-out');
  await eventually(() => assert.ok(ownersPhone.socket.disconnected));
});

test('a job that one server is running is skipped by the other', async (t) => {
  const site = await startSite(t);
  const { server, clock, create } = await startWatching(t, { env: LOOPBACK_ALLOWED });
  const other = await startServer(t, { env: server.env });
  await create({ kind: 'http', name: 'Shop', url: site.url });
  await server.runJob('http-checks');
  const unanswered = [];
  site.answer = (_request, response) => unanswered.push(response);
  for (const one of [clock, other.clock]) one.advance(HOUR);

  const running = server.runJob('http-checks');
  await eventually(() => assert.equal(unanswered.length, 1));
  await other.runJob('http-checks');
  unanswered[0].end();
  await running;
  await other.runJob('http-checks');
  assert.equal(site.requests.length, 2);

  site.answer = answering(200);
  other.clock.advance(HOUR);
  await other.runJob('http-checks');
  assert.equal(site.requests.length, 3);
  await other.stop();
});

test('killing either server loses nothing that it acknowledged', async (t) => {
  const { env, pair, team } = await startPair(t);
  const acknowledged = [];
  const load = new AbortController();
  const sending = pair.map((server) =>
    sendUntilRefused(server.client(team.ingestKey), acknowledged, load.signal),
  );

  await eventually(() => assert.ok(acknowledged.length > 200));
  await pair[0].kill();
  await sending[0];
  const whenKilled = acknowledged.length;
  await eventually(() => assert.ok(acknowledged.length > whenKilled + 200));
  load.abort();
  await sending[1];

  await assertNothingLost(env, pair[1].client(team.token), team.path, acknowledged);
});
