import * as z from 'zod';
import { ACTIVE_STATUSES } from '../../../rules/alerts.js';
import { addSeries } from '../../../rules/insights.js';
import { OPEN_ITEM_STATUSES, PRIORITIES } from '../../../rules/items.js';
import {
  SPARKLINE_DAYS,
  USUAL_DAYS,
  usualDay,
  worstProjectFirst,
} from '../../../rules/projectHealth.js';
import { SEVERITIES } from '../../../rules/severity.js';
import { countOfGroups, countsBy } from '../../db/counting.js';
import { talliesPassing } from '../alerts/filters.js';
import { monitorHealth } from '../monitors/series.js';
import { nextRelease, releaseView } from '../releases/reads.js';
import { workspaceDays } from '../scope/calendar.js';
import { time } from '../views.js';
import { eventsByDay } from './daily.js';
import { countedProjectIds } from './scope.js';

const counts = z.record(z.string(), z.number());

export const dashboardView = z.object({
  openAlerts: z.object({ total: z.number(), bySeverity: counts }),
  openBugs: z.object({ total: z.number(), byPriority: counts }),
  tasksInProgress: z.number(),
  nextRelease: releaseView.nullable(),
  errorsByDay: z.array(z.object({ day: z.string(), count: z.number() })),
  projects: z.array(
    z.object({
      projectId: z.string(),
      name: z.string(),
      openAlerts: z.number(),
      worstSeverity: z.string().nullable(),
      monitorsDown: z.number(),
      errorsToday: z.number(),
      usualErrors: z.number().nullable(),
      lastEventAt: time.nullable(),
    }),
  ),
});

const countGroups = (tallies, columns) =>
  tallies
    .select(({ fn }) => [...columns, fn.sum('count').as('count')])
    .groupBy(columns)
    .execute();

async function countOpenAlerts(ctx, projectIds) {
  const alerts = talliesPassing(ctx, { projectIds, status: ACTIVE_STATUSES });
  const groups = await countGroups(alerts, ['projectId', 'severityRank']);
  return groups.map((group) => ({ ...group, severity: SEVERITIES[group.severityRank] }));
}

const countItems = ({ db }, projectIds, type, statuses) =>
  countGroups(
    db
      .selectFrom('item_tallies')
      .where('projectId', 'in', projectIds)
      .where('type', '=', type)
      .where('status', 'in', statuses)
      .where('cancelled', '=', 0),
    ['priority'],
  );

async function projectsWithEvents(ctx, projectIds, days) {
  const projects = await ctx.db
    .selectFrom('projects')
    .select(['id as projectId', 'name', 'lastEventAt'])
    .where('id', 'in', projectIds)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
  return Promise.all(
    projects.map(async (project) => ({
      ...project,
      events: await eventsByDay(ctx, [project.projectId], days),
    })),
  );
}

function healthOf({ events, ...project }, alertGroups, monitors) {
  const isOwn = ({ projectId }) => projectId === project.projectId;
  const alerts = alertGroups.filter(isOwn);
  return {
    ...project,
    openAlerts: countOfGroups(alerts),
    worstSeverity: SEVERITIES.findLast((worst) => alerts.some((a) => a.severity === worst)) ?? null,
    monitorsDown: monitors.find(isOwn).down,
    errorsToday: events.at(-1) ?? 0,
    usualErrors: usualDay(events.slice(0, -1)),
  };
}

export async function readDashboard(ctx, workspaceId, { projectId }) {
  const projectIds = await countedProjectIds(ctx, workspaceId, projectId);
  const days = await workspaceDays(ctx, workspaceId, USUAL_DAYS + 1);
  const [alerts, bugs, tasks, release, monitors, projects] = await Promise.all([
    countOpenAlerts(ctx, projectIds),
    countItems(ctx, projectIds, 'bug', OPEN_ITEM_STATUSES),
    countItems(ctx, projectIds, 'task', ['in_progress']),
    nextRelease(ctx, projectIds),
    monitorHealth(ctx, projectIds),
    projectsWithEvents(ctx, projectIds, days),
  ]);
  const errors = addSeries(
    projects.map(({ events }) => events),
    days.length,
  );
  return {
    openAlerts: {
      total: countOfGroups(alerts),
      bySeverity: countsBy(alerts, 'severity', SEVERITIES),
    },
    openBugs: { total: countOfGroups(bugs), byPriority: countsBy(bugs, 'priority', PRIORITIES) },
    tasksInProgress: countOfGroups(tasks),
    nextRelease: release,
    errorsByDay: days
      .map(({ day }, position) => ({ day, count: errors[position] ?? 0 }))
      .slice(-SPARKLINE_DAYS),
    projects: projects
      .map((project) => healthOf(project, alerts, monitors))
      .sort(worstProjectFirst),
  };
}
