import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { afterEdit, fromCurrentTurn, onCallAt, pagingOrder, shiftsBetween } from '../onCall.js';
import { DAY, HOUR, MINUTE } from '../time.js';

const at = Date.parse;
const london = { memberIds: ['ana', 'ben', 'cy'], timeZone: 'Europe/London', overrides: [] };
const weekly = { ...london, firstHandover: '2027-01-04T09:00', shiftDays: 7 };

const clockIn = (timeZone) =>
  new Intl.DateTimeFormat('en-GB', {
    timeZone,
    weekday: 'short',
    hour: '2-digit',
    minute: '2-digit',
  }).format;

const handovers = (rota, from, to) =>
  shiftsBetween(rota, at(from), at(to))
    .slice(1)
    .map((shift) => shift.from);

test('a weekly handover stays at 09:00 in London all year, under any server zone', (t) => {
  const { TZ = 'UTC' } = process.env;
  t.after(() => (process.env.TZ = TZ));
  for (const zone of ['UTC', 'America/New_York', 'Europe/London', 'Australia/Lord_Howe']) {
    process.env.TZ = zone;
    const times = handovers(weekly, '2027-01-05T00:00Z', '2028-01-05T00:00Z');
    assert.deepEqual(times.map(clockIn('Europe/London')), Array(52).fill('Mon 09:00'), zone);
  }
});

test('a daily handover at 01:30 happens once on the nights that skip and repeat it', () => {
  const daily = { ...london, firstHandover: '2027-01-04T01:30', shiftDays: 1 };
  assert.deepEqual(handovers(daily, '2027-03-27T12:00Z', '2027-03-29T12:00Z'), [
    at('2027-03-28T01:30Z'),
    at('2027-03-29T00:30Z'),
  ]);
  assert.deepEqual(handovers(daily, '2027-10-30T12:00Z', '2027-11-01T12:00Z'), [
    at('2027-10-31T00:30Z'),
    at('2027-11-01T01:30Z'),
  ]);
});

test('the person being covered for is paged last', () => {
  const now = at('2027-01-05T12:00Z');
  const overrides = [{ userId: 'dee', from: now, to: now + HOUR }];
  assert.deepEqual(pagingOrder(weekly, now), ['ana', 'ben', 'cy']);
  assert.deepEqual(pagingOrder({ ...weekly, overrides }, now), ['dee', 'ben', 'cy', 'ana']);
});

test('a rota of one has no end, unless an override gives it one', () => {
  const alone = { ...weekly, memberIds: ['ana'] };
  const override = { userId: 'ben', from: at('2027-03-01T12:00Z'), to: at('2027-03-02T12:00Z') };
  assert.deepEqual(shiftsBetween({ ...alone, overrides: [override] }, 0, Infinity), [
    { userId: 'ana', from: 0, to: override.from },
    override,
    { userId: 'ana', from: override.to, to: null },
  ]);
});

const PEOPLE = ['ana', 'ben', 'cy', 'dee', 'eli'];
const YEAR_START = at('2027-01-01T00:00Z');
const moments = fc
  .integer({ min: 0, max: 365 * 48 })
  .map((half) => YEAR_START + half * 30 * MINUTE);
const members = fc.shuffledSubarray(PEOPLE, { minLength: 1 });
const rotas = fc.record({
  memberIds: members,
  timeZone: fc.constantFrom(...Intl.supportedValuesOf('timeZone')),
  firstHandover: moments.map((moment) => new Date(moment).toISOString().slice(0, 16)),
  shiftDays: fc.integer({ min: 1, max: 14 }),
  overrides: fc.array(
    fc
      .tuple(fc.constantFrom(...PEOPLE), moments, fc.integer({ min: 1, max: 500 }))
      .map(([userId, from, hours]) => ({ userId, from, to: from + hours * HOUR })),
  ),
});
const SEEDED = { seed: Number(process.env.WATCHPOST_TEST_SEED ?? 1), numRuns: 100 };

test('exactly one person is on call at every instant, and every reading agrees', () => {
  fc.assert(
    fc.property(rotas, moments, (rota, start) => {
      const shifts = shiftsBetween(rota, start, start + 40 * DAY);
      const edges = shifts.flatMap(({ from, to }) => [from, from + 1, (to ?? from + DAY) - 1]);
      for (const instant of [...edges, ...shifts.map(({ from }) => Math.max(start, from - 1))]) {
        const holding = shifts.filter(
          ({ from, to }) => from <= instant && instant < (to ?? Infinity),
        );
        const { userId, until } = onCallAt(rota, instant);
        assert.deepEqual(
          holding.map((shift) => [shift.userId, shift.to]),
          [[userId, until]],
        );
        assert.equal(pagingOrder(rota, instant)[0], userId);
        const override = rota.overrides.findLast(({ from, to }) => from <= instant && instant < to);
        assert.ok(override ? override.userId === userId : rota.memberIds.includes(userId));
      }
      assert.deepEqual(
        shiftsBetween(fromCurrentTurn(rota, start), start, start + 40 * DAY),
        shifts,
      );
    }),
    SEEDED,
  );
});

test('no change of members or order takes the current turn from someone who is still in', () => {
  fc.assert(
    fc.property(rotas, members, members, moments, (given, first, second, now) => {
      let rota = { ...given, overrides: [] };
      const { userId } = onCallAt(rota, now);
      for (const others of [first, second]) {
        const memberIds = [...new Set([...others, userId])];
        rota = afterEdit(rota, { ...given, memberIds }, now);
        assert.equal(onCallAt(rota, now).userId, userId);
      }
    }),
    SEEDED,
  );
});
