import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTeam } from '../support/server.js';

test('a removed member keeps their name until they return or delete their data', async (t) => {
  const { owner, path, addMember } = await startTeam(t);
  const dana = await addMember('developer', 'Dana Dev');
  const remove = () => owner.delete(`${path}/members/${dana.id}`);
  async function assertFormer(expected) {
    for (const url of [`${path}/members`, `${path}/export`])
      assert.deepEqual((await owner.get(url)).formerMembers, expected, url);
  }

  await remove();
  await assertFormer([{ userId: dana.id, displayName: 'Dana Dev' }]);

  const { token } = await owner.post(`${path}/invites`, { role: 'qa' });
  await dana.post(`/invites/${token}/accept`);
  await assertFormer([]);

  await remove();
  await dana.post('/me/deletion');
  await assertFormer([]);
});
