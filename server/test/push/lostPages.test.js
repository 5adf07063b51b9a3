import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE, SECOND } from '../../../rules/time.js';
import { startRotaTeam } from '../onCall/support.js';
import { codeIn, startMailbox } from './mailbox.js';
import {
  addTopic,
  addWebhook,
  event,
  startPagedTeam,
  startPushTeam,
  startReceiver,
  titlesOf,
} from './support.js';

const kindsOf = ({ taken }) => taken.map(({ kind }) => kind);
const press = ({ actions: [{ url }] }) => fetch(url, { method: 'POST' });

const WORSENINGS = {
  'risen to critical': ({ ingest }) => ingest(event('Disk full', 'critical')),
  async 'come back'({ owner, ingest }, id) {
    await owner.post(`/alerts/${id}/resolve`);
    await ingest(event('Disk full'));
  },
  async spiked({ server, ingestOnly, pass }) {
    await pass(11 * MINUTE);
    await Promise.all(Array.from({ length: 60 }, () => ingestOnly(event('Disk full'))));
    await pass(10 * SECOND);
    await server.runJob('spikes');
  },
};

for (const [what, worsen] of Object.entries(WORSENINGS)) {
  test(`an old push’s button does not answer an alert that has ${what}`, async (t) => {
    const team = await startPushTeam(t);
    const { owner, ingest, pass } = team;
    const topic = await addTopic(t, owner);
    const id = await ingest(event('Disk full'));
    const { escalatedAt } = await owner.get(`/alerts/${id}`);
    await pass(MINUTE);
    await worsen(team, id);

    const refusal = await press(topic.taken[0]);
    assert.equal(refusal.status, 409);
    assert.match((await refusal.json()).error.message, new RegExp(what));
    const byDevice = { seenEscalatedAt: escalatedAt };
    assert.equal((await owner.send('POST', `/alerts/${id}/acknowledge`, byDevice)).status, 409);
    await pass(9 * MINUTE);
    assert.equal((await press(topic.taken[1])).status, 204);
    assert.equal((await owner.get(`/alerts/${id}`)).status, 'acknowledged');
  });
}

test('a first channel gets the unanswered critical and its reminders, and nothing else', async (t) => {
  const { owner, ingest, pass } = await startPushTeam(t);
  const id = await ingest(event('Database down', 'critical'));
  await ingest(event('Disk full'));
  await owner.post(`/alerts/${await ingest(event('Answered', 'critical'))}/acknowledge`);
  await pass(MINUTE);
  const hook = await addWebhook(t, owner);
  for (let n = 0; n < 6; n += 1) await pass(n && 10 * MINUTE);
  assert.deepEqual(kindsOf(hook), ['alert', 'reminder', 'reminder', 'reminder']);
  assert.deepEqual(new Set(hook.taken.flatMap(({ alertIds }) => alertIds)), new Set([id]));
});

for (const [what, status] of [
  ['never worked', 500],
  ['took the push', 200],
]) {
  test(`a channel in place of one that ${what} gets the critical and reminders`, async (t) => {
    const { owner, hook, ingest, pass } = await startPagedTeam(t);
    hook.status = status;
    await ingest(event('Database down', 'critical'));
    await owner.delete(`/me/channels/${hook.channel.id}`);
    await pass(15 * MINUTE);
    const next = await addWebhook(t, owner);
    await pass(0);
    assert.deepEqual(kindsOf(next), ['alert']);
    await pass(10 * MINUTE);
    assert.deepEqual(kindsOf(next), ['alert', 'reminder']);
  });
}

test('an e-mail address gets it once confirmed, and the other channels no second push', async (t) => {
  const { env, mails } = await startMailbox(t);
  const { owner, hook, ingest, pass } = await startPagedTeam(t, { env });
  await ingest(event('Database down', 'critical'));
  const { id } = await owner.post('/me/channels', { kind: 'email', address: 'o@example.com' });
  await pass(0);
  assert.equal(mails.length, 1);
  await owner.post(`/me/channels/${id}/confirm`, { code: codeIn(mails[0]) });
  await pass(0);
  assert.deepEqual([mails.length, hook.taken.length], [2, 1]);
});

