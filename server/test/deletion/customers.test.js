import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR } from '../../../rules/time.js';
import { startTeam } from '../support/server.js';
import { assertGone, assertOnDisk } from './support.js';

async function startShop(t) {
  const team = await startTeam(t);
  const { server, owner, path, ingestKey } = team;
  async function finished(id) {
    await server.runJob('erasures');
    return owner.get(`/erasures/${id}`);
  }
  return {
    ...team,
    sendSentry: (event) => server.client().post(`/api/1/store/?sentry_key=${ingestKey}`, event),
    count: async (identifier) =>
      finished((await owner.post(`${path}/erasures`, { identifier })).id),
    async erase({ id }) {
      await owner.post(`/erasures/${id}/confirm`);
      await finished(id);
      await server.runJob('purge');
    },
    titles: async (q = '') =>
      (await owner.get(`${path}/alerts?q=${q}`)).data.map(({ title }) => title).sort(),
  };
}

test('an address is counted, then erased from events, titles, bugs and search; counts stay', async (t) => {
  const { server, owner, project, path, ingest, count, erase, titles } = await startShop(t);
  const failure = {
    message: 'No card for Wilhelmina@Buyer.example',
    fingerprint: 'card-wilhelmina@buyer.example',
  };
  const alertId = await ingest(failure);
  await ingest(failure);
  await ingest({
    message: 'Bad link',
    payload: { url: '/reset?to%3Dwilhelmina%40buyer.example&x=1' },
  });
  const bug = await owner.post(`/projects/${project.id}/items`, {
    type: 'bug',
    title: failure.message,
    alertId,
  });
  await owner.post(`/items/${bug.id}/comments`, { body: 'Wrote to wilhelmina@buyer.example.' });
  assertOnDisk(server, 'wilhelmina');

  const found = await count(' WILHELMINA@buyer.example ');
  assert.deepEqual([found.state, found.events, found.records], ['counted', 3, 3]);
  assert.equal((await titles('wilhelmina')).length, 1);
  await erase(found);

  await assertGone(server, ['wilhelmina']);
  assert.deepEqual(await titles(), ['Bad link', 'No card for [erased]']);
  assert.equal((await owner.get(`${path}/items?q=card`)).data[0].title, 'No card for [erased]');
  assert.equal((await owner.get(`/alerts/${alertId}`)).eventCount, 2);
  assert.equal(await ingest(failure), alertId);
});

test('what names someone else is not counted, however the customer is written', async (t) => {
  const { ingest, count } = await startShop(t);
  const others = ['joann@x.io', 'jo.ann@x.io', "o'ann@x.io", 'ann@x.io.uk', 'ann@x.iot'];
  const them = [
    '<ann@x.io>',
    "'ann@x.io'",
    '用户ann@x.io不存在',
    '\\u003cann@x.io',
    'ann@x.io_cart',
  ];
  for (const who of [...others, ...them]) await ingest({ message: `Bounce from ${who}` });
  await ingest({ message: 'Too young', payload: { user: { id: 7, age: 42 } } });
  await ingest({ message: 'Merged', payload: { userIds: [7, 42] } });

  for (const typed of ['ann@x.io', 'Ann Lee <ann@x.io>', 'mailto:ann@x.io'])
    assert.equal((await count(typed)).events, them.length, typed);
  assert.equal((await count('42')).events, 1);
});

test('no piece stays in a cut title, an event id, a saved report or an earlier search', async (t) => {
  const { server, owner, path, ingest, count, erase, titles } = await startShop(t);
  const address = 'wilhelmina@buyer.example';
  const failure = {
    message: `${'x'.repeat(102)} ${address} has no card`,
    tags: { component: address },
    payload: { release: address, [address]: 1 },
  };
  const alertId = await ingest({ ...failure, eventId: `signup:${address}` });
  await owner.post(`/alerts/${alertId}/resolve`);
  await ingest(failure);
  const report = await owner.post(`${path}/reports`, { periodDays: 7 });
  assert.equal(report.snapshot.riskAreas[0].label, address);
  assert.match((await titles())[0], / wilhelmina@buyer…$/);
  await count(address.toUpperCase());

  await erase(await count(address));

  await assertGone(server, ['wilhelmina']);
  assert.match((await titles())[0], / \[erased]…$/);
});

