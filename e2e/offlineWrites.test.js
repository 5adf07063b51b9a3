import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSignInLink } from '../server/services/accounts/signInLinks.js';
import { eventually } from '../server/test/support/waiting.js';
import { CALL_TIMEOUT, SESSION_LIFETIME, UNDO_WINDOW } from '../rules/limits.js';
import {
  auditScreen,
  fill,
  openPhone,
  openTab,
  see,
  seeNo,
  startLiveTeam,
  swipe,
  tap,
} from './support/browser.js';
import {
  BANNER,
  comment,
  editItem,
  goOffline,
  goOnline,
  startOnItem,
  storedText,
  untilStored,
} from './support/offline.js';

const onPost = (page, pattern, handle) =>
  page.route(pattern, (route) =>
    route.request().method() === 'POST' ? handle(route) : route.continue(),
  );

const untilQueueIsEmpty = (page) =>
  eventually(async () => assert.doesNotMatch(await storedText(page), /:write:/));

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

test('a swipe can be undone, is not counted yet, and conflicts with a later rise', async (t) => {
  const { server, owner, ingest } = await startLiveTeam(t);
  const id = await ingest({ message: 'Disk full', severity: 'warning' });
  const statusOf = async () => (await owner.get(`/alerts/${id}`)).status;
  const page = await openPhone(t, server, { as: owner, path: 'alerts' });
  const row = page.getByTestId('alert-row');
  await see(row, 'Disk full');

  await goOffline(page);
  await swipe(page, row, 'left');
  await untilStored(page, '/resolve');
  await tap(page, 'Undo');
  await untilQueueIsEmpty(page);
  await see(row, 'Disk full');

  await swipe(page, row, 'left');
  await seeNo(row, 'Disk full');
  await openTab(page, 'Dashboard');
  await see(page, '1 waiting, not counted here');
  await auditScreen(page, 'offline-dashboard');
  await openTab(page, 'Alerts');
  await ingest({ message: 'Disk full', severity: 'critical' });
  await goOnline(page);
  await see(page.getByRole('dialog'), 'This alert has risen to critical since you saw it');
  await auditScreen(page, 'conflict-resolve');
  await tap(page, 'Discard');
  await see(row, 'Critical');
  assert.equal(await statusOf(), 'open');
});

test('a bulk action says what it left out, and closing the tab sends every held swipe', async (t) => {
  const { server, owner, ingest } = await startLiveTeam(t);
  const titles = ['Disk full', 'Cache cold', 'Login refused'];
  const ids = [];
  for (const message of titles) ids.push(await ingest({ message, severity: 'warning' }));
  const statuses = () =>
    Promise.all(ids.map(async (id) => (await owner.get(`/alerts/${id}`)).status));
  const page = await openPhone(t, server, { as: owner, path: 'alerts' });
  const rowOf = (title) => page.getByTestId('alert-row').filter({ hasText: title });
  await see(page, 'Disk full');

  await goOffline(page);
  await tap(page, 'Select');
  for (const title of titles.slice(0, 2)) await rowOf(title).click();
  await tap(page, 'Resolve');
  await untilStored(page, '/bulk');
  await ingest({ message: 'Disk full', severity: 'critical' });
  await goOnline(page);
  await see(page, 'Resolve 2 alerts: 1 left out');
  await see(rowOf('Disk full'), 'Critical');
  await seeNo(page, 'Cache cold');

  // With the clock stopped, only leaving can end the holds.
  await page.clock.setFixedTime(Date.now());
  for (const at of [0, 2]) {
    await swipe(page, rowOf(titles[at]), 'right');
    await untilStored(page, `${ids[at]}/acknowledge`);
  }
  await page.goto('about:blank');
  await eventually(async () =>
    assert.deepEqual(await statuses(), ['acknowledged', 'resolved', 'acknowledged']),
  );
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
