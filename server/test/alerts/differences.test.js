import assert from 'node:assert/strict';
import { test } from 'node:test';
import { range } from 'es-toolkit/math';
import { bugFromAlert } from '../../../rules/bugFromAlert.js';
import { arrangeTags } from '../../../rules/tagShares.js';
import { startTeam } from '../support/server.js';

async function startWithOrders(t, count, more = () => ({})) {
  const team = await startTeam(t);
  let id;
  for (const n of range(count))
    id = await team.ingest({ message: `Order ${n} failed`, fingerprint: 'order', ...more(n) });
  return { ...team, url: `/alerts/${id}` };
}

const keysOf = (tags) => tags.map(({ key }) => key);

test('the tags that say something lead, and those that never vary take no bar', async (t) => {
  const { owner, url } = await startWithOrders(t, 8, (n) => ({
    release: '2.4.1',
    user: { id: `customer-${n}` },
    tags: {
      runtime: 'node 22',
      server_name: 'web-1',
      plan: n < 7 ? 'free' : 'paid',
      region: n % 2 ? 'eu' : 'us',
      browser: 'Safari',
      transaction: `GET /orders/${n}`,
    },
  }));

  const { shares, same } = arrangeTags(await owner.get(`${url}/tags`));

  assert.deepEqual(keysOf(shares), ['release', 'endpoint', 'browser', 'region', 'plan']);
  assert.deepEqual(shares[1].values, [{ value: 'GET /orders/:id', count: 8 }]);
  assert.deepEqual(keysOf(same), ['runtime', 'server_name']);
});

test('customers are not in common where each has a few of the events', async (t) => {
  const { owner, url } = await startWithOrders(t, 50, (n) => ({
    user: { id: `customer-${n % 20}` },
    tags: { shard: n % 5 },
  }));

  const { shares } = arrangeTags(await owner.get(`${url}/tags`));

  assert.deepEqual(keysOf(shares), ['shard']);
});

test('a customer who has most of the events leads', async (t) => {
  const user = { id: 7, email: 'ana@shop.example' };
  const { owner, url } = await startWithOrders(t, 3, () => ({ release: '2.4.1', user }));

  const { shares } = arrangeTags(await owner.get(`${url}/tags`));

  assert.deepEqual(keysOf(shares), ['customer', 'release']);
  assert.deepEqual(shares[0].values, [{ value: user.email, count: 3 }]);
});

test('any kept event is read with those around it, and only through its own alert', async (t) => {
  const { owner, url, ingest } = await startWithOrders(t, 6);
  const { data: events } = await owner.get(`${url}/events`);
  const around = async ({ id }, alertUrl = url) =>
    (await owner.get(`${alertUrl}/events?around=${id}&limit=3`)).data;

  assert.deepEqual(await around(events[3]), events.slice(2, 5));
  assert.deepEqual(await around(events[0]), events.slice(0, 2));
  assert.deepEqual(await around(events[5]), events.slice(4));
  assert.deepEqual(await around(events[3], `/alerts/${await ingest({ message: 'Other' })}`), []);
  assert.equal((await owner.send('GET', `${url}/events?around=first`)).status, 400);
});

test('a bug is prefilled with the failing line, the release and the impact', async (t) => {
  const { owner, url } = await startWithOrders(t, 3, (n) => ({
    release: `2.4.${n}`,
    user: { email: `customer${n % 2}@shop.example` },
    stack: `Error: failed
    at retry (/srv/node_modules/p-retry/index.js:57:3)
    at chargeCard (/srv/shop/charge.js:42:11)`,
    tags: { transaction: 'POST /checkout' },
  }));
  const [event] = (await owner.get(`${url}/events`)).data;

  assert.deepEqual(bugFromAlert(await owner.get(url), event).description.split('\n'), [
    'Order 0 failed',
    '',
    'Fails at: chargeCard in /srv/shop/charge.js:42',
    'Where: POST /checkout',
    'Release: first seen in 2.4.0, latest 2.4.2',
    'Impact so far: 2 customers, 3 events',
  ]);
});
