import { takesEventAt } from '../../../rules/alertLifecycle.js';
import { insertRows } from '../../db/insertRows.js';
import { codesOf } from '../../sources/grouping/keys.js';
import { findCandidates } from './candidates.js';
import { bestMatches } from './grouping.js';
import { findVariants } from './variants.js';

// An event's own group key may not be its alert's: after an upgrade, a late source map or a merge,
// or when it is one of many variants. Such an event gets the key that it `leadsTo`.

function createRoutes({ alerts, furtherKeys }) {
  const matches = bestMatches(alerts);
  const further = new Map(furtherKeys.map((row) => [row.groupKey, row]));
  const statedCodes = (alert) => (alert.statedCodes ??= codesOf(alert.firstVersionMessage ?? ''));

  function taking(key, { receivedAt }) {
    const alert = matches.get(key);
    return alert && takesEventAt(alert, receivedAt) ? alert : undefined;
  }

  /** Where a key leads, as `{leadsTo, alertId, partId}`, with `isLive` if an alert there is. */
  function follow({ key, codes }, event) {
    const own = taking(key, event);
    if (own && (codes === undefined || codes === statedCodes(own)))
      return { leadsTo: key, alertId: own.id, partId: null, isLive: true };
    const row = further.get(key);
    if (!row || (codes !== undefined && codes !== (row.codes ?? ''))) return undefined;
    const isLive = Boolean(taking(row.leadsTo, event));
    // A merge outlasts its alert, so that the problem comes back as one.
    return isLive || row.partId ? { ...row, isLive } : undefined;
  }

  const learned = [];

  function keyOf(event) {
    const own = follow({ key: event.groupKey }, event);
    const earlier = event.earlierKeys.map((key) => follow(key, event));
    const ways = [...earlier, own].filter(Boolean);
    const way = ways.find(({ isLive }) => isLive) ?? ways[0];
    if (way && !own && way.leadsTo !== event.groupKey) {
      const { leadsTo, alertId, partId } = way;
      const row = { groupKey: event.groupKey, leadsTo, alertId, partId, codes: null };
      further.set(row.groupKey, row);
      learned.push(row);
    }
    return way?.leadsTo;
  }

  return { keyOf, learned };
}

export const saveFurtherKeys = ({ db }, projectId, rows) =>
  insertRows(
    db,
    'alert_keys',
    rows.map((row) => ({ ...row, projectId })),
    (insert) =>
      insert.onConflict((clash) =>
        clash.columns(['projectId', 'groupKey']).doUpdateSet(({ ref }) => ({
          leadsTo: ref('excluded.leadsTo'),
          alertId: ref('excluded.alertId'),
          partId: ref('excluded.partId'),
          codes: ref('excluded.codes'),
        })),
      ),
  );

/** Resolves to the `events`, each with its `leadsTo`, and the `alerts` that they may join. */
export async function routeEvents(tx, projectId, events, candidates) {
  const routes = createRoutes(candidates);
  const routed = events.map((event) => ({ leadsTo: routes.keyOf(event), ...event }));
  const unrouted = routed.filter(({ leadsTo }) => !leadsTo);
  const [variants] = await Promise.all([
    findVariants(tx, projectId, unrouted),
    saveFurtherKeys(tx, projectId, routes.learned),
  ]);

  let { alerts } = candidates;
  if (variants.size > 0) {
    for (const [event, changes] of variants) Object.assign(event, changes, { earlierKeys: [] });
    const shared = await findCandidates(tx, projectId, [...variants.keys()]);
    const { keyOf } = createRoutes(shared);
    for (const event of variants.keys()) event.leadsTo = keyOf(event);
    alerts = [...alerts, ...shared.alerts];
  }
  for (const event of unrouted) event.leadsTo ??= event.groupKey;
  return { events: routed, alerts };
}
