import { sql } from 'kysely';
import { defineIndex, defineTable } from '../tables.js';

/** Each holds every column that a count of the Dashboard or Insights reads, so no row is visited. */
async function indexCounts(db) {
  const keptBugs = (columns) =>
    defineIndex(db, 'items', columns)
      .where(sql`cancelled = 0 and type = 'bug'`)
      .execute();
  await keptBugs(['projectId', 'createdAt']);
  await keptBugs(['projectId', 'resolvedAt', 'createdAt']);
  await defineIndex(db, 'item_labels', ['projectId', 'folded', 'openBug', 'bugCreatedAt'])
    .where('bugCreatedAt', 'is not', null)
    .execute();
  await defineIndex(db, 'alerts', ['projectId', 'severityRank', 'status'])
    .where(sql`status in ('open', 'acknowledged')`)
    .execute();
  await defineIndex(db, 'alerts', ['projectId', 'regressedAt', 'component', 'linkedItemId'])
    .where('regressedAt', 'is not', null)
    .execute();
  await defineIndex(db, 'project_counts', ['projectId', 'quarter', 'count']).execute();
}

async function up(db) {
  await defineTable(db, 'metric_points', {
    id: 'text',
    workspaceId: 'text',
    projectId: 'text',
    name: 'text',
    customName: 'text?',
    // The name, or the custom name without letter case: what "one point a day" is judged by.
    series: 'text',
    value: 'real',
    unit: 'text?',
    day: 'text',
    source: 'text',
    version: 'int',
  }).execute();
  await defineIndex(db, 'metric_points', ['projectId', 'series', 'day', 'source'])
    .unique()
    .execute();
  await defineIndex(db, 'metric_points', ['workspaceId', 'day']).execute();

  await defineTable(db, 'reports', {
    id: 'text',
    workspaceId: 'text',
    // Null for a report on all projects.
    projectId: 'text?',
    authorId: 'text?',
    periodDays: 'int',
    createdAt: 'time',
    snapshot: 'text',
  }).execute();
  await defineIndex(db, 'reports', ['workspaceId', 'createdAt']).execute();

  await indexCounts(db);
}

export default { name: '006-metrics', up };
