import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '../../../rules/time.js';
import { startTeam } from '../support/server.js';

const ACTIVE = { status: 'open,acknowledged' };
const act = (action) => (member, url) => member.post(`${url}/${action}`, { hours: 1 });
const edit = (changes) => (member, url) => member.post(url, { changes });

const CHANGES = [
  { name: 'unmuted', filter: ACTIVE, before: act('mute'), after: act('unmute') },
  { name: 'reopened', filter: ACTIVE, before: act('resolve'), after: act('reopen') },
  { name: 'acknowledged', filter: { status: 'acknowledged' }, after: act('acknowledge') },
  { name: 'muted', filter: { status: 'muted' }, after: act('mute') },
  { name: 'lowered', filter: { severity: 'info' }, after: edit({ severity: 'info' }) },
  { name: 'renamed', filter: { q: 'disk' }, after: edit({ title: 'Disk full' }) },
  { name: 'acknowledged within it', filter: ACTIVE, after: act('acknowledge'), changed: 1 },
];

for (const { name, filter, before, after, changed = 0 } of CHANGES) {
  test(`a filter ${changed ? 'takes' : 'leaves'} an alert that a teammate ${name} since`, async (t) => {
    const { owner, addMember, clock, ingest, path } = await startTeam(t);
    const member = await addMember();
    const url = `/alerts/${await ingest({ message: 'Queue stuck' })}`;
    await before?.(member, url);
    const { asOf } = await owner.get(`${path}/alerts`);
    clock.advance(MINUTE);
    await after(member, url);

    const reply = await owner.post(`${path}/alerts/bulk`, { action: 'resolve', filter, asOf });

    assert.deepEqual(reply, { changed, skipped: 1 - changed });
  });
}

for (const [name, value] of Object.entries({ release: '2.4.1', user: 'ann@shop.example' })) {
  test(`a filter by ${name} leaves an old alert that an event has brought into it since`, async (t) => {
    const { owner, clock, ingest, path } = await startTeam(t);
    const filter = { [name]: value };
    await ingest({ message: 'Queue stuck', ...filter });
    const unseen = await ingest({ message: 'Cache cold' });
    const { asOf } = await owner.get(`${path}/alerts`);
    clock.advance(MINUTE);
    for (const message of ['Queue stuck', 'Cache cold']) await ingest({ message, ...filter });

    const reply = await owner.post(`${path}/alerts/bulk`, { action: 'resolve', filter, asOf });

    assert.deepEqual(reply, { changed: 1, skipped: 1 });
    assert.equal((await owner.get(`/alerts/${unseen}`)).status, 'open');
  });
}

test('a filter leaves an alert that a teammate has merged another into since', async (t) => {
  const { owner, addMember, clock, ingest, path } = await startTeam(t);
  const member = await addMember();
  const into = await ingest({ message: 'Queue stuck' });
  const part = await ingest({ message: 'Cache cold' });
  const { asOf } = await owner.get(`${path}/alerts`);
  clock.advance(MINUTE);
  await member.post(`/alerts/${into}/merge`, { ids: [part] });

  const filter = { q: 'queue' };
  const reply = await owner.post(`${path}/alerts/bulk`, { action: 'resolve', filter, asOf });

  assert.deepEqual(reply, { changed: 0, skipped: 1 });
});

test('a search leaves an alert that it finds only by an endpoint seen since', async (t) => {
  const { server, owner, clock, ingest, path } = await startTeam(t);
  const send = (message, transaction) => ingest({ message, tags: { transaction } });
  await send('Queue stuck', 'GET /checkout');
  await send('Cache cold', 'GET /cart');
  const { asOf } = await owner.get(`${path}/alerts`);
  clock.advance(MINUTE);
  await send('Queue stuck', 'GET /checkout');
  await send('Cache cold', 'GET /checkout');
  await server.runJob('new-places');

  const filter = { q: 'checkout' };
  const reply = await owner.post(`${path}/alerts/bulk`, { action: 'resolve', filter, asOf });

  assert.deepEqual(reply, { changed: 1, skipped: 1 });
});

test('a list by ids has those of the workspace that pass its other filters', async (t) => {
  const { server, owner, ingest, path } = await startTeam(t);
  const [stuck, cold] = await Promise.all(
    ['Queue stuck', 'Cache cold', 'Queue full'].map((message) => ingest({ message })),
  );
  const theirs = await (await server.createTeam({ name: 'Other' })).ingest({ message: 'Theirs' });
  await owner.post(`/alerts/${cold}/resolve`);
  const titles = async (query) => {
    const { data } = await owner.get(`${path}/alerts?ids=${[stuck, cold, theirs]}${query}`);
    return data.map(({ title }) => title).sort();
  };

  assert.deepEqual(await titles(''), ['Cache cold', 'Queue stuck']);
  assert.deepEqual(await titles('&status=resolved'), ['Cache cold']);
  assert.deepEqual(await titles('&q=queue'), ['Queue stuck']);
});