test('a customer named like a field of the event leaves the event readable', async (t) => {
  const { owner, path, sendSentry, count, erase } = await startShop(t);
  await sendSentry({ message: 'No card', user: { id: 'message', username: 'exceptions' } });

  await erase(await count('message'));

  const [event] = (await owner.get(`${path}/export`)).events;
  assert.deepEqual([event.message, event.exceptions, event.user], ['No card', [], null]);
});

test('a short id matches only where it names the user, whose other details go with it', async (t) => {
  const { server, owner, project, path, sendSentry, count, erase, titles } = await startShop(t);
  await sendSentry({
    message: 'Cart of wilhelmina@buyer.example is empty',
    user: {
      id: 42,
      username: 'wilhelmina',
      email: 'wilhelmina@buyer.example',
      ip_address: '203.0.113.77',
    },
  });
  const [{ id: alertId, title }] = (await owner.get(`${path}/alerts`)).data;
  await owner.post(`/projects/${project.id}/items`, { type: 'bug', title, alertId });
  await sendSentry({ message: 'Slow page', tags: { customer_id: '42' } });
  await sendSentry({ message: 'Order 42 failed', user: { id: 7 } });

  const found = await count('42');
  assert.equal(found.events, 2);
  await erase(found);

  await assertGone(server, ['wilhelmina', '203.0.113.77']);
  assert.deepEqual(await titles(), ['Cart of [erased] is empty', 'Order 42 failed', 'Slow page']);
  assert.equal((await count('42')).events, 0);
});

test('a search that is never confirmed is forgotten after an hour', async (t) => {
  const { server, clock, count } = await startShop(t);
  await count('wilhelmina@buyer.example');

  clock.advance(HOUR + 1);
  await server.runJob('erasures');
  await server.runJob('purge');

  await assertGone(server, ['wilhelmina']);
});

test('a short id, an IP and a user name stay wherever they could be anything else', async (t) => {
  const { owner, project, path, ingest, count, erase, titles } = await startShop(t);
  const user = { id: 2, email: 'betty@example.test', username: 'marketing', ip: '127.0.0.1' };
  const messages = ['ECONNREFUSED 127.0.0.1', 'HTTP/2 to 10.0.2.15', 'Marketing export crashed'];
  const payload = { attempt: 2, account_id: 2, host: '127.0.0.1', team: 'marketing' };
  const title = 'Charged $2.50 too much, since 4.2.0';

  for (const identifier of ['2', 'betty@example.test', 'marketing']) {
    const alertIds = [];
    for (const message of messages) alertIds.push(await ingest({ message, user, payload }));
    if (identifier === '2')
      await owner.post(`/projects/${project.id}/items`, {
        type: 'bug',
        title,
        alertId: alertIds[1],
      });
    const found = await count(identifier);
    const kinds = Object.fromEntries(found.kinds.map((kind) => [kind.kind, kind.count]));
    assert.deepEqual(kinds, { events: 3, alert_customers: 3 }, identifier);
    await erase(found);
  }

  const { events, items } = await owner.get(`${path}/export`);
  assert.deepEqual(await titles(), messages);
  assert.equal(items[0].title, title);
  for (const event of events) {
    assert.ok(messages.includes(event.message));
    assert.deepEqual([event.user, event.payload], [null, payload]);
  }
});

