import assert from 'node:assert/strict';
import { eventually } from '../../server/test/support/waiting.js';
import { openPhone } from './browser.js';

/** Keeps the browser's own notifications where a test can read and click them. */
function recordNotifications() {
  window.notifications = [];
  window.Notification = class extends window.Notification {
    constructor(...args) {
      super(...args);
      window.notifications.push(this);
    }
  };
}

/** A phone that allows notifications, once the server knows it as a device of `options.as`. */
export async function openPagedPhone(t, server, options) {
  const page = await openPhone(t, server, { permissions: ['notifications'], ...options });
  await eventually(async () => {
    const { data } = await options.as.get('/me/channels');
    assert.ok(data.some(({ isThisDevice }) => isThisDevice));
  }, 60_000);
  await page.evaluate(recordNotifications);
  return page;
}

/** Waits until the page has shown exactly these notifications. */
export const seeNotifications = (page, titles) =>
  eventually(async () => {
    const shown = await page.evaluate(() => window.notifications.map(({ title }) => title));
    assert.deepEqual(shown, titles);
  });

export const clickNotification = (page, index) =>
  page.evaluate((at) => window.notifications[at].dispatchEvent(new Event('click')), index);
