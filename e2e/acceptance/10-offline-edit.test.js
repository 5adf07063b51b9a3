import assert from 'node:assert/strict';
import { test } from 'node:test';
import { auditScreen, see, seeNo } from '../support/browser.js';
import { editItem, goOffline, goOnline, startOnItem } from '../support/offline.js';

test('check 10: a priority changed offline syncs on reconnecting, and the banner clears', async (t) => {
  const { page, owner, url } = await startOnItem(t);
  await goOffline(page);
  await editItem(page, { priority: 'P0' });
  await see(page, 'Not sent yet');
  await see(page, 'P0', { exact: true });
  await auditScreen(page, 'offline-item');
  assert.equal((await owner.get(url)).priority, 'P2');

  await goOnline(page);
  await seeNo(page, 'Not sent yet');
  await see(page, 'P0', { exact: true });
  assert.equal((await owner.get(url)).priority, 'P0');
});
