import assert from 'node:assert/strict';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { sql } from 'kysely';
import { ON_SQLITE } from '../support/database.js';
import { startTeam } from '../support/server.js';
import { eventually } from '../support/waiting.js';
import { assertGone, assertOnDisk, filesHolding } from './support.js';

const SECRET = 'zyzzyva4711';

/** Each writes the secret, and resolves to a function that takes it back. */
const REGRETS = {
  async 'a deleted alert'({ owner, ingest }) {
    const id = await ingest({ message: `Login with ${SECRET}` });
    return () => owner.delete(`/alerts/${id}`);
  },
  async 'a deleted item'({ owner, project }) {
    const { id } = await owner.post(`/projects/${project.id}/items`, { title: `Use ${SECRET}` });
    return () => owner.delete(`/items/${id}`);
  },
  async 'a deleted comment'({ owner, item }) {
    const { id } = await owner.post(`/items/${item.id}/comments`, { body: `Use ${SECRET}` });
    return () => owner.delete(`/comments/${id}`);
  },
  async 'an edited comment'({ owner, item }) {
    const { id } = await owner.post(`/items/${item.id}/comments`, { body: `Use ${SECRET}` });
    return () => owner.post(`/comments/${id}`, { changes: { body: 'See the vault' } });
  },
  async 'a deleted note'({ owner, alertId }) {
    const { id } = await owner.post(`/alerts/${alertId}/notes`, { body: `Use ${SECRET}` });
    return () => owner.delete(`/alert-notes/${id}`);
  },
};

async function startDesk(t, options) {
  const team = await startTeam(t, options);
  const item = await team.owner.post(`/projects/${team.project.id}/items`, { title: 'Log in' });
  return { ...team, item, alertId: await team.ingest({ message: 'Cannot log in' }) };
}

async function assertEachLeaves(desk) {
  for (const [name, write] of Object.entries(REGRETS)) {
    const takeBack = await write(desk);
    assertOnDisk(desk.server, SECRET);
    await takeBack();
    await eventually(async () => {
      await desk.server.runJob('wipe');
      await assertGone(desk.server, [SECRET]).catch((cause) => {
        throw new Error(`The secret of ${name} stayed`, { cause });
      });
    });
  }
}

test('what is deleted singly leaves the files', async (t) => assertEachLeaves(await startDesk(t)));

test('it also leaves a large file, which is not rewritten for it', async (t) => {
  const desk = await startDesk(t, { env: ON_SQLITE });
  const { db } = desk.server.ctx;
  const schemaVersion = async () => (await sql`pragma schema_version`.execute(db)).rows;
  const value = 'x'.repeat(17 * 2 ** 20);
  await db.insertInto('secrets').values({ id: 'ballast', value }).execute();
  const before = await schemaVersion();

  await assertEachLeaves(desk);

  assert.deepEqual(await schemaVersion(), before, 'VACUUM raises it');
});

test('a wipe that a long read holds up stays due', async (t) => {
  const desk = await startDesk(t, { env: ON_SQLITE });
  const { server } = desk;
  const takeBack = await REGRETS['a deleted comment'](desk);
  const backup = new Database(server.ctx.engine.file, { readonly: true });
  backup.exec('begin; select * from comments');

  await takeBack();
  await server.runJob('wipe');
  assert.equal((await server.ctx.db.selectFrom('due_wipes').select('id').execute()).length, 1);
  backup.close();
  await server.runJob('wipe');

  assert.deepEqual(filesHolding(server, SECRET), []);
});
