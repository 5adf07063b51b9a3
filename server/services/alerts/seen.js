import { unindexed } from '../../db/unindexed.js';
import { rowsNarrowedTo } from './narrowing.js';

/** The history's kinds that can bring an alert into a filter without making it worse. */
function kindsJoining({ status, severity, assigneeId, q }) {
  const lacks = (...statuses) => status && statuses.some((name) => !status.includes(name));
  return [
    status && ['unmuted', 'mute_expired', 'reopened'],
    lacks('open') && 'acknowledged',
    lacks('open', 'acknowledged') && 'muted',
    lacks('open', 'acknowledged', 'muted') && ['resolved', 'recovered'],
    severity && 'lowered',
    assigneeId && 'assigned',
    q && 'retitled',
    'merged',
  ]
    .flat()
    .filter(Boolean);
}

/** A member's own changes do not count, as their queue may hold them just before this call. */
const stepsInto = ({ db }, { userId, filter, time }) =>
  db
    .selectFrom('alert_history')
    .where('kind', 'in', kindsJoining(filter))
    .where('at', '>', time)
    .where((eb) => eb.or([eb('actorId', 'is', null), eb('actorId', '<>', userId)]));

/**
 * Resolves to `wasSeen(ids)`, a test for those of some alerts that a member's list showed at `time`,
 * and no milder than they are now. The others have opened, got worse or joined its `filter` since.
 * A customer's names are found only once, as deleting one batch may remove what ties them together.
 */
export async function recallList(ctx, seen) {
  const { projectIds, filter, time } = seen;
  const setsThen = await rowsNarrowedTo(ctx, { ...filter, projectIds }, time);
  return (ids) => (eb) => {
    const idsOf = (rows) => rows.select('alertId').where('alertId', 'in', ids);
    return eb.and(
      [
        eb('escalatedAt', '<=', time),
        filter && eb('id', 'not in', idsOf(stepsInto(ctx, seen))),
        // A search may have come to find it by a new endpoint or function.
        filter?.q && eb('placesChangedAt', 'is', null).or('placesChangedAt', '<=', time),
        ...setsThen.map(({ rows }) => eb(unindexed('id'), 'in', idsOf(rows))),
      ].filter(Boolean),
    );
  };
}
