import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fill, openPhone, see, startLiveTeam, tap } from '../support/browser.js';

test('check 9: a title of two characters blocks the save', async (t) => {
  const { server, owner, project } = await startLiveTeam(t);
  const item = await owner.post(`/projects/${project.id}/items`, { title: 'Totals round down' });
  const page = await openPhone(t, server, { as: owner, path: `items/${item.id}` });

  await tap(page, 'Edit');
  await fill(page, 'Title', 'ab');
  await tap(page, 'Save');

  await see(page, 'Title must be 3–120 characters');
  await fill(page, 'Title', 'abc');
  await tap(page, 'Save');
  await see(page, 'renamed it from “Totals round down”');
  const { title, version } = await owner.get(`/items/${item.id}`);
  assert.deepEqual({ title, version }, { title: 'abc', version: 2 });
});
