import assert from 'node:assert/strict';
import { test } from 'node:test';
import { prepare, startSourceTeam } from './support.js';

const keyOf = (draft) => prepare(typeof draft === 'string' ? { message: draft } : draft).groupKey;
const together = (a, b) => assert.equal(keyOf(a), keyOf(b), JSON.stringify([a, b]));
const apart = (a, b) => assert.notEqual(keyOf(a), keyOf(b), JSON.stringify([a, b]));
const at = (...frames) => ({
  message: 'failed',
  stack: frames.map((frame) => `    at ${frame}`).join('\n'),
});

test('one stack with two messages is two alerts', async (t) => {
  const { ingest } = await startSourceTeam(t);
  const stack = 'Error\n    at run (/srv/app.js:3:1)';
  assert.notEqual(
    await ingest({ message: 'disk full', stack }),
    await ingest({ message: 'login refused', stack }),
  );
});

test('another order, line and bundle is the same alert', async (t) => {
  const { ingest } = await startSourceTeam(t);
  assert.equal(
    await ingest({ message: 'order 1841 timed out', stack: 'charge (app.3fa9c1.js:10)' }),
    await ingest({ message: 'order 9022 timed out', stack: 'charge (app.77be02.js:14)' }),
  );
});

test('numbers, ids, times and addresses are masked', () => {
  together('took 5 ms', 'took 1,204.5 ms');
  together('balance -3', 'balance 12');
  together('no 3fa85f64-5717-4562-b3fc-2c963f66afa6', 'no abcdefab-cdef-4bcd-abcd-abcdefabcdef');
  together('no cus_9s6XKzkNRiz8i3', 'no cus_NffrFeUfNVHib2');
  together('shard7 is down', 'shard12 is down');
  together('at 2027-03-10T10:00:00Z', 'at 2026-12-01T23:59:59.123+01:00');
  together('since Wed, 10 Mar 2027 9:00 AM', 'since Friday, 1 January 2027 11:30 PM');
  together('refused by 10.0.0.1:5432', 'refused by fe80::abcd:1');
  together('no user ann@example.com', 'no user bob.b+x@mail.example.org');
  together('<Job at 0x7f3a9c>', '<Job at 0xdeadbeef>');
});

test('other words are another problem', () => {
  apart('S3 upload failed', 'GCS2 upload failed');
  apart("no property 'total'", "no property 'price'");
  apart('Ошибка оплаты 1', 'Ошибка входа 1');
});

test("the top frames of the team's own code decide", () => {
  apart(at('charge (a.js:1:1)'), at('refund (a.js:1:1)'));
  apart(at('get (cart.js:1:1)'), at('get (user.js:1:1)'));
  together(at('Cart.total (/v1/cart.js:1:1)'), at('total (/v2/cart.js?v=9:80:2)'));
  together(at('t (index-BxYz_bCd.js:1:1)'), at('n (index-4f9a-c1e.js:1:9)'));
  together(at('query (node_modules/pg/a.js:1:1)', 'pay (a.js:1:1)'), at('pay (a.js:1:1)'));
  const top = ['one (a.js:1:1)', 'two (a.js:2:1)', 'three (a.js:3:1)'];
  together(at(...top, 'web (b.js:1:1)'), at(...top, 'job (c.js:1:1)'));
});

test('a supplied fingerprint is used exactly, at any length', () => {
  const given = (fingerprint, message = 'a') => ({ fingerprint, message });
  together(given('pay', 'a'), given('pay', 'b'));
  together(given(7), given('7'));
  apart(given('order 1'), given('order 2'));
  apart(given('Pay'), given('pay'));
  apart(given('token=a'), given('token=b'));
  apart(given(`${'x'.repeat(100_000)}a`), given(`${'x'.repeat(100_000)}b`));
  apart(given(['7', '42']), given(['74', '2']));
  for (const absent of ['', ' ', [], [''], null, ['{{ default }}']]) together(given(absent), 'a');
  apart(given(['{{default}}', 'eu'], 'a'), given(['{{default}}', 'eu'], 'b'));
  apart(given(['{{default}}', 'eu']), given(['{{default}}', 'us']));
  assert.deepEqual(
    [given('a'), given('')].map(prepare).map((e) => e.fingerprintVersion),
    [0, 2],
  );
});
