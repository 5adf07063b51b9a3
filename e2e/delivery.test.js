import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addTopic,
  event,
  LOOPBACK_ALLOWED,
  startReceiver,
  titlesOf,
} from '../server/test/push/support.js';
import { eventually } from '../server/test/support/waiting.js';
import { auditScreen, fill, openPhone, see, seeNo, startLiveTeam, tap } from './support/browser.js';
import { clickNotification, openPagedPhone, seeNotifications } from './support/notifications.js';

const NEW_CHANNEL = 'settings/notifications/new-channel';

test('one tap makes a topic and tests it, and an iPhone is promised no ring', async (t) => {
  const ntfy = await startReceiver(t);
  const env = { WATCHPOST_NTFY_URL: new URL(ntfy.url).origin };
  const { server, owner } = await startLiveTeam(t, { env });
  const page = await openPhone(t, server, { as: owner, path: NEW_CHANNEL });
  await see(page, 'rings a locked Android phone');
  await auditScreen(page, 'add-channel-team-ntfy');
  await tap(page, 'Make my topic');
  await see(page, 'The ntfy server took the test');
  await see(page.getByTestId('topic address'), ntfy.taken[0].topic);
  await page.getByRole('img', { name: 'Topic as a QR code' }).locator('svg').waitFor();
  await auditScreen(page, 'ntfy-topic');

  const iPhone = await openPhone(t, server, { as: owner, path: NEW_CHANNEL, userAgent: 'iPhone' });
  await see(iPhone, 'A locked iPhone hears late');
  await seeNo(iPhone, 'rings a locked');
});

test('a parked topic is mended with a new token, and gets what it missed', async (t) => {
  const { server, owner, ingest } = await startLiveTeam(t, { env: LOOPBACK_ALLOWED });
  const topic = await addTopic(t, owner);
  topic.status = 401;
  await ingest(event('Database down', 'critical'));
  const page = await openPhone(t, server, { as: owner });
  await tap(page, 'Mend it');
  await see(page, 'Stopped: The address answered with status 401');
  await auditScreen(page, 'notifications-parked');
  topic.status = 200;
  await tap(page, 'Enter a new token');
  await fill(page, 'Access token', 'tk_new');
  await tap(page, 'Save token');
  await see(page, 'reach you by ntfy');
  assert.deepEqual(titlesOf(topic), ['[Critical] Database down']);
  assert.equal(topic.calls.at(-1).headers.authorization, 'Bearer tk_new');
});

test('a teammate’s answer replaces the notification, and the log shows each cause', async (t) => {
  const { server, owner, ingest, addMember } = await startLiveTeam(t);
  const ben = await addMember('developer', 'Ben');
  const page = await openPagedPhone(t, server, { as: owner });
  const id = await ingest(event('Disk full'));
  await seeNotifications(page, ['[Error] Disk full']);
  await eventually(async () => {
    const { data } = await owner.get(`/alerts/${id}/deliveries`);
    assert.ok(data.some(({ state }) => state === 'sent'));
  });
  await ingest(event('Disk full', 'critical'));
  await ben.post(`/alerts/${id}/acknowledge`);
  await seeNotifications(page, ['[Error] Disk full', 'Ben has it']);
  const [push, ending] = await page.evaluate(() =>
    window.notifications.map(({ tag, silent }) => ({ tag, silent })),
  );
  assert.deepEqual(ending, { tag: push.tag, silent: true });

  await clickNotification(page, 1);
  await tap(page, 'History', 'radio');
  const log = page.getByTestId('delivery-log');
  await see(log, 'Severity rose · It was acknowledged first');
  await see(log, 'Before that: New alert');
  await log.scrollIntoViewIfNeeded();
  await auditScreen(page, 'delivery-log-causes');
});
