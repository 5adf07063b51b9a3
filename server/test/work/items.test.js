import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { HOUR } from '../../../rules/time.js';
import { refusalOf, startWork } from './support.js';

test('an item needs only a title, and arrives live', async (t) => {
  const { server, owner, workspace, add } = await startWork(t);
  const live = await server.socket(owner);
  await live.join(workspace.id);

  const item = await add({ title: '  Login\n fails ' });

  assert.deepEqual(
    [item.title, item.type, item.priority, item.status, item.labels, item.createdBy],
    ['Login fails', 'bug', 'P2', 'todo', [], owner.id],
  );
  assert.deepEqual(await live.heard('item:update'), item);
});

test('fields are read as people write them', async (t) => {
  const { add } = await startWork(t);
  const item = await add({
    title: '😀😀😀',
    priority: 'p0',
    status: 'In Progress',
    labels: [' UI ', 'api', 'ui', '', 'Straße', 'STRASSE'],
    dueDate: '2027/3/12',
    assigneeId: '',
    description: null,
  });
  assert.deepEqual(
    [item.priority, item.status, item.labels, item.dueDate, item.assigneeId, item.description],
    ['P0', 'in_progress', ['UI', 'api', 'Straße'], '2027-03-12', null, ''],
  );
  assert.deepEqual((await add({ labels: 'ui, api' })).labels, ['ui', 'api']);
});

test('each invalid field is refused by name', async (t) => {
  const { server, owner, project } = await startWork(t);
  const other = await server.createTeam({ name: 'Other' });
  const theirs = await other.owner.post(`/projects/${other.project.id}/releases`, {
    version: '1.0.0',
  });
  const cases = [
    [{ title: ' ab ' }, 'Title must be 3–120 characters'],
    [{ title: 'x'.repeat(121) }, 'Title must be 3–120 characters'],
    [{ labels: [...'abcdefghijk'] }, 'An item can have at most 10 labels'],
    [{ labels: ['x'.repeat(31)] }, 'A label must be 1–30 characters'],
    [{ dueDate: '2027-03-09' }, 'Due date cannot be in the past'],
    [{ dueDate: '2027-02-30' }, 'Due date must be a real date, written like 2027-03-12'],
    [{ dueDate: '03/04/2027' }, 'Due date must be a real date, written like 2027-03-12'],
    [{ priority: 'P4' }, 'Priority must be one of P0, P1, P2, P3'],
    [{ assigneeId: other.owner.id }, 'The assignee is not a member of this workspace'],
    [{ releaseId: theirs.id }, 'That release is not in this project'],
  ];
  for (const [fields, message] of cases) {
    const body = { title: 'Valid', ...fields };
    const reply = await owner.send('POST', `/projects/${project.id}/items`, body);
    assert.deepEqual(refusalOf(reply), [400, message]);
  }
});

test('due today in Los Angeles is accepted, also when replayed next morning', async (t) => {
  const { server, clock, add } = await startWork(t, { now: '2027-03-12T18:00:00-08:00' });
  const dueToday = { title: 'Due today', dueDate: '2027-03-12' };
  const inLosAngeles = await server.createTeam({ timeZone: 'America/Los_Angeles' });

  await inLosAngeles.owner.post(`/projects/${inLosAngeles.project.id}/items`, dueToday);
  assert.equal((await add({ ...dueToday, savedOn: '2027-03-12' })).dueDate, '2027-03-12');
  clock.set('2027-03-13T08:00:00-08:00');
  assert.equal((await add({ ...dueToday, savedOn: '2027-03-12' })).dueDate, '2027-03-12');
});

test('a move records each step, and resolvedAt follows done', async (t) => {
  const { owner, clock, add, edit } = await startWork(t);
  const item = await add();

  const done = await edit(item, { status: 'done' });
  assert.equal(done.resolvedAt, '2027-03-10T10:00:00.000Z');
  const back = await owner.send('POST', `/items/${item.id}`, { changes: { status: 'in_review' } });
  assert.equal(back.status, 400);
  clock.advance(HOUR);
  assert.equal((await edit(item, { status: 'closed' })).resolvedAt, done.resolvedAt);
  assert.equal((await edit(item, { status: 'todo' })).resolvedAt, null);

  const { data } = await owner.get(`/items/${item.id}/history`);
  assert.deepEqual(
    data.reverse().map(({ field, oldValue, newValue }) => [field, oldValue, newValue]),
    [
      ['created', null, 'bug'],
      ['status', 'todo', 'in_progress'],
      ['status', 'in_progress', 'in_review'],
      ['status', 'in_review', 'done'],
      ['status', 'done', 'closed'],
      ['status', 'closed', 'todo'],
    ],
  );
  assert.equal(data[0].actorName, 'Olive Owner');
});

test('different fields merge, and the same field conflicts and changes nothing', async (t) => {
  const { owner, add, edit } = await startWork(t);
  const item = await add({ description: 'Kept', labels: ['kept'] });
  await edit(item, { priority: 'P1' });
  const stale = (changes) =>
    owner.send('POST', `/items/${item.id}`, {
      changes,
      base: { priority: 'P2', title: item.title },
    });

  const { status, body } = await stale({ priority: 'P0', title: 'New title' });
  assert.deepEqual([status, body.conflicts, body.current.title], [409, ['priority'], item.title]);
  const merged = (await stale({ title: 'New title' })).body;
  assert.deepEqual(
    [merged.title, merged.priority, merged.description, merged.labels, merged.version],
    ['New title', 'P1', 'Kept', ['kept'], 3],
  );
  assert.equal((await stale({ priority: 'P1' })).body.version, 3);
});

test('a bug that becomes a task keeps its steps, and loses its severity and environment', async (t) => {
  const { add, edit } = await startWork(t);
  const bug = await add({ severity: 'error', environment: 'staging', stepsToReproduce: 'Tap' });
  const task = await edit(bug, { type: 'task' });
  assert.deepEqual([task.severity, task.environment, task.stepsToReproduce], [null, null, 'Tap']);
});

test('only the creator or the owner deletes an item, and nothing of it stays', async (t) => {
  const { server, owner, addMember, add } = await startWork(t);
  const [qa, developer] = [await addMember('qa'), await addMember()];
  const items = [await add({ labels: ['ui'] }, qa), await add({}, qa)];
  await developer.post(`/items/${items[0].id}/comments`, { body: 'Seen' });

  assert.equal((await developer.send('DELETE', `/items/${items[0].id}`)).status, 403);
  await qa.delete(`/items/${items[0].id}`);
  await owner.delete(`/items/${items[1].id}`);

  for (const table of ['items', 'item_labels', 'item_history', 'comments', 'item_entries']) {
    assert.deepEqual(await server.ctx.db.selectFrom(table).selectAll().execute(), [], table);
  }
});

test('what open screens are sent is what a read gives', async (t) => {
  const { server, owner, workspace, add, edit } = await startWork(t);
  const phone = await server.socket(owner);
  await phone.join(workspace.id);
  const made = await add({ labels: ['ui', 'api'], aiDrafted: true });
  const edited = await edit(made, { status: 'done', cancelled: true, type: 'task', labels: [] });
  for (const item of [made, edited]) {
    assert.deepEqual(
      await phone.heard('item:update', (sent) => sent.version === item.version),
      item,
    );
  }
});

test('a create with its own id happens once', async (t) => {
  const { add, list } = await startWork(t);
  const id = randomUUID();
  await add({ id });
  await add({ id });
  assert.equal((await list()).total, 1);
});
