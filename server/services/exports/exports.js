import { liveMemberships } from '../access/membership.js';
import { listProjects } from '../projects/projects.js';
import { listMembers } from '../workspaces/members.js';
import { jsonStream } from './jsonStream.js';
import { exportedRow, listOf } from './records.js';

const FORMAT_VERSION = 1;

const PROJECT_LISTS = {
  alerts: 'alerts',
  alertHistory: 'alert_history',
  alertCounts: 'alert_counts',
  projectCounts: 'project_counts',
  events: 'events',
  items: 'items',
  itemLabels: 'item_labels',
  itemHistory: 'item_history',
  comments: 'comments',
  releases: 'releases',
  metrics: 'metric_points',
  health: 'health_days',
  monitors: 'monitors',
  uptime: 'project_uptime',
};

const OWN_LISTS = {
  sessions: 'sessions',
  notificationPreferences: 'push_preferences',
  notificationOptOuts: 'push_opt_outs',
  notificationDestinations: 'push_destinations',
};

const WRITTEN_LISTS = {
  items: ['items', 'createdBy'],
  comments: ['comments', 'authorId'],
  itemHistory: ['item_history', 'actorId'],
  alertHistory: ['alert_history', 'actorId'],
};

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value)]));

const heading = ({ clock }, kind) => ({
  format: `watchpost-${kind}`,
  version: FORMAT_VERSION,
  exportedAt: new Date(clock.now()),
});

const readRow = async ({ db }, table, id) =>
  exportedRow(
    await db.selectFrom(table).selectAll().where('id', '=', id).executeTakeFirstOrThrow(),
  );

export async function exportWorkspace(ctx, workspaceId) {
  const projects = await listProjects(ctx, workspaceId);
  const projectIds = projects.map(({ id }) => id);
  return jsonStream(
    {
      ...heading(ctx, 'workspace'),
      workspace: await readRow(ctx, 'workspaces', workspaceId),
      members: (await listMembers(ctx, workspaceId)).map(exportedRow),
      projects: projects.map(exportedRow),
    },
    {
      ...mapValues(PROJECT_LISTS, (table) => listOf(ctx, table, { projectId: projectIds })),
      reports: listOf(ctx, 'reports', { workspaceId: [workspaceId] }),
    },
  );
}

/** What they wrote in a workspace that they have left is the workspace's, and is left out. */
export async function exportAccount(ctx, userId) {
  const memberships = await liveMemberships(ctx.db)
    .selectAll('memberships')
    .select('workspaces.name')
    .where('userId', '=', userId)
    .execute();
  const workspaceIds = memberships.map(({ workspaceId }) => workspaceId);
  const projects = await Promise.all(workspaceIds.map((id) => listProjects(ctx, id)));
  const projectIds = projects.flat().map(({ id }) => id);
  return jsonStream(
    {
      ...heading(ctx, 'account'),
      profile: await readRow(ctx, 'users', userId),
      memberships: memberships.map(exportedRow),
    },
    {
      ...mapValues(OWN_LISTS, (table) => listOf(ctx, table, { userId: [userId] })),
      ...mapValues(WRITTEN_LISTS, ([table, author]) =>
        listOf(ctx, table, { projectId: projectIds }, { [author]: userId }),
      ),
      reports: listOf(ctx, 'reports', { workspaceId: workspaceIds }, { authorId: userId }),
    },
  );
}
