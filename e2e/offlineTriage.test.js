import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '../server/test/support/waiting.js';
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
  text,
} from './support/browser.js';
import { goOffline, goOnline, untilQueueIsEmpty, untilStored } from './support/offline.js';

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
  await see(page, '1 alert resolved, 1 left unchanged');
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

test('a bulk action covers the alerts that its own queue raises, by hand or in severity', async (t) => {
  const { server, owner, path, ingest } = await startLiveTeam(t);
  for (const message of ['Disk full', 'Cache cold']) await ingest({ message, severity: 'warning' });
  const page = await openPhone(t, server, { as: owner, path: 'alerts' });
  await see(page, 'Cache cold');

  await goOffline(page);
  await tap(page, 'Raise an alert');
  await fill(page, 'Title', 'Invoices are late');
  await tap(page, 'Raise alert');
  await page.getByTestId('alert-row').filter({ hasText: 'Disk full' }).click();
  await tap(page, 'More');
  await text(page, 'Edit title and severity').click();
  await tap(page, 'Critical', 'radio');
  await tap(page, 'Save');
  await see(page, 'Overview');
  await tap(page, 'Back');
  async function resolveAll() {
    for (const name of ['Select', 'Select all 3', 'Resolve']) await tap(page, name);
    await see(page, 'All clear');
  }
  await resolveAll();
  await tap(page, 'Undo');
  await see(page, '2 waiting');
  await resolveAll();

  await goOnline(page);
  await untilQueueIsEmpty(page);
  const statuses = (await owner.get(`${path}/alerts`)).data.map(({ status }) => status);
  assert.deepEqual(statuses, ['resolved', 'resolved', 'resolved']);
});
