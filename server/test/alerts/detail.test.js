import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startServer, startTeam } from '../support/server.js';

test('the chart counts by hour, and by day in the workspace’s time zone', async (t) => {
  const server = await startServer(t);
  const { owner, ingest } = await server.createTeam({ timeZone: 'Asia/Kathmandu' });
  let id;
  // Midnight in Kathmandu is 18:15 UTC.
  for (const time of ['2027-03-10T17:59:00Z', '2027-03-10T18:20:00Z', '2027-03-10T18:30:00Z']) {
    server.clock.set(time);
    id = await ingest({ message: 'Payment failed' });
  }
  const counts = async (period) => (await owner.get(`/alerts/${id}/counts?period=${period}`)).data;

  assert.deepEqual((await counts('24h')).slice(22), [
    { start: '2027-03-10T17:00:00.000Z', count: 1 },
    { start: '2027-03-10T18:00:00.000Z', count: 2 },
  ]);
  const lastTwo = (await counts('7d')).slice(5).map(({ day, count }) => `${day} ${count}`);
  assert.deepEqual(lastTwo, ['2027-03-10 1', '2027-03-11 2']);
  assert.equal((await counts('30d')).length, 30);
});

test('the latest 20 events come newest first, and the most lopsided tag leads', async (t) => {
  const { owner, ingest } = await startTeam(t);
  let id;
  for (let n = 0; n < 24; n++) {
    const tags = { host: `web-${n % 6}`, browser: n < 18 ? 'Safari' : 'Chrome' };
    id = await ingest({ message: `Order ${n} failed`, fingerprint: 'order', tags });
  }

  const { data: events } = await owner.get(`/alerts/${id}/events`);
  assert.deepEqual([events.length, events[0].message], [20, 'Order 23 failed']);

  const { sampled, tags } = await owner.get(`/alerts/${id}/tags`);
  assert.equal(sampled, 24);
  assert.deepEqual(tags[0].values, [
    { value: 'Safari', count: 18 },
    { value: 'Chrome', count: 6 },
  ]);
  assert.deepEqual([tags[1].key, tags[1].distinct, tags[1].values.length], ['host', 6, 4]);
});

test('an alert whose raw events are gone still opens with its message and counts', async (t) => {
  const { server, owner, ingest } = await startTeam(t);
  const url = `/alerts/${await ingest({ message: 'Payment failed' })}`;
  await server.ctx.db.deleteFrom('events').execute();

  assert.equal((await owner.get(url)).message, 'Payment failed');
  assert.deepEqual(await owner.get(`${url}/tags`), { sampled: 0, tags: [] });
  assert.equal((await owner.get(`${url}/counts`)).data.at(-1).count, 1);
});
