import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { DAY } from '../../../rules/time.js';
import { prepareEvent } from '../../sources/event.js';
import { startSourceTeam } from './support.js';

async function countRows({ ctx }, table) {
  const counted = ctx.db.selectFrom(table).select(({ fn }) => fn.countAll().as('rows'));
  return (await counted.executeTakeFirst()).rows;
}

async function databaseBytes({ ctx: { db, engine } }) {
  const isSqlite = engine.name === 'sqlite';
  // Only what is still stored. When PostgreSQL reuses freed space depends on its other work.
  if (!isSqlite) await sql`vacuum full`.execute(db);
  const size = isSqlite
    ? sql`select page_count * page_size as bytes from pragma_page_count, pragma_page_size`
    : sql`select pg_database_size(current_database()) as bytes`;
  return (await size.execute(db)).rows[0].bytes;
}

test('an alert keeps its newest events, for a time, and then still opens', async (t) => {
  const env = { WATCHPOST_KEEP_EVENTS: '3', WATCHPOST_KEEP_EVENT_DAYS: '2' };
  const { server, owner, clock, ingest, eventsOf } = await startSourceTeam(t, { env });
  const send = (number) => ingest({ message: `Order ${number} failed`, eventId: `id${number}` });
  const quiet = await ingest({ message: 'Once' });
  let id;
  for (const number of [1, 2, 3, 4, 5]) id = await send(number);

  clock.advance(2 * DAY);
  await server.runJob('retention');
  assert.deepEqual(
    (await eventsOf(id)).map((event) => event.eventId),
    ['id5', 'id4', 'id3'],
  );
  assert.equal((await eventsOf(quiet)).length, 1);
  await send(1);

  clock.advance(1);
  await server.runJob('retention');
  assert.deepEqual(await eventsOf(id), []);
  const { eventCount, message } = await owner.get(`/alerts/${id}`);
  assert.deepEqual([eventCount, message], [5, 'Order 1 failed']);
});

test('counts are kept for 400 days, in an archived project too', async (t) => {
  const { server, owner, project, clock, ingest, sendItems, refusals } = await startSourceTeam(t);
  await ingest({ message: 'Disk full', eventId: 'a' });
  await sendItems(['session', { sid: 'a', status: 'crashed' }], ['session', 'broken']);
  assert.deepEqual(await refusals(), { invalid: 1 });
  await owner.post(`/projects/${project.id}/archive`);
  const rowsIn = (tables) => Promise.all(tables.map((table) => countRows(server, table)));
  const lasting = ['alert_counts', 'project_counts', 'health_days'];

  clock.advance(399 * DAY);
  await server.runJob('retention');
  assert.deepEqual(await rowsIn(lasting), [1, 1, 1]);
  assert.deepEqual(
    await rowsIn(['events', 'event_ids', 'crashed_sessions', 'refusal_counts']),
    [0, 0, 0, 0],
  );

  clock.advance(2 * DAY);
  await server.runJob('retention');
  assert.deepEqual(await rowsIn([...lasting, 'alerts']), [0, 0, 0, 1]);
});

test('over three rounds of 50,000 events the size levels off, and no count changes', async (t) => {
  const { server, owner, path, clock, ingestKey } = await startSourceTeam(t);
  const { ctx } = server;
  const sender = await ctx.findSender(ingestKey);
  const figures = async () => {
    const member = await server.signIn(owner);
    const { data } = await member.get(`${path}/alerts`);
    const insights = await member.get(`${path}/insights?periodDays=90`);
    return { counts: data.map((alert) => alert.eventCount), insights };
  };
  const sizes = [];

  for (const round of [1, 2, 3]) {
    const kinds = Array.from({ length: 10 }, (_, kind) =>
      prepareEvent(
        { message: 'Disk full', fingerprint: kind },
        { source: 'api', receivedAt: clock.now() },
      ),
    );
    for (let wave = 0; wave < 10; wave += 1) {
      const send = (_, index) =>
        ctx.ingest.submit(sender, { ...kinds[index % 10], eventId: `${round}-${wave}-${index}` });
      await Promise.all(Array.from({ length: 5000 }, send));
    }
    const before = await figures();
    assert.deepEqual(before.counts, Array(10).fill(5000 * round));
    await server.runJob('retention');
    assert.deepEqual(await figures(), before);
    assert.equal(await countRows(server, 'events'), 10 * 1000);
    assert.equal(await countRows(server, 'event_ids'), 50_000);
    sizes.push(await databaseBytes(server));
    clock.advance(31 * DAY);
  }
  assert.ok(sizes[2] < sizes[1] * 1.15, `sizes were ${sizes}`);
});
