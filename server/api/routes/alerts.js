import * as z from 'zod';
import { ALERT_ACTIONS, ALERT_STATUSES, MUTE_HOURS } from '../../../rules/alerts.js';
import { choice, filter, filterList, id, searchText } from '../../../rules/fields.js';
import { SEVERITIES } from '../../../rules/severity.js';
import { inWorkspace, onProjectRecord } from '../../services/access/rules.js';
import { listEvents } from '../../services/alerts/events.js';
import { listAlerts } from '../../services/alerts/list.js';
import { readAlert } from '../../services/alerts/records.js';
import { triageAlert } from '../../services/alerts/triage.js';
import { alertView, eventView } from '../../services/alerts/views.js';
import { pageOf } from '../../services/views.js';
import { pagedQuery } from '../plumbing/paging.js';

const theAlert = { reply: alertView, read: (ctx, call) => readAlert(ctx, call.id) };

const muteBody = z.object({ hours: z.literal(MUTE_HOURS, 'hours must be 1, 8 or 24') });

export default [
  {
    route: 'GET /workspaces/:id/alerts',
    summary: 'List alerts',
    access: inWorkspace('read'),
    query: pagedQuery({
      status: filterList(choice('status', ALERT_STATUSES)),
      severity: filterList(choice('severity', SEVERITIES)),
      projectId: filter(id('projectId')),
      environment: searchText,
      q: searchText,
    }),
    reply: pageOf(alertView),
    read: (ctx, { workspaceId, query }) => listAlerts(ctx, workspaceId, query),
  },
  {
    route: 'GET /alerts/:id',
    summary: 'One alert',
    access: onProjectRecord('alerts', 'read'),
    ...theAlert,
  },
  {
    route: 'GET /alerts/:id/events',
    summary: 'An alert’s raw events, newest first',
    access: onProjectRecord('alerts', 'read'),
    query: pagedQuery({}, 20),
    reply: pageOf(eventView),
    read: (ctx, call) => listEvents(ctx, call.id, call.query),
  },
  ...Object.keys(ALERT_ACTIONS).map((action) => ({
    route: `POST /alerts/:id/${action}`,
    summary: `Make an alert ${ALERT_ACTIONS[action].to}`,
    access: onProjectRecord('alerts', 'triage'),
    body: action === 'mute' ? muteBody : undefined,
    write: (tx, call) => triageAlert(tx, call, action, call.body),
    ...theAlert,
  })),
];
