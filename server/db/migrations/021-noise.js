import { sql } from 'kysely';
import { defineIndex, defineTable } from '../tables.js';

const NEW_COLUMNS = {
  // As rules/spikes.js has them.
  pace: 'text',
  spikeWatch: 'text',
  // Set while the job for spikes has to look at the alert.
  busySince: 'bigint',
  spikingSince: 'bigint',
  spikeCount: 'bigint',
  spikeUsual: 'bigint',
  // For a mute with no time: spike or forever.
  muteEnd: 'text',
  muteReason: 'text',
};

const FROM_ZERO = {
  inNextRelease: 'integer',
  oldReleaseEvents: 'bigint',
  // Whether the last word of its source was that all is well.
  hasRecovered: 'integer',
};

const KNOWN_RELEASES = {
  firstRelease: 'firstSeen',
  regressedRelease: 'regressedAt',
  lastRelease: 'lastSeen',
};

async function addReleases(db) {
  await defineTable(db, 'alert_releases', {
    alertId: 'text',
    projectId: 'text',
    // As `releaseKey` spells it.
    release: 'text',
    firstSeen: 'time',
  })
    .addPrimaryKeyConstraint('alert_releases_key', ['alertId', 'release'])
    .execute();
  await defineIndex(db, 'alert_releases', [
    'projectId',
    'release',
    'firstSeen',
    'alertId',
  ]).execute();
  for (const [column, time] of Object.entries(KNOWN_RELEASES)) {
    const release = sql`lower(${sql.ref(column)})`;
    const isCommit = sql`length(${release}) >= 7 and ltrim(${release}, '0123456789abcdef') = ''
      and (length(${release}) >= 32 or ltrim(${release}, '0123456789') <> '')`;
    await sql`
      insert into alert_releases ("alertId", "projectId", "release", "firstSeen")
      select id, "projectId", case when ${isCommit} then substr(${release}, 1, 7) else ${release} end,
        ${sql.ref(time)}
      from alerts where ${release} is not null and ${sql.ref(time)} is not null
      on conflict do nothing`.execute(db);
  }
}

async function up(db) {
  for (const [name, type] of Object.entries(NEW_COLUMNS))
    await db.schema.alterTable('alerts').addColumn(name, type).execute();
  for (const [name, type] of Object.entries(FROM_ZERO)) {
    const fromZero = (column) => column.notNull().defaultTo(0);
    await db.schema.alterTable('alerts').addColumn(name, type, fromZero).execute();
  }
  await defineIndex(db, 'alerts', ['busySince']).where('busySince', 'is not', null).execute();
  await sql`
    update alerts set "hasRecovered" = 1
    where status = 'resolved' and ("actedAt" is null or "actedAt" < "resolvedAt")`.execute(db);
  await addReleases(db);
  // When a run was last excused, since its ping may have come while the server was away.
  await db.schema.alterTable('monitors').addColumn('excusedAt', 'bigint').execute();
}

export default { name: '021-noise', up };
