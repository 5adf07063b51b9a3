import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { RECOVERY_LIFETIME } from '../../../rules/limits.js';
import { assertGone, dumpTables } from '../deletion/support.js';
import { startTeam } from '../support/server.js';

const newKeys = () => ({ 'idempotency-key': randomUUID(), 'recovery-key': randomUUID() });

test('a repeat with its Recovery-Key gets the first reply, secrets included', async (t) => {
  const env = { WATCHPOST_OUTBOUND_ALLOW: '127.0.0.1' };
  const { server, owner, path, project } = await startTeam(t, { env });
  const heartbeat = { kind: 'heartbeat', name: 'Backup', intervalMinutes: 60 };
  const writes = [
    ['/workspaces', { name: 'Second', projectName: 'Web' }, 'ingestKey'],
    [`${path}/projects`, { name: 'API' }, 'ingestKey'],
    [`${path}/invites`, { role: 'qa' }, 'token'],
    [`/projects/${project.id}/rotate-key`, {}, 'ingestKey'],
    [`/projects/${project.id}/monitors`, heartbeat, 'pingUrl'],
    ['/me/channels', { kind: 'webhook', url: `${server.url}/hook` }, 'secret'],
  ];
  for (const [url, body, secret] of writes) {
    const keys = newKeys();
    const [first, ...repeats] = await Promise.all([1, 2, 3].map(() => owner.post(url, body, keys)));
    assert.ok(first[secret], url);
    assert.deepEqual(repeats, [first, first], url);
    // A webhook's secret is stored, since it signs each call.
    await assertGone(server, [
      keys['recovery-key'],
      ...(secret === 'secret' ? [] : [first[secret]]),
    ]);
  }
  assert.equal((await owner.get('/workspaces')).data.length, 2);
});

test('secrets come back only with the same Recovery-Key, and only for an hour', async (t) => {
  const { server, owner, project, clock } = await startTeam(t);
  const keys = newKeys();
  const rotate = (headers) => owner.send('POST', `/projects/${project.id}/rotate-key`, {}, headers);
  const outcome = async (headers) => {
    const { body } = await rotate(headers);
    return [body.keyVersion, body.ingestKey];
  };
  await rotate(keys);

  assert.deepEqual(await outcome({ ...keys, 'recovery-key': randomUUID() }), [2, undefined]);
  assert.deepEqual(await outcome({ 'idempotency-key': keys['idempotency-key'] }), [2, undefined]);
  assert.equal((await rotate({ ...keys, 'recovery-key': 'short' })).status, 400);
  clock.advance(RECOVERY_LIFETIME + 1);
  assert.deepEqual(await outcome(keys), [2, undefined]);
  await server.runJob('applied-writes');
  const { rows } = (await dumpTables(server)).find(({ name }) => name === 'applied_writes');
  assert.deepEqual(
    rows.map(({ sealedSecrets }) => sealedSecrets),
    [null],
  );
});

test('a repeated sign-up or sign-in gets the session that its link was spent on', async (t) => {
  const { server, owner, path } = await startTeam(t);
  const invite = await owner.post(`${path}/invites`, { role: 'qa' });
  const link = await owner.post('/me/sign-in-links');
  for (const [url, body, spentStatus] of [
    ['/auth/invite', { token: invite.token, displayName: 'Quinn' }, 409],
    ['/auth/link', { token: link.token }, 401],
  ]) {
    const keys = newKeys();
    const send = (headers) => server.client().send('POST', url, body, headers);
    const [first, repeat] = await Promise.all([send(keys), send(keys)]);
    assert.deepEqual([repeat.status, repeat.body], [200, first.body]);
    assert.equal((await send({ ...keys, 'recovery-key': randomUUID() })).status, spentStatus);

    await server.client(first.body.token).post('/auth/sign-out');
    assert.equal((await send(keys)).status, 401);
  }
  assert.equal((await owner.get(`${path}/members`)).data.length, 2);
});
