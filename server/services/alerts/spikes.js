import { chunk, groupBy } from 'es-toolkit/array';
import { followBursts, needsUsual, recentCount, SPIKE, usualCount } from '../../../rules/spikes.js';
import { recheckEscalation } from '../paging/escalationRecords.js';
import { lockProject } from '../scope/locks.js';
import { transact } from '../transact.js';
import { readAlerts } from './records.js';
import { reopenable } from './reopening.js';
import { stepAlerts } from './steps.js';

// Ingest only keeps each alert's pace, and marks it busy at 50 events in five minutes. All that
// needs an alert's past happens here, away from the path of an event.

// Bounds how long one transaction keeps ingest waiting.
const ALERTS_PER_TRANSACTION = 100;

const WATCHED = ['id', 'projectId', 'firstSeen', 'eventCount', 'pace', 'spikeWatch'];

const readingOf = (alert, now) => ({
  ...alert,
  count: recentCount(alert.pace, now),
  watch: JSON.parse(alert.spikeWatch ?? '{}'),
});

const isQuiet = ({ count, watch }) => count < SPIKE.fewest && !watch.burst;

const lacksUsual = (reading, now) => needsUsual(reading, now) && !isQuiet(reading);

/** By alert id, the `{usual, usualAt}` of those whose usual count is due. */
async function readUsuals({ db }, readings, now) {
  const due = readings.filter((reading) => lacksUsual(reading, now));
  if (due.length === 0) return new Map();
  const ids = due.map(({ id }) => id);
  const rows = await db
    .selectFrom('alert_counts')
    .select(['alertId', 'hour', 'count'])
    .where('alertId', 'in', ids)
    .where('hour', '>=', now - SPIKE.history)
    .execute();
  const counts = new Map(rows.map(({ alertId, hour, count }) => [alertId + hour, count]));
  return new Map(
    due.map((reading) => {
      const usual = usualCount(reading, (hour) => counts.get(reading.id + hour) ?? 0, now);
      return [reading.id, { usual, usualAt: now }];
    }),
  );
}

/** What has happened to a locked alert, for its lifecycle. Undefined if nothing has. */
async function findNews(tx, alert, { watch: { burst, usual }, begins }, count) {
  if (begins) {
    const mayOpen = (await reopenable(tx, [alert])).length > 0;
    return mayOpen ? { type: 'spike', count, usual: Math.round(usual) } : undefined;
  }
  if (alert.spikingSince === null) return undefined;
  if (!burst?.isSpike) return { type: 'calmDown' };
  return count > alert.spikeCount ? { type: 'spikeGrows', count } : undefined;
}

async function follow(tx, alert, usual) {
  const now = tx.clock.now();
  const reading = readingOf(alert, now);
  // It fell due while waiting for the lock, and the next run will read it.
  if (!usual && lacksUsual(reading, now)) return;
  const { count, watch } = reading;
  const outcome = followBursts({ ...alert, count, watch: { ...watch, ...usual } }, now);
  await tx.db
    .updateTable('alerts')
    .set({
      spikeWatch: JSON.stringify(outcome.watch),
      ...(isQuiet({ count, ...outcome }) && { busySince: null }),
    })
    .where('id', '=', alert.id)
    .execute();
  const happened = await findNews(tx, alert, outcome, count);
  if (!happened) return;
  const [after] = await stepAlerts(tx, [alert], happened);
  // It has just been pushed for another cause, and that page must now move on if nobody answers.
  if (happened.type === 'spike' && after.escalatedAt === alert.escalatedAt)
    await recheckEscalation(tx, alert.id);
}

/** Begins, follows and ends the spikes of every busy alert. */
export async function watchForSpikes(ctx, signal) {
  const busy = await ctx.db
    .selectFrom('alerts')
    .select(WATCHED)
    .where('busySince', 'is not', null)
    .execute();
  for (const [projectId, own] of Object.entries(groupBy(busy, (alert) => alert.projectId))) {
    for (const some of chunk(own, ALERTS_PER_TRANSACTION)) {
      if (signal.aborted) return;
      const now = ctx.clock.now();
      const readings = some.map((alert) => readingOf(alert, now));
      const usuals = await readUsuals(ctx, readings, now);
      // A steady alert, however busy, takes no lock.
      const ids = readings
        .filter(
          (one) => usuals.has(one.id) || isQuiet(one) || followBursts(one, now).watch !== one.watch,
        )
        .map(({ id }) => id);
      if (ids.length === 0) continue;
      await transact(ctx, async (tx) => {
        const [, alerts] = await Promise.all([lockProject(tx, projectId), readAlerts(tx, ids)]);
        await Promise.all(alerts.map((alert) => follow(tx, alert, usuals.get(alert.id))));
      });
    }
  }
}
