import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import fc from 'fast-check';
import { hasSchedule } from '../../services/monitors/schedule.js';
import { readCheckIn } from '../../sources/checkIn.js';
import { startWatching, summaryOf } from './support.js';

const EVERY_FIVE = { schedule: { type: 'interval', value: 5, unit: 'minute' }, checkin_margin: 2 };

async function start(t) {
  const team = await startWatching(t);
  const checkIn = (status, more) =>
    team.server
      .client()
      .post(
        `/api/1/envelope/?sentry_key=${team.ingestKey}`,
        [{}, { type: 'check_in' }, { monitor_slug: 'sync-orders', status, ...more }]
          .map((line) => JSON.stringify(line))
          .join('\n'),
      );
  const monitors = async () => (await team.owner.get(team.monitorsPath)).data;
  return { ...team, checkIn, monitors };
}

test('the real Sentry SDK reports a failed run, and then its recovery', async (t) => {
  const { dsn, monitors, alerts } = await start(t);
  const job = fileURLToPath(new URL('scheduledJob.js', import.meta.url));
  const run = (outcome) => promisify(execFile)(process.execPath, [job, dsn, outcome]);

  await run('fail');
  assert.deepEqual((await alerts()).map(summaryOf), [['open', 'error', 1]]);
  await run('succeed');
  assert.equal((await alerts())[0].status, 'resolved');
  assert.equal((await monitors())[0].dueAt, '2027-03-11T02:01:00.000Z');
});

test('a check-in makes its heartbeat, whose missed run alerts', async (t) => {
  const { checkIn, pass, alerts } = await start(t);
  await checkIn('ok', { monitor_config: EVERY_FIVE, environment: 'staging' });
  await pass(6);
  assert.deepEqual(await alerts(), []);
  await pass(1);
  const [{ title, environment }] = await alerts();
  assert.deepEqual([title, environment], ['Heartbeat down: sync-orders', 'staging']);
});

test('a start that arrives after its own end brings the schedule and no timeout', async (t) => {
  const { checkIn, monitors } = await start(t);
  await checkIn('ok', { check_in_id: 'a1' });
  await checkIn('in_progress', { check_in_id: 'a1', monitor_config: EVERY_FIVE });
  const [{ state, runningSince, dueAt }] = await monitors();
  assert.deepEqual([state, runningSince, dueAt], ['up', null, '2027-03-10T10:07:00.000Z']);
});

test('a failure alerts even when the schedule is missing or wrong', async (t) => {
  const { checkIn, alerts } = await start(t);
  await checkIn('error', { monitor_config: { schedule: { type: 'crontab', value: 'often' } } });
  assert.deepEqual((await alerts()).map(summaryOf), [['open', 'error', 1]]);
});

test('a failure threshold is kept, and a failure that is sent twice counts once', async (t) => {
  const { checkIn, alerts } = await start(t);
  const first = {
    check_in_id: 'a1',
    monitor_config: { ...EVERY_FIVE, failure_issue_threshold: 2 },
  };
  await checkIn('error', first);
  await checkIn('error', first);
  assert.deepEqual(await alerts(), []);
  await checkIn('error', { check_in_id: 'b2' });
  assert.equal((await alerts()).length, 1);
});

test('check-ins reach a member’s heartbeat by its slug, but cannot reschedule it', async (t) => {
  const { create, checkIn, monitors } = await start(t);
  await create({ kind: 'heartbeat', name: 'Sync orders', intervalMinutes: 60 });
  await checkIn('ok', { monitor_config: EVERY_FIVE });
  assert.deepEqual(
    (await monitors()).map(({ state, intervalMinutes }) => [state, intervalMinutes]),
    [['up', 60]],
  );
});

test('any values in a check-in are read as whole numbers, or left out', () => {
  const value = fc.oneof(
    fc.jsonValue({ maxDepth: 1 }),
    fc.constantFrom('interval', 'hour', '@daily'),
  );
  const schedule = fc.oneof(value, fc.record({ type: value, value, unit: value }));
  const payload = fc.record({
    monitor_slug: fc.constant('job'),
    status: fc.constant('ok'),
    duration: value,
    monitor_config: fc.oneof(
      value,
      fc.record({ schedule, checkin_margin: value, max_runtime: value }),
    ),
  });
  const property = fc.property(payload, (given) => {
    const { ping, config } = readCheckIn(given);
    const { intervalMinutes, graceMinutes, maxRunMinutes } = config ?? {};
    for (const number of [ping.durationMs, intervalMinutes, graceMinutes, maxRunMinutes]) {
      assert.ok(Number.isSafeInteger(number ?? 1) && (number ?? 1) > 0);
    }
    assert.equal(typeof hasSchedule(config ?? {}, 0), 'boolean');
  });
  fc.assert(property, { seed: 4, numRuns: 500 });
});
