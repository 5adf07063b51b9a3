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

test('a longer address that contains the customer’s is someone else', async (t) => {
  const { ingest, count } = await startShop(t);
  for (const who of ['joann@x.io', 'jo.ann@x.io', 'ann@x.io.uk', 'ann@x.iot', '<ann@x.io>'])
    await ingest({ message: `Bounce from ${who}` });

  assert.equal((await count('ann@x.io')).events, 1);
});

test('a short id matches only where it names the user, whose other details go with it', async (t) => {
  const { server, sendSentry, count, erase, titles } = await startShop(t);
  await sendSentry({
    message: 'Cart of wilhelmina@buyer.example is empty',
    user: { id: 42, email: 'wilhelmina@buyer.example', ip_address: '203.0.113.77' },
  });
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
