import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { startRotaTeam, WEEKLY } from './support.js';

const MONDAY = '2027-03-15T09:00:00.000Z';
const EVENING = { from: '2027-03-11T18:00:00.000Z', to: '2027-03-12T06:00:00.000Z' };

const spansIn = (calendar) =>
  [...calendar.matchAll(/DTSTART:(\w+)\r\nDTEND:(\w+)/g)].map(([, from, to]) => `${from} ${to}`);

test('who is on call follows the turns, until the rota is deleted', async (t) => {
  const { owner, path, onCall } = await startRotaTeam(t);

  assert.deepEqual(await onCall(), ['ana', MONDAY]);
  assert.deepEqual(await onCall('2027-03-15T10:00+01:00'), ['ben', '2027-03-22T09:00:00.000Z']);
  assert.deepEqual(await onCall('2027-03-23T00:00:00Z'), ['cy', '2027-03-29T08:00:00.000Z']);
  assert.equal((await owner.get(`${path}/rota`)).escalateAfterMinutes, 5);

  await owner.delete(`${path}/rota`);
  assert.deepEqual(await onCall(), [undefined, null]);
  assert.equal((await owner.send('GET', `${path}/rota`)).status, 404);
});

test('an override shows in "until" and in both members’ calendars, which can be revoked', async (t) => {
  const { ana, cy, path, onCall } = await startRotaTeam(t);
  const { id } = await ana.post(`${path}/rota/overrides`, { userId: cy.id, ...EVENING });
  const [anas, cys] = await Promise.all([ana, cy].map((one) => one.post(`${path}/calendar-feed`)));
  const read = async ({ url }) => spansIn(await (await fetch(url)).text());

  assert.deepEqual(await onCall(), ['ana', EVENING.from]);
  assert.deepEqual(await onCall(EVENING.from), ['cy', EVENING.to]);
  assert.deepEqual(await onCall(EVENING.to), ['ana', MONDAY]);
  assert.deepEqual((await read(anas)).slice(1, 3), [
    '20270308T090000Z 20270311T180000Z',
    '20270312T060000Z 20270315T090000Z',
  ]);
  assert.ok((await read(cys)).includes('20270311T180000Z 20270312T060000Z'));

  await cy.delete(`/overrides/${id}`);
  assert.deepEqual(await onCall(), ['ana', MONDAY]);
  await ana.delete(`${path}/calendar-feed`);
  await cy.post(`${path}/leave`);
  for (const { url } of [anas, cys]) assert.equal((await fetch(url)).status, 404);
});

test('a new member or order leaves the current turn alone', async (t) => {
  const { owner, ana, ben, cy, setRota, onCall } = await startRotaTeam(t);

  await setRota([owner, cy, ben, ana]);
  assert.deepEqual(await onCall(), ['ana', MONDAY]);
  assert.equal((await onCall(MONDAY))[0], 'cy');

  await setRota([ben, cy]);
  assert.deepEqual(await onCall(), ['ben', MONDAY]);
});

test('the next person takes over from one who goes, and a team of one has no rota', async (t) => {
  const { owner, ana, ben, cy, path, onCall, jumpTo } = await startRotaTeam(t);
  await jumpTo('2027-03-16T10:00:00Z');
  await ben.post(`${path}/rota/overrides`, {
    userId: ben.id,
    from: MONDAY,
    to: '2027-04-01T00:00:00Z',
  });

  await ben.post('/me/deletion');
  assert.deepEqual(await onCall(), ['cy', '2027-03-22T09:00:00.000Z']);
  await owner.delete(`${path}/members/${cy.id}`);
  assert.deepEqual(await onCall(), ['ana', null]);
  await ana.post(`${path}/leave`);
  assert.deepEqual(await onCall(), [undefined, null]);
});

test('a rota is read as people type it, and bad input is told its cause', async (t) => {
  const { owner, ana, path, setRota } = await startRotaTeam(t);
  const stranger = randomUUID();
  const rota = { ...WEEKLY, memberIds: [ana.id] };
  const refusals = [
    ['rota', { ...rota, memberIds: [] }, /at least one member/],
    ['rota', { ...rota, memberIds: [ana.id, ana.id] }, /only once/],
    ['rota', { ...rota, memberIds: [stranger] }, /is not a member/],
    ['rota', { ...rota, timeZone: 'Mars/Olympus' }, /IANA name/],
    ['rota', { ...rota, firstHandover: '2027-03-08T09:00Z' }, /local date and time/],
    ['rota', { ...rota, shiftDays: 0.5 }, /whole number from 1/],
    ['rota', { ...rota, version: 0 }, /changed since you opened it/],
    ['rota/overrides', { userId: stranger, ...EVENING }, /is not a member/],
    [
      'rota/overrides',
      { userId: ana.id, from: EVENING.to, to: EVENING.from },
      /end after it starts/,
    ],
    ['rota/overrides', { userId: ana.id, ...EVENING, from: '2027-03-11 18:00' }, /with its zone/],
  ];
  for (const [route, body, cause] of refusals)
    assert.match((await owner.send('POST', `${path}/${route}`, body)).body.error.message, cause);
  assert.equal((await owner.get(`${path}/rota`)).memberIds.length, 3);

  const typed = await setRota([ana], { firstHandover: ' 2027/3/8 9 am', shiftDays: '7' });
  assert.deepEqual([typed.firstHandover, typed.shiftDays], ['2027-03-08T09:00', 7]);
});
