import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { INGEST } from '../../../rules/limits.js';
import { readSentryEvent } from '../../sources/sentry/event.js';
import { messagesOf, ONE_PROBLEM, SEVERAL_PROBLEMS } from './groupingCases.js';
import { prepare, stored } from './support.js';

const thrownIn = (name, message) => ({ message, stack: `Error\n    at ${name} (/srv/a.js:3:1)` });
const groupsOf = (drafts) => new Set(drafts.map((draft) => prepare(draft).groupKey)).size;
const check = (arbitrary, holds, numRuns = 1000) =>
  fc.assert(fc.property(arbitrary, holds), { seed: 20270310, numRuns });

test('messages that differ in their values are one problem', () => {
  for (const messages of messagesOf(ONE_PROBLEM))
    assert.equal(groupsOf(messages.map((text) => thrownIn('run', text))), 1, messages[0]);
});

test('the NUL that ends a C string makes no other problem', () => {
  const endings = ['', '\0', '\0\0\0', '\n\0'];
  assert.equal(groupsOf(endings.map((ending) => thrownIn('run', `Disk full${ending}`))), 1);
});

test('messages that differ in a code, a name from the code or their sentence are not', () => {
  for (const messages of messagesOf(SEVERAL_PROBLEMS)) {
    const groups = groupsOf(messages.map((text) => thrownIn('run', text)));
    assert.equal(groups, messages.length, messages[0]);
  }
  assert.equal(groupsOf([thrownIn('refund', 'Forbidden'), thrownIn('invite', 'Forbidden')]), 2);
});

test('an unreachable dependency groups by its address, whoever called it and in any words', () => {
  const failures = (host, port) =>
    [
      `connect ECONNREFUSED ${host}:${port}`,
      `Error: connect ETIMEDOUT ${host}:${port}`,
      `dial tcp ${host}:${port}: connect: connection refused`,
      `Get "http://${host}:${port}/a": dial tcp ${host}:${port}: i/o timeout`,
      `connection to server at "${host}", port ${port} failed: Connection refused`,
      `HTTPConnectionPool(host='${host}', port=${port}): Max retries exceeded with url: /a (Failed to establish a new connection)`,
      `Error 111 connecting to ${host}:${port}. Connection refused.`,
      `Connection to ${host}:${port} refused. Check that the hostname and port are correct`,
      `Failed to open TCP connection to ${host}:${port} (Connection refused)`,
      `cURL error 7: Failed to connect to ${host} port ${port} after 2 ms`,
      `Can't reach database server at \`${host}\`:\`${port}\``,
      `No connection could be made because the target machine actively refused it. (${host}:${port})`,
    ].map((message, nth) => thrownIn(`endpoint${'abcdefghijkl'[nth]}`, message));
  const wrapped = {
    exceptions: [
      { type: 'TypeError', value: 'fetch failed' },
      { type: 'Error', value: 'connect ECONNREFUSED db:5432' },
    ],
  };
  assert.equal(groupsOf([...failures('db', 5432), wrapped]), 1);
  assert.equal(groupsOf([...failures('10.0.0.5', 5432), ...failures('10.0.0.9', 6379)]), 2);
});

test('a log template groups its messages, unless an argument is another status', () => {
  const logged = (message, ...params) => readSentryEvent({ logentry: { message, params } });
  assert.equal(groupsOf(['ana', 'tom'].map((name) => logged('No plan for %s', name))), 1);
  assert.equal(groupsOf([401, 503].map((code) => logged('Refused with status %d', code))), 2);
});

test('severity words are read in any letter case, and numbers are not', () => {
  const table = {
    critical: 'critical crit fatal panic emergency emerg alert page disaster P0 P1 sev0 sev1',
    error: 'error err severe high major P2 sev2',
    warning: 'warning warn minor medium average ticket P3 sev3',
    info: 'info information notice low none log debug trace verbose P4 P5 sev4',
  };
  for (const [severity, words] of Object.entries(table)) {
    for (const word of `${words} ${words.toUpperCase()}`.split(' ')) {
      const event = prepare({ message: 'a', severity: word });
      assert.deepEqual([event.severity, event.statesSeverity], [severity, true], word);
    }
  }
  assert.equal(prepare({ message: 'a', severity: 2 }).statesSeverity, false);
});

const TOKEN = '9f3c1a7be2d04c5f8a6b0e1d2c3b4a5f6e7d8c9b';

