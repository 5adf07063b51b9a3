import assert from 'node:assert/strict';
import { after } from 'node:test';
import { fileURLToPath } from 'node:url';
import { AxeBuilder } from '@axe-core/playwright';
import { chromium } from 'playwright-core';
import { findChromium } from '../../scripts/programs.js';
import { startServer } from '../../server/test/support/server.js';
import { storageFor } from './storage.js';

const PHONE = { width: 390, height: 844 };
const SCREENSHOTS = fileURLToPath(new URL('../screenshots/', import.meta.url));

// The browser logs these itself for a refused or dropped call, which tests cause on purpose.
const NETWORK_NOISE = /Failed to load resource|WebSocket connection to|when fetching the script/;

let launching;
after(async () => (await launching)?.close());

/** The real server with its jobs running, on the real time so that it agrees with the browser. */
export const startLiveServer = (t, options) =>
  startServer(t, { now: null, jobs: true, ...options });

export async function startLiveTeam(t, options) {
  const server = await startLiveServer(t, options);
  return { clock: server.clock, ...(await server.createTeam()) };
}

/**
 * A phone-sized page with storage of its own, signed in `as` a user, at `path` under /app/ or at
 * `url`. Other options go to Playwright's context. The test fails on a console error, and on a
 * request to any origin but the server's and those in `otherOrigins`.
 */
export async function openPhone(
  t,
  server,
  { as, path = '', url, otherOrigins = [], ...options } = {},
) {
  launching ??= chromium.launch({ executablePath: findChromium() });
  const context = await (
    await launching
  ).newContext({
    viewport: PHONE,
    storageState: as && storageFor(server, as),
    serviceWorkers: 'block',
    ...options,
  });
  context.setDefaultTimeout(30_000);
  const faults = [];
  const origins = [server.url, ...otherOrigins];
  context.on('weberror', (error) => faults.push(error.error().stack));
  context.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_NOISE.test(message.text()))
      faults.push(message.text());
  });
  context.on('request', (request) => {
    const { protocol, origin } = new URL(request.url());
    if (protocol.startsWith('http') && !origins.includes(origin))
      faults.push(`requested ${origin}`);
  });
  t.after(async () => {
    await context.close();
    // A hook that throws keeps later ones from running, so this one goes behind them all.
    t.after(() => assert.deepEqual(faults, [], 'browser faults'));
  });
  const page = await context.newPage();
  await page.goto(url ?? `${server.url}/app/${path}`);
  return page;
}

/** Screens under the top one stay in the page, hidden, so only what is visible counts. */
export const text = (within, words, options) =>
  within.getByText(words, options).filter({ visible: true }).first();

export const see = (within, words, options) => text(within, words, options).waitFor();

export const seeNo = (within, words, options) =>
  text(within, words, options).waitFor({ state: 'detached' });

export const tap = (within, name, role = 'button') =>
  within.getByRole(role, { name, exact: true }).filter({ visible: true }).last().click();

export const fill = (within, label, value) =>
  within.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(value);

export const openTab = (page, name) => tap(page, name, 'tab');

export async function swipe(page, row, direction) {
  const { x, y, width, height } = await row.boundingBox();
  const [from, to] = direction === 'left' ? [0.85, 0.15] : [0.15, 0.85];
  await page.mouse.move(x + width * from, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * to, y + height / 2, { steps: 12 });
  await page.mouse.up();
}

/** In both themes: fails on a serious accessibility fault, and saves e2e/screenshots/<name>-<theme>.png. */
export async function auditScreen(page, name) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    // Fades and springs would otherwise be judged, and pictured, half way.
    await page.waitForTimeout(400);
    await page.screenshot({ path: `${SCREENSHOTS}${name}-${colorScheme}.png` });
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    const serious = violations
      .filter(({ impact }) => ['serious', 'critical'].includes(impact))
      .map(({ id, nodes }) => `${id}: ${nodes.map((node) => node.html.slice(0, 200)).join(' | ')}`);
    assert.deepEqual(serious, [], `${name}, ${colorScheme}`);
  }
}
