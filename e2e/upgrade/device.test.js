import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { openTab, see, seeNo } from '../support/browser.js';
import { untilQueueIsEmpty } from '../support/offline.js';
import { DEVICES, openPhoneAt, SERVER_MARK, startRelease, UNSENT } from './support.js';

function storageOf(name, origin) {
  const record = readFileSync(new URL(name, DEVICES), 'utf8').replaceAll(SERVER_MARK, origin);
  const lines = record.trim().split('\n');
  return {
    cookies: [],
    origins: [{ origin, localStorage: lines.map((line) => JSON.parse(line)) }],
  };
}

for (const name of readdirSync(DEVICES)) {
  const version = name.replace('.jsonl', '');

  test(`a device of ${version} shows its saved data offline, then sends its changes`, async (t) => {
    const started = await startRelease(t, version);
    const { server, owner, path, item } = started;
    const page = await openPhoneAt(t, started, { storageState: storageOf(name, server.url) });
    let isCutOff = true;
    await page.route(
      ({ pathname }) => !pathname.startsWith('/app/'),
      (route) => (isCutOff ? route.abort() : route.continue()),
    );
    await page.routeWebSocket(/socket\.io/, (socket) =>
      isCutOff ? socket.close() : socket.connectToServer(),
    );

    await page.goto(`${server.url}/app/`);
    await see(page, `${UNSENT.count} waiting`);
    await see(page, 'Open alerts');
    await openTab(page, 'Alerts');
    for (const title of [UNSENT.raised, 'Zahlung 4711']) await see(page, title);
    await seeNo(page, 'Cart of ana expired');
    await page.goto(`${server.url}/app/items/${item.id}`);
    for (const words of [UNSENT.title, UNSENT.comment, 'I looked at walnut'])
      await see(page, words);

    isCutOff = false;
    await page.reload();
    await untilQueueIsEmpty(page);
    const { title, priority } = await owner.get(`/items/${item.id}`);
    assert.deepEqual([title, priority], [UNSENT.title, 'P0']);
    assert.equal((await owner.get(`/items/${item.id}/comments`)).data.at(-1).body, UNSENT.comment);
    const alerts = (await owner.get(`${path}/alerts`)).data;
    const statusOf = (words) => alerts.find((alert) => alert.title === words).status;
    assert.deepEqual(['Last walnut', 'Cart of ana expired', UNSENT.raised].map(statusOf), [
      'acknowledged',
      'resolved',
      'open',
    ]);
  });
}
