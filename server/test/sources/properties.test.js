import assert from 'node:assert/strict';
import { test } from 'node:test';
import { chunk } from 'es-toolkit/array';
import fc from 'fast-check';
import { INGEST, LENGTHS } from '../../../rules/limits.js';
import { countCodePoints } from '../../../rules/text.js';
import { DAY } from '../../../rules/time.js';
import { Refusal } from '../../core/errors.js';
import { addDuration, percentilesOf } from '../../services/health/histogram.js';
import { readJsonEvent } from '../../sources/json.js';
import { readMetricPoints } from '../../sources/metrics.js';
import { unpackEvent } from '../../sources/packing.js';
import { readEnvelope } from '../../sources/sentry/envelope.js';
import { readSentryEvent } from '../../sources/sentry/event.js';
import { HEALTH_READERS } from '../../sources/sentry/health.js';
import { readStoreBody } from '../../sources/sentry/store.js';
import { envelope, prepare, stored } from './support.js';

const check = (arbitrary, holds, numRuns = 1000) =>
  fc.assert(fc.property(arbitrary, holds), { seed: 20270310, numRuns });

const FIELDS = `message title severity level fingerprint environment release timestamp eventId
  event_id tags stack payload exception values type value stacktrace frames function filename module
  lineno in_app context_line pre_context mechanism exception_id threads crashed logentry params
  formatted breadcrumbs data request headers query_string user contexts os name extra sid init status
  started aggregates exited items start_timestamp attributes op sentry.op key toString __proto__`.split(
  /\s+/,
);

const PIECES = [
  ...'at |  File "| (|)|:1|@|\n|\r|\0|\ud800|%s|{}|{{ default }}|#0 |1|a|-|.|:|"|\\| |\t|/|<'.split(
    '|',
  ),
  ...[
    '://',
    'eyJ',
    'Bearer ',
    'token=',
    'Cookie:',
    '-----BEGIN PRIVATE KEY',
    '4111 ',
    '--token ',
    '<token>',
    '#<A ',
    'NaN',
    'Caused by:',
  ],
];
const oddText = fc
  .array(fc.constantFrom(...PIECES), { maxLength: 20 })
  .map((parts) => parts.join(''));

// Any JSON, but with the protocols' own field names, so that every reader is reached.
const { record: anyEvent } = fc.letrec((tie) => ({
  value: fc.oneof(
    { maxDepth: 8, depthSize: 'large' },
    fc.jsonValue({ maxDepth: 0 }),
    oddText,
    tie('list'),
    tie('record'),
  ),
  list: fc.array(tie('value'), { maxLength: 2 }),
  record: fc.dictionary(fc.constantFrom(...FIELDS), tie('value'), { maxKeys: 6 }),
}));

const anyValue = fc.oneof(fc.jsonValue({ maxDepth: 2 }), oddText, anyEvent);
const filled = (keys, more) =>
  fc.record(
    { ...Object.fromEntries(keys.split(' ').map((key) => [key, anyValue])), ...more },
    { requiredKeys: [] },
  );
const stacktrace = filled('', {
  frames: fc.array(filled('function filename lineno in_app context_line pre_context'), {
    maxLength: 2,
  }),
});
const deepEvent = filled('message tags fingerprint level threads', {
  logentry: filled('message params formatted'),
  exception: fc.array(filled('type value mechanism', { stacktrace }), { maxLength: 2 }),
  breadcrumbs: fc.array(filled('timestamp message data'), { maxLength: 2 }),
  request: filled('url headers query_string data'),
});

function assertStorable(draft) {
  const { body, stack, ...event } = prepare(draft);
  for (const text of Object.values(event).filter((value) => typeof value === 'string')) {
    assert.ok(text.isWellFormed() && !text.includes('\0'));
  }
  assert.ok(event.title.trim() && countCodePoints(event.title) <= LENGTHS.title.max);
  assert.ok(
    Object.values(unpackEvent(body, stack?.body).tags).every((tag) => typeof tag === 'string'),
  );
}

const checkInTurn = (arbitrary, holds) =>
  fc.assert(fc.asyncProperty(arbitrary, holds), { seed: 20270310, numRuns: 1000 });

