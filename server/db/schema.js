import { sql } from 'kysely';
import { isDerived } from './catalog.js';

/** The tables that hold data, as `{name, columns}`, read from the live database. */
export async function listTables({ name: engineName, db }) {
  const schema =
    engineName === 'postgres'
      ? (await sql`select current_schema() as name`.execute(db)).rows[0].name
      : undefined;
  return (await db.introspection.getTables())
    .filter((table) => table.schema === schema && !isDerived(table.name))
    .map(({ name, columns }) => ({
      name,
      columns: columns.map((column) => column.name),
      serials: columns.filter((column) => column.isAutoIncrementing).map((column) => column.name),
    }));
}

export async function countRows(engine) {
  let total = 0;
  for (const { name } of await listTables(engine)) {
    const { rows } = await sql`select count(*) as found from ${sql.table(name)}`.execute(engine.db);
    total += rows[0].found;
  }
  return total;
}
