import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSignInLink } from '../server/services/accounts/signInLinks.js';
import { eventually } from '../server/test/support/waiting.js';
import { SESSION_LIFETIME } from '../rules/limits.js';
import { see, seeNo, tap } from './support/browser.js';
import {
  comment,
  goOffline,
  goOnline,
  startOnItem,
  storedText,
  untilQueueIsEmpty,
  untilStored,
} from './support/offline.js';

test('two tabs share one queue, and signing out in one leaves nothing in either', async (t) => {
  const { server, page, item, owner, comments } = await startOnItem(t);
  const other = await page.context().newPage();
  await other.goto(`${server.url}/app/items/${item.id}`);
  await see(other, 'No comments yet.');
  await goOffline(page);
  await comment(page, 'From the first tab');
  await see(other, 'From the first tab');
  await comment(other, 'From the second tab');
  await see(page, '2 waiting');

  await goOnline(page);
  await untilQueueIsEmpty(page);
  assert.deepEqual(await comments(), ['From the first tab', 'From the second tab']);

  // Signing out just after a change, while a save of the cache is still due.
  await owner.post(`/items/${item.id}/comments`, { body: 'Last words' });
  await see(other, 'Last words');
  await owner.post('/auth/sign-out');
  for (const tab of [page, other]) await see(tab, 'Continue with Google');
  await page.waitForTimeout(1500);
  await other.close();
  assert.doesNotMatch(await storedText(page), new RegExp(`${owner.id}|Checkout|Last words`));
});

test('the queue outlives an expired session, and replays only for the same person', async (t) => {
  const { server, clock, page, owner, url, addMember } = await startOnItem(t);
  const { id: teammateId } = await addMember();
  async function signInAs(userId) {
    await see(page, 'Continue with Google');
    await page.goto((await createSignInLink(server.ctx, { userId })).url);
    await tap(page, 'Sign in');
    await see(page, /^(Dashboard|Checkout hangs)$/);
  }
  await goOffline(page);
  await comment(page, 'Written before the session ran out');
  clock.advance(SESSION_LIFETIME + 1);
  await goOnline(page);
  const reader = await server.signIn({ id: owner.id });
  const authors = async () => (await reader.get(`${url}/comments`)).data.map((c) => c.authorId);

  await signInAs(teammateId);
  await page.goto(`${server.url}/app/settings`);
  await tap(page, 'Sign out');
  await tap(page.getByRole('dialog'), 'Sign out anyway');
  assert.deepEqual(await authors(), []);

  await signInAs(owner.id);
  await eventually(async () => assert.deepEqual(await authors(), [owner.id]));
});

test('on a full device the cache makes room, and a write that still has none is kept', async (t) => {
  const { page, comments } = await startOnItem(t);
  const fillStorage = () =>
    page.evaluate(() => {
      for (let size = 2 ** 22; size >= 1; size /= 2) {
        try {
          window.localStorage.filler = (window.localStorage.filler ?? '') + 'x'.repeat(size);
        } catch {
          // Too much: the next size is half of it.
        }
      }
    });
  await untilStored(page, '/comments');
  await goOffline(page);
  await fillStorage();
  await comment(page, 'Stored in place of the cache');
  await untilStored(page, 'Stored in place of the cache');

  await fillStorage();
  await comment(page, 'Kept in memory');
  await see(page, 'Storage is full: keep the app open');
  await goOnline(page);
  await seeNo(page, 'Storage is full');
  assert.deepEqual(await comments(), ['Stored in place of the cache', 'Kept in memory']);
});
