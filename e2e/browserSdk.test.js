import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { test } from 'node:test';
import { build } from 'esbuild';
import { chromium } from 'playwright-core';
import { findChromium } from '../scripts/programs.js';
import { startSourceTeam } from '../server/test/sources/support.js';
import { eventually } from '../server/test/support/waiting.js';

const shopScript = (dsn) => `
  import * as Sentry from '@sentry/browser';
  Sentry.init({ dsn: '${dsn}', release: 'shop@1.4.2' });
  function total(cart) {
    return cart.items.length;
  }
  document.querySelector('button').onclick = function checkOut() {
    total({});
  };`;

/** Serves a shop from another origin. Each page load has a bundle with a hash of its own. */
async function serveShop(t, dsn) {
  const { outputFiles } = await build({
    stdin: { contents: shopScript(dsn), resolveDir: import.meta.dirname },
    bundle: true,
    write: false,
  });
  const shop = createServer(({ url }, reply) => {
    const isScript = url.endsWith('.js');
    const page = `<button>Pay</button><script src="/app.${url.slice(1, 7)}.js"></script>`;
    reply.setHeader('content-type', isScript ? 'text/javascript' : 'text/html');
    reply.end(isScript ? outputFiles[0].text : page);
  }).listen(0, '127.0.0.1');
  t.after(() => shop.close().closeAllConnections());
  await once(shop, 'listening');
  return `http://127.0.0.1:${shop.address().port}`;
}

test("Sentry's browser SDK, on another origin, gives an alert and a crash-free rate", async (t) => {
  const { dsn, alerts, eventsOf, crashFree, refusals } = await startSourceTeam(t);
  const shopUrl = await serveShop(t, dsn);
  const browser = await chromium.launch({ executablePath: findChromium() });
  t.after(() => browser.close());
  const visit = async (path) => {
    const page = await browser.newPage();
    await page.goto(shopUrl + path);
    return page;
  };

  await (await visit('/3fa9c1')).click('button');
  await (await visit('/77be02?token=abc')).click('button');
  await visit('/3fa9c1');
  await visit('/77be02');

  const alert = await eventually(async () => {
    const all = await alerts();
    assert.deepEqual(
      all.map(({ eventCount }) => eventCount),
      [2],
    );
    return all[0];
  });
  assert.equal(alert.title, "TypeError: Cannot read properties of undefined (reading 'length')");
  const events = await eventsOf(alert.id);
  assert.equal(events[0].exceptions[0].frames[0].function, 'total');
  assert.doesNotMatch(JSON.stringify(events), /token=abc/);
  await eventually(async () => assert.equal((await crashFree()).overall, 50));
  assert.deepEqual(await refusals(), {});
});
