import assert from 'node:assert/strict';
import { test } from 'node:test';
import { brotliCompressSync, deflateSync, gzipSync } from 'node:zlib';
import { readSentryEvent } from '../../sources/sentry/event.js';
import { envelope, postRaw, prepare, startSourceTeam, stored } from './support.js';

const ERROR = ['event', { message: 'Disk full' }];
const OTHER_KEY = 'f'.repeat(32);
const read = (event) => stored(readSentryEvent(event));
const keyOf = (event) => prepare(readSentryEvent(event)).groupKey;

test('the key may travel in a header, the query or the envelope, and must agree', async (t) => {
  const { server, ingestKey, dsn, envelopeUrl, alerts } = await startSourceTeam(t);
  const url = `${server.url}/api/4711/envelope`;
  const auth = (key) => ({ 'x-sentry-auth': `Sentry sentry_version=7,sentry_key=${key}, a=b` });
  const status = async (...call) => (await postRaw(...call)).status;

  assert.equal(await status(url, envelope([ERROR]), auth(ingestKey)), 200);
  assert.equal(await status(envelopeUrl, envelope([ERROR])), 200);
  assert.equal(await status(`${url}/`, envelope([ERROR], { dsn })), 200);
  assert.equal(await status(envelopeUrl, envelope([ERROR]), auth(OTHER_KEY)), 400);
  assert.equal(
    await status(envelopeUrl, envelope([ERROR], { dsn: `http://${OTHER_KEY}@a/1` })),
    400,
  );
  assert.equal(await status(url, envelope([ERROR])), 403);

  const wrong = await postRaw(url, envelope([ERROR]), auth(OTHER_KEY));
  assert.equal(wrong.status, 401);
  assert.match(wrong.body.detail, /key is wrong/);
  assert.equal(wrong.headers['x-sentry-error'], wrong.body.detail);
  assert.equal((await alerts())[0].eventCount, 3);
});

test('gzip, deflate, Brotli and an empty encoding are read, under any Content-Type', async (t) => {
  const { envelopeUrl, alerts } = await startSourceTeam(t);
  const send = (encoding, encode) =>
    postRaw(envelopeUrl, encode(envelope([ERROR])), {
      'content-encoding': encoding,
      'content-type': 'multipart',
    });
  const encoders = { gzip: gzipSync, Deflate: deflateSync, br: brotliCompressSync, '': String };
  for (const [encoding, encode] of Object.entries(encoders)) await send(encoding, encode);
  assert.equal((await alerts())[0].eventCount, 4);
  const unknown = await send('compress', String);
  assert.deepEqual([unknown.status, /gzip, deflate, br/.test(unknown.body.detail)], [415, true]);
  assert.match((await send('gzip', String)).body.detail, /not what its Content-Encoding says/);
});

test('the legacy route takes JSON, base64, zlib, an envelope and a query', async (t) => {
  const { server, ingestKey, alerts, p95 } = await startSourceTeam(t);
  const url = `${server.url}/api/1/store/?sentry_key=${ingestKey}`;
  const json = '{"message": "Disk full", "extra": {"free": NaN, "max": -Infinity}}';
  await postRaw(url, json);
  await postRaw(url, btoa(json));
  await postRaw(url, deflateSync(json).toString('base64'));
  await postRaw(url, envelope([ERROR]), { 'content-type': 'application/x-sentry-envelope' });
  await fetch(`${url}&sentry_data=${encodeURIComponent(json)}`);
  await postRaw(url, '{"type": "transaction", "start_timestamp": 1, "timestamp": 2}');
  assert.deepEqual(
    (await alerts()).map((alert) => alert.eventCount),
    [5],
  );
  assert.equal(Math.round((await p95()).overall / 100), 10);
  assert.equal((await postRaw(url, 'neither')).status, 400);
});

test('unknown, binary and broken items do not cost the error beside them', async (t) => {
  const { envelopeUrl, alerts, refusals } = await startSourceTeam(t);
  const id = 'a'.repeat(32);
  const body = Buffer.concat([
    Buffer.from(`{"event_id":"${id}"}\n{"type":"attachment","length":4}\n`),
    Buffer.from([0xff, 0x0a, 0x00, 0x0a]),
    Buffer.from('\n{"type":"future","length":0}\n\n{"type":"session"}\nbroken\n'),
    Buffer.from('{"type":"event","length":17}\n{"message":"€"}\n  \n'),
  ]);
  assert.deepEqual((await postRaw(envelopeUrl, body)).body, { id });
  assert.deepEqual((await postRaw(envelopeUrl, body)).body, { id });
  assert.deepEqual(
    (await alerts()).map((alert) => [alert.title, alert.eventCount]),
    [['€', 1]],
  );
  assert.deepEqual(await refusals(), { invalid: 2 });
});

