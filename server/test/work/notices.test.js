import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addWebhook, startPagedTeam } from '../push/support.js';

test('a member is told once of each new mention and assignment, and never of their own', async (t) => {
  const { owner, project, addMember, hook: ownersHook, settle } = await startPagedTeam(t);
  const dana = await addMember('qa', 'Dana Reyes');
  const danasHook = await addWebhook(t, dana);
  const told = async () => {
    await settle();
    return danasHook.taken.length;
  };

  const item = await owner.post(`/projects/${project.id}/items`, {
    title: 'Totals round down',
    assigneeId: owner.id,
  });
  const { id } = await owner.post(`/items/${item.id}/comments`, { body: 'Note to @Olive Owner' });
  assert.equal(await told(), 0);
  await owner.post(`/comments/${id}`, { changes: { body: 'Ask @Dana Reyes' } });
  assert.equal(await told(), 1);
  await owner.post(`/comments/${id}`, { changes: { body: 'Ask @Dana Reyes first' } });
  assert.equal(await told(), 1);
  await owner.post(`/items/${item.id}`, { changes: { assigneeId: dana.id } });
  await owner.post(`/items/${item.id}`, { changes: { priority: 'P0' } });
  assert.equal(await told(), 2);

  assert.equal(danasHook.taken[0].kind, 'mention');
  assert.ok(danasHook.taken.every(({ url }) => url.endsWith(`/items/${item.id}`)));
  assert.deepEqual(ownersHook.taken, []);
});
