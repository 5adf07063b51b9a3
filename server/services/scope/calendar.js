import { LRUCache } from 'lru-cache';
import { dayOf, recentDays } from '../../../rules/days.js';

export async function timeZoneOf({ db }, workspaceId) {
  const { timeZone } = await db
    .selectFrom('workspaces')
    .select('timeZone')
    .where('id', '=', workspaceId)
    .executeTakeFirstOrThrow();
  return timeZone;
}

// Each midnight costs several look-ups in the zone's rules, and they are the same all day.
const known = new LRUCache({ maxSize: 5000, sizeCalculation: (days) => days.length });

/** The last `count` days in a workspace's own time zone, today included. */
export async function workspaceDays(ctx, workspaceId, count) {
  const timeZone = await timeZoneOf(ctx, workspaceId);
  const now = ctx.clock.now();
  const key = `${timeZone} ${dayOf(now, timeZone)} ${count}`;
  if (!known.has(key)) known.set(key, Object.freeze(recentDays(now, timeZone, count)));
  return known.get(key);
}
