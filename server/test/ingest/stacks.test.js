import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '../../../rules/time.js';
import { replaceStack } from '../../services/alerts/stacks.js';
import { prepareEvent } from '../../sources/event.js';
import { packStack, unpack, unpackEvent } from '../../sources/packing.js';
import { assertGone } from '../deletion/support.js';
import { prepare, startSourceTeam, stored } from '../sources/support.js';

const crash = (value, frame) => [
  'event',
  {
    fingerprint: ['one problem'],
    exception: [
      {
        type: 'TypeError',
        value,
        stacktrace: { frames: [{ function: 'charge', filename: 'pay.js', lineno: 7, ...frame }] },
      },
    ],
  },
];
const stacksOf = ({ ctx }) => ctx.db.selectFrom('stacks').selectAll().execute();
const topFrame = ({ exceptions }) => exceptions[0].frames[0];

test('events of an alert share a stack, and each reads and exports whole', async (t) => {
  const { server, owner, path, sendItems, alerts, eventsOf } = await startSourceTeam(t);
  await sendItems(crash('order 1'), crash('order 2'));
  await sendItems(crash('order 3'), crash('order 4', { lineno: 8 }));
  assert.equal((await stacksOf(server)).length, 2);

  const summary = (event) => `${event.exceptions[0].value} at ${topFrame(event).line}`;
  const expected = ['order 1 at 7', 'order 2 at 7', 'order 3 at 7', 'order 4 at 8'];
  const [{ id }] = await alerts();
  assert.deepEqual((await eventsOf(id)).map(summary).sort(), expected);
  assert.deepEqual((await owner.get(`${path}/export`)).events.map(summary).sort(), expected);

  await owner.delete(`/alerts/${id}`);
  await server.runJob('deleted-alerts');
  assert.deepEqual(await stacksOf(server), []);
});

test('a stack sent as text is shared whatever its message, and comes back as it was sent', () => {
  const languages = [
    (message) => `Error: ${message}\n    at charge (/srv/pay.js:7:3)\n    at run (/srv/a.js:1:1)`,
    (message) => `Traceback:\n  File "pay.py", line 7, in charge\n    pay()\nKeyError: ${message}`,
    () => 'charge@https://shop.example/pay.js:7:3',
  ];
  for (const stackWith of languages) {
    const [one, other] = ['order 1', 'order 2'].map((text) => ({ stack: stackWith(text) }));
    assert.equal(prepare(one).stack.hash, prepare(other).stack.hash);
    assert.equal(stored(other).stack, other.stack);
    assert.equal(topFrame(stored(other)).function, 'charge');
  }
});

test('a stack is known by its scrubbed text, and a repeat is not packed again', () => {
  const withCode = (code) => prepare({ exceptions: [{ frames: [{ code }] }] }).stack;
  assert.equal(withCode('password = "hunter2"').hash, withCode('password = "swordfish"').hash);
  assert.equal(withCode('pay()'), withCode('pay()'));
});

test('a remembered stack is still stored with its source', () => {
  const frame = { function: 'charge', code: 'pay()', before: ['try:'], after: ['except:'] };
  for (const value of ['first', 'repeated']) {
    const { code, before, after } = topFrame(stored({ exceptions: [{ value, frames: [frame] }] }));
    assert.deepEqual([code, before, after], ['pay()', ['try:'], ['except:']]);
  }
});

test('a mapped stack decides the group, and a stored one can be replaced for all its events', async (t) => {
  const mapped = { text: null, frames: [[{ function: 'checkout', file: 'cart.ts', inApp: true }]] };
  const options = { source: 'api', receivedAt: 0, mappedStack: packStack(mapped) };
  const [one, other] = ['first', 'second'].map((name) =>
    prepareEvent({ exceptions: [{ type: 'E', frames: [{ function: name }] }] }, options),
  );
  assert.equal(one.groupKey, other.groupKey);
  assert.equal(topFrame(unpackEvent(one.body, one.stack.body)).file, 'cart.ts');

  const { server, ingest, eventsOf } = await startSourceTeam(t);
  const event = { stack: 'Error: no cart\n    at a (/bundle.js:1:9)' };
  const id = await ingest(event);
  await ingest(event);
  const [row] = await stacksOf(server);
  await replaceStack(server.ctx, row.id, packStack({ ...unpack(row.body), frames: mapped.frames }));
  assert.deepEqual(
    (await eventsOf(id)).map((read) => topFrame(read).file),
    ['cart.ts', 'cart.ts'],
  );
});

test('a stack goes with the last event that has it', async (t) => {
  const { server, clock, sendItems } = await startSourceTeam(t);
  await sendItems(crash('old'), crash('old', { lineno: 8 }));
  clock.advance(20 * DAY);
  await sendItems(crash('new'));
  clock.advance(11 * DAY);
  await server.runJob('retention');
  const lines = (await stacksOf(server)).map(({ body }) => unpack(body).frames[0][0].line);
  assert.deepEqual(lines, [7]);
});

test('erasing a customer reaches a shared stack, its hash and the cache', async (t) => {
  const { server, owner, path, sendItems, alerts, eventsOf } = await startSourceTeam(t);
  const identifier = 'walnut@example.com';
  const frame = { filename: `/exports/${identifier}/run.js` };
  await sendItems(crash('one', frame), crash('two', frame));
  const [{ hash }] = await stacksOf(server);
  const cached = () => prepare({ exceptions: [{ frames: [{ file: identifier }] }] }).stack;
  const before = cached();

  const { id } = await owner.post(`${path}/erasures`, { identifier });
  await server.runJob('erasures');
  await owner.post(`/erasures/${id}/confirm`);
  for (const job of ['erasures', 'purge']) await server.runJob(job);

  await assertGone(server, [identifier, hash]);
  assert.notEqual(cached(), before);
  assert.equal((await stacksOf(server)).length, 1);
  const files = (await eventsOf((await alerts())[0].id)).map((event) => topFrame(event).file);
  assert.deepEqual(files, Array(2).fill('/exports/[erased]/run.js'));
});
