import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR } from '../rules/time.js';
import { EXTENSION_STACK } from '../server/test/noise/support.js';
import { eventually } from '../server/test/support/waiting.js';
import { rowOf } from './support/alertRows.js';
import { auditScreen, openPhone, see, startLiveTeam, swipe, tap } from './support/browser.js';

const bug = (message) => ({ message, release: 'web@2.3.0' });

const becomes = (owner, id, field, value) =>
  eventually(async () => assert.equal((await owner.get(`/alerts/${id}`))[field], value), 20_000);

test('a swipe, a selection and the detail each resolve in the next release', async (t) => {
  const { server, owner, ingest } = await startLiveTeam(t);
  const ids = [];
  for (const message of ['Cart is empty', 'Coupon applied twice', 'Search timed out'])
    ids.push(await ingest(bug(message)));
  const page = await openPhone(t, server, { as: owner, path: 'alerts' });
  await swipe(page, rowOf(page, 'Cart'), 'left');
  await tap(page, 'In next release');
  await see(page, 'Resolved in next release');
  await tap(page, 'Select');
  await rowOf(page, 'Coupon').click();
  await tap(page, 'More');
  await tap(page, 'Resolve in next release');

  const detail = await openPhone(t, server, { as: owner, path: `alerts/${ids[2]}` });
  await see(detail, 'Resolve in next release');
  await auditScreen(detail, 'alert-with-release');
  await tap(detail, 'Resolve in next release');
  for (const id of ids) await becomes(owner, id, 'inNextRelease', true);
  const { data: history } = await owner.get(`/alerts/${ids[0]}/history`);
  assert.equal(history.filter(({ kind }) => kind === 'resolved').length, 1);
  for (let stale = 0; stale < 3; stale += 1) await ingest(bug('Search timed out'));
  await see(detail, '3 from old releases');
  await auditScreen(detail, 'alert-old-releases');
});

test('noise says why it is muted, shows its spike, and can be muted for good', async (t) => {
  const { server, owner, ingest } = await startLiveTeam(t);
  const noise = { message: 'wallet is undefined', stack: EXTENSION_STACK };
  server.clock.advance(-HOUR);
  const id = await ingest(noise);
  server.clock.advance(HOUR);
  const page = await openPhone(t, server, { as: owner, path: `alerts/${id}` });
  await see(page, 'Muted until it spikes');
  await see(page, 'It comes from a browser extension');

  await Promise.all(Array.from({ length: 60 }, () => ingest(noise)));
  await see(page, 'Spiking: 60 in 5 min, usually under 1');
  await auditScreen(page, 'alert-spiking');
  await tap(page, 'Mute');
  await auditScreen(page, 'alert-mute-lengths');
  await page.getByRole('dialog').getByText('For good').click();
  await see(page, 'Muted for good');
  await becomes(owner, id, 'muteEnd', 'forever');
});

test('a heartbeat with no schedule keeps none when only its severity is edited', async (t) => {
  const { server, owner, project, ingestKey } = await startLiveTeam(t);
  const checkIn = { check_in_id: 'a'.repeat(32), monitor_slug: 'import', status: 'ok' };
  const envelope = [{}, { type: 'check_in' }, checkIn].map((line) => JSON.stringify(line));
  await server.client().post(`/api/1/envelope/?sentry_key=${ingestKey}`, envelope.join('\n'));
  const [{ id }] = (await owner.get(`/projects/${project.id}/monitors`)).data;
  const page = await openPhone(t, server, { as: owner, path: `edit-monitor?id=${id}` });
  await page.getByText('Critical', { exact: true }).click();
  await auditScreen(page, 'monitor-no-schedule');
  await tap(page, 'Save');
  await eventually(async () => {
    const { severity, intervalMinutes, cron } = await owner.get(`/monitors/${id}`);
    assert.deepEqual([severity, intervalMinutes, cron], ['critical', null, null]);
  }, 20_000);
});
