import { recentDays } from '../../../rules/days.js';

export async function timeZoneOf({ db }, workspaceId) {
  const { timeZone } = await db
    .selectFrom('workspaces')
    .select('timeZone')
    .where('id', '=', workspaceId)
    .executeTakeFirstOrThrow();
  return timeZone;
}

/** The last `count` days in a workspace's own time zone, today included. */
export const workspaceDays = async (ctx, workspaceId, count) =>
  recentDays(ctx.clock.now(), await timeZoneOf(ctx, workspaceId), count);
