import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inspect } from '../test/support/database.js';
import { startTeam } from '../test/support/server.js';
import { eventually } from '../test/support/waiting.js';

const parkedIn = async ({ db }) =>
  (await db.selectFrom('socket_io_attachments').select('id').execute()).length;

test('no large socket message outlives a deletion, or the last server', async (t) => {
  const { server, owner, project } = await startTeam(t);
  const item = await owner.post(`/projects/${project.id}/items`, { title: 'Log in' });
  async function commentAtLength() {
    const comment = await owner.post(`/items/${item.id}/comments`, { body: '語'.repeat(4000) });
    await eventually(async () => assert.equal(await parkedIn(server.ctx), 1));
    return comment;
  }

  await owner.delete(`/comments/${(await commentAtLength()).id}`);
  await server.runJob('wipe');
  assert.equal(await parkedIn(server.ctx), 0);

  await commentAtLength();
  await server.stop();
  assert.equal(await inspect(server.env, parkedIn), 0);
});
