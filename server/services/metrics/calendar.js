import { recentDays } from '../../../rules/days.js';
import { timeZoneOf } from '../workspaces/workspaces.js';

/** The last `count` days in a workspace's own time zone, today included. */
export const workspaceDays = async (ctx, workspaceId, count) =>
  recentDays(ctx.clock.now(), await timeZoneOf(ctx, workspaceId), count);
