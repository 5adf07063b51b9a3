import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DEFAULT_PREFERENCES, preferenceChanges, PUSH } from '../push.js';
import { planPushes } from '../pushPlan.js';
import { quietUntil } from '../quietHours.js';
import { SEVERITIES } from '../severity.js';
import { MINUTE } from '../time.js';

test('quiet hours end at the right moment, also when the clocks change in them', () => {
  for (const [timeZone, quietStart, quietEnd, now, expected] of [
    ['UTC', '12:00', '13:00', '2027-03-10T12:00:00Z', '2027-03-10T13:00:00Z'],
    ['UTC', '12:00', '13:00', '2027-03-10T13:00:00Z', null],
    ['Asia/Kathmandu', '22:00', '07:00', '2027-03-10T20:00:30Z', '2027-03-11T01:15:00Z'],
    ['America/St_Johns', '22:00', '07:00', '2027-01-10T02:00:00Z', '2027-01-10T10:30:00Z'],
    ['Europe/Berlin', '22:00', '07:00', '2027-03-27T22:00:00Z', '2027-03-28T05:00:00Z'],
    ['Europe/Berlin', '22:00', '07:00', '2027-10-30T22:00:00Z', '2027-10-31T06:00:00Z'],
    // 02:30 never comes on the first of these nights, and comes twice on the second.
    ['Europe/Berlin', '22:00', '02:30', '2027-03-27T22:00:00Z', '2027-03-28T01:00:00Z'],
    ['Europe/Berlin', '22:00', '02:30', '2027-10-31T01:10:00Z', '2027-10-31T01:30:00Z'],
  ]) {
    const until = quietUntil({ timeZone, quietStart, quietEnd }, Date.parse(now));
    assert.equal(until, expected && Date.parse(expected), `${timeZone} at ${now}`);
  }
});

test('a time of day is read as people type it', () => {
  const read = (quietStart) => preferenceChanges.safeParse({ quietStart }).data?.quietStart;
  const typed = ['7', '7:05', ' 0705 ', '705', '7.05', '07:05:00', '24:00', '12 am', '12:30 P.M.'];
  assert.deepEqual(typed.map(read), [
    ...['07:00', '07:05', '07:05', '07:05', '07:05', '07:05'],
    ...['00:00', '00:00', '12:30'],
  ]);
  for (const wrong of ['24:01', '7:60', '7:5', '13 pm', 'noon']) {
    assert.equal(read(wrong), undefined, wrong);
  }
});

test('every page that qualifies is pushed once or given a time, whatever came before', () => {
  const now = Date.parse('2027-03-10T10:00:00Z');
  const recently = (most) => fc.integer({ min: now - most, max: now });
  const page = fc.record({
    alert: fc.record({
      severity: fc.constantFrom(...SEVERITIES),
      workspaceId: fc.constantFrom('a', 'b'),
      status: fc.constant('open'),
      actedAt: fc.constant(null),
    }),
    state: fc.constantFrom('waiting', 'held'),
    reason: fc.constantFrom(null, 'storm', 'window'),
    sentAt: fc.option(recently(20 * MINUTE), { freq: 2 }),
    remindersSent: fc.constant(0),
  });
  const member = fc.record({
    preferences: fc
      .constantFrom({}, { quietStart: '09:00', quietEnd: '11:00' })
      .map((quiet) => ({ ...DEFAULT_PREFERENCES, minSeverity: 'info', ...quiet })),
    optOuts: fc.constant([]),
    isReachable: fc.constant(true),
    recentPushes: fc.array(
      fc.record({
        createdAt: recently(2 * MINUTE),
        critical: fc.boolean(),
        bundle: fc.constantFrom(null, null, 'storm', 'quiet'),
      }),
    ),
  });
  fc.assert(
    fc.property(member, fc.array(page, { size: 'medium' }), (someone, pages) => {
      const { pushes, changes } = planPushes(someone, pages, now);
      for (const one of pages) {
        const naming = pushes.filter((push) => push.pages.includes(one));
        assert.equal(naming.length, changes.get(one).dueAt > now ? 0 : 1);
        if (naming.length === 0) continue;
        assert.ok(one.sentAt === null || now - one.sentAt >= PUSH.window);
        assert.ok(!someone.preferences.quietStart || one.alert.severity === 'critical');
        assert.equal(naming[0].pages[0].alert.workspaceId, one.alert.workspaceId);
      }
    }),
  );
});
