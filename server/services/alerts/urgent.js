import { orderBy } from 'es-toolkit/array';
import { sql } from 'kysely';
import { SEVERITIES } from '../../../rules/severity.js';
import { URGENCY, URGENT } from '../../../rules/urgency.js';
import { countOf } from '../../db/counting.js';
import { inOrderOf } from '../../db/paging.js';
import { projectIdsInScope } from '../scope/projects.js';
import { readAlerts } from './records.js';

// `isUrgent`, spelt as the index `alerts_urgent` has it, or neither engine would use that.
const IS_URGENT = sql`(status = 'open' or (status = 'acknowledged' and "escalatedAt" > "actedAt"))
  and ("severityRank" = 3 or "spikingSince" is not null or "regressedAt" is not null)`;

async function findWorst({ db }, urgent) {
  const ranked = urgent
    .select('id')
    .orderBy('severityRank', 'desc')
    .orderBy('escalatedAt', 'desc')
    .orderBy('id')
    .limit(URGENT.ranked);
  const rows = await db
    .selectFrom('alerts')
    .select(['id', 'severityRank', 'spikingSince', 'userCount', 'eventCount'])
    .where('id', 'in', ranked)
    .orderBy('id')
    .execute();
  const alerts = rows.map((row) => ({ ...row, severity: SEVERITIES[row.severityRank] }));
  return orderBy(alerts, URGENCY, ['desc'])
    .slice(0, URGENT.listed)
    .map(({ id }) => id);
}

/** The worst few alerts that wait for an answer, and the `total` of them. */
export async function listUrgentAlerts(ctx, workspaceId, { projectId }) {
  const projectIds = await projectIdsInScope(ctx, workspaceId, projectId);
  if (projectIds.length === 0) return { data: [], total: 0 };
  const urgent = ctx.db.selectFrom('alerts').where('projectId', 'in', projectIds).where(IS_URGENT);
  const [ids, total] = await Promise.all([findWorst(ctx, urgent), countOf(urgent)]);
  return { data: ids.length > 0 ? inOrderOf(ids, await readAlerts(ctx, ids)) : [], total };
}
