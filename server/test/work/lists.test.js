import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { MINUTE } from '../../../rules/time.js';
import { insertRows } from '../../db/insertRows.js';
import { searchEntryOf } from '../../services/items/search.js';
import { addToSearch } from '../../services/search/entries.js';
import { startWork } from './support.js';

const titlesOf = ({ data }) => data.map(({ title }) => title);

test('every filter narrows the list and its total', async (t) => {
  const { server, owner, add, addRelease, list } = await startWork(t);
  const release = await addRelease('1.0.0');
  await add({ title: 'Urgent', priority: 'P0', assigneeId: owner.id, labels: ['Überweisung'] });
  await add({ title: 'Shipped', priority: 'P1', status: 'done', releaseId: release.id });
  await add({ title: 'Chore', type: 'task' });
  await add({ title: 'Dropped', priority: 'P3', cancelled: true });
  const other = await server.createTeam({ owner });
  await owner.post(`/projects/${other.project.id}/items`, { title: 'Elsewhere' });

  const cases = [
    [{}, ['Urgent', 'Shipped', 'Chore', 'Dropped']],
    [{ type: 'task' }, ['Chore']],
    [{ status: 'todo,in_review' }, ['Urgent', 'Chore']],
    [{ priority: 'p0,P3' }, ['Urgent', 'Dropped']],
    [{ assigneeId: owner.id }, ['Urgent']],
    [{ assigneeId: 'none', type: 'bug' }, ['Shipped', 'Dropped']],
    [{ releaseId: release.id }, ['Shipped']],
    [{ label: 'üBERWEISUNG' }, ['Urgent']],
    [{ label: 'über' }, []],
    [{ projectId: other.project.id }, []],
    [{ q: 'elsewhere' }, []],
  ];
  for (const [query, titles] of cases) {
    const page = await list(query);
    assert.deepEqual([titlesOf(page), page.total], [titles, titles.length], JSON.stringify(query));
  }
});

test('every sort pages through each item once', async (t) => {
  const { clock, add, list } = await startWork(t);
  for (const [title, priority, dueDate] of [
    ['First', 'P1', null],
    ['Second', 'P0', '2027-05-01'],
    ['Third', 'P1', '2027-04-01'],
    ['Fourth', 'P3', null],
  ]) {
    await add({ title, priority, dueDate });
    clock.advance(MINUTE);
  }
  async function walk(sort, cursor = '') {
    const page = await list({ sort, limit: 1, cursor });
    return [...titlesOf(page), ...(page.nextCursor ? await walk(sort, page.nextCursor) : [])];
  }

  assert.deepEqual(await walk('priority'), ['Second', 'Third', 'First', 'Fourth']);
  assert.deepEqual(await walk('updated'), ['Fourth', 'Third', 'Second', 'First']);
  assert.deepEqual(await walk('due'), ['Third', 'Second', 'First', 'Fourth']);
});

test('search matches word beginnings in title and description, and follows edits', async (t) => {
  const { add, edit, list } = await startWork(t);
  const item = await add({ title: 'Ошибка оплаты', description: 'The "cart" total is 100%' });
  await add({ title: 'Another thing' });
  const found = async (q) => (await list({ q })).data.map(({ id }) => id);

  for (const q of ['ОШИБ', 'car tot', '"cart', '100%']) assert.deepEqual(await found(q), [item.id]);
  for (const q of ['art', 'cart OR thing', '%', "'; --"]) assert.deepEqual(await found(q), []);
  await edit(item, { description: 'Basket' });
  assert.deepEqual([await found('cart'), await found('bask')], [[], [item.id]]);
});

test('labels are listed once each, most used first', async (t) => {
  const { owner, path, add } = await startWork(t);
  await add({ labels: ['api', 'UI'] });
  await add({ labels: ['ui'] });
  const { data } = await owner.get(`${path}/labels`);
  assert.deepEqual(
    data.map(({ label, itemCount }) => `${label.toLowerCase()} ${itemCount}`),
    ['ui 2', 'api 1'],
  );
});

test('filters that each match thousands give the same answers as those that match few', async (t) => {
  const { server, owner, add, edit, list } = await startWork(t);
  const model = await add({ title: 'Crash', labels: ['ui'], assigneeId: owner.id });
  await add({ title: 'Unlabelled crash', priority: 'P0', assigneeId: owner.id });
  await add({ title: 'No recrash', priority: 'P0', labels: ['ui'], assigneeId: owner.id });
  await add({ title: 'Unassigned crash', priority: 'P0', labels: ['ui'] });
  await add({ title: 'Top crashes', priority: 'P1', labels: ['UI'], assigneeId: owner.id });
  const query = { q: 'CRA', label: 'ui', assigneeId: owner.id, type: 'bug', limit: 2 };
  assert.deepEqual(titlesOf(await list(query)), ['Top crashes', 'Crash']);

  const { db } = server.ctx;
  const row = await db
    .selectFrom('items')
    .selectAll()
    .where('id', '=', model.id)
    .executeTakeFirst();
  const copies = Array.from({ length: 1100 }, () => ({ ...row, id: randomUUID() }));
  const label = { projectId: row.projectId, label: 'ui', folded: 'ui', position: 0 };
  await insertRows(db, 'items', copies);
  await insertRows(
    db,
    'item_labels',
    copies.map(({ id }) => ({ ...label, itemId: id })),
  );
  await addToSearch(
    server.ctx,
    'item',
    copies.map((copy) => searchEntryOf({ ...copy, labels: ['ui'] })),
  );

  assert.deepEqual(titlesOf(await list(query)), ['Top crashes', 'Crash']);
  assert.equal((await list({ type: 'bug' })).total, 1105);
  assert.equal((await list({ q: 'crash', priority: 'P0', limit: 1 })).total, 2);
  assert.equal((await list({ q: 'crash', type: 'task' })).total, 0);
  await add({ title: 'Last of all', priority: 'P3' });
  assert.deepEqual(titlesOf(await list({ q: 'last' })), ['Last of all']);

  const late = await add({ title: 'Late crash', priority: 'P3', labels: ['Überweisung'] });
  const inLabel = async (name) => titlesOf(await list({ q: 'la c', label: name }));
  assert.deepEqual([await inLabel('üBERWEISUNG'), await inLabel('über')], [['Late crash'], []]);
  await edit(late, { labels: ['ui'] });
  assert.deepEqual([await inLabel('überweisung'), await inLabel('ui')], [[], ['Late crash']]);

  // A word that thousands hold, but none of the first in order.
  for (let made = 0; made < 12; made += 1)
    await add({ title: 'Urgent', priority: 'P0', assigneeId: owner.id });
  const first = await list({ q: 'crash', label: 'ui', assigneeId: owner.id, limit: 1 });
  assert.deepEqual(titlesOf(first), ['Top crashes']);
  const rest = await list({ q: 'crash', label: 'ui', limit: 1, cursor: first.nextCursor });
  assert.deepEqual(titlesOf(rest), ['Crash']);
});
