import { TREND_HOURS } from '../../../rules/alerts.js';
import { recentDays } from '../../../rules/days.js';
import { floorTo, HOUR } from '../../../rules/time.js';

const DAYS_OF_PERIOD = { '7d': 7, '30d': 30 };

const firstTrendHour = ({ clock }) => floorTo(clock.now(), HOUR) - (TREND_HOURS - 1) * HOUR;

const hourlyTotals = ({ db }, alertIds, from, until) =>
  db
    .selectFrom('alert_counts')
    .select(['alertId', 'hour', 'count'])
    .where('alertId', 'in', alertIds)
    .where('hour', '>=', from)
    .where('hour', '<', until)
    .execute();

/** By alert id, the events of each of the last 24 hours, the current one last. */
export async function readTrends(ctx, alertIds, from = firstTrendHour(ctx)) {
  const trends = new Map(alertIds.map((id) => [id, Array(TREND_HOURS).fill(0)]));
  const totals = await hourlyTotals(ctx, alertIds, from, from + TREND_HOURS * HOUR);
  for (const { alertId, hour, count } of totals) trends.get(alertId)[(hour - from) / HOUR] = count;
  return trends;
}

async function countsByHour(ctx, id) {
  const from = firstTrendHour(ctx);
  const trends = await readTrends(ctx, [id], from);
  return trends.get(id).map((count, index) => ({ start: from + index * HOUR, count }));
}

async function countsByDay(ctx, id, workspaceId, dayCount) {
  const { timeZone } = await ctx.db
    .selectFrom('workspaces')
    .select('timeZone')
    .where('id', '=', workspaceId)
    .executeTakeFirstOrThrow();
  const days = recentDays(ctx.clock.now(), timeZone, dayCount);
  const totals = await hourlyTotals(ctx, [id], floorTo(days[0].start, HOUR), days.at(-1).end);
  // Where midnight splits an hour, that hour goes to the new day, so today never lacks an event.
  return days.map(({ day, start, end }) => ({
    day,
    start,
    count: totals
      .filter(({ hour }) => hour >= floorTo(start, HOUR) && hour < floorTo(end, HOUR))
      .reduce((sum, { count }) => sum + count, 0),
  }));
}

/** An alert's events per hour for 24h, or per day of its workspace for 7d and 30d. */
export const readCounts = (ctx, { id, workspaceId }, period = '24h') =>
  period === '24h'
    ? countsByHour(ctx, id)
    : countsByDay(ctx, id, workspaceId, DAYS_OF_PERIOD[period]);
