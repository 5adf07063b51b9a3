import { dayOf } from '../../../rules/days.js';
import { floorTo, QUARTER_HOUR } from '../../../rules/time.js';
import { insertRows } from '../../db/insertRows.js';
import { timeZoneOf } from '../scope/calendar.js';
import { addDuration, mergeHistograms } from './histogram.js';

async function isFirstReportOfCrash({ db, clock }, projectId, sessionHash) {
  const added = await db
    .insertInto('crashed_sessions')
    .values({ projectId, sessionHash, receivedAt: clock.now() })
    .onConflict((clash) => clash.doNothing())
    .returning('sessionHash')
    .executeTakeFirst();
  return Boolean(added);
}

async function tallyByDay(tx, projectId, timeZone, samples) {
  const tallies = new Map();
  // Working out a day is slow, and every time zone's midnight falls on a quarter hour.
  const days = new Map();
  for (const { at, sessions = 0, crashes = 0, sessionHash, duration } of samples) {
    if (sessionHash && !(await isFirstReportOfCrash(tx, projectId, sessionHash))) continue;
    const quarter = floorTo(at, QUARTER_HOUR);
    if (!days.has(quarter)) days.set(quarter, dayOf(quarter, timeZone));
    const day = days.get(quarter);
    if (!tallies.has(day)) tallies.set(day, { sessions: 0, crashes: 0, histogram: {} });
    const tally = tallies.get(day);
    tally.sessions += sessions;
    tally.crashes += crashes;
    if (duration !== undefined) addDuration(tally.histogram, duration);
  }
  return tallies;
}

/**
 * Adds samples to the days of a locked project. A sample is `{at, duration}` or
 * `{at, sessions, crashes}`, with a `sessionHash` if it is one session's crash.
 */
export async function storeHealth(tx, project, samples) {
  const timeZone = await timeZoneOf(tx, project.workspaceId);
  const tallies = await tallyByDay(tx, project.id, timeZone, samples);
  if (tallies.size === 0) return;

  const stored = await tx.db
    .selectFrom('health_days')
    .selectAll()
    .where('projectId', '=', project.id)
    .where('day', 'in', [...tallies.keys()])
    .execute();
  const rows = [...tallies].map(([day, { sessions, crashes, histogram }]) => {
    const before = stored.find((row) => row.day === day);
    return {
      projectId: project.id,
      day,
      sessions: sessions + (before?.sessions ?? 0),
      crashes: crashes + (before?.crashes ?? 0),
      durations: JSON.stringify(
        mergeHistograms([histogram, JSON.parse(before?.durations ?? '{}')]),
      ),
    };
  });
  await insertRows(tx.db, 'health_days', rows, (insert) =>
    insert.onConflict((clash) =>
      clash.columns(['projectId', 'day']).doUpdateSet((eb) => ({
        sessions: eb.ref('excluded.sessions'),
        crashes: eb.ref('excluded.crashes'),
        durations: eb.ref('excluded.durations'),
      })),
    ),
  );
}
