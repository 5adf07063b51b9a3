import { range } from 'es-toolkit/math';

export const rowsOf = (page) => page.getByTestId('alert-row');

export const rowOf = (page, words) => rowsOf(page).filter({ hasText: words });

/** Sends one event each for `count` alerts, "Shard 0 is down" first. Resolves to their ids. */
export async function raiseShards({ ingest }, count, { from = 0, severity = 'warning' } = {}) {
  const ids = [];
  for (const n of range(from, from + count))
    ids.push(await ingest({ message: `Shard ${n} is down`, fingerprint: `${n}`, severity }));
  return ids;
}
