import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { connect, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { MINUTE, SECOND } from '../../rules/time.js';
import { findProgram } from '../../scripts/programs.js';
import { event, startPushTeam } from '../test/push/support.js';
import { eventually } from '../test/support/waiting.js';

const TOKEN = `tk_${'a1'.repeat(14)}z`;
// ntfy wants a user's password as a bcrypt hash. Only the token is used, so any well-formed one does.
const PASSWORD_HASH = `$2a$10$${'a'.repeat(53)}`;

/** A port that is picked first and bound later can be taken in between, so this one stays ours. */
async function publish(t, socketFile) {
  const front = createServer((near) => pipeline(near, connect(socketFile), near, () => {}));
  await once(front.listen(0, '127.0.0.1'), 'listening');
  t.after(() => front.close());
  return `http://127.0.0.1:${front.address().port}`;
}

/** A real ntfy server that is closed to all but one token. `read(topic)` lists its messages. */
async function startNtfy(t, more) {
  const program = findProgram('ntfy');
  assert.ok(program, 'ntfy is not on the PATH; conda-forge has it');
  const folder = await mkdtemp(join(tmpdir(), 'watchpost-ntfy-'));
  const socketFile = join(folder, 'socket');
  const config = {
    'listen-http': '',
    'listen-unix': socketFile,
    'auth-file': join(folder, 'users.db'),
    'auth-default-access': 'deny-all',
    'auth-users': [`olive:${PASSWORD_HASH}:admin`],
    'auth-tokens': [`olive:${TOKEN}`],
    ...more,
  };
  await writeFile(join(folder, 'server.yml'), JSON.stringify(config));
  const child = spawn(program, ['serve', '--config', join(folder, 'server.yml')], {
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  const errors = text(child.stderr);
  const exited = once(child, 'exit');
  t.after(async () => {
    child.kill();
    await exited;
    await rm(folder, { recursive: true });
  });
  const url = await publish(t, socketFile);
  const hasEnded = () => child.exitCode !== null;
  const health = async () => (await fetch(`${url}/v1/health`)).json();
  await eventually(async () => hasEnded() || assert.equal((await health()).healthy, true), 60_000);
  if (hasEnded()) assert.fail(await errors);
  async function read(topic) {
    const headers = { authorization: `Bearer ${TOKEN}` };
    const lines = await (await fetch(`${url}/${topic}/json?poll=1`, { headers })).text();
    return lines
      .split('\n')
      .filter(Boolean)
      .map((line) => JSON.parse(line));
  }
  return { url, read };
}

test('a real ntfy server receives a page, and its button acknowledges the alert', async (t) => {
  const ntfy = await startNtfy(t);
  const { owner, ingest, server, pass } = await startPushTeam(t);
  await owner.post('/me/channels', { kind: 'ntfy', url: `${ntfy.url}/olive/`, accessToken: TOKEN });
  const id = await ingest(event('Zahlung läuft nicht 💥', 'critical'));

  const [page] = await ntfy.read('olive');
  assert.deepEqual(
    [page.title, page.message, page.priority, page.click],
    [
      '[Critical] Zahlung läuft nicht 💥',
      'Web · production\nNew alert',
      5,
      `${server.url}/app/alerts/${id}`,
    ],
  );

  const [{ action, label, url, method }] = page.actions;
  assert.deepEqual([action, label], ['http', 'Acknowledge']);
  assert.ok((await fetch(url, { method, body: '' })).ok);
  const alert = await owner.get(`/alerts/${id}`);
  assert.deepEqual([alert.status, alert.acknowledgedBy], ['acknowledged', owner.id]);

  for (let n = 0; n < 20; n += 1) await ingest(event(`${n} ${'💥'.repeat(200)}`));
  await pass(MINUTE);
  const summary = (await ntfy.read('olive')).at(-1);
  assert.deepEqual(
    [summary.title, summary.priority, summary.actions],
    ['[Error] 15 alerts', 4, undefined],
  );
});

test('a channel without the token that ntfy asks for says that it was refused', async (t) => {
  const ntfy = await startNtfy(t);
  const { owner, ingest, logOf } = await startPushTeam(t);
  await owner.post('/me/channels', { kind: 'ntfy', url: `${ntfy.url}/olive` });
  const { deliveries } = await logOf(await ingest(event('Disk full')));
  assert.equal(deliveries[0].error, 'The address answered with status 403');
  assert.deepEqual(await ntfy.read('olive'), []);
});

const subscribe = (member, ntfy, topic, accessToken = TOKEN) =>
  member.post('/me/channels', { kind: 'ntfy', url: `${ntfy.url}/${topic}`, accessToken });

test('an ending takes the sequence id of the last reminder, and clears the push before it', async (t) => {
  const ntfy = await startNtfy(t);
  const { owner, addMember, ingest, pass } = await startPushTeam(t);
  const ben = await addMember('developer', 'Ben');
  await subscribe(owner, ntfy, 'olive');
  const id = await ingest(event('Database down', 'critical'));
  await pass(10 * MINUTE);
  await ben.post(`/alerts/${id}/acknowledge`);
  await pass(0);

  const [push, reminder, ending, clearing, ...more] = await ntfy.read('olive');
  assert.notEqual(reminder.sequence_id, push.sequence_id, 'a reminder must ring');
  assert.deepEqual(
    [ending.title, ending.sequence_id, ending.priority, ending.actions],
    ['Ben has it', reminder.sequence_id, 2, undefined],
  );
  assert.deepEqual(
    [clearing.event, clearing.sequence_id, more],
    ['message_clear', push.sequence_id, []],
  );
});

test('a stale token does not get the server refused, and its new one brings the critical', async (t) => {
  const ntfy = await startNtfy(t);
  const { owner, addMember, ingest, pass } = await startPushTeam(t);
  const ben = await addMember('developer', 'Ben');
  await subscribe(owner, ntfy, 'olive');
  const stale = await subscribe(ben, ntfy, 'ben', `tk_${'b'.repeat(29)}`);
  const earlier = await ingest(event('Disk full'));
  for (let tries = 0; tries < 40; tries += 1) await pass(5 * MINUTE);
  await owner.post(`/alerts/${earlier}/resolve`);
  await ingest(event('Database down', 'critical'));
  const titlesIn = async (topic) => (await ntfy.read(topic)).map(({ title }) => title);
  assert.equal((await titlesIn('olive')).at(-1), '[Critical] Database down');
  assert.equal((await ben.get('/me/channels')).data[0].status, 'parked');

  assert.equal((await subscribe(ben, ntfy, 'ben')).id, stale.id);
  await pass(0);
  await pass(10 * MINUTE);
  assert.deepEqual(await titlesIn('ben'), Array(2).fill('[Critical] Database down'));
});

test('ntfy’s 429 pauses a channel for 5 seconds, and does not park it', async (t) => {
  const ntfy = await startNtfy(t, {
    'visitor-request-limit-burst': 2,
    'visitor-request-limit-replenish': '1h',
  });
  const { owner, ingest, pass, logOf } = await startPushTeam(t);
  await subscribe(owner, ntfy, 'olive');
  let id;
  for (const name of ['One', 'Two', 'Three']) id = await ingest(event(name));
  const lastTry = async () => (await logOf(id)).deliveries[0];
  await pass(4 * SECOND);
  const { error, attempts } = await lastTry();
  assert.deepEqual([error, attempts], ['The address answered with status 429', 1]);
  await pass(SECOND);
  assert.equal((await lastTry()).attempts, 2);
});

test('one call makes a topic on the team’s server and tests it, and a second makes no other', async (t) => {
  const ntfy = await startNtfy(t, { 'auth-access': ['everyone:watchpost-*:read-write'] });
  const env = { WATCHPOST_NTFY_URL: `${ntfy.url}/`, WATCHPOST_OUTBOUND_ALLOW: '' };
  const { owner, addMember, pass } = await startPushTeam(t, { env });
  const setUp = (member) => member.post('/me/notifications/ntfy');
  const { id, name } = await setUp(owner);
  assert.equal((await setUp(owner)).id, id);
  assert.notEqual((await setUp(await addMember())).name, name);
  await pass(0);
  const topic = name.slice(ntfy.url.length + 1);
  assert.match(topic, /^watchpost-[0-9a-f]{32}$/);
  assert.deepEqual(
    (await ntfy.read(topic)).map(({ title }) => title),
    Array(2).fill('Test push from Watchpost'),
  );
});
