import { partition } from 'es-toolkit/array';
import { beginEscalation, continueEscalation, pagedBy } from '../../../rules/escalation.js';
import { isUrgent } from '../../../rules/pushPlan.js';
import { distinct } from '../delivery/outbox.js';
import { readAlertSubjects } from '../delivery/subjects.js';
import { isUnanswered, readEscalations, saveEscalations } from './escalationRecords.js';
import { readTeams } from './teams.js';

/** An alert that is moving through the rota does not start again, or one that flaps would never move. */
const goesOnFrom = (earlier, escalation) =>
  ['rise', 'spike', 'relapse'].includes(escalation.cause) &&
  isUrgent(escalation) &&
  Boolean(earlier?.progress.dueAt) &&
  isUnanswered(earlier);

async function chooseByRota(tx, causes, teamOf) {
  if (causes.length === 0) return [];
  const ids = distinct(causes, 'alertId');
  const alerts = await readAlertSubjects(tx, ids);
  const earlier = await readEscalations(tx, (rows) => rows.where('id', 'in', ids));
  const at = tx.clock.now();
  const chosen = causes.map((cause) => {
    const escalation = { ...cause, causeAt: cause.at, alert: alerts[cause.alertId] };
    const team = teamOf(escalation);
    const { assigneeId } = escalation.alert;
    const progress = goesOnFrom(earlier[cause.alertId], escalation)
      ? continueEscalation(earlier[cause.alertId].progress, team, { at, assigneeId })
      : beginEscalation(team, { at, isUrgent: isUrgent(escalation), assigneeId });
    const userIds = pagedBy(progress.steps, team).filter((id) => team.memberIds.includes(id));
    return { cause, userIds, escalation: { ...escalation, progress } };
  });
  await saveEscalations(
    tx,
    chosen.map(({ escalation }) => escalation),
  );
  return chosen;
}

/**
 * Chooses who is owed a page for each cause: whoever its workspace's rota leads to, or else every
 * member. Resolves to `{cause, userId}` pairs.
 */
export async function chooseAudience(tx, causes) {
  const teamOf = await readTeams(tx, distinct(causes, 'workspaceId'));
  const [withRota, without] = partition(causes, (cause) => teamOf(cause).order.length > 0);
  const audiences = [
    ...without.map((cause) => ({ cause, userIds: teamOf(cause).memberIds })),
    ...(await chooseByRota(tx, withRota, teamOf)),
  ];
  return audiences.flatMap(({ cause, userIds }) => userIds.map((userId) => ({ cause, userId })));
}