function readInPieces(bytes, size = 7) {
  const pieces = chunk([...bytes], size).map((piece) => Buffer.from(piece));
  return readEnvelope(pieces.values(), { onHeader() {}, keep() {}, isUsed: () => true });
}

async function readOrRefuse(bytes) {
  const readers = [readInPieces, readStoreBody, readMetricPoints, (b) => prepare(readJsonEvent(b))];
  for (const read of readers) {
    try {
      await read(Buffer.from(bytes));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
    }
  }
}

test('any bytes are read or refused', () =>
  checkInTurn(fc.oneof(fc.uint8Array({ size: 'medium' }), oddText, fc.json()), readOrRefuse));

test('a damaged envelope is read or refused', () => {
  const whole = `${envelope([['event', { message: 'a' }]])}\n{"type":"attachment","length":3}\na\nb\n`;
  const damage = fc.tuple(fc.nat(whole.length), fc.nat(5), oddText);
  return checkInTurn(damage, ([at, lost, put]) =>
    readOrRefuse(whole.slice(0, at) + put + whole.slice(at + lost)),
  );
});

test('items come out of an envelope byte for byte, however it is split', () => {
  const sent = fc.tuple(fc.array(fc.uint8Array()), fc.integer({ min: 1, max: 200 }));
  return checkInTurn(sent, async ([payloads, size]) => {
    const parts = payloads.flatMap((bytes) => [`\n{"length":${bytes.length}}\n`, bytes]);
    const whole = Buffer.concat(['{}', ...parts].map((part) => Buffer.from(part)));
    const { items } = await readInPieces(whole, size);
    assert.deepEqual(
      items.map(({ payload }) => new Uint8Array(payload)),
      payloads,
    );
  });
});

test('any JSON object becomes an event that can be stored', () => {
  check(fc.oneof(anyEvent, deepEvent), (event) => {
    assertStorable(event);
    assertStorable(readSentryEvent(event));
  });
  check(oddText, (stack) => assertStorable({ stack }));
});

test('any JSON object gives sound health samples, or none', () => {
  check(anyEvent, (payload) => {
    const samples = [...HEALTH_READERS.values()].flatMap((read) => read(payload, 1e12));
    for (const { sessionHash: _, ...numbers } of samples) {
      assert.ok(Object.values(numbers).every((number) => Number.isFinite(number) && number >= 0));
    }
  });
});

// At this length, work that grew with the square of the input would run for hours.
test('an event that repeats any few characters up to the size limit does not hang', () => {
  const unit = fc.array(fc.constantFrom(...PIECES), { minLength: 1, maxLength: 3 });
  const repeatUnit = (parts) => {
    const text = parts.join('').repeat(INGEST.eventBytes / parts.join('').length);
    assert.ok(
      stored({ message: text, stack: text, tags: text }).message.length <= 2 * INGEST.messageLength,
    );
    const frames = [{ context_line: text }];
    prepare(
      readSentryEvent({ logentry: { message: text, params: [text] }, stacktrace: { frames } }),
    );
    readOrRefuse(text);
  };
  for (const piece of PIECES) repeatUnit([piece]);
  check(unit, repeatUnit, 15);
});

test("histograms' p95 is within 1.5% of the true one, from a fraction of a millisecond to a day", () => {
  const duration = fc.double({ min: 0.01, max: DAY, noNaN: true });
  const group = fc.array(duration, { minLength: 1, size: 'medium' });
  function assertNear(found, times) {
    const exact = times.toSorted((a, b) => a - b)[Math.ceil((times.length * 95) / 100) - 1];
    assert.ok(Math.abs(found / exact - 1) <= 0.015);
  }
  check(fc.tuple(group, group), (groups) => {
    const texts = groups.map((times) => {
      const histogram = {};
      for (const time of times) addDuration(histogram, time);
      return [JSON.stringify(histogram), '{}'];
    });
    const { points, overall } = percentilesOf(texts, 95);
    groups.forEach((times, index) => assertNear(points[index], times));
    assertNear(overall, groups.flat());
  });
});