test('tokens in links and passwords on command lines are filtered', () => {
  for (const text of [
    'https://shop.example/password/reset/§',
    'GET /invitations/accept/§?from=mail failed',
    '/users/3fa85f64-5717-4562-b3fc-2c963f66afa6/verify-email/§',
    '/auth/magic/§/',
    '/t/§/confirm',
    '/oauth/callback?code=§&state=1',
    '/maps/api?key=§',
    'Command failed: mysqldump -uroot -p§ shop',
    'curl -u admin:§ https://example.com',
    'redis-cli -h cache -a § ping',
    'sshpass -p § ssh -p 22 web',
  ]) {
    const [sent, expected] = [TOKEN, '[Filtered]'].map((value) => text.replace('§', value));
    const { message, request, tags, breadcrumbs } = stored({
      message: sent,
      request: { url: sent },
      tags: { transaction: sent },
      breadcrumbs: [{ message: sent }],
    });
    const found = [message, request.url, tags.transaction, breadcrumbs[0].message];
    assert.deepEqual(found, Array(4).fill(expected));
  }
  const { request, payload } = stored({
    request: { query: { code: TOKEN, key: 'colour' } },
    payload: { argv: ['mysqldump', '-uroot', '-pS3cretword', 'shop'] },
  });
  assert.deepEqual(request.query, { code: '[Filtered]', key: 'colour' });
  assert.deepEqual(payload.argv, ['mysqldump', '-uroot', '[Filtered]', 'shop']);
});

test('ids and options that only look like them are kept', () => {
  const orderId = '4111111111111111110';
  for (const text of [
    `/commits/${TOKEN}`,
    `https://login.example.com/commits/${TOKEN}`,
    '/orders/3fa85f64-5717-4562-b3fc-2c963f66afa6',
    '/password/forgot-password-confirmation',
    '/a?code=404',
    '/a?key=colour',
    'mkdir -p build',
    'mysql -p shop --port=3306',
    `{"order_id": "${orderId}"}`,
  ]) {
    assert.equal(stored({ message: text }).message, text);
  }
  const sent = { order_id: orderId, note: orderId };
  const { payload, tags } = stored({ payload: sent, tags: sent });
  assert.deepEqual([payload, tags], Array(2).fill({ order_id: orderId, note: '[Filtered]' }));
});

const PIECES = [
  ...'a1A.-/\\"\'` =:,[](){}<>@_#$¤“\n\ue000😀',
  ...['error ', 'code ', 'to ', 'GET ', '#<A ', 'reading ', 'ECONNREFUSED ', 'http://', '503'],
  ...['/reset/', '?code=', 'mysql ', ' -p', 'curl -u ', 'id=', '4111111111111111', 'aB'],
];
const pieces = (maxLength) =>
  fc.array(fc.constantFrom(...PIECES), { minLength: 1, maxLength }).map((all) => all.join(''));

test('any message has a pattern that can be stored, and a token after it is still filtered', () => {
  check(pieces(25), (text) => {
    const { pattern = '' } = prepare({ message: text }).basis;
    assert.ok(pattern.isWellFormed());
    assert.doesNotMatch(pattern, /[\ue000-\uf8ff¤]|undefined/);
    assert.ok(!stored({ message: `${text} /password/reset/${TOKEN}` }).message.includes(TOKEN));
  });
});

test('any id, number or path in a sentence gives the same problem', () => {
  const value = fc.oneof(
    fc.uuid(),
    fc.integer().map(String),
    fc.ipV4(),
    fc.stringMatching(/^(?:\/[a-z]{1,8}){1,4}$/),
    fc.stringMatching(/^'[a-z]{0,12}'$/),
  );
  const draftOf = (text) => ({ message: `could not load ${text} from the cache` });
  check(value, (text) => assert.equal(groupsOf([text, '1'].map(draftOf)), 1));
});

// At this length, work that grew with the square of the input would run for hours.
test('a message that repeats a few pieces up to the size limit does not hang', () => {
  const repeat = (unit) => {
    const { basis } = prepare({ message: unit.repeat(INGEST.eventBytes / unit.length) });
    assert.ok((basis.pattern ?? basis.address).length <= 4 * INGEST.messageLength);
  };
  for (const piece of PIECES) repeat(piece);
  check(pieces(3), repeat, 60);
});
