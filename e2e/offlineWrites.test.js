import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '../server/test/support/waiting.js';
import { CALL_TIMEOUT, UNDO_WINDOW } from '../rules/limits.js';
import { fill, openPhone, see, seeNo, startLiveTeam, swipe, tap } from './support/browser.js';
import {
  BANNER,
  comment,
  goOffline,
  goOnline,
  onPost,
  startOnItem,
  untilQueueIsEmpty,
  untilStored,
} from './support/offline.js';

test('a comment whose reply is lost is made once, across a restart and a Wi-Fi login page', async (t) => {
  const { page, comments } = await startOnItem(t);
  await onPost(page, '**/comments', (route) => route.fetch().then(() => route.abort()));
  await comment(page, 'Seen on staging too');
  await eventually(async () => assert.equal((await comments()).length, 1));

  await onPost(page, '**/comments', (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Accept our terms</h1>' }),
  );
  await comment(page, 'Written behind a login page');
  await see(page, '2 waiting');

  await page.goto('about:blank');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.goBack();
  await untilQueueIsEmpty(page);
  assert.deepEqual(await comments(), ['Seen on staging too', 'Written behind a login page']);
  await see(page, 'Written behind a login page');
  assert.equal(await page.getByText('Seen on staging too').count(), 1);
});

test('an item made offline opens, takes a comment, and stays in its list while it is sent', async (t) => {
  const { server, owner, path } = await startLiveTeam(t);
  const page = await openPhone(t, server, { as: owner, path: 'work' });
  await untilStored(page, '/items');
  await goOffline(page);
  await tap(page, 'New bug');
  await fill(page, 'Title', 'Found on the train');
  await tap(page, 'Save');
  await page.getByTestId('item-row').click();
  await comment(page, 'In a tunnel');
  await tap(page, 'Back');

  // With the list's refetch held back, only the reply can keep the row there.
  await page.route('**/items?*', () => {});
  await goOnline(page);
  await untilQueueIsEmpty(page);
  await see(page.getByTestId('item-row'), 'Found on the train');
  await seeNo(page, 'Not sent yet');
  const [item] = (await owner.get(`${path}/items`)).data;
  assert.equal((await owner.get(`/items/${item.id}/comments`)).data[0].body, 'In a tunnel');
});

test('a write that times out or is put off says that it waits, and goes later', async (t) => {
  const { server, owner, ingest } = await startLiveTeam(t);
  const id = await ingest({ message: 'Disk full' });
  const page = await openPhone(t, server, { as: owner, path: 'alerts' });
  await page.clock.install();
  const row = page.getByTestId('alert-row');
  await see(row, 'Disk full');
  const hung = [];
  await onPost(page, '**/acknowledge', (route) => hung.push(route));
  await page.route('**/health', () => {});
  await swipe(page, row, 'right');
  await see(page, 'Undo');
  await page.clock.fastForward(UNDO_WINDOW);
  await eventually(() => assert.equal(hung.length, 1));
  await page.clock.fastForward(CALL_TIMEOUT);
  await see(page, BANNER);
  await see(row, 'Disk full');

  const json = { error: { code: 'unavailable', message: 'Try again' } };
  await onPost(page, '**/acknowledge', (route) => route.fulfill({ status: 503, json }));
  await seeNo(page, /^Offline/);
  await see(page, '1 waiting');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await seeNo(page, '1 waiting');
  assert.equal((await owner.get(`/alerts/${id}`)).status, 'acknowledged');
});
