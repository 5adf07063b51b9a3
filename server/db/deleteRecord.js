import { childrenOf } from './catalog.js';
import { wipeSoon } from './wipeSoon.js';

/** Deletes a row of `table`, the rows that the catalog says go with it, and soon their bytes. */
export async function deleteRecord({ db }, table, record) {
  for (const { name, parent } of childrenOf(table)) {
    // Given its project needlessly, SQLite would read all of the project's rows for the record's.
    const within = parent.within && { [parent.within]: record[parent.within] };
    await db
      .deleteFrom(name)
      .where((eb) => eb.and({ [parent.by]: record.id, ...within }))
      .execute();
  }
  await db.deleteFrom(table).where('id', '=', record.id).execute();
  await wipeSoon({ db });
}
