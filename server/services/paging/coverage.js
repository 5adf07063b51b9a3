import { reachOf } from '../../../rules/push.js';
import { hasOptedOut } from '../../../rules/pushPlan.js';
import { distinct } from '../delivery/outbox.js';
import { readMemberships, readRecipients } from '../delivery/recipients.js';

/** For each active project, when a critical alert in production could reach anyone at all. */
export async function readCoverage(ctx, workspaceId) {
  const memberships = await readMemberships(ctx, [workspaceId]);
  const members = Object.values(await readRecipients(ctx, distinct(memberships, 'userId')));
  const projects = await ctx.db
    .selectFrom('projects')
    .select(['id as projectId', 'name'])
    .where('workspaceId', '=', workspaceId)
    .where('archived', '=', 0)
    .where('deletedAt', 'is', null)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
  return projects.map(({ projectId, name }) => {
    const alert = { workspaceId, projectId, environment: 'production' };
    const listening = members.filter((member) => !hasOptedOut(member, alert));
    return { projectId, name, reach: reachOf(listening.flatMap((one) => one.destinations)) };
  });
}
