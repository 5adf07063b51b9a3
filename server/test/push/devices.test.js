import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { MINUTE, SECOND } from '../../../rules/time.js';
import { addWebhook, event, startPushTeam } from './support.js';

const checkIn = async (client, token = client.token) =>
  (await client.post('/me/device', { token })).data;
const confirm = (client, { deliveryIds }) => client.post('/me/device/confirm', { deliveryIds });

async function outlastDeviceTries({ pass }) {
  for (let tries = 0; tries < 3; tries += 1) await pass(3 * SECOND);
}

test('a push counts only once a device confirms it, and a dead device harms no other', async (t) => {
  const team = await startPushTeam(t);
  const { server, owner, ingest, logOf, path } = team;
  const dead = await server.signIn(owner);
  for (const device of [owner, dead]) await checkIn(device);
  const socket = await server.socket(owner);

  const id = await ingest(event('Disk full'));
  const message = await socket.heard('push:message');
  assert.deepEqual([message.title, message.alert.id], ['[Error] Disk full', id]);
  await confirm(dead, message);
  assert.equal((await logOf(id)).state, 'waiting');
  await confirm(owner, message);
  await outlastDeviceTries(team);

  const { state, deliveries } = await logOf(id);
  assert.equal(state, 'sent');
  assert.deepEqual(deliveries.map((delivery) => delivery.state).sort(), ['missed', 'sent']);
  assert.equal(socket.received.filter((heard) => heard.event === 'push:message').length, 1);
  const reach = async () => (await owner.get(`${path}/push-coverage`)).data[0].reach;
  assert.equal(await reach(), 'whileOpen');
  await owner.delete('/me/device');
  assert.equal(await reach(), 'never');
  await addWebhook(t, owner);
  assert.equal(await reach(), 'always');
  await owner.post(`${path}/opt-outs`, { skippedEnvironments: ['production'] });
  assert.equal(await reach(), 'never');
});

test('a device that comes back gets one catch-up of what is still open', async (t) => {
  const team = await startPushTeam(t);
  const { owner, ingest, pass, logOf } = team;
  await checkIn(owner);
  const ids = [];
  for (const name of ['First', 'Second', 'Third']) {
    ids.push(await ingest(event(name)));
    await outlastDeviceTries(team);
    await pass(MINUTE);
  }
  await owner.post(`/alerts/${ids[1]}/resolve`);

  const [catchUp, ...more] = await checkIn(owner);
  assert.deepEqual([catchUp.kind, catchUp.alertIds, more], ['summary', [ids[0], ids[2]], []]);
  assert.deepEqual(await checkIn(owner), [catchUp], 'until it is confirmed');
  await confirm(owner, catchUp);
  assert.deepEqual(await checkIn(owner), []);
  assert.equal((await logOf(ids[0])).state, 'sent');
});

test('a device that comes back in quiet hours gets its catch-up when they end', async (t) => {
  const team = await startPushTeam(t);
  const { server, owner, ingest, jumpTo } = team;
  await owner.post('/me/notifications', { quietStart: '22:00', quietEnd: '07:00' });
  await checkIn(owner);
  for (const name of ['First', 'Second']) await ingest(event(name));
  await outlastDeviceTries(team);

  await jumpTo('2027-03-10T23:00:00Z');
  const socket = await server.socket(owner);
  assert.deepEqual(await checkIn(owner), []);
  await jumpTo('2027-03-11T07:00:00Z');
  assert.equal((await socket.heard('push:message')).title, '[Error] 2 alerts that you missed');
});

test('a device ends with its session, or when someone else registers it', async (t) => {
  const { server, owner, addMember } = await startPushTeam(t);
  const token = randomUUID();
  const [signsOut, changesHands] = [await server.signIn(owner), await server.signIn(owner)];
  await checkIn(signsOut);
  await checkIn(changesHands, token);
  const countDevices = async () => (await owner.get('/me/channels')).data.length;
  assert.equal(await countDevices(), 2);

  await signsOut.post('/auth/sign-out');
  assert.equal(await countDevices(), 1);
  await checkIn(await addMember(), token);
  assert.equal(await countDevices(), 0);
});

test('with no device or channel, the log and a test push both say so', async (t) => {
  const { owner, ingest, logOf } = await startPushTeam(t);
  assert.equal((await logOf(await ingest(event('Disk full')))).reason, 'no_destination');
  const { status, body } = await owner.send('POST', '/me/notifications/test');
  assert.equal(status, 409);
  assert.match(body.error.message, /Nothing can reach you/);
});
