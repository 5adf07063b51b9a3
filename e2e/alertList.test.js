import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR } from '../rules/time.js';
import { eventually } from '../server/test/support/waiting.js';
import {
  auditScreen,
  fill,
  openPhone,
  see,
  seeNo,
  startLiveTeam,
  swipe,
  tap,
  text,
} from './support/browser.js';
import { goOffline, goOnline } from './support/offline.js';

const EVENTS = [
  {
    message: 'PaymentError: Card could not be charged',
    severity: 'critical',
    release: 'shop@2.4.1',
  },
  {
    message: 'TypeError: Cannot read properties of undefined (reading "total")',
    release: 'shop@2.4.0',
  },
  { message: 'Search index is lagging', severity: 'warning', environment: 'staging' },
  { message: 'Mail queue is slow', severity: 'warning' },
  { message: 'Certificate expires soon', severity: 'info' },
];

const rowsOf = (page) => page.getByTestId('alert-row');
const rowOf = (page, words) => rowsOf(page).filter({ hasText: words });
const topOf = async (row) => (await row.boundingBox()).y;

async function startWithAlerts(t) {
  const team = await startLiveTeam(t);
  const member = await team.addMember('developer', 'Sam Okafor');
  const ids = [];
  team.clock.advance(-12 * HOUR);
  for (let hour = 1; hour <= 12; hour++) {
    team.clock.advance(HOUR);
    for (const [index, event] of EVENTS.entries()) {
      if (hour % (index + 1) === 0) ids[index] = await team.ingest(event);
    }
  }
  const page = await openPhone(t, team.server, { as: team.owner, path: 'alerts' });
  await see(page, '5 alerts');
  const statusOf = async (index) => (await member.get(`/alerts/${ids[index]}`)).status;
  return { ...team, member, ids, page, statusOf };
}

test('rows say who has what, and filters, search and sort are kept between visits', async (t) => {
  const { page, member, ids, ingest } = await startWithAlerts(t);
  await member.post(`/alerts/${ids[1]}/acknowledge`);
  await member.post(`/alerts/${ids[3]}/resolve`);
  await ingest(EVENTS[3]);
  await see(rowOf(page, 'TypeError'), 'Sam Okafor');
  await see(rowOf(page, 'Mail queue'), 'Regressed');
  await see(rowOf(page, 'PaymentError'), 'since 2.4.1');
  await auditScreen(page, 'alerts');
  await page.setViewportSize({ width: 320, height: 640 });
  await auditScreen(page, 'alerts-narrow');
  await page.setViewportSize({ width: 390, height: 844 });

  await tap(page, 'Sort: Worst first');
  await tap(page, 'Last seen');
  await see(rowsOf(page).first(), 'Mail queue');
  await tap(page, 'Filters');
  await tap(page, 'Warning', 'checkbox');
  await tap(page, 'staging', 'radio');
  await auditScreen(page, 'alerts-filters');
  await tap(page, 'Apply filters');
  await see(page, '1 alert', { exact: true });
  await page.reload();
  await see(page, 'Search index');
  await see(page, '1 alert', { exact: true });

  await fill(page, 'Search alerts', 'PAYM');
  await see(page, 'No alerts match');
  await auditScreen(page, 'alerts-no-match');
  await tap(page, 'Remove filter Warning');
  await tap(page, 'Remove filter staging');
  await see(page, 'PaymentError');
  assert.equal(await rowsOf(page).count(), 1);
});

test('a swipe can be undone, and a key does what a swipe does', async (t) => {
  const { page, statusOf } = await startWithAlerts(t);
  await swipe(page, rowOf(page, 'PaymentError'), 'left');
  await seeNo(page, 'PaymentError');
  await tap(page, 'Undo');
  await see(page, 'PaymentError');

  await swipe(page, rowOf(page, 'TypeError'), 'right');
  await see(rowOf(page, 'TypeError'), 'Olive Owner');
  await rowOf(page, 'Certificate').press('r');
  await see(page, '4 alerts');

  await eventually(async () => assert.equal(await statusOf(4), 'resolved'));
  assert.deepEqual([await statusOf(0), await statusOf(1)], ['open', 'acknowledged']);
});

test('a new alert takes its place on an untouched list without waiting for a fetch', async (t) => {
  const { page, ingest } = await startWithAlerts(t);
  await page.route('**/workspaces/*/alerts?*', () => {});
  await ingest({ message: 'Login refused' });

  await see(page, '6 alerts');
  const tops = [];
  for (const words of ['PaymentError', 'Login refused', 'TypeError']) {
    tops.push(await topOf(rowOf(page, words)));
  }
  assert.deepEqual(
    tops,
    tops.toSorted((a, b) => a - b),
  );
});

