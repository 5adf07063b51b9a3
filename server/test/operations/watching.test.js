import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE, SECOND } from '../../../rules/time.js';
import { transact } from '../../services/transact.js';
import { event, startPagedTeam } from '../push/support.js';
import { startServer } from '../support/server.js';

const TOKEN = 'a-token-for-prometheus';

const scrape = (server, token) =>
  fetch(`${server.url}/metrics`, { headers: token ? { authorization: `Bearer ${token}` } : {} });

async function healthOf(server) {
  const { status, body } = await server.client().send('GET', '/health');
  return [status, body.error?.message];
}

test('/metrics is absent with no token set, and needs that token otherwise', async (t) => {
  assert.equal((await scrape(await startServer(t), TOKEN)).status, 404);
  const server = await startServer(t, { env: { WATCHPOST_METRICS_TOKEN: TOKEN } });
  const { token: session } = await server.signIn();
  for (const token of [undefined, session]) assert.equal((await scrape(server, token)).status, 401);
});

test('/metrics counts events taken and refused, and ages an undelivered push', async (t) => {
  const env = { WATCHPOST_METRICS_TOKEN: TOKEN };
  const { server, source, ingest, hook, pass } = await startPagedTeam(t, { env });
  hook.status = 500;
  for (const message of ['Disk full', 'Disk full', 'No route']) await ingest(event(message));
  await source.send('POST', '/ingest', 'not JSON');
  await pass(90 * SECOND);

  const response = await scrape(server, TOKEN);
  const samples = (await response.text()).matchAll(/^watchpost_(\S+) (\S+)$/gm);
  const figures = Object.fromEntries([...samples].map(([, name, value]) => [name, Number(value)]));

  assert.match(response.headers.get('content-type'), /^text\/plain; version=0\.0\.4/);
  assert.equal(figures.events_taken_total, 3);
  assert.equal(figures['events_refused_total{reason="invalid"}'], 1);
  assert.equal(figures.push_deliveries_queued, 2);
  assert.equal(figures.oldest_undelivered_push_seconds, 90);
  assert.ok(figures.database_bytes > 100_000);
});

test('/health fails while a write is stuck', async (t) => {
  const server = await startServer(t);
  let release;
  const held = new Promise((resolve) => (release = resolve));
  const write = transact(server.ctx, () => held);
  server.clock.advance(11 * SECOND);
  const whileStuck = await healthOf(server);
  release();
  await write;

  assert.deepEqual(whileStuck, [503, 'A write has been waiting for 11 seconds']);
  assert.deepEqual(await healthOf(server), [200, undefined]);
});

test('/health fails while pushes are not being sent, but not for a channel that is down', async (t) => {
  const { server, clock, ingestOnly, hook, pass } = await startPagedTeam(t);
  hook.status = 500;
  server.ctx.wake = () => {};
  await ingestOnly(event('Disk full'));
  clock.advance(2 * MINUTE);
  assert.deepEqual(await healthOf(server), [503, 'A push has been waiting for 120 seconds']);

  await pass(0);
  await pass(30 * MINUTE);
  assert.deepEqual(await healthOf(server), [200, undefined]);
});
