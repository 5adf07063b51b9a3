import assert from 'node:assert/strict';
import { LRUCache } from 'lru-cache';

const compiled = new LRUCache({ maxSize: 300_000, sizeCalculation: ({ sql }) => sql.length });

function run(db, shape, parameters, build, needsNoAnswer) {
  const key = `${db.getExecutor().adapter.constructor.name} ${parameters.length} ${shape}`;
  let statement = compiled.get(key);
  if (!statement) {
    const { sql, queryId, query, parameters: bound } = build().compile(db);
    assert.deepEqual(bound, parameters);
    // Only the kind of the query is kept, since its tree holds this first call's values.
    statement = { sql, queryId, query: { kind: query.kind } };
    compiled.set(key, statement);
  }
  const { sql, queryId, query } = statement;
  return db.executeQuery({ sql, queryId, query, parameters, needsNoAnswer });
}

/**
 * Runs a statement whose text depends only on its `shape`, building it just once: in a storm,
 * building costs more than running. `parameters` are what `build` binds, in order. Resolves to rows.
 */
export const runReusing = async (db, shape, parameters, build) =>
  (await run(db, shape, parameters, build, false)).rows;

/**
 * The same for a write, which inside `transact` resolves once it is sent and before it has run. Its
 * failure comes from the next statement or from the commit.
 */
export async function sendWithoutWaiting(db, shape, parameters, build) {
  await run(db, shape, parameters, build, true);
}

/**
 * A project's rows of `select()` whose `column` holds one of `values`. Each length of the list is
 * another statement to build and prepare, so it is padded to a power of two.
 */
export async function lookUpReusing(db, shape, select, { projectId, column, values }) {
  if (values.length === 0) return [];
  const padded = [...values];
  while (!Number.isInteger(Math.log2(padded.length))) padded.push(values[0]);
  return runReusing(db, shape, [projectId, ...padded], () =>
    select().where('projectId', '=', projectId).where(column, 'in', padded),
  );
}
