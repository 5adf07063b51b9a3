import assert from 'node:assert/strict';
import { test } from 'node:test';
import { customersText } from '../../../rules/impact.js';
import { DAY, MINUTE } from '../../../rules/time.js';
import { storeEvents } from '../../services/alerts/storeEvents.js';
import { transact } from '../../services/transact.js';
import { dumpTables } from '../deletion/support.js';
import { prepare } from '../sources/support.js';
import { startImpactTeam } from './support.js';

const ANN = { id: 7, email: 'Ann@Shop.example' };

async function dropEvents({ server, clock, owner }, alertId) {
  await server.ctx.db
    .updateTable('events')
    .set({ receivedAt: clock.now() - 40 * DAY })
    .execute();
  await server.runJob('retention');
  assert.deepEqual((await owner.get(`/alerts/${alertId}/events`)).data, []);
}

test('an alert counts each customer once, however and wherever they are named', async (t) => {
  const { ingest, read, sendSentry } = await startImpactTeam(t);
  const message = 'Cart failed';
  const id = await ingest({ message, fingerprint: 'cart' });
  const steps = [
    [{ user: 'ann@shop.example' }, 1],
    [{ user: ANN }, 1],
    [{ user: { email: ' ANN@shop.example' } }, 1],
    [{ user: '7' }, 1],
    [{ user: { id: 8, email: ANN.email } }, 2],
    [{ payload: { user: { id: 9 } } }, 3],
    [{ tags: { customer_id: '9' } }, 3],
    [{ user: { username: 'bo' } }, 4],
    [{ user: { id: 'anonymous', ip: '203.0.113.4' } }, 4],
    [{ user: { username: 'AnonymousUser' } }, 4],
    [{ user: { id: '00000000-0000-0000-0000-000000000000' } }, 4],
  ];
  assert.equal((await read(id)).userCount, 0);
  for (const [event, count] of steps) {
    await ingest({ message, fingerprint: 'cart', ...event });
    assert.equal((await read(id)).userCount, count, JSON.stringify(event));
  }
  for (const user of [{ id: '7' }, { id: '10' }])
    await sendSentry({ message, fingerprint: ['cart'], user });
  assert.equal((await read(id)).userCount, 5);
});

test('the count is exact to 10,000, and a later customer still finds the alert', async (t) => {
  const { server, project, clock, read, ingest, titles } = await startImpactTeam(t);
  const event = { ...prepare({ message: 'Outage' }), receivedAt: clock.now() };
  const events = Array.from({ length: 10_500 }, (_, at) => ({
    ...event,
    customer: { name: `c${at % 10_000}` },
  }));
  const [id] = await transact(server.ctx, (tx) => storeEvents(tx, project, events));
  assert.equal(customersText((await read(id)).userCount), '10,000 customers');

  for (const user of ['one-more', 'late@shop.example']) await ingest({ message: 'Outage', user });

  assert.equal(customersText((await read(id)).userCount), '10,000+ customers');
  assert.deepEqual(await titles({ user: 'late@shop.example' }), ['Outage']);
});

test('counts and the filter outlast the events, and no name does', async (t) => {
  const team = await startImpactTeam(t);
  const { ingest, read, titles, server } = team;
  const id = await ingest({ message: 'Cart failed', user: ANN });

  await dropEvents(team, id);
  await ingest({ message: 'Cart failed', user: { id: 7 } });

  assert.equal((await read(id)).userCount, 1);
  assert.deepEqual(await titles({ user: 'ann@shop.example' }), ['Cart failed']);
  for (const { name, text } of await dumpTables(server)) assert.doesNotMatch(text, /ann@/i, name);
});

