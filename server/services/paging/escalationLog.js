import * as z from 'zod';
import { escalate } from '../../../rules/escalation.js';
import { isUrgent } from '../../../rules/pushPlan.js';
import { findRota } from '../rota/records.js';
import { time } from '../views.js';
import { isUnanswered, readEscalations } from './escalationRecords.js';
import { readTeams } from './teams.js';

const stepView = z.object({
  kind: z.enum(['paged', 'passed_over', 'waits', 'everyone']),
  userId: z.string().optional(),
  reason: z.string().optional(),
  at: time,
});

export const escalationView = z.object({
  steps: z.array(stepView),
  isUnanswered: z.boolean(),
  coming: z.array(stepView),
});

/** The steps that lie ahead if nobody answers, as the rota and its members' settings stand. */
async function readComing(ctx, escalation) {
  const teamOf = await readTeams(ctx, [escalation.workspaceId]);
  let { progress } = escalation;
  while (progress.dueAt)
    progress = escalate(progress, teamOf(escalation, progress.dueAt), progress.dueAt);
  return progress.steps.slice(escalation.progress.steps.length);
}

/** Whether its alert has had a newer cause, which went to everyone since the rota had ended. */
const isOutdated = async (ctx, { alert, causeAt, workspaceId }) =>
  alert?.escalatedAt > causeAt && !(await findRota(ctx, workspaceId));

/** How an alert's latest cause has gone through the rota. It has no steps without one. */
export async function readEscalationLog(ctx, alertId) {
  const flood = ctx.db
    .selectFrom('push_flood_alerts')
    .select('floodId')
    .where('alertId', '=', alertId);
  const id = (await flood.executeTakeFirst())?.floodId ?? alertId;
  const { [id]: escalation } = await readEscalations(ctx, (rows) => rows.where('id', '=', id));
  if (!escalation || (await isOutdated(ctx, escalation)))
    return { steps: [], isUnanswered: false, coming: [] };
  const goesOn = isUnanswered(escalation) && isUrgent(escalation);
  return {
    steps: escalation.progress.steps,
    isUnanswered: isUnanswered(escalation),
    coming: goesOn ? await readComing(ctx, escalation) : [],
  };
}
