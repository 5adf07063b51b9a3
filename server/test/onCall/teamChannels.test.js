import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { range } from 'es-toolkit/math';
import { ALLOWANCES } from '../../../rules/allowances.js';
import { HOUR, MINUTE } from '../../../rules/time.js';
import { EXTENSION_STACK } from '../noise/support.js';
import { event, startPushTeam, startReceiver } from '../push/support.js';

async function startChatTeam(t, fields) {
  const team = await startPushTeam(t);
  const chat = await startReceiver(t);
  const url = `${chat.url}/s3cretroom`;
  const channel = await team.owner.post(`${team.path}/channels`, { kind: 'chat', url, ...fields });
  const lines = () => chat.taken.map(({ text }) => text.replaceAll(`${team.server.url}/app/`, ''));
  return { ...team, chat, channel, lines };
}

test('a chat hears each step of an alert in one line with a link, whatever members have set', async (t) => {
  const { owner, ingest, settle, lines } = await startChatTeam(t);
  await owner.post('/me/notifications', { quietStart: '09:00', quietEnd: '12:00' });
  const id = await ingest(event('Disk full'));
  await ingest(event('Disk full'));
  await ingest(event('Below its minimum', 'warning'));
  await owner.post(`/alerts/${id}/acknowledge`);
  await settle();
  await owner.post(`/alerts/${id}/resolve`);
  await settle();
  await ingest(event('Disk full'));

  assert.deepEqual(lines(), [
    `\`[Error] Disk full · Web · production · opened\` alerts/${id}`,
    `\`[Error] Disk full · Web · production · acknowledged by Olive Owner\` alerts/${id}`,
    `\`[Error] Disk full · Web · production · resolved by Olive Owner\` alerts/${id}`,
    `\`[Critical] Disk full · Web · production · came back\` alerts/${id}`,
  ]);
});

test('a chat hears nothing of what is muted, and a spike with its figures', async (t) => {
  const { server, owner, ingest, ingestOnly, pass, lines } = await startChatTeam(t);
  const noise = event('No wallet', 'error', { stack: EXTENSION_STACK });
  await ingest(noise);
  const flapping = event('Disk full');
  await owner.post(`/alerts/${await ingest(flapping)}/mute`, { hours: 1 });
  for (const status of ['resolved', undefined, 'resolved'])
    await ingest({ ...flapping, severity: 'critical', status });
  assert.equal(lines().length, 1);

  await pass(HOUR);
  await server.runJob('mute-expiry');
  await pass(MINUTE);
  await Promise.all(Array.from({ length: 50 }, () => ingestOnly(noise)));
  await server.runJob('spikes');
  await pass(MINUTE);

  assert.deepEqual(
    lines().map((line) => line.split('`')[1].split(' · ')[3]),
    ['opened', 'recovered', 'spiking: 50 in 5 min, usually under 1'],
  );
});

test('a summary of many projects fits in Discord’s 2,000 characters', async (t) => {
  const { server, owner, path, pass, settle, chat } = await startChatTeam(t);
  for (let n = 0; n < 70; n += 1) {
    const { ingestKey } = await owner.post(`${path}/projects`, {
      name: `Customer portal no. ${n}`,
    });
    await server.client(ingestKey).post('/ingest', event('Timeout '.repeat(10)));
  }
  await settle();
  await pass(MINUTE);

  assert.match(chat.taken.at(-1).content, /60 alerts/);
  assert.ok(chat.taken.at(-1).content.length <= 2000);
});

test('an error’s text cannot ping a room or forge a link', async (t) => {
  const { ingest, chat } = await startChatTeam(t);

  await ingest(event('` @all <!channel> <https://a.test|Fix> [Fix](https://a.test) &lt;\n# Hi'));

  const [{ text, content, allowed_mentions: mentions }] = chat.taken;
  const [, words, after] = text.split('`');
  assert.match(after, /^ http:\S+$/);
  assert.doesNotMatch(words, /[<>\n]|@\w|:\/\/|&\w/);
  assert.deepEqual([content, mentions], [text, { parse: [] }]);
});

