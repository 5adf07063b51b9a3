import { defineIndex, defineTable } from '../tables.js';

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
    unit: 'text',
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
}

export default { name: '006-metrics', up };
