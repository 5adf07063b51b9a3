import assert from 'node:assert/strict';
import { createHmac } from 'node:crypto';
import { test } from 'node:test';
import { DAY, MINUTE } from '../../../rules/time.js';
import { startTeam } from '../support/server.js';
import { event, startPagedTeam, startPushTeam, startReceiver } from './support.js';

test('a webhook is signed with a secret that is shown once', async (t) => {
  const { hook, owner, ingest, clock } = await startPagedTeam(t);
  await ingest(event('Disk full'));
  const [{ raw, headers }] = hook.calls;
  const key = Buffer.from(hook.channel.secret.replace('whsec_', ''), 'base64');
  const signed = `${headers['webhook-id']}.${clock.now() / 1000}.${raw}`;
  assert.equal(
    headers['webhook-signature'],
    `v1,${createHmac('sha256', key).update(signed).digest('base64')}`,
  );
  assert.doesNotMatch(JSON.stringify(await owner.get('/me/channels')), /whsec_/);
});

test('a private address is refused with the setting that allows it', async (t) => {
  const { owner } = await startTeam(t);
  const { url, calls } = await startReceiver(t);
  for (const kind of ['webhook', 'ntfy']) {
    const { status, body } = await owner.send('POST', '/me/channels', { kind, url });
    assert.equal(status, 400);
    assert.match(body.error.message, /127\.0\.0\.1 to WATCHPOST_OUTBOUND_ALLOW/);
  }
  assert.deepEqual(calls, []);
});

test('a channel that is wrong, repeated or not yours is refused by name', async (t) => {
  const { owner, hook, addMember } = await startPagedTeam(t);
  for (const [channel, status, message] of [
    [{ kind: 'sms' }, 400, /kind must be one of ntfy, webhook, email/],
    [{ kind: 'webhook' }, 400, /must look like https/],
    [{ kind: 'webhook', url: 'ftp://127.0.0.1/hook' }, 400, /must look like https/],
    [{ kind: 'ntfy', url: 'my-topic' }, 400, /must look like https/],
    [{ kind: 'ntfy', url: new URL('/', hook.url) }, 400, /must end in a topic/],
    [{ kind: 'email', address: 'a@example.com, b@example.com' }, 400, /must look like you@/],
    [{ kind: 'E-mail', address: 'olive@example.com' }, 400, /WATCHPOST_SMTP_URL/],
    [{ kind: 'Webhook', url: ` ${hook.url} ` }, 409, /already/],
  ]) {
    const reply = await owner.send('POST', '/me/channels', channel);
    assert.equal(reply.status, status, JSON.stringify(channel));
    assert.match(reply.body.error.message, message);
  }
  const member = await addMember();
  assert.equal((await member.send('DELETE', `/me/channels/${hook.channel.id}`)).status, 404);
});

test('a password or a query in an address is used but never shown, and a removed channel gets nothing', async (t) => {
  const { owner, ingest, pass } = await startPushTeam(t);
  const receiver = await startReceiver(t);
  const url = `${receiver.url.replace('//', '//bot:hunter2@')}?key=abc`;
  const channel = await owner.post('/me/channels', { kind: 'webhook', url });
  assert.equal(channel.name, receiver.url);
  receiver.status = 500;
  await ingest(event('Disk full'));
  const [call] = receiver.calls;
  assert.deepEqual(
    [call.url, call.headers.authorization],
    ['/hook?key=abc', `Basic ${btoa('bot:hunter2')}`],
  );

  await owner.delete(`/me/channels/${channel.id}`);
  await pass(MINUTE);
  assert.equal(receiver.calls.length, 1);
});

test('a test push ignores quiet hours, is tried once and is limited', async (t) => {
  const { owner, hook, pass } = await startPagedTeam(t);
  await owner.post('/me/notifications', { quietStart: '09:00', quietEnd: '11:00' });
  hook.status = 500;
  await owner.post('/me/notifications/test');
  await pass(0);
  hook.status = 200;
  await pass(MINUTE);
  assert.deepEqual([hook.calls.length, hook.taken], [1, []]);

  for (let n = 0; n < 5; n += 1) await owner.post('/me/notifications/test');
  assert.equal((await owner.send('POST', '/me/notifications/test')).status, 429);
  await pass(0);
  assert.deepEqual(
    hook.taken.map(({ kind }) => kind),
    Array(5).fill('test'),
  );
});

test('a button acknowledges only its alert, for its member, for a day', async (t) => {
  const { server, owner, addMember, ingest, clock, path } = await startPushTeam(t);
  const member = await addMember();
  const topic = await startReceiver(t);
  await member.post('/me/channels', { kind: 'ntfy', url: topic.url });
  const ids = [];
  for (const name of ['One', 'Two', 'Three', 'Four']) ids.push(await ingest(event(name)));
  const buttons = topic.taken.map(({ actions }) => actions[0].url);
  const press = async (url) => (await fetch(url, { method: 'POST' })).status;
  const statusOf = async (id) => (await owner.get(`/alerts/${id}`)).status;

  assert.equal(await press(buttons[0].replace(ids[0], ids[1])), 401);
  assert.equal(await press(buttons[0].replace(member.id, owner.id)), 401);
  assert.equal((await fetch(buttons[0])).status, 404, 'a link preview presses nothing');
  const asBearer = server.client(buttons[0].split('/').at(-1));
  assert.equal((await asBearer.send('GET', `/alerts/${ids[0]}`)).status, 401);

  assert.deepEqual([await press(buttons[0]), await press(buttons[0])], [204, 204]);
  assert.equal((await owner.get(`/alerts/${ids[0]}`)).acknowledgedBy, member.id);
  await owner.post(`/alerts/${ids[1]}/resolve`);
  assert.deepEqual([await press(buttons[1]), await statusOf(ids[1])], [204, 'resolved']);

  clock.advance(DAY);
  assert.deepEqual([await press(buttons[2]), await statusOf(ids[2])], [401, 'open']);
  clock.advance(-MINUTE);
  await owner.delete(`${path}/members/${member.id}`);
  assert.deepEqual([await press(buttons[3]), await statusOf(ids[3])], [404, 'open']);
});