test('no row moves while the list is in use, and what arrives is offered', async (t) => {
  const { page, member, ids, ingest, statusOf } = await startWithAlerts(t);
  await tap(page, 'Select');
  await rowOf(page, 'Mail queue').click();
  await rowOf(page, 'Certificate').click();
  const before = await topOf(rowOf(page, 'Mail queue'));

  for (const message of ['Disk full', 'Login refused', 'Cache cold']) await ingest({ message });
  await member.post(`/alerts/${ids[0]}/resolve`);
  await see(page, '3 new alerts');
  await see(rowOf(page, 'PaymentError'), 'Resolved');
  assert.equal(await topOf(rowOf(page, 'Mail queue')), before);
  await auditScreen(page, 'alerts-selecting');

  await tap(page, '3 new alerts');
  await see(page, 'Disk full');
  await seeNo(page, 'PaymentError');
  await see(page, '2 selected');
  await tap(page, 'Mute');
  await text(page, '1 hour').click();
  await see(page, '2 alerts muted for 1 h');
  await eventually(async () => assert.equal(await statusOf(3), 'muted'));
  assert.deepEqual([await statusOf(2), await statusOf(4)], ['open', 'muted']);
});

test('a held row says that it was resolved, though the live news of it was missed', async (t) => {
  const { page, member, ids } = await startWithAlerts(t);
  await tap(page, 'Select');
  await rowOf(page, 'Mail queue').click();

  await goOffline(page);
  await member.post(`/alerts/${ids[0]}/resolve`);
  await goOnline(page);

  await see(rowOf(page, 'PaymentError'), 'Resolved');
});

test('one member clears a storm of 200 alerts while another watches', async (t) => {
  const { server, owner, path, ingest, addMember } = await startLiveTeam(t);
  const member = await addMember('developer', 'Sam Okafor');
  const [page, watcher] = await Promise.all(
    [owner, member].map((as) => openPhone(t, server, { as, path: 'alerts' })),
  );
  await Promise.all([see(page, 'All clear'), see(watcher, 'All clear')]);
  await Promise.all(
    Array.from({ length: 200 }, (_, n) =>
      ingest({ message: `Shard ${n} is down`, fingerprint: `${n}` }),
    ),
  );
  await Promise.all([see(page, '200 alerts'), see(watcher, '200 alerts')]);

  async function selectAll() {
    await tap(page, 'Select');
    await tap(page, 'Select all 200');
    await see(page, '200 selected');
  }
  await selectAll();
  await tap(page, 'Acknowledge');
  await see(page, 'Acknowledge 200 alerts?');
  await tap(page, 'Acknowledge all');
  await see(rowsOf(watcher).first(), 'Olive Owner');
  assert.equal((await owner.get(`${path}/alerts?status=acknowledged`)).total, 200);

  await selectAll();
  await ingest({ message: 'Database is gone', severity: 'critical' });
  await see(page, '1 new alert');
  await auditScreen(page, 'alerts-storm');
  await tap(page, 'Resolve');
  await see(page, 'Resolve 200 alerts?');
  await tap(page, 'Resolve all');
  for (const phone of [page, watcher]) {
    await see(phone, '1 alert', { exact: true });
    await see(phone, 'Database is gone');
    await seeNo(phone, 'Shard');
  }

  await tap(watcher, 'Resolved', 'radio');
  await see(watcher, '200 alerts');
  const oldest = (await owner.get(`${path}/alerts?status=resolved&limit=200`)).data.at(-1);
  await rowsOf(watcher).first().hover();
  await eventually(async () => {
    await watcher.mouse.wheel(0, 3000);
    assert.equal(await rowOf(watcher, oldest.title).count(), 1);
  });
});

test('the list shows that it is loading, and why it did not', async (t) => {
  const { server, owner } = await startLiveTeam(t);
  const page = await openPhone(t, server, { as: owner });
  let fail;
  const failing = new Promise((resolve) => (fail = resolve));
  await page.route('**/workspaces/*/alerts?*', async (route) => {
    await failing;
    await route.fulfill({
      status: 500,
      json: { error: { code: 'internal', message: 'Disk error' } },
    });
  });
  await tap(page, 'Alerts', 'tab');
  await page.getByRole('progressbar').filter({ visible: true }).last().waitFor();
  await auditScreen(page, 'alerts-loading');
  fail();
  await see(page, 'Disk error');
  await auditScreen(page, 'alerts-error');

  await page.unrouteAll();
  await tap(page, 'Try again');
  await see(page, 'All clear');
});
