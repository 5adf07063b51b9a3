import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { test } from 'node:test';
import { DAY } from '../rules/time.js';
import { eventually } from '../server/test/support/waiting.js';
import {
  auditScreen,
  openPhone,
  openTab,
  see,
  seeNo,
  startLiveTeam,
  tap,
} from './support/browser.js';
import {
  BANNER,
  comment,
  goOffline,
  goOnline,
  startOnItem,
  storedText,
  untilStored,
} from './support/offline.js';

const untilInstalled = (page) =>
  eventually(async () =>
    assert.ok(await page.evaluate(() => Boolean(navigator.serviceWorker.controller))),
  );

const untilNotStored = (page, pattern) =>
  eventually(async () => assert.doesNotMatch(await storedText(page), pattern));

async function ingestMany(ingest, count, event) {
  for (let from = 0; from < count; from += 100) {
    const numbers = Array.from({ length: Math.min(100, count - from) }, (_, at) => from + at);
    await Promise.all(numbers.map((number) => ingest(event(number))));
  }
}

test('with the server down the app starts again and again on what it last knew', async (t) => {
  const { server, owner, ingest } = await startLiveTeam(t);
  await ingest({ message: 'Disk full' });
  const page = await openPhone(t, server, { as: owner, serviceWorkers: 'allow' });
  await untilStored(page, '"alert","list"');
  await untilInstalled(page);
  const devtools = await page.context().newCDPSession(page);
  assert.deepEqual((await devtools.send('Page.getAppManifest')).errors, []);

  await server.stop();
  await see(page, BANNER);
  await page.reload();
  await see(page, 'Open alerts');
  for (let starts = 0; starts < 2; starts += 1) {
    await page.goto(`${server.url}/app/alerts`);
    await see(page, 'Disk full');
    await see(page, BANNER);
  }
  await auditScreen(page, 'offline-alerts');
  await page.clock.setFixedTime(Date.now() + DAY);
  await page.reload();
  await see(page, /^Offline – updated \d+ \w{3}.*, \d\d:\d\d$/);
  await openTab(page, 'Work');
  await see(page, 'Nothing is loaded');
  await auditScreen(page, 'offline-nothing');

  await server.start();
  await ingest({ message: 'Came while away' });
  await openTab(page, 'Alerts');
  await see(page, 'Came while away');
  await seeNo(page, /^Offline/);
  await ingest({ message: 'Came live' });
  await see(page, 'Came live');
});

test('the first load is within its budget, waits for no font, and outlasts a refused socket', async (t) => {
  const { server, owner, ingest } = await startLiveTeam(t);
  const page = await openPhone(t, server, { as: owner, url: 'about:blank' });
  await page.route('**/*.ttf', () => {});
  // The page's date stands still, so a wait for fonts could not end by timing out.
  await page.clock.setFixedTime(Date.now());
  let bytes = 0;
  page.on('response', (response) => {
    if (response.url().endsWith('.js')) bytes += Number(response.headers()['content-length']);
  });
  let isRefusing = true;
  await page.routeWebSocket(/socket\.io/, (socket) => {
    const upstream = socket.connectToServer();
    const refusal = `44${JSON.stringify({ message: 'no', data: { code: 'unavailable' } })}`;
    socket.onMessage((frame) =>
      isRefusing && frame.startsWith('40') ? socket.send(refusal) : upstream.send(frame),
    );
  });
  await page.goto(`${server.url}/app/`, { waitUntil: 'domcontentloaded' });
  await see(page, 'Open alerts');
  assert.ok(bytes > 0 && bytes < 900_000, `${bytes} bytes of gzipped JavaScript`);

  await see(page, BANNER);
  isRefusing = false;
  await seeNo(page, /^Offline/);
  await openTab(page, 'Alerts');
  await ingest({ message: 'Came live' });
  await see(page, 'Came live');
});

/** Stands before the server and, once `deploy` is called, serves the build as a newer one. */
async function startDeployer(t, server) {
  let isDeployed = false;
  const failingOnce = new Set();
  const NEWER = {
    '/app/sw.js': (text) => text.replace(/(index\.html",revision:")/, '$1newer'),
    '/app/index.html': (text) => text.replace('<html', '<html data-version="newer"'),
  };
  const proxy = createServer((incoming, outgoing) => {
    const fail = () => outgoing.writeHead(502).end();
    const [path] = incoming.url.split('?');
    if (failingOnce.delete(path)) return fail();
    const change = isDeployed && NEWER[path];
    if (change) {
      const type = incoming.url.includes('sw.js') ? 'text/javascript' : 'text/html';
      return fetch(server.url + incoming.url)
        .then((response) => response.text())
        .then((text) => outgoing.writeHead(200, { 'content-type': type }).end(change(text)), fail);
    }
    const { method, headers } = incoming;
    const onward = request(
      server.url + incoming.url,
      { method, headers: { ...headers, connection: 'close' } },
      (response) => response.pipe(outgoing.writeHead(response.statusCode, response.headers)),
    );
    return incoming.pipe(onward).on('error', fail);
  });
  // With no WebSocket through it, the app has to fall back to polling.
  proxy.on('upgrade', (_request, socket) => socket.destroy());
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  t.after(() => proxy.close().closeAllConnections());
  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    async deploy(failOnce = []) {
      await server.stop();
      for (const path of failOnce) failingOnce.add(path);
      isDeployed = true;
      await server.start();
    },
  };
}

