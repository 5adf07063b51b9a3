import { groupBy, keyBy } from 'es-toolkit/array';
import { PUSH } from '../../../rules/push.js';
import { insertRows } from '../../db/insertRows.js';
import { rowsWhereIn } from '../../db/rowsWhereIn.js';
import { distinct } from '../delivery/outbox.js';

const AT_REST = { periodStart: 0, causes: 0, lastCauseAt: 0, floodsUntil: 0 };

const keyOf = ({ projectId, severity }) => projectId + severity;

const replacing = (insert) =>
  insert.onConflict((clash) =>
    clash
      .columns(['projectId', 'severity'])
      .doUpdateSet(({ ref }) =>
        Object.fromEntries(Object.keys(AT_REST).map((name) => [name, ref(`excluded.${name}`)])),
      ),
  );

/** Counts a cause into its `pace`. A flood lasts until a whole period has been calm. */
function count(pace, { at, severity }) {
  const isFirstCritical = severity === 'critical' && at >= pace.lastCauseAt + PUSH.stormPeriod;
  if (at >= pace.periodStart + PUSH.stormPeriod)
    Object.assign(pace, { periodStart: at, causes: 0 });
  pace.causes += 1;
  pace.lastCauseAt = at;
  if (pace.causes > PUSH.floodFrom) pace.floodsUntil = pace.periodStart + 2 * PUSH.stormPeriod;
  return { isFirstCritical, isInFlood: !isFirstCritical && at < pace.floodsUntil };
}

/**
 * Says of each cause, which must have its alert's `severity`, whether it `isFirstCritical` of its
 * project in a minute, and whether it `isInFlood`.
 */
export async function measurePace({ db }, causes) {
  const all = db.selectFrom('push_paces').selectAll();
  const stored = keyBy(await rowsWhereIn(all, 'projectId', distinct(causes, 'projectId')), keyOf);
  const paces = [];
  const measured = Object.entries(groupBy(causes, keyOf)).flatMap(([key, alike]) => {
    const [{ projectId, severity }] = alike;
    const pace = stored[key] ?? { projectId, severity, ...AT_REST };
    paces.push(pace);
    return alike.map((cause) => ({ ...cause, ...count(pace, cause) }));
  });
  await insertRows(db, 'push_paces', paces, replacing);
  return measured.sort((a, b) => a.at - b.at);
}
