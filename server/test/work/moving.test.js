import assert from 'node:assert/strict';
import { test } from 'node:test';
import { childrenOf } from '../../db/catalog.js';
import { assertTalliesTrue, rowsOf } from '../support/tallies.js';
import { refusalOf, startWork } from './support.js';

test('an item moves to another project with all that belongs to it, but not its release', async (t) => {
  const { server, owner, path, project, add, edit, list, addRelease } = await startWork(t);
  const { id: projectId } = await owner.post(`${path}/projects`, { name: 'API' });
  const item = await add({ labels: ['cart'], releaseId: (await addRelease('1.0.0')).id });
  await owner.post(`/items/${item.id}/comments`, { body: 'Wrong project' });

  const moved = await edit(item, { projectId });

  assert.deepEqual([moved.projectId, moved.releaseId], [projectId, null]);
  assert.equal((await list({ projectId, label: 'cart', q: 'item' })).data.length, 1);
  assert.equal((await list({ projectId: project.id })).total, 0);
  for (const { name } of childrenOf('items')) {
    const rows = await rowsOf(server.ctx.db, name);
    assert.deepEqual([name, ...new Set(rows.map((row) => row.projectId))], [name, projectId]);
  }
  await assertTalliesTrue(server.ctx.db);
});

test('an item does not move out of its workspace, into the archive or away from its alert', async (t) => {
  const { server, owner, path, add, ingest } = await startWork(t);
  const { id: otherId } = await owner.post(`${path}/projects`, { name: 'API' });
  const move = async ({ id }, projectId) =>
    refusalOf(await owner.send('POST', `/items/${id}`, { changes: { projectId } }));

  const linked = await add({ alertId: await ingest({ message: 'Disk full' }) });
  assert.match((await move(linked, otherId))[1], /stays in the alert’s project/);
  const elsewhere = (await server.createTeam({ owner })).project.id;
  assert.deepEqual(await move(await add(), elsewhere), [
    400,
    'That project is not in this workspace',
  ]);
  await owner.post(`/projects/${otherId}/archive`);
  assert.deepEqual(await move(await add(), otherId), [403, 'This project is archived']);
});

test('a delete that names what it saw is held back by a teammate’s edit, and not by one’s own', async (t) => {
  const { owner, clock, add, edit, addMember } = await startWork(t);
  for (const [editor, status] of [
    [owner, 204],
    [await addMember(), 409],
  ]) {
    const item = await add();
    clock.advance(1);
    await edit(item, { priority: 'P0' }, editor);
    const url = `/items/${item.id}?seenUpdatedAt=${item.updatedAt}`;
    assert.equal((await owner.send('DELETE', url)).status, status);
  }
});
