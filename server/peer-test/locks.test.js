import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { startServer } from '../test/support/server.js';

test('a write to an item waits for none in another workspace', async (t) => {
  const server = await startServer(t);
  const { db } = server.ctx;
  async function createItem() {
    const { owner, project } = await server.createTeam();
    return owner.post(`/projects/${project.id}/items`, { type: 'task', title: 'Ship it' });
  }
  const [ours, theirs] = [await createItem(), await createItem()];
  const finish = (handle, { id }) =>
    handle.updateTable('items').set({ status: 'done' }).where('id', '=', id).executeTakeFirst();

  await db.transaction().execute(async (unfinished) => {
    await finish(unfinished, theirs);
    const { numUpdatedRows } = await db.transaction().execute(async (impatient) => {
      await sql`set local lock_timeout = '1s'`.execute(impatient);
      return finish(impatient, ours);
    });
    assert.equal(numUpdatedRows, 1n);
  });
});
