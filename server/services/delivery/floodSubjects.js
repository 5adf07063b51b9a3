import { sql } from 'kysely';

// More than a push has room for, so that its titles are the commonest and its ids fill it.
const SAMPLE = { titles: 50, alerts: 110 };

// Every write waits while a push is worded, so only this many alerts of all its floods are read.
const MOST_READ = 5000;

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
    .select(['alerts.id', 'title', 'environment', 'escalatedAt', 'culprit', 'userCount'])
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

async function countJoined({ db }, floodId) {
  const { count } = await db
    .selectFrom('push_flood_alerts')
    .select(({ fn }) => fn.countAll().as('count'))
    .where('floodId', '=', floodId)
    .executeTakeFirstOrThrow();
  return count;
}

/**
 * Adds a flood's `count` and its commonest `titles`, each `{title, environment, count}`. If it has
 * more unanswered alerts than its share of `MOST_READ`, it `isSampled`: the titles are those of the
 * first, and the count is of all that joined it.
 */
export async function countFlood(ctx, floodId, subject, floodCount) {
  const share = Math.max(SAMPLE.alerts, Math.floor(MOST_READ / floodCount));
  const first = unanswered(ctx, floodId)
    .select(['title', 'environment', 'causeAt'])
    .orderBy('causeAt')
    .limit(share);
  const titles = await ctx.db
    .selectFrom(first.as('sample'))
    .select(['title', 'environment', sql`count(*)`.as('count')])
    .select(sql`sum(count(*)) over ()`.as('total'))
    .groupBy(['title', 'environment'])
    .orderBy('count', 'desc')
    .orderBy(sql`min("causeAt")`)
    .limit(SAMPLE.titles)
    .execute();
  const read = titles[0]?.total ?? 0;
  const count = read < share ? read : await countJoined(ctx, floodId);
  return { ...subject, count, titles, isSampled: count > read };
}
