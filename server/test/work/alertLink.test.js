import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bugFromAlert } from '../../../rules/bugFromAlert.js';
import { refusalOf, startWork } from './support.js';

test('a bug prefilled from any alert is valid, and both sides show the link', async (t) => {
  const { owner, ingest, add } = await startWork(t);
  for (const message of ['x', 'long '.repeat(5000)]) {
    const alertId = await ingest({ message });

    const bug = await add({ ...bugFromAlert(await owner.get(`/alerts/${alertId}`)), alertId });

    assert.deepEqual([bug.alertId, bug.severity, bug.priority], [alertId, 'error', 'P1']);
    assert.equal((await owner.get(`/alerts/${alertId}`)).linkedItemId, bug.id);
  }
});

test('of those who race, one links a bug and the rest are told which', async (t) => {
  const { owner, project, ingest, list } = await startWork(t);
  const body = { title: 'Disk full', alertId: await ingest({ message: 'Disk full' }) };

  const replies = await Promise.all(
    [1, 2, 3].map(() => owner.send('POST', `/projects/${project.id}/items`, body)),
  );

  const { data } = await list();
  assert.equal(data.length, 1);
  assert.deepEqual(
    replies.filter(({ status }) => status === 409).map((reply) => reply.body.linkedItemId),
    [data[0].id, data[0].id],
  );
});

test('deleting the bug frees the alert for another', async (t) => {
  const { owner, ingest, add } = await startWork(t);
  const alertId = await ingest({ message: 'Disk full' });
  await owner.delete(`/items/${(await add({ alertId })).id}`);
  assert.equal((await owner.get(`/alerts/${alertId}`)).linkedItemId, null);
  assert.equal((await add({ alertId })).alertId, alertId);
});

test('only a bug of the alert’s own project can be linked', async (t) => {
  const { server, owner, project, ingest, add, list } = await startWork(t);
  const alertId = await ingest({ message: 'Ours' });
  const foreignId = await (await server.createTeam()).ingest({ message: 'Theirs' });
  const refusal = async (fields) =>
    refusalOf(
      await owner.send('POST', `/projects/${project.id}/items`, { title: 'Bug', ...fields }),
    );

  assert.deepEqual(await refusal({ alertId: foreignId }), [
    400,
    'That alert is not in this project',
  ]);
  assert.deepEqual(await refusal({ alertId, type: 'task' }), [
    400,
    'Only a bug can be linked to an alert',
  ]);
  assert.equal((await list()).total, 0);
  const { id } = await add({ alertId });
  assert.equal(
    (await owner.send('POST', `/items/${id}`, { changes: { type: 'task' } })).status,
    400,
  );
});
