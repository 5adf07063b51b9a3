const TYPES = {
  text: 'text',
  int: 'integer',
  big: 'bigint',
  time: 'bigint',
  real: 'double precision',
};

/**
 * Starts a table from `{column: kind}`. A kind is text, int, big, time (epoch milliseconds) or
 * real, with `?` when it may be null. A column named `id` is the primary key.
 */
export function defineTable(db, name, columns) {
  return Object.entries(columns).reduce(
    (table, [column, kind]) =>
      table.addColumn(column, TYPES[kind.replace('?', '')], (definition) => {
        if (column === 'id') return definition.notNull().primaryKey();
        return kind.endsWith('?') ? definition : definition.notNull();
      }),
    db.schema.createTable(name),
  );
}

export const defineIndex = (db, table, columns) =>
  db.schema
    .createIndex(`${table}_by_${columns.join('_')}`)
    .on(table)
    .columns(columns);
