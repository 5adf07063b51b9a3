import assert from 'node:assert/strict';
import { test } from 'node:test';
import { codeIn, startMailbox } from '../server/test/push/mailbox.js';
import { addWebhook, event, LOOPBACK_ALLOWED, startReceiver } from '../server/test/push/support.js';
import { eventually } from '../server/test/support/waiting.js';
import { auditScreen, fill, openPhone, see, seeNo, startLiveTeam, tap } from './support/browser.js';
import { clickNotification, openPagedPhone, seeNotifications } from './support/notifications.js';

test('from nothing that can reach me to three channels, quiet hours and a test push', async (t) => {
  const mailbox = await startMailbox(t);
  const [topic, hook] = [await startReceiver(t), await startReceiver(t)];
  const env = { ...LOOPBACK_ALLOWED, ...mailbox.env };
  const { server, owner, ingest, path, project } = await startLiveTeam(t, { env });
  await ingest(event('Slow query', 'warning', { environment: 'staging' }));
  const page = await openPhone(t, server, { as: owner, timezoneId: 'Europe/Berlin' });
  await see(page, 'A critical alert could reach nobody');
  await auditScreen(page, 'push-prompt');
  await tap(page, 'Not now');
  await tap(page, 'Set up a push');
  await see(page, 'Nothing can reach you now');
  await auditScreen(page, 'notifications-empty');

  await tap(page, /Add a channel/);
  await fill(page, 'Topic address', 'my-topic');
  await tap(page, 'Add channel');
  await see(page, 'The address must look like');
  await auditScreen(page, 'add-channel');
  await fill(page, 'Topic address', topic.url);
  await tap(page, 'Add channel');
  await see(page, 'will be sent by ntfy, where nothing has arrived yet');

  await tap(page, /Add a channel/);
  await tap(page, 'Webhook', 'radio');
  await fill(page, 'Address', hook.url);
  await tap(page, 'Add channel');
  await see(page, /^whsec_/);
  await auditScreen(page, 'webhook-secret');
  await tap(page, 'Done');

  await tap(page, /Add a channel/);
  await tap(page, 'E-mail', 'radio');
  await fill(page, 'E-mail address', 'olive@example.com');
  await tap(page, 'Add channel');
  await fill(page, 'Code', await eventually(() => codeIn(mailbox.mails[0])));
  await auditScreen(page, 'confirm-address');
  await tap(page, 'Confirm address');

  hook.status = 500;
  await tap(page, 'Send a test push');
  await see(page, 'Failing: The address answered with status 500');
  await see(page, 'Last reached just now');
  await see(page, 'reach you by ntfy and e-mail, even with Watchpost closed');
  await eventually(() => assert.deepEqual([topic.taken.length, mailbox.mails.length], [1, 2]));
  await auditScreen(page, 'notifications');

  await tap(page, /Quiet hours/);
  await fill(page, 'From', '11 pm');
  await auditScreen(page, 'quiet-hours');
  await tap(page, 'Turn on quiet hours');
  await see(page, '23:00 to 07:00, Europe/Berlin');
  await tap(page, 'Warning', 'radio');
  await tap(page, `Remove ${hook.url}`);
  await tap(page, 'Remove');
  await seeNo(page, 'Failing');
  await page.setViewportSize({ width: 320, height: 640 });
  await tap(page, 'staging', 'switch');
  await tap(page, 'Web', 'switch');
  await see(page, 'every project is switched off');
  await auditScreen(page, 'notifications-narrow');
  await eventually(async () => {
    const { skippedProjectIds, skippedEnvironments } = await owner.get(`${path}/opt-outs`);
    assert.deepEqual([skippedProjectIds, skippedEnvironments], [[project.id], ['staging']]);
  });
  const { minSeverity, quietStart } = await owner.get('/me/notifications');
  assert.deepEqual([minSeverity, quietStart], ['warning', '23:00']);
});

test('a push from another workspace opens its alert, where the log says who was told', async (t) => {
  const { server, owner } = await startLiveTeam(t, { env: LOOPBACK_ALLOWED });
  const other = await server.createTeam({ owner, name: 'Globex', projectName: 'Billing' });
  await other.addMember('qa', 'Quinn Featherstonehaugh-Cholmondeley the Third');
  const failing = await addWebhook(t, await other.addMember());
  failing.status = 502;
  const page = await openPagedPhone(t, server, { as: owner });

  await other.ingest(event('Invoices fail', 'critical'));
  await seeNotifications(page, ['[Critical] Invoices fail']);
  await clickNotification(page, 0);
  await see(page, 'Billing');
  await tap(page, 'History', 'radio');
  const log = page.getByTestId('delivery-log');
  await see(log, ': confirmed');
  await see(log, 'The address answered with status 502');
  await see(log, 'They had no device or channel');
  await log.scrollIntoViewIfNeeded();
  await auditScreen(page, 'delivery-log');

  await page.goto('about:blank');
  const missed = await other.ingest(event('Refunds fail'));
  await page.goto(`${server.url}/app/workspaces/${other.workspace.id}/alerts`);
  await see(page.getByTestId('alert-row'), 'Refunds fail');
  await eventually(async () => {
    const { data } = await owner.get(`/alerts/${missed}/deliveries`);
    assert.equal(data.find(({ userId }) => userId === owner.id).state, 'sent');
  });
  await page.goto(`${server.url}/app/settings/notifications`);
  await see(page, 'reach you at once while Watchpost is open');
});

test('a phone’s browser, which refuses the constructor, shows pushes by a service worker', async (t) => {
  const { server, owner, ingest } = await startLiveTeam(t);
  const page = await openPagedPhone(t, server, { as: owner, serviceWorkers: 'allow' });
  await page.evaluate(() => {
    window.Notification = new Proxy(window.Notification, {
      construct() {
        throw new TypeError('Illegal constructor');
      },
    });
  });
  const id = await ingest(event('Disk full'));
  await eventually(async () => {
    assert.equal((await owner.get(`/alerts/${id}/deliveries`)).data[0].state, 'sent');
  });

  const worker = page
    .context()
    .serviceWorkers()
    .find((running) => running.url().includes('notifications'));
  const title = await worker.evaluate(async () => {
    const [notification] = await globalThis.registration.getNotifications();
    globalThis.dispatchEvent(
      new globalThis.NotificationEvent('notificationclick', { notification }),
    );
    return notification.title;
  });
  assert.equal(title, '[Error] Disk full');
  await page.waitForURL(`**/alerts/${id}`);
});
