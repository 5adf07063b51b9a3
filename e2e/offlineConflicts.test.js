import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '../server/test/support/waiting.js';
import { auditScreen, openPhone, see, startLiveTeam, tap } from './support/browser.js';
import { comment, editItem, goOffline, goOnline, startOnItem } from './support/offline.js';

test('in a conflict the other fields sync, the server wins, and Reapply turns that round', async (t) => {
  const { page, owner, url, addMember, comments } = await startOnItem(t);
  const teammate = await addMember();
  await goOffline(page);
  await editItem(page, { title: 'Checkout hangs on Safari', priority: 'P0' });
  await comment(page, 'Raised it');
  await teammate.post(url, { changes: { priority: 'P1' }, base: { priority: 'P2' } });

  await goOnline(page);
  const sheet = page.getByRole('dialog');
  await see(sheet, 'P1');
  await see(sheet, 'P0');
  await eventually(async () => assert.deepEqual(await comments(), ['Raised it']));
  const { title, priority } = await owner.get(url);
  assert.deepEqual([title, priority], ['Checkout hangs on Safari', 'P1']);
  await auditScreen(page, 'conflict-sheet');

  await tap(page, 'Decide later');
  await see(page, 'P1', { exact: true });
  await tap(page, '1 not sent');
  await tap(page, 'Reapply');
  await see(page, 'Everything is sent');
  await auditScreen(page, 'not-sent-empty');
  assert.equal((await owner.get(url)).priority, 'P0');
});

test('a refused write keeps its text, to copy, retry or discard', async (t) => {
  const permissions = ['clipboard-read', 'clipboard-write'];
  const { page, owner, project, comments } = await startOnItem(t, { permissions });
  await goOffline(page);
  await comment(page, 'It only happens with a saved card');
  await comment(page, 'Never mind');
  await owner.post(`/projects/${project.id}/archive`);
  await goOnline(page);

  await tap(page, '2 not sent');
  const [first, second] = [0, 1].map((at) => page.getByTestId('unsent-write').nth(at));
  await see(first, 'This project is archived');
  await auditScreen(page, 'not-sent');
  await tap(first, 'Copy your text');
  const copied = await page.evaluate(() => navigator.clipboard.readText());
  assert.equal(copied, 'It only happens with a saved card');
  await tap(second, 'Discard');
  await tap(page.getByRole('dialog'), 'Discard');

  await owner.post(`/projects/${project.id}/restore`);
  await eventually(async () => assert.equal(await page.getByTestId('unsent-write').count(), 1));
  await tap(first, 'Retry');
  await see(page, 'Everything is sent');
  assert.deepEqual(await comments(), ['It only happens with a saved card']);
});

test('a bug that lost the race for its alert leads to the one that won, and is kept', async (t) => {
  const { server, owner, project, ingest } = await startLiveTeam(t);
  const alertId = await ingest({ message: 'Payment failed' });
  const page = await openPhone(t, server, { as: owner, path: `alerts/${alertId}` });
  await tap(page, 'Create bug from alert');
  await goOffline(page);
  await tap(page, 'Save');
  const bug = await owner.post(`/projects/${project.id}/items`, { title: 'First', alertId });
  await goOnline(page);

  await tap(page, 'Open the linked bug');
  await page.waitForURL(`**/items/${bug.id}`);
  await tap(page, '1 not sent');
  await tap(page, 'Save as a separate bug');
  await see(page, 'Everything is sent');
});
