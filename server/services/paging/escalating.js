import { difference } from 'es-toolkit/array';
import { escalate, pagedBy, passOn, withUrgency } from '../../../rules/escalation.js';
import { isUrgent } from '../../../rules/pushPlan.js';
import { rowsWhereIn } from '../../db/rowsWhereIn.js';
import { distinct } from '../delivery/outbox.js';
import { isUnanswered, readEscalations, saveEscalations } from './escalationRecords.js';
import { readTeams } from './teams.js';

const ESCALATIONS_PER_BATCH = 250;

/** Resolves to a test of whether an escalation's holder has had its push. */
async function readArrivals({ db }, escalations) {
  const sent = db
    .selectFrom('push_pages')
    .select(['alertId', 'userId'])
    .where('state', '=', 'sent');
  const pages = await rowsWhereIn(sent, 'alertId', distinct(escalations, 'alertId'));
  const told = new Set(pages.map(({ alertId, userId }) => alertId + userId));
  return ({ alertId, progress }) => told.has(alertId + progress.holderId);
}

function moveOn(escalation, team, { hasArrived, now }) {
  if (!isUnanswered(escalation)) return { ...escalation.progress, dueAt: null };
  // Since its cause, a member may have lowered its severity, or it may have begun to spike.
  let progress = withUrgency(escalation.progress, team, {
    at: now,
    isUrgent: isUrgent(escalation),
  });
  const obstacle = progress.holderId && team.obstacleOf(progress.holderId);
  if (obstacle === 'left' || (obstacle && !hasArrived)) progress = passOn(progress, team, now);
  return escalate(progress, team, now);
}

/**
 * Takes the steps that are due, with the outbox locked, so that each happens once on any number of
 * servers. Resolves to how many escalations it `looked` at, and the `audience` of the new steps.
 */
export async function escalateDue(tx) {
  const now = tx.clock.now();
  const due = Object.values(
    await readEscalations(tx, (rows) =>
      rows.where('checkAt', '<=', now).orderBy('checkAt').limit(ESCALATIONS_PER_BATCH),
    ),
  );
  const teamOf = await readTeams(tx, distinct(due, 'workspaceId'));
  const hasArrived = await readArrivals(tx, due);
  const audience = [];
  const moved = due.map((escalation) => {
    const team = teamOf(escalation);
    const progress = moveOn(escalation, team, { hasArrived: hasArrived(escalation), now });
    const before = pagedBy(escalation.progress.steps, team);
    const isOverdue = progress.steps.some(({ reason }) => reason === 'unanswered');
    const cause = {
      ...escalation,
      at: escalation.causeAt,
      ...(isOverdue && { cause: 'escalation' }),
    };
    for (const userId of difference(pagedBy(progress.steps, team), before))
      audience.push({ cause, userId });
    return { ...escalation, progress };
  });
  await saveEscalations(tx, moved);
  return { looked: due.length, audience };
}
