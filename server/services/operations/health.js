import { randomUUID } from 'node:crypto';
import { INGEST } from '../../../rules/limits.js';
import { unavailable } from '../../core/errors.js';
import { transact } from '../transact.js';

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
  await ctx.db.selectFrom('secrets').select('id').limit(1).execute();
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
