import { readPage } from '../../db/paging.js';
import { projectIdsInScope } from '../projects/projects.js';
import { idsMatching } from '../search/entries.js';

const WORST_FIRST = [
  ['severityRank', 'desc'],
  ['lastSeen', 'desc'],
  ['id', 'asc'],
];

export async function listAlerts(ctx, workspaceId, query) {
  const { projectId, status, severity, environment, q } = query;
  const projectIds = await projectIdsInScope(ctx, workspaceId, projectId);
  if (projectIds.length === 0) return { data: [], nextCursor: null };
  const alerts = ctx.db
    .selectFrom('alerts')
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .where('projectId', 'in', projectIds)
    .$if(Boolean(status), (rows) => rows.where('status', 'in', status))
    .$if(Boolean(severity), (rows) => rows.where('severity', 'in', severity))
    .$if(Boolean(environment), (rows) => rows.where('environment', '=', environment))
    .$if(Boolean(q), (rows) => rows.where('id', 'in', idsMatching(ctx, 'alert', q)));
  return readPage(alerts, WORST_FIRST, query);
}
