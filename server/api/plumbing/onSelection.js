import * as z from 'zod';
import { wasApplied } from '../../services/appliedWrites.js';
import { repeatOf } from './repeats.js';

/**
 * The part of a route's definition that acts on a selection, with `begin` as `beginOnSelection`.
 * A huge one outlasts its caller's patience, so a repeat joins the run that is under way and gets
 * its figures. A repeat that comes after the end changes nothing, and has none.
 */
export function onSelection(begin) {
  const underWay = new Map();

  async function start(ctx, call, key) {
    const isDone = await wasApplied(ctx, call.userId, key);
    return { finish: isDone ? null : await begin(ctx, call), figures: { changed: 0, skipped: 0 } };
  }

  return {
    async before(ctx, call, request) {
      const repeat = repeatOf(request);
      const name = repeat.key ? JSON.stringify([call.userId, repeat]) : call;
      if (!underWay.has(name)) {
        underWay.set(
          name,
          start(ctx, call, repeat.key).finally(() => underWay.delete(name)),
        );
      }
      call.run = await underWay.get(name);
    },
    async write(tx, { run }) {
      if (run.finish) run.figures = await run.finish(tx);
    },
    reply: z.object({ changed: z.number(), skipped: z.number() }),
    read: (_ctx, { run }) => run.figures,
  };
}
