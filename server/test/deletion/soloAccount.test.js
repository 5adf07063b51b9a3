import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTeam } from '../support/server.js';
import { assertGone } from './support.js';

test('an account and its workspaces of one go together, or nothing does', async (t) => {
  const { server, owner, workspace, source } = await startTeam(t);
  const joined = await server.createTeam({ owner, name: 'Zephyr' });
  const member = await joined.addMember();
  const workspaceIds = [workspace.id, joined.workspace.id];

  const refusal = await owner.send('POST', '/me/deletion', { workspaceIds });
  assert.deepEqual(
    [refusal.status, refusal.body.error.message],
    [409, 'Someone has joined Zephyr. Transfer or delete it first'],
  );
  await owner.delete(`${joined.path}/members/${member.id}`);
  const unlisted = await owner.send('POST', '/me/deletion', { workspaceIds: [workspace.id] });
  assert.equal(unlisted.status, 409);
  assert.equal((await owner.get('/workspaces')).data.length, 2);
  await source.post('/ingest', { message: 'Still listening' });

  await owner.post('/me/deletion', { workspaceIds });
  await server.runJob('purge');

  await assertGone(server, ['Olive Owner', 'Acme', 'Zephyr', 'Still listening', owner.id]);
});

test('listing a workspace of someone else does nothing to it', async (t) => {
  const { owner, workspace, path, addMember } = await startTeam(t);
  const member = await addMember();

  await member.post('/me/deletion', { workspaceIds: [workspace.id] });

  assert.equal((await owner.get(path)).memberCount, 1);
});
