import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE, SECOND } from '../../../rules/time.js';
import { eventually } from '../support/waiting.js';
import { addTopic, addWebhook, event, startPushTeam, titlesOf } from './support.js';

async function startPair(t) {
  const team = await startPushTeam(t);
  const ben = await team.addMember('developer', 'Ben');
  const act = async (id, action) => {
    await ben.post(`/alerts/${id}/${action}`);
    await team.settle();
  };
  return { ...team, ben, act, topic: await addTopic(t, team.owner) };
}

test('an answer silently replaces others’ notifications, in quiet hours too, and tells nobody else', async (t) => {
  const { owner, ben, act, topic, ingest, addMember, logOf } = await startPair(t);
  const [hook, bens] = [await addWebhook(t, owner), await addTopic(t, ben)];
  const asleep = await addMember();
  await asleep.post('/me/notifications', { quietStart: '09:00', quietEnd: '11:00' });
  const untold = await addTopic(t, asleep);
  const id = await ingest(event('Disk full'));
  const late = await addTopic(t, owner);
  await owner.post('/me/notifications', { quietStart: '09:00', quietEnd: '11:00' });
  await act(id, 'acknowledge');
  await act(id, 'resolve');

  const [push, ...endings] = topic.taken;
  assert.deepEqual(
    endings.map((one) => [one.title, one.sequence_id, one.priority, one.actions]),
    ['Ben has it', 'Resolved by Ben'].map((title) => [title, push.sequence_id, 2, undefined]),
  );
  assert.equal(endings[0].message, '[Error] Disk full\nWeb · production');
  assert.deepEqual(
    [hook, bens, untold, late].map(({ calls }) => calls.length),
    [1, 1, 0, 0],
  );
  assert.equal((await logOf(id)).deliveries.length, 2, 'the log is of pushes alone');
});

test('a recovery says how long it took, and flapping rewrites a notification only once', async (t) => {
  const { topic, ingest, pass } = await startPair(t);
  for (let flaps = 0; flaps < 2; flaps += 1) {
    await ingest(event('Build fails'));
    await pass(4 * MINUTE);
    await ingest(event('Build fails', 'error', { status: 'resolved' }));
  }
  assert.deepEqual(titlesOf(topic), ['[Error] Build fails', 'Recovered after 4 min']);
});

test('an ending waits for a push that is on its way, and is dropped once it is untrue', async (t) => {
  const { server, ben, topic, ingestOnly, ingest, act, pass } = await startPair(t);
  topic.status = null;
  const id = await ingestOnly(event('Disk full'));
  await eventually(() => assert.equal(topic.unanswered.length, 1));
  await ben.post(`/alerts/${id}/acknowledge`);
  await server.runJob('push');
  topic.status = 200;
  topic.unanswered[0].end();
  await server.runJob('push-attempts');
  assert.equal(topic.calls.length, 1);
  await pass(SECOND);
  assert.deepEqual(titlesOf(topic), ['Ben has it']);

  topic.status = 500;
  await act(id, 'resolve');
  topic.status = 200;
  await ingest(event('Disk full'));
  await pass(MINUTE);
  assert.deepEqual(titlesOf(topic), ['Ben has it']);
});

test('the endings of a large resolve leave ntfy’s allowance to pages', async (t) => {
  const { ben, topic, ingest, pass, path } = await startPair(t);
  const ids = [];
  for (let n = 0; n < 20; n += 1) {
    ids.push(await ingest(event(`Fault ${n}`)));
    await pass(MINUTE);
  }
  await ben.post(`${path}/alerts/bulk`, { action: 'resolve', ids });
  await pass(0);
  assert.equal(topic.taken.length, 20 + 15);
  await ingest(event('Database down', 'critical'));
  assert.deepEqual(titlesOf(topic).slice(35), ['[Critical] Database down']);
  await pass(MINUTE);
  assert.equal(topic.taken.length, 41);
});

test('a device hears an ending by its own event, or fetches it when it is back', async (t) => {
  const { server, owner, act, ingest, pass } = await startPair(t);
  const checkIn = () => owner.post('/me/device', { token: owner.token });
  const confirm = ({ deliveryIds }) => owner.post('/me/device/confirm', { deliveryIds });
  await checkIn();
  const socket = await server.socket(owner);
  const id = await ingest(event('Disk full'));
  const push = await socket.heard('push:message');
  await confirm(push);
  await act(id, 'acknowledge');
  const ending = await socket.heard('push:ending');
  assert.deepEqual([ending.title, ending.replaces], ['Ben has it', push.id]);

  for (let tries = 0; tries < 3; tries += 1) await pass(3 * SECOND);
  const statuses = (await owner.get('/me/channels')).data.map(({ status }) => status);
  assert.deepEqual(statuses, ['ready', 'ready']);
  await act(id, 'resolve');
  const { data, endings } = await checkIn();
  assert.deepEqual([data, endings.map(({ title }) => title)], [[], ['Resolved by Ben']]);
  await confirm(endings[0]);
  assert.deepEqual((await checkIn()).endings, []);
});
