import { defineIndex, defineTable } from '../tables.js';

async function up(db) {
  // The `mutedUntil` of the last mute during which an event came.
  await db.schema.alterTable('alerts').addColumn('firedInMuteUntil', 'bigint').execute();

  // The latest occurrence of each problem whose source also reports recovery.
  await defineTable(db, 'occurrences', {
    projectId: 'text',
    groupKey: 'text',
    ordinal: 'big',
    // firing, recovered, or recovered_muted while its alert waits for a mute to end.
    state: 'text',
    stateSince: 'time',
    // Null when only the recovery was ever heard.
    alertId: 'text?',
  })
    .addPrimaryKeyConstraint('occurrences_key', ['projectId', 'groupKey'])
    .execute();
  await defineIndex(db, 'occurrences', ['state']).execute();

  await defineTable(db, 'monitors', {
    id: 'text',
    workspaceId: 'text',
    projectId: 'text',
    kind: 'text',
    name: 'text',
    environment: 'text',
    severity: 'text',
    paused: 'int',
    // Set while its project is archived, so that a restore is noticed and starts it afresh.
    asleep: 'int',
    failuresToAlert: 'int',
    intervalMinutes: 'int?',
    // Heartbeats only.
    slug: 'text?',
    tokenHash: 'text?',
    cron: 'text?',
    timeZone: 'text?',
    graceMinutes: 'int?',
    maxRunMinutes: 'int?',
    // Whether check-ins made it, and so may change its schedule.
    fromCheckIn: 'int',
    hasReported: 'int',
    runningSince: 'time?',
    lastRunId: 'text?',
    // HTTP checks only.
    url: 'text?',
    // waiting, up or down.
    state: 'text',
    stateSince: 'time',
    failures: 'int',
    // How many outages have begun, which numbers its occurrences.
    outages: 'big',
    alertId: 'text?',
    // When an HTTP check is next made, or when a heartbeat counts as missed.
    dueAt: 'time?',
    lastSuccessAt: 'time?',
    createdAt: 'time',
    version: 'big',
  }).execute();
  await defineIndex(db, 'monitors', ['projectId', 'slug', 'environment']).unique().execute();
  await defineIndex(db, 'monitors', ['tokenHash']).unique().execute();
  await defineIndex(db, 'monitors', ['kind', 'dueAt']).execute();

  await defineTable(db, 'monitor_results', {
    id: 'text',
    monitorId: 'text',
    projectId: 'text',
    // The monitor's version after this result, which orders results of the same millisecond.
    version: 'big',
    at: 'time',
    ok: 'int',
    detail: 'text',
    durationMs: 'big?',
  }).execute();
  await defineIndex(db, 'monitor_results', ['monitorId', 'version']).execute();

  // Milliseconds watched, and how many of them up.
  await defineTable(db, 'monitor_uptime', {
    monitorId: 'text',
    projectId: 'text',
    hour: 'time',
    watched: 'big',
    up: 'big',
  })
    .addPrimaryKeyConstraint('monitor_uptime_key', ['monitorId', 'hour'])
    .execute();

  // By quarter hour, so that a day adds up exactly in any time zone.
  await defineTable(db, 'project_uptime', {
    projectId: 'text',
    quarter: 'time',
    watched: 'big',
    up: 'big',
  })
    .addPrimaryKeyConstraint('project_uptime_key', ['projectId', 'quarter'])
    .execute();
  // Holds all that Insights sums, so that a 90-day chart visits no row.
  await defineIndex(db, 'project_uptime', ['projectId', 'quarter', 'up', 'watched']).execute();

  // One row: when monitors were last looked at, and when uptime was last added up.
  await defineTable(db, 'monitor_rounds', { id: 'int', at: 'time', countedAt: 'time' }).execute();
}

export default { name: '009-monitors', up };