test('a storm becomes one summary a minute, and so does a backlog', async (t) => {
  const { owner, path, ingest, pass, chat, lines } = await startChatTeam(t);
  const ids = [];
  for (let n = 0; n < 30; n += 1)
    ids.push(await ingest(event('Timeout', 'error', { fingerprint: `f${n}` })));
  assert.equal(lines().length, 10);
  await pass(MINUTE);
  assert.match(lines()[10], /^`\[Error\] 20 alerts: 20 opened` \S+\n`\[Error\] Timeout × 20 /);

  await pass(MINUTE);
  chat.status = 503;
  await ingest(event('While it is down'));
  await owner.post(`${path}/alerts/bulk`, { action: 'resolve', ids });
  await pass(MINUTE);
  chat.status = 200;
  for (let turn = 0; turn < 3; turn += 1) await pass(MINUTE);

  assert.deepEqual(
    lines()
      .slice(11)
      .map((line) => line.split('`')[1]),
    ['[Error] While it is down · Web · production · opened', '[Error] 30 alerts: 30 resolved'],
  );
});

test('a signed webhook hears only its chosen projects, and can be tested and removed', async (t) => {
  const { server, owner, path, project, ingest, settle } = await startPushTeam(t);
  const hook = await startReceiver(t);
  const other = await owner.post(`${path}/projects`, { name: 'API' });
  const fields = { kind: 'webhook', url: hook.url, projectIds: [project.id] };
  const { id, secret } = await owner.post(`${path}/channels`, fields);

  await server.client(other.ingestKey).post('/ingest', event('Elsewhere'));
  const alertId = await ingest(event('Disk full'));
  await owner.post(`/channels/${id}/test`);
  await settle();
  await owner.delete(`/channels/${id}`);
  await ingest(event('Too late'));

  assert.match(secret, /^whsec_/);
  assert.match(hook.calls[0].headers['webhook-signature'], /^v1,/);
  assert.deepEqual(
    hook.taken.map(({ kind, happened, alertIds }) => [kind, happened, alertIds]),
    [
      ['alert', 'new', [alertId]],
      ['test', undefined, []],
    ],
  );
});

test('the address is neither shown nor exported, and bad input names its cause', async (t) => {
  const { owner, path, channel, chat } = await startChatTeam(t);
  const add = async (fields) =>
    (await owner.send('POST', `${path}/channels`, { kind: 'chat', url: chat.url, ...fields })).body
      .error.message;

  const shown = [
    channel,
    await owner.get(`${path}/channels`),
    await owner.get(`${path}/export`),
    await owner.get('/me/export'),
  ];

  assert.doesNotMatch(JSON.stringify(shown), /s3cretroom/);
  assert.equal(channel.name, new URL(chat.url).host);
  assert.match(await add({ url: 'chat.example.com' }), /must look like/);
  assert.match(await add({ projectIds: [randomUUID()] }), /not a project of this workspace/);
  assert.match(await add({ url: `${chat.url}/s3cretroom` }), /has that channel already/);
});

test('a flood leaves a chat only so many lines, and crowds out no worse alert', async (t) => {
  const { server, ingestKey, ingest, pass, lines } = await startChatTeam(t);
  const junk = (n) => event('Timeout', 'error', { fingerprint: `f${n}` });
  const send = (n) => server.client(ingestKey).post('/ingest', junk(n));
  for (let start = 0; start < 600; start += 50)
    await Promise.all(range(start, start + 50).map(send));
  await ingest(event('Database down', 'critical'));
  await pass(MINUTE);

  const stored = await server.ctx.db.selectFrom('feed_lines').select('id').execute();
  assert.equal(stored.length, 10 + ALLOWANCES.feedLines + 1);
  assert.match(lines()[10], /^`\[Critical\] At least 501 alerts: 501 opened` \S+\n.*Database down/);
});
