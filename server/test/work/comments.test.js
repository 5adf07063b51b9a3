import assert from 'node:assert/strict';
import { test } from 'node:test';
import { refusalOf, startWork } from './support.js';

async function startThread(t) {
  const work = await startWork(t);
  const url = `/items/${(await work.add()).id}/comments`;
  return {
    ...work,
    url,
    dana: await work.addMember('qa', 'Dana Reyes'),
    say: (body, mentions) => work.owner.post(url, { body, mentions }),
    storedBodies: async () =>
      (await work.server.ctx.db.selectFrom('comments').select('body').execute()).map(
        ({ body }) => body,
      ),
  };
}

test('comments arrive live and keep their order', async (t) => {
  const { server, workspace, dana, url, say } = await startThread(t);
  const live = await server.socket(dana);
  await live.join(workspace.id);

  const first = await say(' One ');
  await say('Two');
  await say('Three');

  assert.deepEqual(await live.heard('comment:new'), first);
  assert.equal(first.authorName, 'Olive Owner');
  const bodies = async (query) => (await dana.get(url + query)).data.map(({ body }) => body);
  assert.deepEqual(await bodies(''), ['One', 'Two', 'Three']);
  assert.deepEqual(await bodies('?sort=newest&limit=2'), ['Three', 'Two']);
});

test('a mention is stored by id and read with the current name', async (t) => {
  const { server, owner, dana, url, say, storedBodies } = await startThread(t);

  const comment = await say('Ask @dana reyes, not me@Dana Reyes.example', [dana.id]);

  assert.deepEqual(comment.mentions, [dana.id]);
  assert.deepEqual(await storedBodies(), [`Ask <@${dana.id}>, not me@Dana Reyes.example`]);
  const { db } = server.ctx;
  await db
    .updateTable('users')
    .set({ displayName: 'D. $& Ito' })
    .where('id', '=', dana.id)
    .execute();
  assert.match((await owner.get(url)).data[0].body, /^Ask @D\. \$& Ito, not/);
});

test('either the list or the text is enough to mention a member', async (t) => {
  const { dana, say } = await startThread(t);
  const [listed, named] = [await say('Please look', [dana.id]), await say('<@Dana Reyes>')];
  assert.deepEqual([listed.body, listed.mentions], ['Please look', [dana.id]]);
  assert.deepEqual([named.body, named.mentions], ['<@Dana Reyes>', [dana.id]]);
});

test('nobody outside the workspace can be mentioned, or their name revealed', async (t) => {
  const { server, owner, url, say } = await startThread(t);
  const stranger = await server.signIn('Sam Stranger');

  const listed = await owner.send('POST', url, { body: 'Hello', mentions: [stranger.id] });
  assert.deepEqual(refusalOf(listed), [400, 'Only members of this workspace can be mentioned']);
  const typed = `<@${stranger.id}> <@@ <@!${stranger.id}>`;
  const comment = await say(typed);
  assert.deepEqual([comment.body, comment.mentions], [typed, []]);
});

test('a comment holds 1 to 4000 characters', async (t) => {
  const { owner, url, say } = await startThread(t);
  await say('😀'.repeat(4000));
  for (const body of [' \n ', 'x'.repeat(4001)]) {
    const reply = await owner.send('POST', url, { body });
    assert.deepEqual(refusalOf(reply), [400, 'A comment must be 1–4000 characters']);
  }
});

test('only its author edits or deletes a comment', async (t) => {
  const { owner, dana, url } = await startThread(t);
  const { id } = await dana.post(url, { body: 'Frist' });
  const edit = { changes: { body: 'First, @Olive Owner' }, base: { body: 'Frist' } };

  assert.equal((await owner.send('POST', `/comments/${id}`, edit)).status, 403);
  assert.equal((await owner.send('DELETE', `/comments/${id}`)).status, 403);
  const edited = await dana.post(`/comments/${id}`, edit);
  assert.deepEqual(
    [edited.body, edited.mentions, edited.editedAt],
    ['First, @Olive Owner', [owner.id], '2027-03-10T10:00:00.000Z'],
  );
  const stale = { ...edit, changes: { body: 'Other' } };
  assert.equal((await dana.send('POST', `/comments/${id}`, stale)).status, 409);
  await dana.delete(`/comments/${id}`);
  assert.deepEqual((await owner.get(url)).data, []);
});
