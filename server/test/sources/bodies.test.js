import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import zlib from 'node:zlib';
import { INGEST } from '../../../rules/limits.js';
import { createBudget } from '../../services/ingest/budget.js';
import { eventually } from '../support/waiting.js';
import { envelope, postRaw, startSourceTeam } from './support.js';

const ERROR = ['event', { message: 'Disk full' }];
const MIB = 2 ** 20;
const noise = (bytes) => randomBytes(bytes / 2).toString('hex');
const eventOf = (bytes) => ['event', { message: 'Large', extra: { dump: noise(bytes) } }];

/** An upload that has sent its `start` and does not end. */
function leaveOpen(t, url, start) {
  const call = request(url, { method: 'POST', agent: false }).on('error', () => {});
  call.write(start);
  t.after(() => call.destroy());
  return call;
}

/** Holds `bytes` of a budget until `finish`. `state` is waiting, holding or a refusal's status. */
function hold(withRoom, projectId, bytes, workspaceId = projectId) {
  const held = { state: 'waiting' };
  withRoom({ projectId, workspaceId }, async (room) => {
    await room.keep(bytes);
    held.state = 'holding';
    await new Promise((resolve) => (held.finish = resolve));
  }).catch(({ status }) => (held.state = status));
  return held;
}

const statesOf = (...holds) => nextTurn().then(() => holds.map(({ state }) => state));

test('an envelope with no key is refused on its first line, whatever follows', async (t) => {
  const { server } = await startSourceTeam(t);
  const url = `${server.url}/api/1/envelope/`;
  const quickly = { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 2 } };
  const bomb = zlib.brotliCompressSync(`{}\n${'x'.repeat(2 * INGEST.requestBytes)}`, quickly);
  assert.equal((await postRaw(url, bomb, { 'content-encoding': 'br' })).status, 403);
  const [reply] = await once(leaveOpen(t, url, `{}\n${noise(MIB)}`), 'response');
  assert.equal(reply.statusCode, 403);
});

test('a large envelope is read in every encoding, with its key on its first line', async (t) => {
  const { server, dsn, alerts } = await startSourceTeam(t);
  const body = envelope([['attachment', noise(MIB / 2)], eventOf(MIB / 4)], { dsn });
  const encoders = { '': String, gzip: zlib.gzipSync, br: zlib.brotliCompressSync };
  for (const [encoding, encode] of Object.entries(encoders)) {
    const send = (bytes) =>
      postRaw(`${server.url}/api/1/envelope/`, bytes, { 'content-encoding': encoding });
    const encoded = encode(body);
    assert.equal((await send(encoded)).status, 200);
    assert.equal((await send(encoded.slice(0, -20))).status, 400);
  }
  assert.equal((await alerts())[0].eventCount, 3);
});

test('zstd is read where Node can, and otherwise gets the 415 on which an SDK falls back', async (t) => {
  const { envelopeUrl, alerts, refusals } = await startSourceTeam(t);
  const encode = zlib.zstdCompressSync ?? String;
  const statuses = [];
  for (const item of [ERROR, eventOf(MIB / 2)]) {
    const body = encode(envelope([item]));
    statuses.push((await postRaw(envelopeUrl, body, { 'content-encoding': 'zstd' })).status);
  }
  assert.deepEqual(
    [statuses, (await alerts()).length, await refusals()],
    zlib.zstdCompressSync ? [[200, 200], 2, {}] : [[415, 415], 0, { unsupported_encoding: 2 }],
  );
});

test("Sentry's other routes are counted among a project's refusals", async (t) => {
  const { server, ingestKey, refusals } = await startSourceTeam(t);
  const form = { 'content-type': 'multipart/form-data; boundary=a' };
  const send = (route) => postRaw(`${server.url}/api/1/${route}`, 'MDMP', form);
  for (const route of [`minidump/?sentry_key=${ingestKey}`, `unreal/${ingestKey}/`]) {
    const { status, body } = await send(route);
    assert.deepEqual([status, body.error.code], [404, 'not_served']);
  }
  assert.equal((await send('minidump/')).body.error.code, 'not_found');
  assert.deepEqual(await refusals(), { not_served: 2 });
});

test('uploads that hang hold up neither small events nor attachments, and free their turns', async (t) => {
  const { server, envelopeUrl, sendItems } = await startSourceTeam(t);
  const { ingest } = server.ctx;
  const { withRoom } = ingest;
  let kept = 0;
  ingest.withRoom = (sender, work) =>
    withRoom(sender, (room) => {
      const { keep } = room;
      return work(
        Object.assign(room, { keep: (bytes) => keep(bytes).then(() => (kept += bytes)) }),
      );
    });
  const start = envelope([eventOf(MIB / 2), ...Array(4).fill(eventOf(MIB / 2))]);
  const hanging = leaveOpen(t, envelopeUrl, start);
  await eventually(() => assert.ok(kept > 2.4 * MIB));

  assert.equal((await sendItems(['attachment', noise(10 * MIB)], ERROR)).status, 200);
  const waiting = postRaw(envelopeUrl, start);
  hanging.destroy();
  assert.equal((await waiting).status, 200);
});

test('large bodies take turns, and neither a project nor a workspace has them all', async () => {
  const withRoom = createBudget();
  const [first, second, sibling] = ['a', 'a', 'b'].map((id) => hold(withRoom, id, 20 * MIB, 'w'));
  const other = hold(withRoom, 'c', 20 * MIB);
  const small = hold(withRoom, 'a', 20_000, 'w');
  const all = [first, second, sibling, other, small];
  assert.deepEqual(await statesOf(...all), ['holding', 'waiting', 'waiting', 'holding', 'holding']);
  first.finish();
  assert.deepEqual(await statesOf(second, sibling), ['holding', 'waiting']);
  second.finish();
  assert.deepEqual(await statesOf(sibling), ['holding']);
});

test('a body that waits too long, or behind too many, gets a 503', async (t) => {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const withRoom = createBudget();
  const holds = Array.from({ length: 6 + INGEST.waitingBodies + 1 }, () =>
    hold(withRoom, 'a', MIB),
  );
  assert.deepEqual(await statesOf(holds[5], holds.at(-2), holds.at(-1)), [
    'holding',
    'waiting',
    503,
  ]);
  t.mock.timers.tick(INGEST.waitForTurn);
  assert.deepEqual(await statesOf(holds[5], holds[6]), ['holding', 503]);
});

test('small bodies are bounded in all, and a quiet project always has room', async () => {
  const withRoom = createBudget();
  const flood = (id) => Array.from({ length: 200 }, () => hold(withRoom, id, 100_000));
  const floods = ['a', 'b', 'c'].map(flood);
  const taken = async (holds) => (await statesOf(...holds)).filter((state) => state !== 503).length;
  assert.deepEqual(await Promise.all(floods.map(taken)), [125, 125, 2]);
  for (const held of floods[0]) held.finish?.();
  await nextTurn();
  assert.equal(await taken(flood('a')), 124);
});

test('a webhook of too many values is refused unparsed', async (t) => {
  const { source } = await startSourceTeam(t);
  const alerts = Array(INGEST.webhookValues).fill({});
  const { status, body } = await source.send('POST', '/ingest/alertmanager', { alerts });
  assert.deepEqual([status, /250000 values/.test(body.error.message)], [413, true]);
});
