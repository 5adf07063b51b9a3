import assert from 'node:assert/strict';
import { test } from 'node:test';
import { EFFECTS_OF_AN_EVENT, stepOf, takesEventAt } from '../alertLifecycle.js';
import { DAY, HOUR } from '../time.js';

const at = 100 * DAY;

test('a mute and a resolve both answer the alert, and a resolve or an unmute ends the mute', () => {
  const changesOf = (type) => stepOf({}, { type, at, hours: 8 }).changes;
  const notMuted = { mutedUntil: null, muteEnd: null, muteReason: null };

  assert.deepEqual(changesOf('mute'), {
    ...notMuted,
    status: 'muted',
    actedAt: at,
    mutedUntil: at + 8 * HOUR,
    acknowledgedBy: null,
  });
  assert.deepEqual(changesOf('unmute'), { ...notMuted, status: 'open', reopenedAt: at });
  assert.deepEqual(changesOf('resolve'), {
    status: 'resolved',
    actedAt: at,
    resolvedAt: at,
    ...notMuted,
    inNextRelease: 0,
    oldReleaseEvents: 0,
    hasRecovered: 0,
    spikingSince: null,
  });
});

test('an event reopens a resolved alert one step worse, and then raises it to what it states', () => {
  const alert = { status: 'resolved', severity: 'info', lastSeen: at - 14 * DAY };
  const event = { at, severity: 'critical', statesSeverity: true, timestamp: null };
  assert.deepEqual([takesEventAt(alert, at), takesEventAt(alert, at + 1)], [true, false]);

  const steps = [];
  for (const { type, applies } of EFFECTS_OF_AN_EVENT) {
    if (!applies(alert, event)) continue;
    const { changes, cause } = stepOf(alert, { ...event, type });
    Object.assign(alert, changes);
    steps.push([cause, alert.severity]);
  }

  assert.deepEqual(steps, [
    ['regression', 'warning'],
    ['rise', 'critical'],
  ]);
});

test('a member’s rise is a cause for a push only while the alert is active', () => {
  const causeWhen = (status) =>
    stepOf({ status, severity: 'error' }, { type: 'setSeverity', at, severity: 'critical' }).cause;

  assert.deepEqual(['open', 'acknowledged', 'muted', 'resolved'].map(causeWhen), [
    'rise',
    'rise',
    undefined,
    undefined,
  ]);
});
