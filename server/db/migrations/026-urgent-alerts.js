import { sql } from 'kysely';

async function up(db) {
  await db.schema
    .createIndex('alerts_urgent')
    .on('alerts')
    .columns(['projectId', 'severityRank desc', 'escalatedAt desc', 'id'])
    // With these it covers the query, without which SQLite may prefer another index.
    .columns(['status', 'actedAt', 'spikingSince', 'regressedAt'])
    .where(
      sql`(status = 'open' or (status = 'acknowledged' and "escalatedAt" > "actedAt"))
        and ("severityRank" = 3 or "spikingSince" is not null or "regressedAt" is not null)`,
    )
    .execute();
}

export default { name: '026-urgent-alerts', up };
