import assert from 'node:assert/strict';
import { test } from 'node:test';
import { canOvertake } from '../../app/src/services/sync/queue/plans.js';
import { UNDO_WINDOW } from '../../rules/limits.js';
import { startTeam } from '../../server/test/support/server.js';
import { createDevice } from '../support/device.js';

async function startWithItem(t) {
  const team = await startTeam(t);
  const { id } = await team.owner.post(`/projects/${team.project.id}/items`, { title: 'A bug' });
  const url = `/items/${id}`;
  const device = createDevice(team.owner, `${team.path}/items`);
  await device.refetch();
  return {
    ...team,
    device,
    url,
    edit: (values) => device.edit(device.shown()[0], values),
    editElsewhere: (changes) => team.owner.post(url, { changes }),
    onServer: () => team.owner.get(url),
  };
}

const problemsOf = (device) => device.problems().map(({ problem }) => problem.type);

test('a user’s edits of one field never conflict with each other', async (t) => {
  const { device, edit, onServer } = await startWithItem(t);
  await edit({ priority: 'P0' });
  await edit({ priority: 'P3', title: 'no' });
  await edit({ priority: 'P1' });
  await device.send(['replyLost']);
  await device.send();

  assert.deepEqual(problemsOf(device), ['refused']);
  assert.equal((await onServer()).priority, 'P1');
});

test('discarding an edit leaves the next one of that field able to go', async (t) => {
  const { device, edit, onServer } = await startWithItem(t);
  await edit({ priority: 'P0' });
  await edit({ priority: 'P3' });
  await device.cancel(device.waiting()[0].id);
  await device.send();

  assert.deepEqual(problemsOf(device), []);
  assert.equal((await onServer()).priority, 'P3');
});

test('of several edits that a teammate overtook, only the last is asked about', async (t) => {
  const { device, edit, editElsewhere } = await startWithItem(t);
  await edit({ priority: 'P0' });
  await edit({ priority: 'P3' });
  await editElsewhere({ priority: 'P1' });
  await device.send();

  const asked = device.problems().map(({ problem, body }) => [problem.theirs, body.changes]);
  assert.deepEqual(asked, [['P1', { priority: 'P3' }]]);
});

test('reapplying asks again if the field has changed once more', async (t) => {
  const { device, edit, editElsewhere, onServer } = await startWithItem(t);
  await edit({ priority: 'P0' });
  await editElsewhere({ priority: 'P1' });
  await device.send();
  await device.resend(device.problems()[0].id);
  await editElsewhere({ priority: 'P3' });
  await device.send();

  assert.equal(device.problems()[0].problem.theirs, 'P3');
  assert.equal((await onServer()).priority, 'P3');
});

test('a removal whose reply was lost is no failure when it is repeated', async (t) => {
  const { device, url, owner } = await startWithItem(t);
  await device.add({ method: 'DELETE', url, remove: device.shown()[0].id });
  await device.send(['replyLost']);
  await device.send();

  assert.deepEqual([device.waiting(), device.problems()], [[], []]);
  assert.equal((await owner.send('GET', url)).status, 404);
});

test('retrying a refused create also sends what was written on that record', async (t) => {
  const { device, owner, project } = await startWithItem(t);
  const id = crypto.randomUUID();
  await device.create(project.id, { id, title: 'Made offline' });
  await device.comment({ id }, 'And discussed');
  await owner.post(`/projects/${project.id}/archive`);
  await device.send();
  assert.deepEqual(problemsOf(device), ['refused', 'refused']);

  await owner.post(`/projects/${project.id}/restore`);
  await device.resend(device.problems()[0].id);
  await device.send();
  assert.deepEqual(problemsOf(device), []);
  assert.equal((await owner.get(`/items/${id}/comments`)).data[0].body, 'And discussed');
});

test('a write on which the server keeps failing is set aside, and the rest go on', async (t) => {
  const { server, device, edit, onServer } = await startWithItem(t);
  await device.comment(device.shown()[0], 'Never stored');
  await edit({ priority: 'P0' });
  server.ctx.log.level = 'silent';
  await server.ctx.db.schema.alterTable('comments').renameColumn('body', 'broken').execute();
  for (let tries = 0; tries < 4; tries += 1) await device.send();
  assert.equal(device.waiting().length, 2);

  await device.send();
  assert.deepEqual(problemsOf(device), ['refused']);
  assert.equal((await onServer()).priority, 'P0');
});

test('when holds end, a write overtakes only those about other records', async (t) => {
  const { device, url } = await startWithItem(t);
  for (const id of ['a', 'b', 'a']) await device.add({ url, patch: { ids: [id] } });
  const writes = device.waiting();
  assert.deepEqual(
    writes.map((write) => canOvertake(writes, write)),
    [true, true, false],
  );
});

test('a held write waits out its time, unless it is released or the clock goes back', async (t) => {
  const { device, url, onServer } = await startWithItem(t);
  const endings = {
    P0: () => device.advance(1),
    P1: device.releaseHolds,
    P3: () => device.advance(-60 * UNDO_WINDOW),
  };
  for (const [priority, endHold] of Object.entries(endings)) {
    await device.add({ url, body: { changes: { priority } }, holdFor: UNDO_WINDOW });
    device.advance(UNDO_WINDOW - 1);
    await device.restart();
    await device.send();
    assert.notEqual((await onServer()).priority, priority);

    await endHold();
    await device.send();
    assert.equal((await onServer()).priority, priority);
  }
});

test('retrying any one of a record’s refused edits sends them all, in their order', async (t) => {
  const { device, edit, onServer, owner, project } = await startWithItem(t);
  await edit({ title: 'Renamed', status: 'in_progress' });
  await edit({ status: 'in_review' });
  await edit({ title: 'Renamed again' });
  await owner.post(`/projects/${project.id}/archive`);
  await device.send();
  await owner.post(`/projects/${project.id}/restore`);
  await device.resend(device.problems()[1].id);
  await device.send();

  const { title, status } = await onServer();
  assert.deepEqual([title, status, problemsOf(device)], ['Renamed again', 'in_review', []]);
});

test('an edit that arrived unanswered and was then discarded is no conflict for the next', async (t) => {
  const { device, edit, onServer } = await startWithItem(t);
  await edit({ priority: 'P0' });
  await edit({ priority: 'P3' });
  await device.send(['replyLost']);
  await device.cancel(device.waiting()[0].id);
  await device.send();

  assert.deepEqual([(await onServer()).priority, problemsOf(device)], ['P3', []]);
});
