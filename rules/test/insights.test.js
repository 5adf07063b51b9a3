import assert from 'node:assert/strict';
import { test } from 'node:test';
import { recentDays } from '../days.js';
import {
  addSeries,
  hasEnoughDays,
  meanTimeToResolve,
  riskScore,
  runningTotals,
  topRiskAreas,
  trendOf,
  withEnteredValues,
  worstOfProjects,
} from '../insights.js';
import { isSurging, usualDay, worstProjectFirst } from '../projectHealth.js';
import { HOUR } from '../time.js';

test('a trend is the change from the period before, and "new" from zero', () => {
  assert.equal(trendOf(150, 120), 25);
  assert.equal(trendOf(30, 120), -75);
  assert.equal(trendOf(0, 8), -100);
  assert.equal(trendOf(3, 0), 'new');
  assert.equal(trendOf(0, 0), 0);
  assert.equal(trendOf(99.5, null), null);
  assert.equal(trendOf(null, 99.5), null);
});

test('a chart needs three days, and a zero is a day but a gap is not', () => {
  assert.equal(hasEnoughDays([null, 4, null, 9]), false);
  assert.equal(hasEnoughDays([null, 4, 0, 0]), true);
  assert.deepEqual(
    addSeries(
      [
        [null, null, 2],
        [null, 0, 5],
      ],
      3,
    ),
    [null, 0, 7],
  );
});

test('running totals start where the data starts', () => {
  assert.deepEqual(runningTotals([null, 2, 0, 3]), [null, 2, 2, 5]);
});

test('mean time to resolve is unknown until a bug is resolved', () => {
  assert.equal(meanTimeToResolve((48 + 6 + 18) * HOUR, 3), 24 * HOUR);
  assert.equal(meanTimeToResolve(0, 0), null);
});

test('risk is open bugs × 2 + reopened alerts × 3 + new bugs, and five areas are listed', () => {
  assert.equal(riskScore({ openBugs: 4, reopenedAlerts: 5, newBugs: 7 }), 30);
  const area = (label, newBugs) => ({ label, openBugs: 0, reopenedAlerts: 0, newBugs });
  const counts = { ui: 2, api: 2, db: 9, docs: 1, auth: 5, mail: 3 };
  const ranked = topRiskAreas(Object.entries(counts).map((entry) => area(...entry)));
  assert.deepEqual(
    ranked.map(({ label }) => label),
    ['db', 'auth', 'mail', 'api', 'ui'],
  );
  assert.deepEqual(topRiskAreas([area('quiet', 0)]), []);
});

test('entered values win, gaps stay gaps, and percentiles are never averaged', () => {
  const measured = { points: [100, 200, null, null] };
  assert.deepEqual(withEnteredValues('p95_ms', measured, [null, 900, 130, null]), {
    points: [100, 900, 130, null],
    overall: 900,
  });
  assert.equal(withEnteredValues('uptime_pct', { points: [100, 90] }, [null, 0]).overall, 50);

  const parts = [
    { points: [98, null, null], overall: 98 },
    { points: [99, 97, null], overall: 98.5 },
  ];
  assert.deepEqual(worstOfProjects('crash_free_rate', parts, 3), {
    points: [98, 97, null],
    overall: 98,
  });
  assert.deepEqual(worstOfProjects('p95_ms', parts, 3), { points: [99, 97, null], overall: 98.5 });
});

test('one storm does not raise the usual day, and a small rise is no surge', () => {
  assert.equal(usualDay([null, 12, 9000, 10, 14, 0]), 12);
  assert.equal(usualDay([null, null]), null);
  assert.equal(isSurging({ errorsToday: 24, usualErrors: 12 }), true);
  assert.equal(isSurging({ errorsToday: 23, usualErrors: 12 }), false);
  assert.equal(isSurging({ errorsToday: 9, usualErrors: 1 }), false);
  assert.equal(isSurging({ errorsToday: 500, usualErrors: null }), false);
});

test('projects go by monitors down, worst severity, a surge, then errors today', () => {
  const calm = { monitorsDown: 0, worstSeverity: null, errorsToday: 0, usualErrors: 100 };
  const worstFirst = [
    { ...calm, monitorsDown: 1, worstSeverity: 'warning' },
    { ...calm, worstSeverity: 'critical' },
    { ...calm, worstSeverity: 'info', errorsToday: 20, usualErrors: 2 },
    { ...calm, worstSeverity: 'info', errorsToday: 90 },
    { ...calm, worstSeverity: 'info' },
    calm,
  ];
  assert.deepEqual(worstFirst.toReversed().sort(worstProjectFirst), worstFirst);
});

test('a day with no midnight starts when its clocks do', () => {
  const [, day] = recentDays(Date.parse('2027-09-05T12:00Z'), 'America/Santiago', 2);
  assert.deepEqual([day.day, day.start], ['2027-09-05', Date.parse('2027-09-05T04:00Z')]);
});

test('the day on which clocks go forward has 23 hours', () => {
  const days = recentDays(Date.parse('2027-03-28T22:30Z'), 'Europe/Berlin', 3);
  assert.deepEqual(
    days.map(({ day, start, end }) => [day, (end - start) / HOUR]),
    [
      ['2027-03-27', 24],
      ['2027-03-28', 23],
      ['2027-03-29', 24],
    ],
  );
});
