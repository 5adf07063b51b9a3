import { defineTable } from '../tables.js';

async function up(db) {
  await defineTable(db, 'refusal_counts', {
    projectId: 'text',
    hour: 'time',
    reason: 'text',
    count: 'big',
  })
    .addPrimaryKeyConstraint('refusal_counts_key', ['projectId', 'hour', 'reason'])
    .execute();

  // One row for a day in the workspace's time zone, so that a 90-day chart reads 90 rows.
  await defineTable(db, 'health_days', {
    projectId: 'text',
    day: 'text',
    sessions: 'big',
    crashes: 'big',
    // A histogram of response times, as JSON.
    durations: 'text',
  })
    .addPrimaryKeyConstraint('health_days_key', ['projectId', 'day'])
    .execute();

  // SDKs report a crashed session again when it ends, and it must count once.
  await defineTable(db, 'crashed_sessions', {
    projectId: 'text',
    sessionHash: 'text',
    receivedAt: 'time',
  })
    .addPrimaryKeyConstraint('crashed_sessions_key', ['projectId', 'sessionHash'])
    .execute();
}

export default { name: '008-sources', up };
