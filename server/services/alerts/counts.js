import { sql } from 'kysely';
import { TREND_HOURS } from '../../../rules/alerts.js';
import { floorTo, HOUR } from '../../../rules/time.js';
import { totalsByDay } from '../../db/totalsByDay.js';
import { workspaceDays } from '../scope/calendar.js';

const DAYS_OF_PERIOD = { '7d': 7, '30d': 30 };

const firstTrendHour = ({ clock }) => floorTo(clock.now(), HOUR) - (TREND_HOURS - 1) * HOUR;

/** By alert id, the events of each of the last 24 hours, the current one last. */
export async function readTrends(ctx, alertIds, from = firstTrendHour(ctx)) {
  const trends = new Map(alertIds.map((id) => [id, Array(TREND_HOURS).fill(0)]));
  const totals = await ctx.db
    .selectFrom('alert_counts')
    .select(['alertId', 'hour', 'count'])
    .where('alertId', 'in', alertIds)
    .where('hour', '>=', from)
    .where('hour', '<', from + TREND_HOURS * HOUR)
    .execute();
  for (const { alertId, hour, count } of totals) trends.get(alertId)[(hour - from) / HOUR] = count;
  return trends;
}

async function countsByHour(ctx, id) {
  const from = firstTrendHour(ctx);
  const trends = await readTrends(ctx, [id], from);
  return trends.get(id).map((count, index) => ({ start: from + index * HOUR, count }));
}

async function countsByDay(ctx, id, workspaceId, dayCount) {
  const days = await workspaceDays(ctx, workspaceId, dayCount);
  // Where midnight splits an hour, that hour goes to the new day, so today never lacks an event.
  const spans = days.map(({ start, end }) => ({
    start: floorTo(start, HOUR),
    end: floorTo(end, HOUR),
  }));
  const hours = ctx.db.selectFrom('alert_counts').where('alertId', '=', id);
  const totals = await totalsByDay(ctx.db, spans, hours, 'hour', sql`sum(count)`);
  return days.map(({ day, start }, position) => ({ day, start, count: totals[position] }));
}

/** An alert's events per hour for 24h, or per day of its workspace for 7d and 30d. */
export const readCounts = (ctx, { id, workspaceId }, period = '24h') =>
  period === '24h'
    ? countsByHour(ctx, id)
    : countsByDay(ctx, id, workspaceId, DAYS_OF_PERIOD[period]);
