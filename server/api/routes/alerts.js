import * as z from 'zod';
import {
  ACTION_BODIES,
  ALERT_ACTIONS,
  alertEdit,
  alertFilters,
  alertSelection,
  alertSort,
  bulkAssignment,
  bulkTriage,
  newAlert,
} from '../../../rules/alerts.js';
import { filterList, id } from '../../../rules/fields.js';
import { inProject, inWorkspace, onProjectRecord } from '../../services/access/rules.js';
import { beginAssigningMany } from '../../services/alerts/assign.js';
import { beginTriageOfMany } from '../../services/alerts/bulk.js';
import { editAlert } from '../../services/alerts/edit.js';
import { listAlerts, listEnvironments } from '../../services/alerts/list.js';
import { raiseAlert } from '../../services/alerts/raise.js';
import { readAlert } from '../../services/alerts/records.js';
import { listSeenReleases } from '../../services/alerts/releaseSearch.js';
import { triageAlert } from '../../services/alerts/triage.js';
import { alertView, listedAlertView, raisedAlertView } from '../../services/alerts/views.js';
import { beginDeletionOfMany, deleteAlert } from '../../services/privacy/deleteAlert.js';
import { pageOf, time, wholeList } from '../../services/views.js';
import { onSelection } from '../plumbing/onSelection.js';
import { pagedQuery } from '../plumbing/paging.js';

const theAlert = { reply: alertView, read: (ctx, call) => readAlert(ctx, call.id) };

export default [
  {
    route: 'GET /workspaces/:id/alerts',
    summary: 'List alerts',
    access: inWorkspace('read'),
    query: pagedQuery({ ...alertFilters, ids: filterList(id('Each of ids')), sort: alertSort }),
    reply: pageOf(listedAlertView, { total: z.number().optional(), asOf: time.optional() }),
    sameForAllMembers: true,
    read: (ctx, { workspaceId, query }) => listAlerts(ctx, workspaceId, query),
  },
  {
    route: 'GET /workspaces/:id/alerts/environments',
    summary: 'The environments that have the most alerts',
    access: inWorkspace('read'),
    query: pagedQuery({ projectId: alertFilters.projectId }).omit({ cursor: true }),
    reply: pageOf(z.string()),
    read: async (ctx, call) => wholeList(await listEnvironments(ctx, call.workspaceId, call.query)),
  },
  {
    route: 'GET /workspaces/:id/alerts/releases',
    summary: 'The latest releases that have had alerts',
    access: inWorkspace('read'),
    query: pagedQuery({ projectId: alertFilters.projectId }).omit({ cursor: true }),
    reply: pageOf(z.string()),
    read: async (ctx, call) => wholeList(await listSeenReleases(ctx, call.workspaceId, call.query)),
  },
  {
    route: 'POST /workspaces/:id/alerts/bulk',
    summary: 'Acknowledge, resolve, reopen, mute or unmute many alerts',
    access: inWorkspace('triage'),
    body: bulkTriage,
    ...onSelection(beginTriageOfMany),
  },
  {
    route: 'POST /workspaces/:id/alerts/assign',
    summary: 'Assign many alerts to a member, or to nobody',
    access: inWorkspace('triage'),
    body: bulkAssignment,
    ...onSelection(beginAssigningMany),
  },
  {
    route: 'POST /workspaces/:id/alerts/deletion',
    summary: 'Delete many alerts, with their events and history',
    access: inWorkspace('deleteAlert'),
    body: alertSelection,
    ...onSelection(beginDeletionOfMany),
  },
  {
    route: 'POST /projects/:id/alerts',
    summary: 'Raise an alert by hand',
    access: inProject('triage'),
    body: newAlert,
    creates: 'alerts',
    write: (tx, call) => raiseAlert(tx, call, call.body),
    ...theAlert,
    reply: raisedAlertView,
  },
  {
    route: 'GET /alerts/:id',
    summary: 'One alert',
    access: onProjectRecord('alerts', 'read'),
    ...theAlert,
  },
  {
    route: 'POST /alerts/:id',
    summary: 'Change an alert’s title, severity or assignee',
    access: onProjectRecord('alerts', 'triage'),
    body: alertEdit,
    write: (tx, call) => editAlert(tx, call, call.body),
    ...theAlert,
  },
  {
    route: 'DELETE /alerts/:id',
    summary: 'Delete an alert with its events and history',
    access: onProjectRecord('alerts', 'deleteAlert'),
    write: deleteAlert,
  },
  ...Object.keys(ALERT_ACTIONS).map((action) => ({
    route: `POST /alerts/:id/${action}`,
    summary: `Make an alert ${ALERT_ACTIONS[action].to}`,
    access: onProjectRecord('alerts', 'triage'),
    body: ACTION_BODIES[action],
    write: (tx, call) => triageAlert(tx, call, action, ACTION_BODIES[action] && call.body),
    ...theAlert,
  })),
];
