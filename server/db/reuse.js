import assert from 'node:assert/strict';
import { LRUCache } from 'lru-cache';

const compiled = new LRUCache({ maxSize: 1_000_000, sizeCalculation: ({ sql }) => sql.length });

/**
 * Runs a statement whose text depends only on its `shape`, building it just once: in a storm,
 * building costs more than running. `parameters` are what `build` binds, in order. Resolves to rows.
 */
export async function runReusing(db, shape, parameters, build) {
  const key = `${db.getExecutor().adapter.constructor.name} ${parameters.length} ${shape}`;
  let statement = compiled.get(key);
  if (!statement) {
    const { sql, queryId, query, parameters: bound } = build().compile(db);
    assert.deepEqual(bound, parameters);
    // Only the kind of the query is kept, since its tree holds this first call's values.
    statement = { sql, queryId, query: { kind: query.kind } };
    compiled.set(key, statement);
  }
  return (await db.executeQuery({ ...statement, parameters })).rows;
}
