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
  tap,
  text,
} from './support/browser.js';
import { comment, goOffline, goOnline, untilStored } from './support/offline.js';

const PARTIAL = 'This device holds only part of this list';

test('the banner gives the time of the screen’s own data, and a report waits to be shared', async (t) => {
  const { server, owner, project } = await startLiveTeam(t);
  const page = await openPhone(t, server, { as: owner, timezoneId: 'UTC' });
  await page.clock.setFixedTime('2027-03-10T09:00Z');
  await owner.post(`/projects/${project.id}/items`, { title: 'Checkout hangs' });
  await openTab(page, 'Work');
  await see(page, 'Checkout hangs');
  // Whenever the socket joins, Work is fetched again. From here on, no such fetch is answered.
  await goOffline(page);
  await page.route('**/items?*', () => {});
  await page.clock.setFixedTime('2027-03-10T14:30Z');
  await goOnline(page);
  await openTab(page, 'Insights');
  await see(page, 'Error frequency');
  await goOffline(page);
  await see(page, 'Offline – updated 14:30');
  await openTab(page, 'Work');
  await see(page, 'Offline – updated 09:00');

  await openTab(page, 'Insights');
  await tap(page, 'Share report');
  await see(page, 'Members see this report once it is sent');
  await goOnline(page);
  await see(page, 'Saved to Reports, where every member can see it');
});

test('a list that never loaded shows what the device knows of it, and says that it is a part', async (t) => {
  const { server, owner, project, ingest } = await startLiveTeam(t);
  await owner.post(`/alerts/${await ingest({ message: 'Disk full' })}/acknowledge`);
  await ingest({ message: 'Queue stalls' });
  const bug = await owner.post(`/projects/${project.id}/items`, { title: 'Checkout hangs' });
  await owner.post(`/items/${bug.id}/comments`, { body: 'Seen on staging' });
  const page = await openPhone(t, server, { as: owner, path: 'work' });
  await untilStored(page, 'Disk full');
  await see(page, 'Checkout hangs');
  await goOffline(page);

  await text(page, 'Checkout hangs').click();
  await comment(page, 'In a tunnel');
  await see(page, PARTIAL);
  await tap(page, 'Back');
  await tap(page, 'Tasks', 'radio');
  await see(page, 'Nothing is loaded');
  await tap(page, 'New task');
  await fill(page, 'Title', 'Renew the certificate');
  await tap(page, 'Save');
  await see(page, 'At least 1 task');
  await see(page, PARTIAL);

  await openTab(page, 'Alerts');
  await tap(page, 'Acknowledged', 'radio');
  await see(page, 'At least 1 alert');
  await see(page, 'Disk full');
  await seeNo(page, 'Queue stalls');
  await auditScreen(page, 'offline-partial');
  await goOnline(page);
  await see(page, /^1 alert$/);
  await openTab(page, 'Work');
  await see(page, /^1 task$/);
  await seeNo(page, PARTIAL);
});

test('a list that was saved in part keeps its whole count', async (t) => {
  const { server, owner, ingest } = await startLiveTeam(t);
  await Promise.all(
    Array.from({ length: 270 }, (_, at) => ingest({ message: 'Down', fingerprint: `${at}` })),
  );
  const page = await openPhone(t, server, { as: owner, path: 'alerts' });
  await see(page, '270 alerts');
  await page.mouse.move(200, 500);
  await eventually(async () => {
    await page.mouse.wheel(0, 20_000);
    assert.ok(
      await page.evaluate(() => Object.values(window.localStorage).join().includes('isCut')),
    );
  });

  await page.route(
    ({ pathname }) => !pathname.startsWith('/app/'),
    (route) => route.abort(),
  );
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.reload();
  await see(page, /^Offline/);
  await see(page, '270 alerts');
});