test('under a rota a new channel gets only its member’s critical, also after a handover', async (t) => {
  const { owner, ana, cy, ingest, pass, jumpTo } = await startRotaTeam(t);
  for (const one of [owner, ana, cy]) await one.delete(`/me/channels/${one.hook.channel.id}`);
  await ingest(event('Database down', 'critical'));
  const [owners, anas] = [await addWebhook(t, owner), await addWebhook(t, ana)];
  await pass(0);
  assert.deepEqual([titlesOf(owners), titlesOf(anas)], [[], ['[Critical] Database down']]);

  await jumpTo('2027-03-22T08:58:00Z');
  await ingest(event('Queue stuck', 'critical'));
  await jumpTo('2027-03-22T09:00:00Z');
  const cys = await addWebhook(t, cy);
  await pass(0);
  assert.deepEqual(
    cys.taken.map(({ body }) => /Queue stuck/.test(body)),
    [true],
  );
});

test('a channel that refuses access is parked, its owner told once, and a test mends it', async (t) => {
  const { owner, hook, ingest, pass, server } = await startPagedTeam(t);
  const stale = await addWebhook(t, owner);
  stale.status = 403;
  const statusOfStale = async () =>
    (await owner.get('/me/channels')).data.find(({ id }) => id === stale.channel.id).status;
  await ingest(event('Disk full'));
  await pass(0);
  await ingest(event('Queue stuck'));
  await owner.post(`/alerts/${await ingest(event('Answered'))}/resolve`);
  await server.restart();
  await pass(DAY);
  assert.deepEqual([stale.calls.length, await statusOfStale()], [1, 'parked']);
  assert.deepEqual(
    titlesOf(hook).filter((title) => !title.startsWith('[')),
    ['Your webhook gets no more alerts'],
  );

  stale.status = 200;
  await owner.post('/me/notifications/test');
  await pass(0);
  await pass(0);
  assert.deepEqual(titlesOf(stale), [
    'Test push from Watchpost',
    '[Error] 2 alerts that you missed',
  ]);
  assert.equal(await statusOfStale(), 'ready');
});

async function addTeamChat(t, { owner, path }) {
  const chat = await startReceiver(t);
  chat.channel = await owner.post(`${path}/channels`, { kind: 'chat', url: chat.url });
  return chat;
}

test('a team channel is parked too, and the workspace’s owner told', async (t) => {
  const team = await startPagedTeam(t);
  const { owner, hook, ingest, pass, path, addMember } = team;
  const members = await addWebhook(t, await addMember());
  const chat = await addTeamChat(t, team);
  chat.status = 401;
  await ingest(event('Disk full'));
  await pass(MINUTE);
  await ingest(event('Queue stuck'));
  assert.equal(titlesOf(hook)[1], 'The team’s chat channel gets no more alerts');
  assert.deepEqual([chat.calls.length, kindsOf(members)], [1, ['alert', 'alert']]);
  assert.equal((await owner.get(`${path}/channels`)).data[0].status, 'parked');

  chat.status = 200;
  await owner.post(`/channels/${chat.channel.id}/test`);
  await pass(0);
  await ingest(event('Cache cold'));
  assert.deepEqual(
    chat.taken.map(({ text }) => /Test push|Cache cold/.exec(text)?.[0]),
    ['Test push', 'Cache cold'],
  );
});

for (const [what, retryAfter, pause] of [
  ['seconds', () => '90', 90 * SECOND],
  ['a date', (now) => new Date(now + 2 * MINUTE).toUTCString(), 2 * MINUTE],
  ['no time', () => 'soon', 5 * SECOND],
]) {
  test(`a 429 with ${what} is waited out, by new pushes and after a restart too`, async (t) => {
    const team = await startPagedTeam(t);
    const { hook, ingest, pass, server, clock } = team;
    const both = [hook, await addTeamChat(t, team)];
    const headers = { 'retry-after': retryAfter(clock.now()) };
    for (const one of both) Object.assign(one, { status: 429, headers });
    await ingest(event('Disk full'));
    for (const one of both) one.status = 200;
    await ingest(event('Database down', 'critical'));
    await server.restart();
    await pass(pause - 1);
    assert.deepEqual(
      both.map(({ calls }) => calls.length),
      [1, 1],
    );
    await pass(1);
    await pass(2 * SECOND);
    assert.deepEqual(
      both.map(({ taken }) => taken.length),
      [2, 2],
    );
  });
}
