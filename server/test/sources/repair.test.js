import assert from 'node:assert/strict';
import { test } from 'node:test';
import { INGEST } from '../../../rules/limits.js';
import { postRaw, prepare, startSourceTeam, stored } from './support.js';

test('NUL characters anywhere are accepted, and harm no later event', async (t) => {
  const { ingest, alerts } = await startSourceTeam(t);
  const odd = {
    message: 'bad\0byte \ud800',
    stack: 'at f\0 (a.js:1)',
    fingerprint: 'f\0p',
    environment: 'e\0',
    release: 'r\0',
    tags: { component: 'c\0' },
    payload: { 'k\0ey': 'v\0' },
  };
  await Promise.all([ingest(odd), ingest(odd)]);
  await ingest({ message: 'Clean' });
  const counts = Object.fromEntries((await alerts()).map((a) => [a.title, a.eventCount]));
  assert.deepEqual(counts, { 'bad\uFFFDbyte \uFFFD': 2, Clean: 1 });
});

test('a 600 KB message gives a short title, and text marked as cut', async (t) => {
  const { ingest, owner } = await startSourceTeam(t);
  const alert = await owner.get(`/alerts/${await ingest({ message: 'word '.repeat(120_000) })}`);
  assert.equal(alert.title.length, 120);
  assert.equal(alert.message.length, INGEST.messageLength);
  assert.ok(alert.title.endsWith('…') && alert.message.endsWith('…'));
});

test('tags as a map, as pairs, as null and with a number all count', async (t) => {
  const { ingest, eventsOf } = await startSourceTeam(t);
  let id;
  for (const tags of [{ shard: '7' }, [['shard', '7']], null, { shard: 7 }]) {
    id = await ingest({ message: 'Disk full', tags });
  }
  const tags = (await eventsOf(id)).map((event) => event.tags);
  assert.deepEqual(tags, [{ shard: '7' }, {}, { shard: '7' }, { shard: '7' }]);
});

test('an event is not lost to its Content-Type, or to JSON as scripts write it', async (t) => {
  const { server, ingestKey, alerts } = await startSourceTeam(t);
  const send = async (body, type) => {
    const headers = { authorization: `Bearer ${ingestKey}` };
    if (type !== undefined) headers['content-type'] = type;
    assert.equal((await postRaw(`${server.url}/ingest`, body, headers)).status, 200, type);
  };
  const types = [undefined, '', 'json', 'text/plain;;', 'application/x-www-form-urlencoded'];
  for (const type of types) await send('{"message": "Disk full"}', type);
  await send('\uFEFF{"Message": " Disk full\\r\\n", "Environment": "Production"}');
  await send('{"message": "Disk full", "payload": {"free": NaN, "note": "two\nlines"}}');
  assert.deepEqual(
    (await alerts()).map((alert) => [alert.title, alert.eventCount]),
    [['Disk full', 7]],
  );
});

test('a body with no event in it is refused with the cause, and counted', async (t) => {
  const { source, refusals } = await startSourceTeam(t);
  const refusal = async (body) => (await source.send('POST', '/ingest', body)).body.error.message;
  assert.match(await refusal({ severity: 'error', message: ' ' }), /needs a "message"/);
  assert.match(await refusal([{ message: 'a' }]), /one JSON object/);
  assert.match(await refusal('message=a'), /one JSON object/);
  assert.deepEqual(await refusals(), { invalid: 3 });
});

test('unknown fields join the payload, and other spellings of known ones are read', async (t) => {
  const { ingest, eventsOf } = await startSourceTeam(t);
  const event = { message: 404, level: 'WARN', event_id: 7, orderId: 9, payload: { a: 1 } };
  const [{ message, severity, eventId, payload }] = await eventsOf(await ingest(event));
  assert.deepEqual([message, severity, eventId], ['404', 'warning', '7']);
  assert.deepEqual(payload, { orderId: 9, a: 1 });
});

