import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addWebhook, event, startPushTeam } from '../push/support.js';

test('a selection is assigned with one push, a repeat changes nothing, and a stranger is refused', async (t) => {
  const { owner, path, ingest, addMember, settle } = await startPushTeam(t);
  const ids = [];
  for (const title of ['One', 'Two', 'Three']) ids.push(await ingest(event(title, 'warning')));
  const ben = await addMember();
  const hook = await addWebhook(t, ben);
  const assign = (assigneeId) =>
    owner.send('POST', `${path}/alerts/assign`, { ids: ids.slice(1), assigneeId });

  assert.match((await assign(randomUUID())).body.error.message, /must be a member/);
  assert.deepEqual((await assign(ben.id)).body, { changed: 2, skipped: 0 });
  assert.deepEqual((await assign(ben.id)).body, { changed: 0, skipped: 2 });
  await settle();

  assert.equal((await owner.get(`${path}/alerts?assigneeId=${ben.id}`)).total, 2);
  assert.deepEqual(
    hook.taken.map(({ body }) => body),
    ['Olive Owner assigned this and other alerts to you in Web'],
  );
});
