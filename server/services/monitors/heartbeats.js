import { archived, unauthorized } from '../../core/errors.js';
import { sha256 } from '../../core/tokens.js';
import { lockProject } from '../scope/locks.js';
import { transact } from '../transact.js';
import { changeMonitor, findMonitor, lockIfWatched, watchedMonitors } from './records.js';
import { recordResult } from './results.js';
import { deadlineAfter, graceOf, longestRunOf } from './schedule.js';

const USUAL_DETAILS = { success: 'The job succeeded', failure: 'The job reported a failure' };

/**
 * Applies a job's ping, `{signal, detail, runId, durationMs, release}`, where the signal is start,
 * success or failure. The project must be locked.
 */
export async function applyPing(tx, heartbeat, { signal, runId = null, ...ping }) {
  // The start of a short run can arrive after its end, and an end can be sent twice.
  if (heartbeat.paused || (runId && runId === heartbeat.lastRunId)) return;
  const now = tx.clock.now();
  if (signal === 'start') {
    // From the first unfinished start, or a job that always hangs would never be late.
    const runningSince = heartbeat.runningSince ?? now;
    const dueAt = runningSince + longestRunOf(heartbeat);
    await changeMonitor(tx, heartbeat, { hasReported: 1, runningSince, dueAt });
    return;
  }
  const result = {
    ok: signal === 'success',
    detail: ping.detail ?? USUAL_DETAILS[signal],
    durationMs: ping.durationMs ?? (heartbeat.runningSince && now - heartbeat.runningSince),
    release: ping.release,
  };
  await recordResult(tx, heartbeat, result, {
    hasReported: 1,
    runningSince: null,
    lastRunId: runId,
    dueAt: deadlineAfter(heartbeat, now),
  });
}

const wrongUrl = () => unauthorized('That heartbeat URL is wrong, or has been rotated');

export async function findByToken(ctx, token) {
  const heartbeat = await findMonitor(ctx, { tokenHash: sha256(token) });
  if (!heartbeat) throw wrongUrl();
  return heartbeat;
}

/** Takes a ping at the URL of a heartbeat that `findByToken` found. */
export const acceptPing = (ctx, { projectId, tokenHash }, ping) =>
  transact(ctx, async (tx) => {
    const project = await lockProject(tx, projectId);
    const heartbeat = await findMonitor(tx, { tokenHash });
    if (!heartbeat || !project || project.deletedAt) throw wrongUrl();
    if (project.archived) throw archived();
    await applyPing(tx, heartbeat, ping);
  });

async function markIfMissed(tx, overdue) {
  const heartbeat = await lockIfWatched(tx, overdue);
  const now = tx.clock.now();
  if (!heartbeat?.dueAt || heartbeat.dueAt > now) return;
  const detail = heartbeat.runningSince
    ? 'The job started, but did not finish in time'
    : 'The job did not report on schedule';
  const dueAt = deadlineAfter(heartbeat, heartbeat.runningSince ? now : now - graceOf(heartbeat));
  await recordResult(tx, heartbeat, { ok: false, detail }, { runningSince: null, dueAt });
}

export async function markMissedHeartbeats(ctx) {
  const overdue = await watchedMonitors(ctx)
    .select(['monitors.id', 'projectId'])
    .where('kind', '=', 'heartbeat')
    .where('dueAt', '<=', ctx.clock.now())
    .execute();
  for (const heartbeat of overdue) await transact(ctx, (tx) => markIfMissed(tx, heartbeat));
}
