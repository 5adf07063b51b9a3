import * as z from 'zod';
import { filter, id } from '../../../rules/fields.js';
import { newReport, periodDays, PERIODS } from '../../../rules/insights.js';
import { inWorkspace, onWorkspaceRecord } from '../../services/access/rules.js';
import { dashboardView, readDashboard } from '../../services/insights/dashboard.js';
import { insightsView, readInsights } from '../../services/insights/insights.js';
import {
  deleteReport,
  listReports,
  readReport,
  reportView,
  saveReport,
} from '../../services/insights/reports.js';
import { pageOf } from '../../services/views.js';
import { pagedQuery } from '../plumbing/paging.js';

const projectId = filter(id('projectId'));
const theReport = { reply: reportView, read: (ctx, call) => readReport(ctx, call.id) };

export default [
  {
    route: 'GET /workspaces/:id/dashboard',
    summary: 'The Dashboard’s counts, and each project’s health, worst first',
    access: inWorkspace('read'),
    query: z.object({ projectId }),
    reply: dashboardView,
    sameForAllMembers: true,
    read: (ctx, { workspaceId, query }) => readDashboard(ctx, workspaceId, query),
  },
  {
    route: 'GET /workspaces/:id/insights',
    summary: 'A period’s figures by day, their trends and the risk areas',
    access: inWorkspace('read'),
    query: z.object({
      periodDays: filter(periodDays).transform((days) => days ?? PERIODS[0]),
      projectId,
    }),
    reply: insightsView,
    read: (ctx, { workspaceId, query }) => readInsights(ctx, workspaceId, query),
  },
  {
    route: 'GET /workspaces/:id/reports',
    summary: 'List reports, newest first',
    access: inWorkspace('read'),
    query: pagedQuery({}, 20),
    reply: pageOf(reportView),
    read: (ctx, { workspaceId, query }) => listReports(ctx, workspaceId, query),
  },
  {
    route: 'POST /workspaces/:id/reports',
    summary: 'Save a snapshot of Insights',
    access: inWorkspace('editWork'),
    body: newReport,
    creates: 'reports',
    write: (tx, call) => saveReport(tx, call, call.body),
    ...theReport,
  },
  {
    route: 'GET /reports/:id',
    summary: 'One report',
    access: onWorkspaceRecord('reports', 'read'),
    ...theReport,
  },
  {
    route: 'DELETE /reports/:id',
    summary: 'Delete a report, as its author or the owner',
    access: onWorkspaceRecord('reports', 'editWork'),
    write: deleteReport,
  },
];
