import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { startSourceTeam } from './support.js';

const SHOP = fileURLToPath(new URL('instrumentedShop.js', import.meta.url));
const runShop = (dsn, scenario) => promisify(execFile)(process.execPath, [SHOP, dsn, scenario]);

test("Sentry's Node SDK gives alerts and a response time, with only its DSN changed", async (t) => {
  const { dsn, alerts, eventsOf, p95, refusals } = await startSourceTeam(t);
  await runShop(dsn, 'work');

  const [error, warning] = (await alerts()).toSorted((a, b) => b.eventCount - a.eventCount);
  assert.match(error.title, /^Error: Cannot charge order \d+$/);
  assert.deepEqual(
    [error.eventCount, warning.title, warning.severity],
    [2, 'Disk 91% full', 'warning'],
  );

  const [{ exceptions, breadcrumbs, user, release, payload }] = await eventsOf(error.id);
  const [top] = exceptions[0].frames;
  assert.deepEqual([top.function, top.inApp], ['charge', true]);
  assert.match(top.code, /throw new Error/);
  assert.equal(exceptions[1].value, 'postgres://[Filtered]@db/shop refused');
  assert.doesNotMatch(JSON.stringify(exceptions), /hunter2/);
  assert.deepEqual(
    [breadcrumbs[0].message, user.id, release, payload.extra.apiKey],
    ['Checked out', '7', 'shop@1.4.2', '[Filtered]'],
  );
  assert.ok((await p95()).overall > 0);
  assert.deepEqual(await refusals(), {});
});

test('a crash is a critical alert and a crashed session', async (t) => {
  const { dsn, alerts, crashFree } = await startSourceTeam(t);
  await assert.rejects(runShop(dsn, 'crash'), /Cannot charge order 1/);
  assert.equal((await alerts())[0].severity, 'critical');
  assert.equal((await crashFree()).overall, 0);
});

test('an SDK whose errors are limited goes on sending its spans', async (t) => {
  const env = { WATCHPOST_INGEST_RATE: '1' };
  const { dsn, alerts, p95, refusals } = await startSourceTeam(t, { env });
  await runShop(dsn, 'flood');
  assert.deepEqual(
    (await alerts()).map((alert) => alert.title),
    ['first'],
  );
  assert.ok((await refusals()).too_fast >= 1);
  assert.notEqual((await p95()).overall, null);
});
