import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { startServer, startTeam } from './support/server.js';

const acme = { name: 'Acme', projectName: 'Web' };

test('a repeated Idempotency-Key writes once and shows the secret once', async (t) => {
  const user = await (await startServer(t)).signIn();
  const headers = { 'idempotency-key': 'first' };

  const replies = await Promise.all([1, 2, 3].map(() => user.post('/workspaces', acme, headers)));

  assert.equal(new Set(replies.map((reply) => reply.workspace.id)).size, 1);
  assert.equal(replies.filter((reply) => reply.ingestKey).length, 1);
  const reused = await user.send('POST', '/workspaces', { ...acme, name: 'Other' }, headers);
  assert.equal(reused.status, 409);
});

test('a create with its own id can be repeated, but not by someone else', async (t) => {
  const server = await startServer(t);
  const [user, stranger] = [await server.signIn(), await server.signIn('Stranger')];
  const body = { ...acme, id: randomUUID() };

  await user.post('/workspaces', body);

  assert.equal((await user.post('/workspaces', body)).ingestKey, undefined);
  assert.equal((await user.get('/workspaces')).data.length, 1);
  assert.equal((await stranger.send('POST', '/workspaces', body)).status, 409);
});

test('bad input is refused with a message that names the cause', async (t) => {
  const user = await (await startServer(t)).signIn();
  const refusal = async (body, headers) => {
    const reply = await user.send('POST', '/workspaces', body, headers);
    return [reply.status, reply.body.error.message];
  };

  assert.deepEqual(await refusal({ ...acme, name: ' A ' }), [
    400,
    'Workspace name must be 2–60 characters',
  ]);
  assert.deepEqual(await refusal(undefined), [400, 'Workspace name must be 2–60 characters']);
  assert.match((await refusal('{"name":'))[1], /JSON/);
  assert.match(
    (await refusal('name=Acme', { 'content-type': 'text/plain' }))[1],
    /application\/json/,
  );
  assert.deepEqual(await refusal({ name: 'x'.repeat(2 ** 20) }), [
    413,
    'The body is over the limit of 1 MiB',
  ]);
});

test('a channel with its own id is added once', async (t) => {
  const server = await startServer(t, { env: { WATCHPOST_OUTBOUND_ALLOW: '127.0.0.1' } });
  const [user, stranger] = [await server.signIn(), await server.signIn('Stranger')];
  const body = { id: randomUUID(), kind: 'webhook', url: `${server.url}/hook` };

  assert.ok((await user.post('/me/channels', body)).secret);

  assert.equal((await user.post('/me/channels', body)).secret, undefined);
  assert.equal((await stranger.send('POST', '/me/channels', body)).status, 409);
});

test('an edit with a misspelt or read-only field is refused whole', async (t) => {
  const { owner, project, ingest } = await startTeam(t);
  const item = await owner.post(`/projects/${project.id}/items`, { title: 'As it was' });
  const release = await owner.post(`/projects/${project.id}/releases`, { version: '1.0.0' });
  const edits = [
    [`/items/${item.id}`, { title: 'Changed', priorty: 'P0' }, /^priorty cannot .* priority/],
    [`/alerts/${await ingest({ message: 'Boom' })}`, { status: 'resolved' }, /^status cannot/],
    [`/releases/${release.id}`, { state: 'released', progress: 100 }, /^progress cannot/],
  ];
  for (const [url, changes, message] of edits) {
    const before = await owner.get(url);
    const { status, body } = await owner.send('POST', url, { changes });
    assert.equal(status, 400);
    assert.match(body.error.message, message);
    assert.deepEqual(await owner.get(url), before);
  }
});
