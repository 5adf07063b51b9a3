import { isOutage } from '../db/failures.js';

/**
 * Runs `work` in one transaction and hands it a context whose `db` is that transaction. What the
 * work publishes, wakes or passes to `afterCommit` happens only once it has committed. Inside
 * another transaction it joins that one.
 */
export async function transact(ctx, work) {
  if (ctx.afterCommit) return work(ctx);
  const effects = [];
  const afterCommit = (effect) => void effects.push(effect);
  const deferred =
    (name) =>
    (...args) =>
      afterCommit(() => ctx[name](...args));
  const result = await ctx.db
    .transaction()
    .execute((db) =>
      work({
        ...ctx,
        db,
        afterCommit,
        publish: deferred('publish'),
        announceAlerts: deferred('announceAlerts'),
        wake: deferred('wake'),
      }),
    )
    .catch((error) => {
      if (isOutage(error)) ctx.outages.seen = true;
      throw error;
    });
  for (const effect of effects) effect();
  return result;
}
