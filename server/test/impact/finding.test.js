import assert from 'node:assert/strict';
import { test } from 'node:test';
import { IMPACT } from '../../../rules/impact.js';
import { MINUTE } from '../../../rules/time.js';
import { storeEvents } from '../../services/alerts/storeEvents.js';
import { transact } from '../../services/transact.js';
import { prepare } from '../sources/support.js';
import { stackIn, startImpactTeam } from './support.js';

const STACK = stackIn(
  ['Layer.handle', '/srv/node_modules/router/layer.js'],
  ['async applyCoupon', '/srv/src/pricing/discounts.js'],
  ['placeOrder', '/srv/src/orders.js'],
);

const at = (url, method = 'post') => ({ payload: { request: { method, url } } });

test('the culprit is the transaction, else the request, else the top own function', async (t) => {
  const { ingest, read } = await startImpactTeam(t);
  const cases = [
    [{ ...at('/a'), tags: { transaction: 'GET /carts/:cart' } }, 'GET /carts/:cart'],
    [at('https://shop.example/v1/orders/1234/pay?coupon=X#top'), 'POST /v1/orders/:id/pay'],
    [at('/orders/1234.json;jsessionid=AB12'), 'POST /orders/:id.json'],
    [at('/cus_NffrFeUfNV2Hib/+15551234567'), 'POST /:id/:id'],
    [at('/trpc/getUserAccountSettingsById'), 'POST /trpc/getUserAccountSettingsById'],
    [{ tags: { transaction: 'GET https://shop.example/find?q=ann@shop.example' } }, 'GET /find'],
    [{ tags: { transaction: 'api/users#show' } }, 'api/users#show'],
    [at('/people/ann%40shop.example/ord_7f3a92b1/oauth2'), 'POST /people/:id/:id/oauth2'],
    [{}, 'applyCoupon'],
    [{ stack: stackIn(['Object.<anonymous>', '/srv/src/boot.js']) }, 'boot.js'],
    [{ stack: stackIn(['handle', '/srv/node_modules/router/layer.js']) }, null],
    [{ stack: null, payload: { request: { url: 5 } } }, null],
  ];
  for (const [index, [event, culprit]] of cases.entries()) {
    const id = await ingest({
      message: 'Failed',
      stack: STACK,
      fingerprint: `c${index}`,
      ...event,
    });
    assert.equal((await read(id)).culprit, culprit);
  }
});

test('an alert lists its places up to a limit, through a new title and a merge', async (t) => {
  const { ingest, read, titles, owner } = await startImpactTeam(t);
  const hit = (message, transaction) => ingest({ message, tags: { transaction } });
  const id = await hit('Database down', 'GET /basket');
  for (const place of ['GET /basket', 'POST /invoices']) await hit('Database down', place);
  await owner.post(`/alerts/${id}`, { changes: { title: 'No database' } });
  await owner.post(`/alerts/${id}/merge`, { ids: [await hit('Pool empty', 'nightlyExport')] });

  const { culprit, places } = await read(id);
  assert.deepEqual(
    [culprit, places],
    [places[0], ['GET /basket', 'POST /invoices', 'nightlyExport']],
  );
  for (const q of ['/basket', 'post invoices', 'export'])
    assert.deepEqual(await titles({ q }), ['No database'], q);

  const many = Array.from({ length: IMPACT.places }, (_, n) => `job${n}`);
  await Promise.all(many.map((place) => hit('Database down', place)));
  assert.equal((await read(id)).places.length, IMPACT.places);
});

test('search comes to know every later place and function, through a restart', async (t) => {
  const { server, ingest, read, list } = await startImpactTeam(t);
  const problems = Array.from({ length: 45 }, (_, n) => `problem ${n}`);
  const hitAll = (transaction, stack) =>
    Promise.all(
      problems.map((fingerprint) =>
        ingest({ message: 'Failed', fingerprint, stack, tags: { transaction } }),
      ),
    );
  const [id] = await hitAll('GET /basket');
  await hitAll('POST /invoices', STACK);
  assert.deepEqual((await read(id)).places, ['GET /basket', 'POST /invoices']);

  await server.restart();
  await server.runJob('new-places');

  for (const q of ['basket', 'invoices', 'applyCoupon'])
    assert.equal((await list({ q })).data.length, problems.length, q);
  const marked = server.ctx.db.selectFrom('alerts').where('unindexedSince', 'is not', null);
  assert.deepEqual(await marked.select('id').execute(), []);
});

test('search finds own code and parts of names, without accents, in alerts and in work', async (t) => {
  const { ingest, titles, owner, path, project } = await startImpactTeam(t);
  const title = 'PaymentGatewayTimeoutError in Zürich café';
  await ingest({ message: title, stack: STACK, ...at('/checkout') });
  await ingest({ message: 'XMLHttpRequest failed in Łodz' });
  await owner.post(`/projects/${project.id}/items`, { type: 'bug', title });

  for (const q of ['timeout', 'GatewayTimeout', 'paymentgateway', 'zurich', 'CAFE\u0301']) {
    assert.deepEqual(await titles({ q }), [title], q);
    const items = await owner.get(`${path}/items?${new URLSearchParams({ q })}`);
    assert.equal(items.data.length, 1, q);
  }
  for (const q of ['coupon', 'placeOrder', 'pricing/discounts.js', 'checkout'])
    assert.deepEqual(await titles({ q }), [title], q);
  for (const q of ['http', 'łódź', 'lodz']) assert.equal((await titles({ q })).length, 1, q);
  for (const q of ['layer', 'meout']) assert.deepEqual(await titles({ q }), [], q);
});

