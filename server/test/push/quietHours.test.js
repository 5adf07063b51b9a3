import assert from 'node:assert/strict';
import { test } from 'node:test';
import { event, startPagedTeam, titlesOf } from './support.js';

const NIGHT = { quietStart: '22:00', quietEnd: '07:00' };

async function startQuietTeam(t, { now = '2027-03-10T21:00:00Z', ...more } = {}) {
  const team = await startPagedTeam(t, { now });
  await team.owner.post('/me/notifications', { ...NIGHT, reminders: false, ...more });
  return team;
}

test('quiet hours include their start, exclude their end and let a critical alert through', async (t) => {
  const { ingest, jumpTo, hook } = await startQuietTeam(t);
  for (const time of ['10T21:59:00', '10T22:00:00', '10T23:59:30', '11T03:00:00', '11T06:59:00']) {
    await jumpTo(`2027-03-${time}Z`);
    await ingest(event(time.slice(3), time.includes('T03') ? 'critical' : 'error'));
  }
  assert.deepEqual(titlesOf(hook), ['[Error] 21:59:00', '[Critical] 03:00:00']);

  await jumpTo('2027-03-11T07:00:00Z');
  await ingest(event('07:00:00'));
  assert.deepEqual(titlesOf(hook).slice(2), [
    '[Error] 3 alerts from your quiet hours',
    '[Error] 07:00:00',
  ]);
});

for (const serverZone of ['UTC', 'Pacific/Auckland']) {
  test(`they follow the member’s zone over a clock change, on a server in ${serverZone}`, async (t) => {
    const before = process.env.TZ;
    process.env.TZ = serverZone;
    t.after(() => (before ? (process.env.TZ = before) : delete process.env.TZ));
    const { ingest, jumpTo, hook, logOf } = await startQuietTeam(t, {
      now: '2027-03-27T05:30:00Z',
      timeZone: 'Europe/Berlin',
    });
    const { state, dueAt } = await logOf(await ingest(event('Saturday')));
    assert.deepEqual([state, dueAt, hook.taken], ['held', '2027-03-27T06:00:00.000Z', []]);

    await jumpTo('2027-03-27T06:00:00Z');
    await jumpTo('2027-03-28T05:30:00Z');
    await ingest(event('Sunday'));
    assert.deepEqual(titlesOf(hook), ['[Error] Saturday', '[Error] Sunday']);
  });
}

test('one catch-up names what is still open', async (t) => {
  const { ingest, jumpTo, hook, owner } = await startQuietTeam(t, { now: '2027-03-10T23:00:00Z' });
  const ids = [];
  for (const name of ['First', 'Second', 'Third']) ids.push(await ingest(event(name)));
  await owner.post(`/alerts/${ids[1]}/resolve`);
  await jumpTo('2027-03-11T07:00:00Z');
  await jumpTo('2027-03-11T08:00:00Z');

  assert.equal(hook.taken.length, 1);
  const [{ kind, count, alertIds, body }] = hook.taken;
  assert.deepEqual([kind, count, alertIds.sort()], ['summary', 2, [ids[0], ids[2]].sort()]);
  assert.deepEqual(body.split('\n').sort(), [
    '[Error] First (Web · production)',
    '[Error] Third (Web · production)',
  ]);
});

test('a held alert goes at once when it turns critical, or when quiet hours are turned off', async (t) => {
  const { ingest, pass, hook, owner } = await startQuietTeam(t, { now: '2027-03-10T23:00:00Z' });
  await ingest(event('Grows'));
  await ingest(event('Stays'));
  await ingest(event('Grows', 'critical'));
  assert.deepEqual(titlesOf(hook), ['[Critical] Grows']);

  await owner.post('/me/notifications', { quietStart: null, quietEnd: '' });
  await pass(0);
  assert.deepEqual(titlesOf(hook), ['[Critical] Grows', '[Error] Stays']);
});

test('a retry does not wake a member whose quiet hours have begun', async (t) => {
  const { ingest, jumpTo, hook, logOf } = await startQuietTeam(t, { now: '2027-03-10T21:59:59Z' });
  hook.status = 503;
  const id = await ingest(event('Late'));
  hook.status = 200;
  await jumpTo('2027-03-10T22:00:05Z');
  assert.deepEqual([hook.taken, (await logOf(id)).state], [[], 'held']);
  await jumpTo('2027-03-11T07:00:00Z');
  assert.deepEqual(titlesOf(hook), ['[Error] Late']);
});

test('preferences change field by field, and bad ones are refused by name', async (t) => {
  const { owner } = await startPagedTeam(t);
  await owner.post('/me/notifications', { quietStart: '10 pm', quietEnd: '7.30' });
  const saved = await owner.post('/me/notifications', { minSeverity: 'Warning' });
  assert.deepEqual(
    [saved.minSeverity, saved.quietStart, saved.quietEnd, saved.timeZone, saved.reminders],
    ['warning', '22:00', '07:30', 'UTC', true],
  );
  for (const [changes, message] of [
    [{ quietStart: '25:00' }, /quietStart must be a time/],
    [{ quietEnd: '22:00' }, /must end at another time/],
    [{ timeZone: 'Mars/Olympus' }, /IANA/],
    [{ minSeverity: 'loud' }, /minSeverity must be one of/],
  ]) {
    const { status, body } = await owner.send('POST', '/me/notifications', changes);
    assert.equal(status, 400);
    assert.match(body.error.message, message);
  }
});
