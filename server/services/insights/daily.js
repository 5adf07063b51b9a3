import { sql } from 'kysely';

// Totals by day are one small index range for each day, so no row ever leaves the database.

/** A table of `{position, dayStart, dayEnd}`. Both engines name the columns of `values` alike. */
function daysTable(days) {
  const rows = days.map(({ start, end }, position) => sql`(${position}, ${start}, ${end})`);
  return sql`(
    select cast(column1 as integer) as position,
      cast(column2 as bigint) as "dayStart",
      cast(column3 as bigint) as "dayEnd"
    from (values ${sql.join(rows)}) as given
  )`.as('days');
}

/** For each day, an `aggregate` over those of `rows` whose time `column` falls on it. */
export async function totalsByDay(db, days, rows, column, aggregate) {
  const ofOneDay = rows
    .select(sql`coalesce(${aggregate}, 0)`.as('total'))
    .where(column, '>=', sql.ref('days.dayStart'))
    .where(column, '<', sql.ref('days.dayEnd'));
  const totals = await db
    .selectFrom(daysTable(days))
    .select(ofOneDay.as('total'))
    .orderBy('days.position')
    .execute();
  return totals.map(({ total }) => total);
}

/** The earliest `column` of `rowsOf(projectIds)`, or Infinity. By project, it is one index step. */
export async function earliest(rowsOf, projectIds, column) {
  const firsts = await Promise.all(
    projectIds.map((id) =>
      rowsOf([id])
        .select(({ fn }) => fn.min(column).as('time'))
        .executeTakeFirst(),
    ),
  );
  return Math.min(...firsts.map(({ time }) => time ?? Infinity));
}

/** Days that ended before anything was recorded are gaps. Later days with nothing are zeros. */
export const withGapsBefore = (first, days, totals) =>
  totals.map((total, position) => (days[position].end > first ? total : null));

/** Events by day, from the totals that ingest keeps. */
export async function eventsByDay({ db }, projectIds, days) {
  const countsOf = (ids) => db.selectFrom('project_counts').where('projectId', 'in', ids);
  const [first, totals] = await Promise.all([
    earliest(countsOf, projectIds, 'quarter'),
    totalsByDay(db, days, countsOf(projectIds), 'quarter', sql`sum(count)`),
  ]);
  return withGapsBefore(first, days, totals);
}
