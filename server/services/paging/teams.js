import { groupBy } from 'es-toolkit/array';
import { pagingOrder } from '../../../rules/onCall.js';
import { reachOf } from '../../../rules/push.js';
import { reasonToLeaveOut } from '../../../rules/pushPlan.js';
import { quietUntil } from '../../../rules/quietHours.js';
import { MINUTE } from '../../../rules/time.js';
import { distinct } from '../delivery/outbox.js';
import { readMemberships, readRecipients } from '../delivery/recipients.js';
import { readRotas } from '../rota/records.js';

function obstacleTo(member, alert, at) {
  const skip = reasonToLeaveOut(member, alert);
  if (skip) return skip;
  if (reachOf(member.destinations) === 'never') return 'no_destination';
  return alert.severity !== 'critical' && quietUntil(member.preferences, at) ? 'quiet' : null;
}

/**
 * Resolves to a function from a cause, `{workspaceId, alert}`, to its team
 * as rules/escalation.js takes it. With no rota, the order is empty.
 */
export async function readTeams(ctx, workspaceIds) {
  const rotas = await readRotas(ctx, workspaceIds);
  const memberships = await readMemberships(ctx, workspaceIds);
  const membersOf = groupBy(memberships, ({ workspaceId }) => workspaceId);
  const withRota = memberships.filter(({ workspaceId }) => rotas[workspaceId]);
  const members =
    withRota.length > 0 ? await readRecipients(ctx, distinct(withRota, 'userId')) : {};

  return function teamOf(cause, at = ctx.clock.now()) {
    const rota = rotas[cause.workspaceId];
    const memberIds = distinct(membersOf[cause.workspaceId] ?? [], 'userId');
    const obstacleOf = (userId) => {
      if (!memberIds.includes(userId)) return 'left';
      return rota ? obstacleTo(members[userId], cause.alert, at) : null;
    };
    if (!rota) return { memberIds, order: [], wait: 0, obstacleOf };
    return {
      memberIds,
      order: pagingOrder(rota, at),
      wait: rota.escalateAfterMinutes * MINUTE,
      obstacleOf,
    };
  };
}
