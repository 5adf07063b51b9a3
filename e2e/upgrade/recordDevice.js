// Keeps a device's saved data and unsent changes in devices/. scripts/recordRelease.js runs it.
import { writeFileSync } from 'node:fs';
import { test } from 'node:test';
import { version } from '../../server/core/product.js';
import { openTab, fill, see, swipe, tap } from '../support/browser.js';
import { comment, editItem, untilStored } from '../support/offline.js';
import { DEVICES, openPhoneAt, SERVER_MARK, startRelease, UNSENT } from './support.js';

test(`record a device of ${version}`, async (t) => {
  const started = await startRelease(t, version);
  const { release, server, owner, item } = started;
  const as = { token: release.token, profile: await owner.get('/me') };
  const page = await openPhoneAt(t, started, { as });
  const rowOf = (title) => page.getByTestId('alert-row').filter({ hasText: title });

  await page.goto(`${server.url}/app/`);
  await untilStored(page, '/dashboard');
  await openTab(page, 'Alerts');
  await untilStored(page, 'Cart of ana expired');
  await page.goto(`${server.url}/app/items/${item.id}`);
  await untilStored(page, 'I looked at walnut');

  await page.context().setOffline(true);
  await see(page, /^Offline/);
  await editItem(page, { title: UNSENT.title, priority: 'P0' });
  await comment(page, UNSENT.comment);
  await tap(page, 'Back');
  await openTab(page, 'Alerts');
  await swipe(page, rowOf('Last walnut'), 'right');
  await untilStored(page, '/acknowledge');
  await swipe(page, rowOf('Cart of ana expired'), 'left');
  await untilStored(page, '/resolve');
  await tap(page, 'Raise an alert');
  await fill(page, 'Title', UNSENT.raised);
  await tap(page, 'Raise alert');
  await see(page, `${UNSENT.count} waiting`);

  const entries = await page.evaluate(() => Object.entries(window.localStorage));
  const lines = entries.map(([name, value]) => `${JSON.stringify({ name, value })}\n`);
  const record = lines.join('').replaceAll(server.url, SERVER_MARK);
  writeFileSync(new URL(`${version}.jsonl`, DEVICES), record, { flag: 'wx' });
});