test('a repeat is known by its event id or Idempotency-Key, never by its body', async (t) => {
  const { source, ingest, alerts } = await startSourceTeam(t);
  const message = 'Disk full';
  await ingest({ message, eventId: '91A3B725-04AF-43A0-AF6B-F0AB68B56044' });
  await ingest({ message, eventId: '91a3b72504af43a0af6bf0ab68b56044' });
  for (const last of 'ab') await ingest({ message, eventId: 'x'.repeat(5000) + last });
  for (const key of 'aa') await source.post('/ingest', { message }, { 'idempotency-key': key });
  await ingest({ message });
  await ingest({ message });
  assert.equal((await alerts())[0].eventCount, 6);
});

test('every usual spelling of a time is the same moment, and a bad one is dropped', () => {
  for (const timestamp of [
    '2027-03-10T10:00:00Z',
    '2027-03-10T10:00:00',
    '2027-03-10 10:00',
    '2027/03/10 10:00:00 UTC',
    '2027-03-10 10:00:00,000',
    '2027-03-10t11:00:00.000000000+01:00',
    '2027-03-10 05:00:00 -0500 EST',
    'Wed, 10 Mar 2027 10:00:00 GMT',
    'Wed Mar 10 2027 11:00:00 GMT+0100 (Central European Standard Time)',
    1804672800,
    '1804672800.0',
    1804672800e3,
    1804672800e6,
    1804672800e9,
  ]) {
    assert.equal(stored({ timestamp }).timestamp, '2027-03-10T10:00:00.000Z', String(timestamp));
  }
  for (const timestamp of ['01/02/2027', 'soon', '2027-13-45', -1, 1e300, {}, true]) {
    assert.equal(stored({ timestamp }).timestamp, null, String(timestamp));
  }
});

test('the title is the given one, else the message, else the top frame', () => {
  const titleOf = (draft) => prepare(draft).title;
  assert.equal(titleOf({ title: 'Given', message: 'Other' }), 'Given');
  assert.equal(titleOf({ title: ' ', message: 'Two\nlines' }), 'Two lines');
  assert.equal(titleOf({ stack: 'TypeError: no\n  at pay (a.js:1:2)' }), 'TypeError: no');
  assert.equal(titleOf({ stack: '  at pay (a.js:1:2)' }), 'pay');
  assert.equal(titleOf({}), 'Unknown error');
});

test('too many tags, frames or levels are cut and marked', () => {
  const many = (length, make) => Array.from({ length }, (_, index) => make(index));
  const { tags, exceptions, payload } = stored({
    tags: many(150, (index) => [`tag${index}`, 'x'.repeat(300)]),
    exceptions: [{ frames: many(1000, (index) => ({ function: `f${index}` })) }],
    payload: JSON.parse(`${'{"a":'.repeat(50_000)}1${'}'.repeat(50_000)}`),
  });
  assert.equal(Object.keys(tags).length, INGEST.tags);
  assert.deepEqual([tags['…'], tags.tag0], ['51 more', `${'x'.repeat(199)}…`]);
  const { frames } = exceptions[0];
  assert.deepEqual([frames.length, frames[0].function], [INGEST.frames, 'f0']);
  assert.equal(frames.at(-1).function, '… 751 more frames');
  assert.equal(JSON.stringify(payload), `${'{"a":'.repeat(20)}"…"${'}'.repeat(20)}`);
});

test("a logger's colour codes and punctuation are left out", () => {
  const red = (text) => `\u001b[1;31m${text}\u001b[0m`;
  const { title, severity } = prepare({
    message: `Bad token=${red('a')} ${red('!')}`,
    severity: '[WARN] ',
  });
  assert.deepEqual([title, severity], ['Bad token=[Filtered] !', 'warning']);
});

test('only web addresses are kept as links', () => {
  const links = ['javascript:alert(1)', 'https://example.com/g'].map((url) => ({
    label: 'G',
    url,
  }));
  assert.deepEqual(stored({ links }).links, [links[1]]);
});
