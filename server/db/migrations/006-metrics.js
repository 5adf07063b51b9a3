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
}

export default { name: '006-metrics', up };
