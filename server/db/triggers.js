import { sql } from 'kysely';

// Released migrations call these, so what they create must not change.

export async function runAll(db, statements) {
  for (const statement of statements) await sql.raw(statement).execute(db);
}

/** The statements that make a trigger. `when` is all that comes between its name and its body. */
export function trigger(engine, name, when, statements) {
  const body = statements.map((statement) => `${statement};`).join('\n');
  if (engine.name === 'sqlite') return [`create trigger ${name} ${when} begin ${body} end`];
  return [
    `create function ${name}() returns trigger language plpgsql as $$ begin ${body} return null; end $$`,
    `create trigger ${name} ${when} execute function ${name}()`,
  ];
}

export const quoted = (columns) => columns.map((column) => `"${column}"`).join(', ');

/** A `when` for each row in which one of `columns` changes. Other updates do not run it. */
export function onChangeOf(table, columns) {
  const differs = columns.map((column) => `old."${column}" is distinct from new."${column}"`);
  return `after update of ${quoted(columns)} on ${table} for each row when (${differs.join(' or ')})`;
}
