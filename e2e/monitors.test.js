import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '../rules/time.js';
import { answering, startSite } from '../server/test/monitors/support.js';
import { auditScreen, fill, openPhone, see, startLiveTeam, tap } from './support/browser.js';

const choose = (page, label, option) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true }).selectOption({ label: option });

test('an owner sets up a heartbeat and an HTTP check, and watches them fail and recover', async (t) => {
  const site = await startSite(t, answering(503));
  const env = { WATCHPOST_OUTBOUND_ALLOW: `127.0.0.1:${site.port}` };
  const { server, clock, owner, project } = await startLiveTeam(t, { env });
  const page = await openPhone(t, server, { as: owner, path: `projects/${project.id}/monitors` });
  await see(page, 'No monitors yet');
  await auditScreen(page, 'monitors-empty');

  await tap(page, 'Add a monitor');
  await fill(page, 'Name', 'Nightly backup');
  await tap(page, 'Cron', 'radio');
  await fill(page, 'Cron expression', '0 3 * *');
  await tap(page, 'Create monitor');
  await see(page, 'Schedule must be a cron expression');
  await auditScreen(page, 'monitor-new');
  await fill(page, 'Cron expression', '0 3 * * *');
  await tap(page, 'Create monitor');
  const pingUrl = await page.getByTestId('Heartbeat URL').textContent();
  await auditScreen(page, 'monitor-heartbeat');

  await fetch(`${pingUrl}/2`, { method: 'POST' });
  await see(page, 'The job exited with code 2');
  await tap(page, 'Open its alert');
  await see(page, 'Heartbeat down: Nightly backup');
  await tap(page, 'Back');
  await fetch(pingUrl, { method: 'POST' });
  await see(page, 'Last ping just now');

  await tap(page, 'Edit monitor');
  await tap(page, 'Interval', 'radio');
  await choose(page, 'Runs every', '6 hours');
  await tap(page, 'Save');
  await see(page, 'Every 6 hours');
  await tap(page, 'Back');

  await tap(page, 'Add a monitor');
  await tap(page, 'HTTP check', 'radio');
  await fill(page, 'Name', 'Storefront');
  await fill(page, 'Address', server.url);
  await choose(page, 'Alert after', 'The first failure');
  await tap(page, 'Create monitor');
  await see(page, 'is a private address');
  await fill(page, 'Address', site.url);
  await tap(page, 'Create monitor');
  await see(page, 'Answered 503 Service Unavailable');
  await tap(page, 'Back');
  await see(page, '2 monitors · 1 down');
  await auditScreen(page, 'monitors');

  site.answer = answering(200);
  clock.advance(MINUTE);
  await page.getByTestId('monitor-row').first().click();
  await see(page, 'Answered 200 OK');
  await auditScreen(page, 'monitor-http');
  await page.getByRole('button', { name: /^Pause/ }).click();
  await see(page, 'Not being watched');
  await tap(page, 'Delete monitor');
  await tap(page, 'Delete');
  await see(page, '1 monitor');
  assert.equal((await owner.get(`/projects/${project.id}/monitors`)).data.length, 1);
});
