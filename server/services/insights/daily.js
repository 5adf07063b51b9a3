import { sql } from 'kysely';
import { floorTo, HOUR } from '../../../rules/time.js';
import { totalsByDay } from '../../db/totalsByDay.js';

// The length of the blocks in which the database also adds up quarter hours.
const BLOCK = 4 * HOUR;

const nearestBlock = (time) => floorTo(time + BLOCK / 2, BLOCK);

/**
 * For each of some consecutive days, the sum of a `column` of the projects' quarter hours. That is
 * its `blocks`, corrected by the `quarters` between each midnight and the nearest start of a block.
 */
export async function quartersByDay({ db }, { quarters, blocks, column }, projectIds, days) {
  const sumsOf = (table, time, spans) => {
    const rows = db.selectFrom(table).where('projectId', 'in', projectIds);
    return totalsByDay(db, spans, rows, time, sql`sum(${sql.ref(column)})`);
  };
  const inBlocks = ({ start, end }) => ({ start: nearestBlock(start), end: nearestBlock(end) });
  const gaps = [days[0].start, ...days.map(({ end }) => end)].map((midnight) => {
    const block = nearestBlock(midnight);
    const [start, end] = [Math.min(block, midnight), Math.max(block, midnight)];
    return { start, end, sign: Math.sign(midnight - block) };
  });
  const [whole, inGaps] = await Promise.all([
    sumsOf(blocks, 'block', days.map(inBlocks)),
    sumsOf(quarters, 'quarter', gaps),
  ]);
  const upToMidnight = (day) => gaps[day].sign * inGaps[day];
  return whole.map((total, day) => total - upToMidnight(day) + upToMidnight(day + 1));
}

/** The projects that have `rows`, each with its earliest `column` as `time`: one index step. */
export async function firstByProject(db, projectIds, rows, column) {
  const ofOneProject = rows
    .select(({ fn }) => fn.min(column).as('time'))
    .whereRef('projectId', '=', 'projects.id');
  const firsts = await db
    .selectFrom('projects')
    .select(['createdAt', ofOneProject.as('time')])
    .where('id', 'in', projectIds)
    .execute();
  return firsts.filter(({ time }) => time !== null);
}

/** Days that ended before anything was recorded are gaps. Later days with nothing are zeros. */
export function withGapsBefore(firsts, days, totals) {
  const first = Math.min(...firsts.map(({ time }) => time));
  return totals.map((total, position) => (days[position].end > first ? total : null));
}

const EVENTS = { quarters: 'project_counts', blocks: 'event_tallies', column: 'count' };

export const firstEvents = ({ db }, projectIds) =>
  firstByProject(db, projectIds, db.selectFrom(EVENTS.quarters), 'quarter');

/** Events by day, from the totals that ingest keeps. */
export async function eventsByDay(ctx, projectIds, days) {
  const [firsts, totals] = await Promise.all([
    firstEvents(ctx, projectIds),
    quartersByDay(ctx, EVENTS, projectIds, days),
  ]);
  return withGapsBefore(firsts, days, totals);
}