test('a malformed envelope is refused with the cause', async (t) => {
  const { envelopeUrl } = await startSourceTeam(t);
  for (const [body, cause] of [
    ['', /empty/],
    ['null', /header must be a JSON object/],
    ['{}\n{"type":"event","length":99}\n{}', /length/],
    ['{}\n{"type":"event","length":-9}\n{}', /length/],
    ['{}\n{"type":"event"}\n[]', /event must be a JSON object/],
  ]) {
    const { status, body: reply } = await postRaw(envelopeUrl, body);
    assert.deepEqual([status, cause.test(reply.detail)], [400, true], reply.detail);
  }
});

test('a page on any origin may send, and may read the rate limits', async (t) => {
  const { envelopeUrl } = await startSourceTeam(t);
  const origin = 'https://shop.example';
  const asked = {
    'access-control-request-method': 'POST',
    'access-control-request-headers': 'x-sentry-auth',
  };
  const { headers } = await fetch(envelopeUrl, {
    method: 'OPTIONS',
    headers: { origin, ...asked },
  });
  assert.equal(headers.get('access-control-allow-origin'), '*');
  assert.match(headers.get('access-control-allow-headers'), /x-sentry-auth/);
  const refused = await postRaw(envelopeUrl, 'broken', { origin });
  assert.match(refused.headers['access-control-expose-headers'], /x-sentry-rate-limits/);
});

test('every shape of message gives its formatted text', () => {
  for (const event of [
    { message: 'Order 7 is 5% late' },
    { message: { message: 'Order 7 is 5% late' } },
    { 'sentry.interfaces.Message': { message: 'Order %s is 5%% late', params: [7] } },
    { message: '', logentry: 'Order 7 is 5% late' },
    { logentry: { message: 'Order {Id}', formatted: 'Order 7 is 5% late' } },
    { logentry: { message: 'Order %s is %d%% late', params: [7, 5] } },
    { logentry: { message: 'Order %(id)s is 5%% late', params: { id: 7 } } },
    { logentry: { message: 'Order {} is {Share}% late', params: [7, 5] } },
    { exception: { values: [{ value: 'Order 7 is 5% late', mechanism: { synthetic: true } }] } },
  ]) {
    assert.equal(read(event).title, 'Order 7 is 5% late');
  }
});

test('messages group by their template, and errors by what was thrown', () => {
  const logged = (name) => ({ logentry: { message: 'No user %s', params: [name] } });
  assert.equal(keyOf(logged('ann')), keyOf(logged('bob')));
  const thrown = (type, message) => ({ message, exception: [{ type, value: 'closed' }] });
  assert.equal(keyOf(thrown('IOError', 'for ann')), keyOf(thrown('IOError', 'for bob')));
  assert.notEqual(keyOf(thrown('IOError')), keyOf(thrown('KeyError')));
  assert.equal(read(thrown('IOError', 'for ann')).message, 'IOError: closed\n\nfor ann');
});

test('the thrown exception comes first, with its innermost frame first', () => {
  const stacktrace = { frames: [{ function: 'main' }, { function: 'pay' }] };
  const namesIn = (event) =>
    read(event).exceptions.map(({ type, frames }) => [type, frames[0]?.function]);
  const chain = [{ type: 'Cause' }, { type: 'Thrown', stacktrace }];
  const expected = [
    ['Thrown', 'pay'],
    ['Cause', undefined],
  ];
  const root = { ...chain[1], mechanism: { exception_id: 0 } };

  assert.deepEqual(namesIn({ exception: { values: chain } }), expected);
  assert.deepEqual(namesIn({ exception: chain }), expected);
  assert.deepEqual(namesIn({ exception: [root, chain[0]] }), expected);
  assert.deepEqual(namesIn({ exception: { type: 'Thrown' }, stacktrace }), [expected[0]]);
  const threads = {
    values: [
      { id: 1, stacktrace: null },
      { id: 2, crashed: true, stacktrace },
    ],
  };
  assert.deepEqual(namesIn({ exception: [{ type: 'Thrown' }], threads }), [expected[0]]);
  assert.equal(read({ threads }).title, 'pay');
});

test("Sentry's own levels and fingerprint variables are understood", () => {
  const severities = ['log', 30, 'FATAL', undefined].map((level) => read({ level }).severity);
  assert.deepEqual(severities, ['info', 'warning', 'critical', 'error']);
  const event = {
    fingerprint: ['{{ transaction }}', 7, '{{ tags.eu }}'],
    transaction: '/pay',
    tags: { eu: 1 },
  };
  assert.equal(prepare(readSentryEvent(event)).fingerprint, '["/pay","7","1"]');
});

test('breadcrumbs and frames are read back with every field, however sparse they came', () => {
  const { breadcrumbs, exceptions } = read({
    breadcrumbs: { values: [{ timestamp: 1_804_672_800, message: 7 }, 'junk'] },
    stacktrace: { frames: [{ function: 'pay', lineno: '12' }] },
  });
  const time = '2027-03-10T10:00:00.000Z';
  assert.deepEqual(breadcrumbs, [
    { timestamp: time, category: null, level: null, message: '7', data: null },
  ]);
  assert.deepEqual(exceptions[0].frames, [
    {
      function: 'pay',
      file: null,
      line: 12,
      column: null,
      inApp: true,
      code: null,
      before: [],
      after: [],
    },
  ]);
});