test('a release finds every alert that was seen in it, however it is spelt', async (t) => {
  const { ingest, titles, owner, path, clock } = await startImpactTeam(t);
  const commit = 'a1b2c3d4'.repeat(5);
  const seen = {
    Long: ['web@1.1.0', 'web@1.2.0+42', 'web@1.3.0'],
    Api: ['api@1.2.0'],
    Later: ['web@11.2.0', commit],
  };
  for (const [message, releases] of Object.entries(seen)) {
    for (const release of releases) {
      clock.advance(MINUTE);
      await ingest({ message, release, user: message });
    }
  }

  for (const release of ['1.2.0', 'V1.2.0'])
    assert.deepEqual(await titles({ release }), ['Api', 'Long']);
  for (const release of ['Web@1.2.0', 'web@1.2.0+42', '1.2.0+42'])
    assert.deepEqual(await titles({ release }), ['Long'], release);
  for (const release of [commit, 'A1B2C3D']) assert.deepEqual(await titles({ release }), ['Later']);
  for (const release of ['1.2', '%', '1.2.0+43']) assert.deepEqual(await titles({ release }), []);
  assert.deepEqual(await titles({ release: '1.2.0', user: 'api' }), ['Api']);
  const { data } = await owner.get(`${path}/alerts/releases?limit=3`);
  assert.deepEqual(data, ['a1b2c3d', 'web@11.2.0', 'api@1.2.0']);
});

test('a release of thousands of alerts is counted, searched and paged', async (t) => {
  const { server, project, clock, list } = await startImpactTeam(t);
  const events = Array.from({ length: 1700 }, (_, n) => ({
    ...prepare({
      message: n % 2 ? 'Odd' : 'Even',
      fingerprint: `f${n}`,
      release: n < 1600 ? '2.0.0' : '1.0.0',
    }),
    receivedAt: clock.now() + n,
  }));
  await transact({ ...server.ctx, wake() {} }, (tx) => storeEvents(tx, project, events));
  const query = { release: '2.0.0', q: 'odd', limit: 2 };

  const first = await list(query);
  const second = await list({ ...query, cursor: first.nextCursor });

  assert.deepEqual([(await list({ release: '2.0.0' })).total, first.total], [1600, 800]);
  assert.deepEqual(
    [...first.data, ...second.data].map(({ fingerprint }) => fingerprint),
    ['f1599', 'f1597', 'f1595', 'f1593'],
  );
});

test('a wide release has the same alerts and total by every way to them', async (t) => {
  const { server, project, clock, list, owner, path } = await startImpactTeam(t);
  // The newest 700 are of another release, so that the first alerts of the list hold no page.
  const problems = Array.from({ length: 4000 }, (_, n) => ({
    message: n % 10 ? 'Usual' : 'Rare',
    fingerprint: `f${n}`,
    severity: n % 8 ? 'error' : 'warning',
    release: n < 3300 ? 'web@2.0.0+1' : 'web@3.0.0',
    user: { id: n % 5 ? 'ann' : 'bo' },
  }));
  const inSecondBuild = problems.slice(0, 9).map((one) => ({ ...one, release: 'web@2.0.0+2' }));
  const events = [...inSecondBuild, ...problems].map((problem, n) => ({
    ...prepare(problem),
    receivedAt: clock.now() + n,
  }));
  const ids = await transact({ ...server.ctx, wake() {} }, (tx) =>
    storeEvents(tx, project, events),
  );
  await owner.delete(`/alerts/${ids[inSecondBuild.length + 3299]}`);
  const inRelease = problems.slice(0, 3299).toReversed();

  const cases = [
    [{}, () => true],
    [{ severity: 'error' }, ({ severity }) => severity === 'error'],
    [{ severity: 'warning' }, ({ severity }) => severity === 'warning'],
    [{ q: 'usual' }, ({ message }) => message === 'Usual'],
    [{ q: 'rare' }, ({ message }) => message === 'Rare'],
    [{ user: 'ann' }, ({ user }) => user.id === 'ann'],
    [{ q: 'absent' }, () => false],
  ];
  for (const [filter, passes] of cases) {
    const expected = inRelease.filter(passes).map(({ fingerprint }) => fingerprint);
    const query = { release: '2.0.0', sort: 'lastSeen', limit: 5, ...filter };
    const first = await list(query);
    const second = first.nextCursor && (await list({ ...query, cursor: first.nextCursor }));
    const found = [...first.data, ...(second?.data ?? [])].map(({ fingerprint }) => fingerprint);
    assert.deepEqual([first.total, found], [expected.length, expected.slice(0, 10)], `${passes}`);
  }
  const { changed } = await owner.post(`${path}/alerts/bulk`, {
    action: 'resolve',
    filter: { release: '2.0.0', q: 'rare' },
  });
  assert.equal(changed, 330);
});
