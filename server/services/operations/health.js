import { randomUUID } from 'node:crypto';
import { INGEST } from '../../../rules/limits.js';
import { MINUTE, SECOND } from '../../../rules/time.js';
import { unavailable } from '../../core/errors.js';
import { readOpenWrites } from '../../db/openWrites.js';
import { readOutboxDelay } from '../delivery/backlog.js';
import { transact } from '../transact.js';

// Each normally takes well under a second, in a storm too.
const STUCK_AFTER = { write: 10 * SECOND, push: MINUTE };

function assertMoving(what, age) {
  if (age <= STUCK_AFTER[what]) return;
  throw unavailable(`A ${what} has been waiting for ${Math.round(age / SECOND)} seconds`);
}

/** A full disk still answers reads, so after a failed write only another write shows recovery. */
const proveWritable = (ctx) =>
  transact(ctx, async ({ db }) => {
    const id = randomUUID();
    await db
      .insertInto('secrets')
      .values({ id, value: '.'.repeat(INGEST.eventBytes) })
      .execute();
    await db.deleteFrom('secrets').where('id', '=', id).execute();
  });

export async function checkHealth(ctx) {
  // First, since whatever holds up a write may hold up a read too.
  assertMoving('write', readOpenWrites(ctx).age);
  await ctx.db.selectFrom('secrets').select('id').limit(1).execute();
  assertMoving('push', await readOutboxDelay(ctx));
  if (ctx.outages.seen) {
    await proveWritable(ctx);
    ctx.outages.seen = false;
  }
  const failing = ctx.failingJobs();
  if (failing.length > 0) throw unavailable(`These jobs are failing: ${failing.join(', ')}`);
  return { status: 'ok' };
}

/** Tells an outside watcher that this server is well. Its silence is the alarm. */
export async function sendHeartbeat(ctx, signal) {
  if (!ctx.settings.heartbeatUrl) return;
  try {
    await checkHealth(ctx);
    const response = await fetch(ctx.settings.heartbeatUrl, { method: 'POST', signal });
    await response.body?.cancel();
    if (!response.ok) ctx.log.warn({ status: response.status }, 'the heartbeat was refused');
  } catch (error) {
    // Only the code, since the message of a failed fetch may quote the secret address.
    ctx.log.warn({ code: error.cause?.code ?? error.code }, 'no heartbeat was sent');
  }
}
