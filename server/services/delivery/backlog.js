const UNDELIVERED = ['waiting', 'sending'];

const ageOf = (time, now) => Math.max(0, now - (time ?? now));

/** How long the outbox has left undone what it could do now. A channel that is down adds nothing. */
export async function readOutboxDelay({ db, clock }) {
  const earliest = (table, time) =>
    db
      .selectFrom(table)
      .select(({ fn }) => fn.min(time).as('time'))
      .where(time, 'is not', null);
  const times = await db
    .selectNoFrom([
      earliest('push_causes', 'at').as('cause'),
      earliest('push_pages', 'dueAt').as('page'),
      earliest('push_deliveries', 'dueAt').as('delivery'),
    ])
    .executeTakeFirstOrThrow();
  return Math.max(...Object.values(times).map((time) => ageOf(time, clock.now())));
}

/** The `causes` not yet planned, the `deliveries` being tried, and the age of the oldest of these. */
export async function readBacklog({ db, clock }) {
  const summarise = (rows, time) =>
    rows
      .select(({ fn }) => [fn.countAll().as('count'), fn.min(time).as('since')])
      .executeTakeFirstOrThrow();
  const causes = await summarise(db.selectFrom('push_causes'), 'at');
  const deliveries = await summarise(
    db
      .selectFrom('push_deliveries')
      .where('dueAt', 'is not', null)
      .where('state', 'in', UNDELIVERED),
    'createdAt',
  );
  return {
    causes: causes.count,
    deliveries: deliveries.count,
    age: Math.max(ageOf(causes.since, clock.now()), ageOf(deliveries.since, clock.now())),
  };
}
