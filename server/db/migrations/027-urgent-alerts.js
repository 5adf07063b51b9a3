import { sql } from 'kysely';

async function up(db) {
  await db.schema
    .createIndex('alerts_urgent')
    .on('alerts')
    .columns(['projectId', 'severityRank desc', 'escalatedAt desc', 'id'])
    .where(
      sql`(status = 'open' or (status = 'acknowledged' and "escalatedAt" > "actedAt"))
        and ("severityRank" = 3 or "spikingSince" is not null or "regressedAt" is not null)`,
    )
    .execute();
}

export default { name: '027-urgent-alerts', up };
