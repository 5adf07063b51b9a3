import * as z from 'zod';
import { alertFilters } from '../../../rules/alerts.js';
import { inWorkspace } from '../../services/access/rules.js';
import { listUrgentAlerts } from '../../services/alerts/urgent.js';
import { alertView } from '../../services/alerts/views.js';
import { pageOf } from '../../services/views.js';

export default [
  {
    route: 'GET /workspaces/:id/alerts/urgent',
    summary: 'The worst of the critical, spiking and regressed alerts that nobody has answered',
    access: inWorkspace('read'),
    query: z.object({ projectId: alertFilters.projectId }),
    reply: pageOf(alertView, { total: z.number() }),
    sameForAllMembers: true,
    read: async (ctx, { workspaceId, query }) => ({
      ...(await listUrgentAlerts(ctx, workspaceId, query)),
      nextCursor: null,
    }),
  },
];
