import { groupBy, uniqBy } from 'es-toolkit/array';
import { sql } from 'kysely';
import { insertRows } from '../../db/insertRows.js';
import { distinct } from '../delivery/outbox.js';

/** The same for every member's page of one alert. */
const CAUSE = ['alertId', 'workspaceId', 'projectId', 'cause', 'causeAt', 'wasAcknowledged'];
const STANDING = ['state', 'reason', 'dueAt', 'pushId', 'sentAt', 'remindersSent', 'remindsAgain'];
const COLUMNS = [...CAUSE, 'userId', ...STANDING];

const GRID = { fewestPages: 50, mostAlerts: 2000 };

const replacing = (insert) =>
  insert.onConflict((clash) =>
    clash
      .columns(['alertId', 'userId'])
      .doUpdateSet((eb) =>
        Object.fromEntries(
          ['cause', 'causeAt', 'wasAcknowledged', ...STANDING].map((column) => [
            column,
            eb.ref(`excluded.${column}`),
          ]),
        ),
      ),
  );

const valuesOf = (lists) =>
  sql`(values ${sql.join(lists.map((list) => sql`(${sql.join(list)})`))})`;

/** Every one of `causes` for every one of `userIds`, multiplied out by the database. */
async function saveGrid({ db }, causes, userIds, standing) {
  for (let start = 0; start < causes.length; start += GRID.mostAlerts) {
    const some = causes.slice(start, start + GRID.mostAlerts);
    // Without a where clause, SQLite would take "on conflict" for part of the join.
    const grid = sql`
      select cause.column1, cause.column2, cause.column3, cause.column4,
        cast(cause.column5 as bigint), cast(cause.column6 as integer),
        member.column1, ${sql.join(STANDING.map((column) => standing[column]))}
      from ${valuesOf(some.map((cause) => CAUSE.map((column) => cause[column])))} as cause
      cross join ${valuesOf(userIds.map((userId) => [userId]))} as member
      where true`;
    await replacing(db.insertInto('push_pages').columns(COLUMNS).expression(grid)).execute();
  }
}

/**
 * Stores pages. In a storm nearly all of them stand alike, and are sent as a list of alerts and a
 * list of members, so that the statement grows with their sum and not their product.
 */
export async function savePages(tx, pages) {
  const standingOf = (page) => STANDING.map((column) => page[column]).join();
  const odd = [];
  for (const alike of Object.values(groupBy(pages, standingOf))) {
    const causes = uniqBy(alike, ({ alertId }) => alertId);
    const userIds = distinct(alike, 'userId');
    const isGrid = alike.length === causes.length * userIds.length;
    if (isGrid && alike.length >= GRID.fewestPages) await saveGrid(tx, causes, userIds, alike[0]);
    else odd.push(alike);
  }
  const rowOf = (page) => Object.fromEntries(COLUMNS.map((column) => [column, page[column]]));
  await insertRows(tx.db, 'push_pages', odd.flat().map(rowOf), replacing);
}
