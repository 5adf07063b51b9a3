import { minBy } from 'es-toolkit/array';

const writesByEngine = new WeakMap();

function writesOf(engine) {
  if (!writesByEngine.has(engine)) writesByEngine.set(engine, new Set());
  return writesByEngine.get(engine);
}

/** Runs `transaction`, and lists it as open from now, through its wait for a turn, to its end. */
export async function listAsOpen({ engine, clock }, transaction) {
  const write = { since: clock.now() };
  writesOf(engine).add(write);
  try {
    return await transaction();
  } finally {
    writesOf(engine).delete(write);
  }
}

/** How many of this server's writes are open, and the age of the oldest. */
export function readOpenWrites({ engine, clock }) {
  const writes = [...writesOf(engine)];
  const oldest = minBy(writes, ({ since }) => since);
  return { count: writes.length, age: oldest ? clock.now() - oldest.since : 0 };
}