test('an id takes the address from a renamed bug, and the receipt says what the count did', async (t) => {
  const { server, owner, project, ingest, count, erase } = await startShop(t);
  const title = 'No invoice for betty@example.test';
  const user = { id: 2, email: 'betty@example.test', name: 'Betty Boop' };
  const alertId = await ingest({ message: title, user });
  const bug = await owner.post(`/projects/${project.id}/items`, { type: 'bug', title, alertId });
  await owner.post(`/items/${bug.id}`, { changes: { title: 'Invoices are not sent' } });
  await owner.post(`/items/${bug.id}/comments`, { body: 'Rang Betty Boop, 2 times' });
  await count('betty@example.test');

  const found = await count('2');
  await erase(found);

  const receipt = await owner.get(`/erasures/${found.id}`);
  const summary = ({ workspaceName, kinds }) => [
    workspaceName,
    Object.fromEntries(kinds.map((kind) => [kind.label, [kind.count, kind.examples[0].after]])),
  ];
  const erased = [1, 'No invoice for [erased]'];
  const expected = {
    Events: erased,
    Alerts: erased,
    'Item history': erased,
    Comments: [1, 'Rang [erased], 2 times'],
    'Entries in counts of customers': [1, 'Not counted'],
  };
  assert.deepEqual([summary(found), summary(receipt)], Array(2).fill(['Acme', expected]));
  assert.deepEqual([found.otherNames, found.kinds[0].examples[0].before], [[user.email], title]);
  await assertGone(server, ['betty']);
});

test('a user that an earlier version kept under the payload goes whole', async (t) => {
  const { server, ingest, count, erase } = await startShop(t);
  const user = { id: 'u-77', email: 'betty@example.test', name: 'Boop', ip: '203.0.113.77' };
  await ingest({ message: 'No card', payload: { user } });
  await ingest({ message: 'No cart', payload: { user: { id: 'u-77', phone: '555 0100' } } });

  await erase(await count(user.email));

  await assertGone(server, [...Object.values(user), '555 0100']);
});

test('a name that someone else has too, here or in another environment, stays theirs', async (t) => {
  const { owner, path, ingest, count, erase, titles } = await startShop(t);
  const others = [
    { user: { id: 'kiosk', email: 'carl@x.io' } },
    { user: { id: 'kiosk' } },
    { user: { id: 'anonymous' } },
    { user: { id: 5 }, environment: 'staging' },
    { user: { id: 8, email: 'desk@x.io' } },
  ];
  for (const id of ['kiosk', 'anonymous', 5])
    await ingest({ message: 'No card', user: { id, email: 'betty@x.io' } });
  await ingest({ message: 'Bounce from desk@x.io', user: { id: 9, email: 'desk@x.io' } });
  for (const fields of others) await ingest({ message: 'No card', ...fields });

  for (const [identifier, shared] of [
    ['betty@x.io', 'kiosk'],
    ['9', 'desk@x.io'],
  ]) {
    const found = await count(identifier);
    assert.deepEqual(found.sharedNames, [shared]);
    await erase(found);
  }

  const { events } = await owner.get(`${path}/export`);
  assert.deepEqual(
    events.flatMap(({ user }) => user?.id ?? []),
    others.map(({ user }) => String(user.id)),
  );
  assert.ok((await titles()).includes('Bounce from desk@x.io'));
  assert.equal((await owner.get(`${path}/alerts?user=kiosk`)).total, 1);
});

test('an erasure that is cut short still knows the names that it has already erased', async (t) => {
  const { server, owner, path, ingest, count, erase } = await startShop(t);
  await ingest({ message: 'No card', user: { id: 2, email: 'betty@example.test' } });
  const later = await owner.post(`${path}/projects`, { name: 'Worker' });
  await server.client(later.ingestKey).post('/ingest', { message: 'Bounce: betty@example.test' });
  const found = await count('2');
  const failure = t.mock.method(server.ctx.ingest, 'forgetCached');
  failure.mock.mockImplementationOnce(async () => {
    await ingest({ message: 'Late bounce: betty@example.test' });
    throw new Error('Cut short');
  });
  t.mock.method(server.ctx.log, 'error', () => {});

  await erase(found);

  assert.equal(failure.mock.callCount(), 2);
  assert.equal((await owner.get(`/erasures/${found.id}`)).events, 2);
  await assertGone(server, ['betty']);
});