test('the web app moves to a new version by itself', async (t) => {
  const { server, owner, ingest } = await startLiveTeam(t);
  const deployer = await startDeployer(t, server);
  const page = await openPhone(t, deployer, { as: owner, path: 'alerts', serviceWorkers: 'allow' });
  await untilInstalled(page);
  await ingest({ message: 'Disk full' });
  await page.getByTestId('alert-row').click();

  await deployer.deploy();
  await see(page, 'A new version is ready');
  await page.evaluate(() => {
    Object.defineProperty(document, 'hidden', { value: true });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await page.locator('html[data-version=newer]').waitFor();
  await see(page, 'Disk full');
});

test('a new version whose check fails, and then its download, is tried again', async (t) => {
  const { server, owner } = await startLiveTeam(t);
  const deployer = await startDeployer(t, server);
  const page = await openPhone(t, deployer, { as: owner, path: 'alerts', serviceWorkers: 'allow' });
  await untilInstalled(page);
  await openTab(page, 'Work');

  await deployer.deploy(['/app/sw.js', '/app/index.html']);
  await tap(page, 'Reload');
  await page.locator('html[data-version=newer]').waitFor();
});

test('a slow answer never overwrites the event that overtook it', async (t) => {
  const { server, owner, project } = await startLiveTeam(t);
  const item = await owner.post(`/projects/${project.id}/items`, { title: 'Old title' });
  const page = await openPhone(t, server, { as: owner, path: 'work' });
  await see(page, 'Old title');
  const held = [];
  await page.route('**/items?*', async (route) =>
    held.push({ route, response: await route.fetch() }),
  );
  await owner.post(`/items/${item.id}`, { changes: { title: 'Middle title' } });
  await eventually(() => assert.equal(held.length, 1));
  await owner.post(`/items/${item.id}`, { changes: { title: 'New title' } });
  await see(page, 'New title');

  await held[0].route.fulfill({ response: held[0].response });
  await eventually(() => assert.equal(held.length, 2));
  await page.getByText('New title').waitFor({ timeout: 1000 });
});

test('a storm on a long list costs a call a second, and the saved cache stays small', async (t) => {
  const { server, owner, ingest } = await startLiveTeam(t);
  const numbered = (name, severity) => (number) => ({
    title: `${name} ${number}`,
    message: 'A long message. '.repeat(150),
    fingerprint: `${name}${number}`,
    severity,
  });
  await ingest({ message: 'The very last', severity: 'info' });
  await ingestMany(ingest, 600, numbered('Old', 'warning'));
  const page = await openPhone(t, server, { as: owner, path: 'alerts' });
  await page.getByTestId('alert-row').first().hover();
  await eventually(async () => {
    await page.mouse.wheel(0, 20_000);
    await page.getByText('The very last').waitFor({ timeout: 200 });
  }, 120_000);
  await page.mouse.wheel(0, -200_000);

  const calls = [];
  page.on('request', (call) => call.url().includes('/alerts?') && calls.push(call.url()));
  const began = Date.now();
  await ingestMany(ingest, 2000, (number) => numbered('New', 'error')(number % 150));
  await ingest({ message: 'The worst of all', severity: 'critical' });
  await see(page, 'The worst of all');
  const seconds = Math.ceil((Date.now() - began) / 1000);
  const [tops, deeper] = [false, true].map((isDeep) =>
    calls.filter((url) => url.includes('cursor') === isDeep),
  );
  assert.ok(tops.length <= seconds + 1, `${tops.length} refetches in ${seconds} s`);
  assert.ok(deeper.length <= 3 + seconds / 2, `${deeper.length} deeper calls in ${seconds} s`);

  await untilStored(page, 'The worst of all');
  const sizes = await page.evaluate(() => Object.values(window.localStorage).map((v) => v.length));
  assert.ok(Math.max(...sizes) < 610_000);
});

test('a member removed while offline loses the workspace’s data at the next contact', async (t) => {
  const { server, owner, path, project, addMember } = await startLiveTeam(t);
  const member = await addMember();
  await server.createTeam({ name: 'Their own', projectName: 'Blog', owner: member });
  const item = await owner.post(`/projects/${project.id}/items`, { title: 'Secret bug' });
  const page = await openPhone(t, server, { as: member, path: `items/${item.id}` });
  await untilStored(page, 'Secret bug');
  await goOffline(page);
  await comment(page, 'Secret comment');
  await owner.delete(`${path}/members/${member.id}`);

  await goOnline(page);
  await see(page, 'One unsent change went with a workspace that you are no longer in');
  await seeNo(page, 'Secret bug');
  await untilNotStored(page, /Secret|Acme/);
  await untilStored(page, 'Their own');
});

test('an erased member, a deleted project and a deleted workspace leave the device live', async (t) => {
  const { page, owner, url, path, project, addMember } = await startOnItem(t);
  const member = await addMember('qa', 'Quinn Tester');
  await member.post(`${url}/comments`, { body: 'Reproduced' });
  await see(page, 'Quinn Tester');
  await untilStored(page, 'Quinn Tester');
  await member.post('/me/deletion');
  await see(page, 'Former member');
  await untilNotStored(page, /Quinn/);

  await owner.delete(`/projects/${project.id}`);
  await see(page, 'This item is gone');
  await untilNotStored(page, /Checkout hangs|Reproduced/);

  await tap(page, 'Back');
  await owner.delete(path);
  await see(page, 'Create workspace');
  await untilNotStored(page, /Acme/);
});
