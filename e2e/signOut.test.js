import assert from 'node:assert/strict';
import { test } from 'node:test';
import { see, tap } from './support/browser.js';
import { comment, goOffline, startOnItem, storedText, untilStored } from './support/offline.js';

test('signing out warns of an unsent change, which Cancel keeps and agreeing erases', async (t) => {
  const { page } = await startOnItem(t);
  await goOffline(page);
  await comment(page, 'Still on the phone');
  await untilStored(page, 'Still on the phone');
  await tap(page, 'Back');
  await tap(page, 'Settings');

  await tap(page, 'Sign out');
  await see(page, /1 change not yet sent will be lost/);
  await tap(page, 'Cancel');
  assert.match(await storedText(page), /Still on the phone/);

  await tap(page, 'Sign out');
  await tap(page, 'Sign out anyway');
  await see(page, 'Continue with Google');
  assert.doesNotMatch(await storedText(page), /Still on the phone|Checkout hangs/);
});
