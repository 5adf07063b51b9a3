import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { startTeam } from '../support/server.js';

test('a repeated transfer gets its first answer, and its key opens nothing else', async (t) => {
  const { owner, path, addMember } = await startTeam(t);
  const heir = await addMember();
  const key = { 'idempotency-key': randomUUID() };
  const transfer = (userId, headers) => owner.send('POST', `${path}/transfer`, { userId }, headers);

  const first = await transfer(heir.id, key);
  const repeat = await transfer(heir.id, key);

  assert.deepEqual([repeat.status, repeat.body], [200, first.body]);
  assert.equal((await transfer(owner.id, key)).status, 409);
  assert.equal((await transfer(owner.id, { 'idempotency-key': randomUUID() })).status, 403);
  assert.equal((await transfer(heir.id)).status, 403);
  assert.equal((await owner.send('POST', `${path}/invites`, { role: 'qa' }, key)).status, 403);
  assert.equal((await heir.get(path)).role, 'owner');
});
