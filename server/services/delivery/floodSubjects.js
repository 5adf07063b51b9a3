import { sql } from 'kysely';

// More than a push has room for, so that its titles are the commonest and its ids fill it.
const SAMPLE = { titles: 50, alerts: 110 };

/** A flood's alerts that nobody has dealt with since their cause, as `reasonToSkip` judges one. */
const unanswered = ({ db }, floodId) =>
  db
    .selectFrom('push_flood_alerts as joined')
    .innerJoin('alerts', 'alerts.id', 'joined.alertId')
    .where('floodId', '=', floodId)
    .where((eb) => eb('actedAt', 'is', null).or('actedAt', '<=', eb.ref('causeAt')))
    .where((eb) =>
      eb('status', '=', 'open').or(eb.and({ status: 'acknowledged', wasAcknowledged: 1 })),
    );

/**
 * Makes a flood look like one alert, which is open while any of its `alertIds` is unanswered. With
 * only one left it has that alert's id and title, and is worded as that alert.
 */
export async function floodSubject(ctx, flood) {
  const alerts = await unanswered(ctx, flood.id)
    .select(['alerts.id', 'title', 'environment', 'escalatedAt'])
    .orderBy('causeAt')
    .limit(SAMPLE.alerts)
    .execute();
  return {
    ...flood,
    isFlood: true,
    status: alerts.length > 0 ? 'open' : 'resolved',
    actedAt: null,
    escalatedAt: flood.openedAt,
    alertIds: alerts.map(({ id }) => id),
    ...(alerts.length === 1 && alerts[0]),
  };
}

/**
 * Adds a flood's `count` and its commonest `titles`, each `{title, environment, count}`. This reads
 * all of its alerts, so it is left until a push is worded.
 */
export async function countFlood(ctx, floodId, subject) {
  const titles = await unanswered(ctx, floodId)
    .select(['title', 'environment', sql`count(*)`.as('count')])
    .select(sql`sum(count(*)) over ()`.as('total'))
    .groupBy(['title', 'environment'])
    .orderBy('count', 'desc')
    .orderBy(sql`min("causeAt")`)
    .limit(SAMPLE.titles)
    .execute();
  return { ...subject, count: titles[0]?.total ?? 0, titles };
}
