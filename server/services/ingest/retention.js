import { dayOf } from '../../../rules/days.js';
import {
  COUNT_RETENTION,
  REFUSAL_RETENTION,
  SESSION_UPDATE_WINDOW,
} from '../../../rules/limits.js';
import { DAY } from '../../../rules/time.js';
import { deleteInBatches } from '../../db/deleteInBatches.js';
import { isUnused, removeUnusedStacks } from '../alerts/stacks.js';
import { forgetOldEventIds, TRIMMED_AT_ONCE } from './eventIds.js';
import { trimMadeUpValues } from './madeUpValues.js';

/** For each table, what makes a row old. */
function lifetimes({ clock, settings }) {
  const now = clock.now();
  const rawEvents = now - settings.keepEventDays * DAY;
  const counts = now - COUNT_RETENTION;
  return [
    { table: 'events', age: 'receivedAt', before: rawEvents },
    { table: 'event_ids', age: 'receivedAt', before: rawEvents },
    { table: 'alert_counts', age: 'hour', before: counts },
    { table: 'project_counts', age: 'quarter', before: counts },
    { table: 'health_days', age: 'day', before: dayOf(counts, 'UTC') },
    {
      table: 'crashed_sessions',
      age: 'receivedAt',
      before: now - SESSION_UPDATE_WINDOW,
    },
    {
      table: 'refusal_counts',
      age: 'hour',
      before: now - REFUSAL_RETENTION,
    },
  ];
}

async function removeOldRows(ctx, signal, { table, age, before }) {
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
    await deleteInBatches(ctx, table, (eb) => isOld(eb, id), signal);
  }
}

async function trimBusyAlerts(ctx, signal) {
  const { keepEvents } = ctx.settings;
  const alerts = await ctx.db
    .selectFrom('alerts')
    .select(({ selectFrom }) => [
      'id',
      'projectId',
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
  const trimmed = alerts.filter(({ newestSurplus }) => newestSurplus !== null);
  for (const { id, newestSurplus } of trimmed) {
    const isSurplus = (eb) => eb('alertId', '=', id).and('seq', '<=', newestSurplus);
    await deleteInBatches(ctx, 'events', isSurplus, signal, TRIMMED_AT_ONCE);
  }
  for (const projectId of new Set(trimmed.map((alert) => alert.projectId)))
    await forgetOldEventIds(ctx, projectId, signal);
}

async function trimStacks(ctx, signal) {
  const unused = ctx.db.selectFrom('stacks').select('projectId').distinct().where(isUnused);
  for (const { projectId } of await unused.execute())
    await removeUnusedStacks(ctx, projectId, signal);
}

/** Removes raw events and counts that are past keeping, in archived projects too. */
export async function applyRetention(ctx, signal) {
  for (const lifetime of lifetimes(ctx)) await removeOldRows(ctx, signal, lifetime);
  await trimBusyAlerts(ctx, signal);
  await trimStacks(ctx, signal);
  await trimMadeUpValues(ctx, signal);
}
