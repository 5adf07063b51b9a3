import assert from 'node:assert/strict';
import { test } from 'node:test';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { INGEST } from '../../../rules/limits.js';
import { DAY, SECOND } from '../../../rules/time.js';
import { envelope, postRaw, prepare, startSourceTeam } from './support.js';

const ERROR = ['event', { message: 'Disk full' }];
const SPAN = ['transaction', { start_timestamp: 1, timestamp: 2 }];
const eventOfSize = (bytes) => `{"message":"${'x'.repeat(bytes - 14)}"}`;

test('a body over the limit, plain or compressed, gets a 413 that the owner sees', async (t) => {
  const { source, refusals } = await startSourceTeam(t);
  const over = eventOfSize(INGEST.eventBytes + 1);
  const quickly = { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } };
  for (const [body, headers] of [
    [over],
    [gzipSync(over), { 'content-encoding': 'gzip' }],
    [brotliCompressSync(Buffer.alloc(100 * 2 ** 20), quickly), { 'content-encoding': 'br' }],
  ]) {
    const { status, body: reply } = await source.send('POST', '/ingest', body, headers);
    assert.equal(status, 413);
    assert.match(reply.error.message, /limit of 1 MiB/);
  }
  await source.post('/ingest', eventOfSize(INGEST.eventBytes));
  assert.deepEqual(await refusals(), { too_large: 3 });
});

test('an envelope has limits on its size, its event and its items', async (t) => {
  const { envelopeUrl, sendItems, refusals } = await startSourceTeam(t);
  const large = 'x'.repeat(2 * INGEST.eventBytes);
  const cause = ({ status, body }) => `${status} ${body.detail}`;

  const unannounced = envelope([['attachment', 'x'.repeat(INGEST.requestBytes)]]);
  const bomb = gzipSync(unannounced);
  const compressed = await postRaw(envelopeUrl, bomb, { 'content-encoding': 'gzip' });
  assert.match(cause(compressed), /413 .* 20 MiB/);
  assert.match(cause(await postRaw(envelopeUrl, unannounced)), /413 .* 20 MiB/);
  assert.match(cause(await sendItems(['event', { message: large }])), /413 The event .* 1 MiB/);
  assert.match(cause(await sendItems(...Array(1001).fill(ERROR))), /413 .* 1000 items/);
  assert.equal((await sendItems(ERROR, ['attachment', large])).status, 200);
  assert.deepEqual(await refusals(), { too_large: 4 });
});

test('past its rate a project gets a 429 for a while, and others do not', async (t) => {
  const team = await startSourceTeam(t, { env: { WATCHPOST_INGEST_RATE: '3' } });
  const { server, source, clock, ingest, sendItems, refusals } = team;
  const event = { message: 'Disk full' };
  for (let sent = 0; sent < 3; sent += 1) await ingest(event);

  const refused = await source.send('POST', '/ingest', event);
  assert.deepEqual([refused.status, refused.headers.get('retry-after')], [429, '1']);
  assert.match(refused.body.error.message, /3 events a second/);
  const { status, headers } = await sendItems(ERROR);
  assert.deepEqual([status, headers['x-sentry-rate-limits']], [429, '1:default;error:project']);
  await (await server.createTeam()).ingest(event);

  clock.advance(SECOND);
  await ingest(event);
  await server.restart();
  assert.deepEqual(await refusals(), { too_fast: 2 });
  clock.advance(8 * DAY);
  assert.deepEqual(await refusals(), {});
});

test('a flood of spans does not use up the allowance of errors', async (t) => {
  const { sendItems, alerts } = await startSourceTeam(t, { env: { WATCHPOST_INGEST_RATE: '1' } });
  const { status, headers } = await sendItems(SPAN, SPAN, ERROR);
  assert.deepEqual([status, headers['x-sentry-rate-limits']], [200, '1:transaction;span:project']);
  assert.equal((await alerts()).length, 1);
});

test("one project's backlog is bounded, and another's event does not wait behind it", async (t) => {
  const { server, ingestKey } = await startSourceTeam(t);
  const { ctx } = server;
  const stormy = await ctx.findSender(ingestKey);
  const calm = await ctx.findSender((await server.createTeam()).ingestKey);
  const event = prepare({ message: 'Disk full' });
  let done = 0;
  const storm = Promise.allSettled(
    Array.from({ length: INGEST.queuedEvents + 100 }, () =>
      ctx.ingest.submit(stormy, event).then(() => (done += 1)),
    ),
  );
  await ctx.ingest.submit(calm, event);
  assert.ok(done <= INGEST.batchEvents, `waited for ${done} events`);
  const refused = (await storm).filter(({ reason }) => reason?.status === 503);
  assert.deepEqual([done, refused.length], [INGEST.queuedEvents + 1, 99]);
});

for (const [action, status] of [
  ['rotate-key', 401],
  ['archive', 403],
]) {
  test(`after ${action}, everything that the key can write is refused at once`, async (t) => {
    const { owner, project, source, envelopeUrl, crashFree, p95 } = await startSourceTeam(t);
    // So that the key is in the cache.
    await source.post('/ingest', { message: 'Before' });
    await owner.post(`/projects/${project.id}/${action}`);

    const checkIn = { monitor_slug: 'backup', status: 'ok' };
    const items = [ERROR, SPAN, ['session', { init: true }], ['check_in', checkIn], ['log', {}]];
    const replies = await Promise.all([
      ...items.map((item) => postRaw(envelopeUrl, envelope([item]))),
      source.send('POST', '/ingest', { message: 'After' }),
      source.send('POST', '/ingest/metrics', { name: 'p95_ms', value: 1 }),
    ]);
    assert.deepEqual(
      replies.map((reply) => reply.status),
      Array(7).fill(status),
    );
    assert.deepEqual([(await crashFree()).overall, (await p95()).overall], [null, null]);
  });
}

test('what an archived project refused is counted, and restoring it holds at once', async (t) => {
  const { owner, project, source, ingest, refusals } = await startSourceTeam(t);
  await owner.post(`/projects/${project.id}/archive`);
  await source.send('POST', '/ingest', { message: 'Disk full' });
  await owner.post(`/projects/${project.id}/restore`);
  await ingest({ message: 'Disk full' });
  assert.deepEqual(await refusals(), { archived: 1 });
});