test('an address finds the alerts of its id too, in its own environment and workspace', async (t) => {
  const { server, ingest, titles, list, owner, path } = await startImpactTeam(t);
  await ingest({ message: 'Both', user: ANN });
  await ingest({ message: 'Only id', user: { id: 7 }, severity: 'warning' });
  await ingest({ message: 'Staging', user: { id: 7 }, environment: 'staging' });
  await ingest({ message: 'Another', user: { id: 8 } });
  await (await server.createTeam()).ingest({ message: 'Elsewhere', user: ANN });
  const user = ' ANN@shop.example ';

  assert.deepEqual(await titles({ user }), ['Both', 'Only id']);
  assert.deepEqual(await titles({ user: '7' }), ['Both', 'Only id', 'Staging']);
  assert.deepEqual(await titles({ user, severity: 'warning' }), ['Only id']);
  assert.deepEqual(await titles({ user, q: 'bot' }), ['Both']);
  assert.deepEqual(await titles({ user: 'nobody@shop.example' }), []);
  const first = await list({ user, limit: 1 });
  const second = await list({ user, limit: 1, cursor: first.nextCursor });
  assert.deepEqual([first.total, second.data[0].title, second.nextCursor], [2, 'Only id', null]);

  await owner.post(`${path}/alerts/bulk`, { action: 'resolve', filter: { user } });
  assert.deepEqual(await titles({ status: 'resolved' }), ['Both', 'Only id']);
});

test('an id finds the alerts that know only its address, and not those of who shares that', async (t) => {
  const { ingest, titles } = await startImpactTeam(t);
  await ingest({ message: 'Only address', user: ANN.email });
  await ingest({ message: 'Only id', user: { id: 7 } });
  assert.deepEqual(await titles({ user: '7' }), ['Only id']);

  await ingest({ message: 'Both', user: ANN });
  await ingest({ message: 'Both', user: { id: 9, email: 'bo@shop.example' } });
  await ingest({ message: 'Bo', user: 'bo@shop.example' });

  for (const user of ['7', ANN.email])
    assert.deepEqual(await titles({ user }), ['Both', 'Only address', 'Only id'], user);
  await ingest({ message: 'Colleague', user: { id: 8, email: ANN.email } });
  assert.deepEqual(await titles({ user: '7' }), ['Both', 'Only id']);
});

test('an id’s address counts only in the environment where they came together', async (t) => {
  const { ingest, titles } = await startImpactTeam(t);
  await ingest({ message: 'Trial', user: { id: 7, email: 'dev@shop.example' }, environment: 'qa' });
  await ingest({ message: 'Developer', user: 'dev@shop.example' });
  await ingest({ message: 'Customer', user: { id: 7 } });

  assert.deepEqual(await titles({ user: '7', environment: 'production' }), ['Customer']);
});

test('erasing an id leaves the counts of an address that another id shares', async (t) => {
  const team = await startImpactTeam(t);
  const { server, ingest, read, owner, path } = team;
  const own = await ingest({ message: 'Own', user: ANN });
  await ingest({ message: 'Colleague', user: { id: 8, email: ANN.email } });
  const either = await ingest({ message: 'Either', user: ANN.email });
  await dropEvents(team, own);

  const erasure = await owner.post(`${path}/erasures`, { identifier: '7' });
  await server.runJob('erasures');
  await owner.post(`/erasures/${erasure.id}/confirm`);
  await server.runJob('erasures');

  assert.deepEqual([(await read(own)).userCount, (await read(either)).userCount], [0, 1]);
});

test('deleting a customer’s alerts goes on after the one that ties their names has gone', async (t) => {
  const { ingest, owner, path, list } = await startImpactTeam(t);
  await ingest({ message: 'Both', user: ANN });
  const others = Array.from({ length: 150 }, (_, n) => ({ fingerprint: `f${n}`, user: { id: 7 } }));
  await Promise.all(others.map((event) => ingest({ message: 'Only id', ...event })));
  const filter = { user: ANN.email };
  const { asOf } = await list(filter);

  await owner.post(`${path}/alerts/deletion`, { filter, asOf });

  assert.equal((await list({})).total, 0);
});

test('an id is tied to its address by a wide outage alone', async (t) => {
  const { server, project, clock, ingest, titles } = await startImpactTeam(t);
  const event = { ...prepare({ message: 'Outage' }), receivedAt: clock.now() };
  const events = Array.from({ length: 1200 }, (_, at) => ({
    ...event,
    customer: { name: `c${at}`, address: `c${at}@shop.example` },
  }));
  await transact(server.ctx, (tx) => storeEvents(tx, project, events));
  await ingest({ message: 'Only address', user: 'c5@shop.example' });

  assert.deepEqual(await titles({ user: 'c5' }), ['Only address', 'Outage']);
  assert.deepEqual(await titles({ user: 'c6' }), ['Outage']);
});

