import { sql } from 'kysely';

// Totals by day are one small index range for each day, so no row ever leaves the database.

/** A table of `{dayStart, dayEnd}`. Both engines name the columns of `values` alike. */
function daysTable(days) {
  const rows = days.map(({ start, end }) => `(${Number(start)}, ${Number(end)})`);
  return sql`(
    select cast(column1 as bigint) as "dayStart", cast(column2 as bigint) as "dayEnd"
    from (values ${sql.raw(rows.join())}) as given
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
    .orderBy('days.dayStart')
    .execute();
  return totals.map(({ total }) => total);
}
