import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fill, see, seeNo, startLiveTeam, tap } from './support/browser.js';
import { goOffline, goOnline, untilQueueIsEmpty } from './support/offline.js';
import { doubleTap, openTouchPhone } from './support/touch.js';

const exactly = { exact: true };

test('a second tap on Save or Resolve does nothing to the alert beneath', async (t) => {
  const { server, owner, ingest } = await startLiveTeam(t);
  const id = await ingest({ message: 'Card could not be charged' });
  const page = await openTouchPhone(t, server, { as: owner, path: `alerts/${id}` });
  const backOnAlert = () => see(page, 'Overview');

  await tap(page, 'More');
  await tap(page, 'Edit title and severity');
  await fill(page, 'Title', 'Cards are refused');
  await doubleTap(page, 'Save', backOnAlert, 0.85);
  await untilQueueIsEmpty(page);
  assert.equal((await owner.get(`/alerts/${id}`)).status, 'open');

  await doubleTap(page, 'Resolve', () => see(page, 'Undo'));
  await tap(page, 'Undo');

  await tap(page, 'Create bug from alert');
  await doubleTap(page, 'Save', backOnAlert, 0.85);
  await untilQueueIsEmpty(page);
  const { title, status, linkedItemId } = await owner.get(`/alerts/${id}`);
  assert.deepEqual([title, status, Boolean(linkedItemId)], ['Cards are refused', 'open', true]);
});

test('a status moves one step for two taps, and keys are never held back', async (t) => {
  const { server, owner, project } = await startLiveTeam(t);
  const { id } = await owner.post(`/projects/${project.id}/items`, { title: 'Checkout hangs' });
  const release = await owner.post(`/projects/${project.id}/releases`, { version: '2.5.0' });
  const page = await openTouchPhone(t, server, { as: owner, path: `items/${id}` });
  const button = (name) => page.getByRole('button', { name, exact: true });
  async function sent(url) {
    await untilQueueIsEmpty(page);
    return owner.get(url);
  }

  await doubleTap(page, 'Start', () => see(page, 'Send to review'));
  assert.equal((await sent(`/items/${id}`)).status, 'in_progress');
  await button('Send to review').press('Enter');
  await button('Mark done').press('Enter');
  await doubleTap(page, 'Verified', () => see(page, 'Reopen'));
  assert.equal((await sent(`/items/${id}`)).status, 'closed');

  await page.goto(`${server.url}/app/releases/${release.id}`);
  await doubleTap(page, 'Start', () => see(page, 'Mark released'));
  assert.equal((await sent(`/releases/${release.id}`)).state, 'in_progress');
});

test('a button that a teammate’s change puts under the finger takes no tap', async (t) => {
  const { server, owner, project } = await startLiveTeam(t);
  const { id } = await owner.post(`/projects/${project.id}/items`, { title: 'Checkout hangs' });
  const page = await openTouchPhone(t, server, { as: owner, path: `items/${id}` });
  const start = page.getByRole('button', { name: 'Start', exact: true });
  await start.click({ trial: true });
  const { x, y } = await start.boundingBox();

  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 3000));
  await owner.post(`/items/${id}`, { changes: { status: 'in_progress' } });
  await page.clock.runFor(200);
  await see(page, 'Send to review');
  await page.touchscreen.tap(x + 20, y + 20);
  await page.clock.resume();

  await untilQueueIsEmpty(page);
  assert.equal((await owner.get(`/items/${id}`)).status, 'in_progress');
});

test('a button that a teammate’s change only moves takes no tap for a moment', async (t) => {
  const { server, owner, ingest } = await startLiveTeam(t);
  const id = await ingest({ message: 'Card refused', release: '2.4.0' });
  const page = await openTouchPhone(t, server, { as: owner, path: `alerts/${id}` });
  const button = page.getByRole('button', { name: 'Resolve in next release' });
  await button.click({ trial: true });
  const before = await button.boundingBox();

  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 3000));
  const title = 'Cards of every issuer are refused at the last step of the checkout';
  await owner.post(`/alerts/${id}`, { changes: { title } });
  for (let waited = 0; waited < 5000; waited += 50) {
    await page.clock.runFor(50);
    if ((await button.boundingBox()).y > before.y) break;
  }
  // The browser reports a new layout in its own time, and each measurement waits for a timer.
  for (let step = 0; step < 5; step++) await page.screenshot().then(() => page.clock.runFor(20));
  const { x, y } = await button.boundingBox();
  assert.ok(y > before.y);
  await page.touchscreen.tap(x + 20, y + 20);
  await page.clock.resume();

  await button.click({ trial: true });
  await seeNo(page, 'Undo');
  await button.click();
  await see(page, 'Undo');
});

test('two taps send one test event', async (t) => {
  const { server, owner, project, path } = await startLiveTeam(t);
  const page = await openTouchPhone(t, server, {
    as: owner,
    path: `projects/${project.id}/connect`,
  });
  let sent = 0;
  page.on(
    'request',
    (request) => (sent += request.method() === 'POST' && /test/.test(request.url())),
  );

  await doubleTap(page, 'Send a test event', () => see(page, 'The test event opened an alert'));

  await tap(page, 'Back');
  assert.deepEqual([sent, (await owner.get(`${path}/alerts`)).total], [1, 1]);
});

test('Retry and Discard act on one card of Not sent', async (t) => {
  const { server, owner, project, ingest } = await startLiveTeam(t);
  const messages = ['Disk full', 'Queue stuck', 'Cache cold'];
  for (const message of messages) await ingest({ message });
  const page = await openTouchPhone(t, server, { as: owner, path: 'alerts' });
  await see(page, '3 alerts');
  await goOffline(page);
  for (const hasText of messages)
    await page.getByTestId('alert-row').filter({ hasText }).press('a');
  await owner.post(`/projects/${project.id}/archive`);
  await goOnline(page);
  await tap(page, '3 not sent');
  await goOffline(page);

  await doubleTap(page, 'Retry', () => see(page, 'Needs your decision · 2'));
  await doubleTap(page, 'Discard', () => seeNo(page, 'Needs your decision · 2'));

  await see(page, 'Needs your decision · 1', exactly);
  await see(page, 'Waiting to be sent · 1', exactly);
});