test('a selection leaves an alert that an event has tied to the customer since', async (t) => {
  const { ingest, owner, path, clock, list, titles } = await startImpactTeam(t);
  await ingest({ message: 'Only id', user: { id: 7 } });
  await ingest({ message: 'Only id', user: ANN.email });
  await ingest({ message: 'Only address', user: ANN.email });
  const filter = { user: '7' };
  const { asOf } = await list(filter);
  clock.advance(MINUTE);
  await ingest({ message: 'Only id', user: ANN });

  await owner.post(`${path}/alerts/bulk`, { action: 'resolve', filter, asOf });

  assert.deepEqual(await titles({ status: 'resolved' }), ['Only id']);
});

test('letter case matters neither in an id or an address, nor in the key that holds it', async (t) => {
  const { ingest, read, titles } = await startImpactTeam(t);
  const spellings = [
    { user: { id: 'Cus_Ä7', email: 'Änn@Shop.example' } },
    { user: { ID: 'CUS_Ä7' } },
    { user: { Email: 'ÄNN@SHOP.EXAMPLE' } },
    { user: { UserId: 'cus_ä7' } },
    { tags: { Customer_ID: 'cus_Ä7' } },
    { tags: { USER_EMAIL: 'änn@shop.example' } },
    { payload: { User: { Id: 'CUS_ä7' } } },
    { payload: { customerEmail: 'Änn@shop.EXAMPLE' } },
  ];
  let shared;
  for (const [index, event] of spellings.entries()) {
    shared = await ingest({ message: 'All', ...event });
    await ingest({ message: 'One', fingerprint: `f${index}`, ...event });
  }

  assert.equal((await read(shared)).userCount, 1);
  for (const user of ['cus_ä7', 'CUS_Ä7', 'änn@shop.example', 'ÄNN@Shop.Example'])
    assert.deepEqual(await titles({ user }), ['All', ...spellings.map(() => 'One')], user);
});

test('alerts sort by customers, and a merge counts a shared one once', async (t) => {
  const { ingest, list, owner } = await startImpactTeam(t);
  const ids = {};
  const hit = {
    Few: [ANN.email, ANN.email, ANN.email, ANN.email],
    Many: [ANN, 8, 9],
    None: [null],
  };
  for (const [message, users] of Object.entries(hit))
    for (const user of users) ids[message] = await ingest({ message, user });
  const counts = async () =>
    (await list({ sort: 'userCount' })).data.map(({ title, userCount }) => `${title} ${userCount}`);
  assert.deepEqual(await counts(), ['Many 3', 'Few 1', 'None 0']);

  await owner.post(`/alerts/${ids.Few}/merge`, { ids: [ids.Many] });

  assert.deepEqual(await counts(), ['Few 3', 'None 0']);
  assert.equal((await list({ user: '9' })).data[0].id, ids.Few);
});

for (const identifier of ['ann@shop.example', '7']) {
  test(`erasing ${identifier} takes them out of the counts after their events have gone`, async (t) => {
    const team = await startImpactTeam(t);
    const { server, ingest, read, titles, owner, path } = team;
    const id = await ingest({ message: 'Cart failed', user: ANN });
    await ingest({ message: 'Cart failed', user: { id: 8 } });
    const other = await ingest({ message: 'Mail failed', user: { id: 7 } });
    const third = await ingest({ message: 'Search failed', user: ANN.email });
    await dropEvents(team, id);

    const erasure = await owner.post(`${path}/erasures`, { identifier });
    await server.runJob('erasures');
    assert.equal((await read(id)).userCount, 2);
    const { records } = await owner.post(`/erasures/${erasure.id}/confirm`);
    await server.runJob('erasures');

    assert.equal(records, 3);
    assert.equal((await read(third)).userCount, 0);
    assert.deepEqual([(await read(id)).userCount, (await read(other)).userCount], [1, 0]);
    assert.deepEqual(await titles({ user: '8' }), ['Cart failed']);
    const left = await server.ctx.db.selectFrom('alert_customers').selectAll().execute();
    assert.equal(left.length, 1);
  });
}
