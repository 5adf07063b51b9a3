import { isOutage } from '../db/failures.js';
import { listAsOpen } from '../db/openWrites.js';
import { inPipelinedTransaction } from '../db/pipeline.js';

const DEFERRED = ['publish', 'announceAlerts', 'wake'];

/**
 * Runs `work` in one transaction and hands it a context whose `db` is that transaction. What the
 * work publishes, wakes or passes to `afterCommit` happens only once it has committed. Inside
 * another transaction it joins that one.
 */
export async function transact(ctx, work) {
  if (ctx.afterCommit) return work(ctx);
  const effects = [];
  const tx = { afterCommit: (effect) => void effects.push(effect), ...ctx };
  for (const name of DEFERRED) tx[name] = (...args) => tx.afterCommit(() => ctx[name](...args));

  let result;
  try {
    result = await listAsOpen(ctx, () =>
      inPipelinedTransaction(ctx.engine, (db) => work(Object.assign(tx, { db }))),
    );
  } catch (error) {
    if (isOutage(error)) ctx.outages.seen = true;
    throw error;
  }
  for (const effect of effects) effect();
  return result;
}
