import { ACTIVE_STATUSES } from '../../../rules/alerts.js';
import { onCallAt } from '../../../rules/onCall.js';
import { reasonToLeaveOut } from '../../../rules/pushPlan.js';
import { severityRank } from '../../../rules/severity.js';
import { plural } from '../../../rules/text.js';
import { findRota } from '../rota/records.js';
import { projectIdsInScope } from '../scope/projects.js';
import { distinct } from './outbox.js';
import { readAlertSubjects } from './subjects.js';
import { short, wordSummary } from './summaryWording.js';

const MOST_COUNTED = 1000;

async function readOpenAlerts(ctx, workspaceId, member) {
  const projectIds = await projectIdsInScope(ctx, workspaceId);
  if (projectIds.length === 0) return [];
  const rows = await ctx.db
    .selectFrom('alerts')
    .select('id')
    .where('workspaceId', '=', workspaceId)
    .where('status', 'in', ACTIVE_STATUSES)
    .where('severityRank', '>=', severityRank(member.preferences.minSeverity))
    .where('projectId', 'in', projectIds)
    .orderBy('severityRank', 'desc')
    .orderBy('lastSeen', 'desc')
    .limit(MOST_COUNTED)
    .execute();
  const ids = distinct(rows, 'id');
  const subjects = await readAlertSubjects(ctx, ids);
  return ids.map((id) => subjects[id]).filter((alert) => alert && !reasonToLeaveOut(member, alert));
}

/** What a handover's push has to say now, as its `subject`. Nothing once its member's shift is over. */
export async function readHandover(ctx, { workspaceId, userId }, member) {
  const rota = await findRota(ctx, workspaceId);
  const shift = rota && onCallAt(rota, ctx.clock.now());
  if (shift?.userId !== userId) return undefined;
  const workspace = ctx.db.selectFrom('workspaces').select('name').where('id', '=', workspaceId);
  const { name } = await workspace.executeTakeFirstOrThrow();
  const alerts = await readOpenAlerts(ctx, workspaceId, member);
  return { name, until: shift.until, timeZone: rota.timeZone, alerts };
}

const formatEnd = (until, timeZone) =>
  new Date(until).toLocaleString('en-GB', {
    timeZone,
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    hour: '2-digit',
    minute: '2-digit',
    timeZoneName: 'short',
  });

export function wordHandover({ subject: { name, until, timeZone, alerts } }) {
  const title = `You are on call for ${short(name, 40)}${until ? ` until ${formatEnd(until, timeZone)}` : ''}`;
  if (alerts.length === 0)
    return { kind: 'summary', title, body: 'Nothing is open.', path: 'on-call' };
  const summary = wordSummary(alerts);
  const count = plural(alerts.length, 'alert') + (alerts.length === MOST_COUNTED ? ' or more' : '');
  return {
    ...summary,
    title,
    body: `Still open: ${count}\n${summary.body}`,
    severity: alerts[0].severity,
    count: alerts.length,
    alertIds: distinct(alerts, 'id'),
  };
}
