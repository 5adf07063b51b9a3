import { sql } from 'kysely';

// The full-text index follows its entries by itself, and attachments are messages in transit.
const DERIVED = /^(search_index|socket_io_attachments)/;

/** The tables that hold data, as `{name, columns}`, read from the live database. */
export async function listTables({ name: engineName, db }) {
  const schema =
    engineName === 'postgres'
      ? (await sql`select current_schema() as name`.execute(db)).rows[0].name
      : undefined;
  return (await db.introspection.getTables())
    .filter((table) => table.schema === schema && !DERIVED.test(table.name))
    .map(({ name, columns }) => ({
      name,
      columns: columns.map((column) => column.name),
      serials: columns.filter((column) => column.isAutoIncrementing).map((column) => column.name),
    }));
}
