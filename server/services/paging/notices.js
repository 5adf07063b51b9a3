import { addPushes } from '../delivery/outbox.js';
import { readRecipients } from '../delivery/recipients.js';

/**
 * Tells members, but never the actor, that they were mentioned in or assigned an item, or an alert
 * when `alertId` is given in its place. `reason` is mention or assignment, and the rest is
 * `{workspaceId, projectId, itemId, actorId}`.
 */
export async function notifyMembers(tx, { userIds, reason, ...about }) {
  const { workspaceId, actorId } = about;
  const others = [...new Set(userIds)].filter((userId) => userId && userId !== actorId);
  const pushes = Object.values(await readRecipients(tx, others))
    .filter(({ isReachable, workspaceIds }) => isReachable && workspaceIds.includes(workspaceId))
    .map(({ id: userId, destinations }) => ({
      ...about,
      kind: reason,
      userId,
      destinations,
    }));
  await addPushes(tx, pushes);
  if (pushes.length > 0) tx.wake('push');
}
