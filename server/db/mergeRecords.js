import { sql } from 'kysely';
import { childrenOf } from './catalog.js';

const COMBINE = {
  sum: (kept, added) => sql`${kept} + ${added}`,
  min: (kept, added) => sql`case when ${added} < ${kept} then ${added} else ${kept} end`,
  max: (kept, added) => sql`case when ${added} > ${kept} then ${added} else ${kept} end`,
};

/** Copies one record's rows to another, combining those whose `key` it has already. */
function combineRows(db, table, isOfPart, toId) {
  const { by, onMerge } = table.parent;
  const columns = ['plain', 'times', 'flags', 'json', 'internal'].flatMap((kind) => table[kind]);
  const copied = columns.map((name) => (name === by ? sql`cast(${toId} as text)`.as(by) : name));
  const changes = Object.entries(COMBINE).flatMap(([how, combine]) =>
    (onMerge[how] ?? []).map((name) => [
      name,
      combine(sql.ref(`${table.name}.${name}`), sql.ref(`excluded.${name}`)),
    ]),
  );
  return db
    .insertInto(table.name)
    .columns(columns)
    .expression(db.selectFrom(table.name).select(copied).where(isOfPart))
    .onConflict((clash) => {
      const onKey = clash.columns([by, ...onMerge.key]);
      return changes.length > 0
        ? onKey.doUpdateSet(Object.fromEntries(changes))
        : onKey.doNothing();
    })
    .execute();
}

/** Deletes the rows `ids` of a table, and gives `record` what goes with them, as the catalog says. */
export async function mergeRecords({ db }, tableName, record, ids) {
  for (const table of childrenOf(tableName)) {
    const { by, within, onMerge } = table.parent;
    if (!onMerge) throw new Error(`The catalog does not say how ${table.name} merges`);
    const isOf = (some) => (eb) =>
      eb.and([eb(by, 'in', some), ...(within ? [eb(within, '=', record[within])] : [])]);
    if (onMerge === 'move') {
      await db.updateTable(table.name).set(by, record.id).where(isOf(ids)).execute();
      continue;
    }
    if (onMerge.key) for (const id of ids) await combineRows(db, table, isOf([id]), record.id);
    await db.deleteFrom(table.name).where(isOf(ids)).execute();
  }
  await db.deleteFrom(tableName).where('id', 'in', ids).execute();
}
