import { dayOf } from '../../../rules/days.js';
import {
  COUNT_RETENTION,
  REFUSAL_RETENTION,
  SESSION_UPDATE_WINDOW,
} from '../../../rules/limits.js';
import { DAY } from '../../../rules/time.js';

// Each batch is a transaction of its own, so ingest never waits for more than one.
const BATCH_ROWS = 500;

/** For each table: the `key` that finds a row within its project, and what makes the row old. */
function lifetimes({ clock, settings }) {
  const now = clock.now();
  const rawEvents = now - settings.keepEventDays * DAY;
  const counts = now - COUNT_RETENTION;
  return [
    { table: 'events', key: ['seq'], age: 'receivedAt', before: rawEvents },
    { table: 'event_ids', key: ['projectId', 'eventId'], age: 'receivedAt', before: rawEvents },
    { table: 'alert_counts', key: ['alertId', 'hour'], age: 'hour', before: counts },
    { table: 'project_counts', key: ['projectId', 'quarter'], age: 'quarter', before: counts },
    { table: 'health_days', key: ['projectId', 'day'], age: 'day', before: dayOf(counts, 'UTC') },
    {
      table: 'crashed_sessions',
      key: ['projectId', 'sessionHash'],
      age: 'receivedAt',
      before: now - SESSION_UPDATE_WINDOW,
    },
    {
      table: 'refusal_counts',
      key: ['projectId', 'hour', 'reason'],
      age: 'hour',
      before: now - REFUSAL_RETENTION,
    },
  ];
}

async function deleteInBatches({ db }, signal, table, key, matches) {
  const batch = db.selectFrom(table).select(key).where(matches).limit(BATCH_ROWS);
  while (!signal.aborted) {
    const { numDeletedRows } = await db
      .deleteFrom(table)
      .where((eb) => eb(eb.refTuple(...key), 'in', batch))
      .executeTakeFirst();
    if (numDeletedRows < BATCH_ROWS) return;
  }
}

async function removeOldRows(ctx, signal, { table, key, age, before }) {
  const isOld = (eb, projectId) => eb('projectId', '=', projectId).and(age, '<', before);
  const projects = await ctx.db
    .selectFrom('projects')
    .select('id')
    .where('deletedAt', 'is', null)
    .where(({ exists, selectFrom, ref }) =>
      exists(
        selectFrom(table)
          .select(age)
          .where((eb) => isOld(eb, ref('projects.id'))),
      ),
    )
    .execute();
  for (const { id } of projects) {
    await deleteInBatches(ctx, signal, table, key, (eb) => isOld(eb, id));
  }
}

async function trimBusyAlerts(ctx, signal) {
  const { keepEvents } = ctx.settings;
  const alerts = await ctx.db
    .selectFrom('alerts')
    .select(({ selectFrom }) => [
      'id',
      selectFrom('events')
        .select('seq')
        .whereRef('alertId', '=', 'alerts.id')
        .orderBy('seq', 'desc')
        .limit(1)
        .offset(keepEvents)
        .as('newestSurplus'),
    ])
    .where('eventCount', '>', keepEvents)
    .execute();
  for (const { id, newestSurplus } of alerts) {
    if (newestSurplus === null) continue;
    await deleteInBatches(ctx, signal, 'events', ['seq'], (eb) =>
      eb('alertId', '=', id).and('seq', '<=', newestSurplus),
    );
  }
}

/** Removes raw events and counts that are past keeping, in archived projects too. */
export async function applyRetention(ctx, signal) {
  for (const lifetime of lifetimes(ctx)) await removeOldRows(ctx, signal, lifetime);
  await trimBusyAlerts(ctx, signal);
}
