import { MINUTE, SECOND } from '../../../rules/time.js';
import { lockProject } from '../scope/locks.js';
import { transact } from '../transact.js';
import { followClockBack } from './clockChange.js';
import { markMissedHeartbeats } from './heartbeats.js';
import { changeMonitor, findMonitor, lockIfWatched, watchedMonitors } from './records.js';
import { freshStart, mayHavePinged } from './schedule.js';
import { countUptime } from './uptime.js';

// Rounds come every few seconds. A longer silence means that the machine slept or stalled.
const LONGEST_GAP = 90 * SECOND;

// Less than this may be only the difference between two servers' clocks.
const CLOCK_CHANGE = 10 * SECOND;

// Servers whose latest round went through. After a start or a fault, pings may have been lost.
const steady = new WeakSet();

/** Forgives the runs whose ping could have come while we were away. */
async function excuseHeartbeats(ctx, awaySince) {
  const now = ctx.clock.now();
  const expected = await watchedMonitors(ctx)
    .selectAll('monitors')
    .where('kind', '=', 'heartbeat')
    .where('dueAt', 'is not', null)
    .execute();
  for (const found of expected.filter((heartbeat) =>
    mayHavePinged(heartbeat, { from: awaySince, to: now }),
  )) {
    await transact(ctx, async (tx) => {
      const heartbeat = await lockIfWatched(tx, found);
      if (heartbeat?.version !== found.version) return;
      const fresh = freshStart(heartbeat, now);
      // Never sooner than it was due anyway.
      const dueAt = fresh.dueAt && Math.max(fresh.dueAt, heartbeat.dueAt);
      const excusedAt = dueAt === heartbeat.dueAt ? heartbeat.excusedAt : now;
      await changeMonitor(tx, heartbeat, { ...fresh, dueAt, excusedAt });
    });
  }
}

/** Puts the monitors of archived projects to sleep, and starts those of restored ones afresh. */
async function followArchiving(ctx) {
  const stale = await ctx.db
    .selectFrom('monitors')
    .innerJoin('projects', 'projects.id', 'monitors.projectId')
    .select(['monitors.id', 'projectId'])
    .whereRef('asleep', '<>', 'projects.archived')
    .where('projects.deletedAt', 'is', null)
    .execute();
  for (const { id, projectId } of stale) {
    await transact(ctx, async (tx) => {
      const project = await lockProject(tx, projectId);
      const monitor = project && (await findMonitor(tx, { id }));
      if (!monitor) return;
      const timing = project.archived ? { dueAt: null } : freshStart(monitor, tx.clock.now());
      await changeMonitor(tx, monitor, { ...timing, asleep: project.archived });
    });
  }
}

const saveRound = ({ db }, round) =>
  db
    .insertInto('monitor_rounds')
    .values({ id: 1, ...round })
    .onConflict((clash) => clash.column('id').doUpdateSet(round))
    .execute();

/** Notices missed heartbeats and counts uptime. Time in which we were away counts for nothing. */
export async function makeRound(ctx) {
  const wasSteady = steady.delete(ctx);
  const now = ctx.clock.now();
  const last = await ctx.db.selectFrom('monitor_rounds').selectAll().executeTakeFirst();
  const wasAway = !wasSteady || !last || Math.abs(now - last.at) > LONGEST_GAP;

  await followArchiving(ctx);
  const wasSetBack = last?.at - now > CLOCK_CHANGE;
  if (wasAway && !wasSetBack) await excuseHeartbeats(ctx, last?.at ?? 0);
  await transact(ctx, async (tx) => {
    if (wasSetBack) await followClockBack(tx, last.at - now);
    const isTimeToCount = !wasAway && now - last.countedAt >= MINUTE;
    if (isTimeToCount) await countUptime(tx, { from: last.countedAt, to: now });
    await saveRound(tx, {
      at: now,
      countedAt: wasAway || wasSetBack || isTimeToCount ? now : last.countedAt,
    });
  });
  await markMissedHeartbeats(ctx);
  steady.add(ctx);
}
