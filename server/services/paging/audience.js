import { groupBy } from 'es-toolkit/array';
import { distinct } from '../delivery/outbox.js';
import { readMemberships } from '../delivery/recipients.js';

/**
 * Chooses who is owed a page for each cause, before anyone's own rules are applied: every member of
 * its workspace. Resolves to `{cause, userId}` pairs.
 */
export async function chooseAudience(tx, causes) {
  const memberships = await readMemberships(tx, distinct(causes, 'workspaceId'));
  const membersOf = groupBy(memberships, ({ workspaceId }) => workspaceId);
  return causes.flatMap((cause) =>
    (membersOf[cause.workspaceId] ?? []).map(({ userId }) => ({ cause, userId })),
  );
}
