import { standsAsAt } from '../../../rules/alerts';
import { isWorse } from '../../../rules/severity';

// A live list whose rows keep their places. An arrangement is `{places, asOf, total, hasMore,
// unseen, isBehind}`: `asOf` and `total` are the server's at the time of arranging, `unseen` counts
// the alerts that have opened since, and `isBehind` says that arranging afresh would matter.

const placeOf = (alert) => ({ alert, placedSeverity: alert.severity });

export const arrangeAfresh = ({ alerts, asOf, total, hasMore }) => ({
  places: alerts.map(placeOf),
  asOf,
  total,
  hasMore,
  unseen: 0,
  isBehind: false,
});

/** A place as it now is, or nothing if it is given up. */
function refreshPlace(place, listed, { displaced, hasMore, ownIds, belongs }) {
  const { id, version, escalatedAt } = place.alert;
  const lookedUp = displaced?.get(id);
  const alert = listed ?? (lookedUp?.version >= version ? lookedUp : undefined);
  if (!alert) {
    // While there are more pages, it may only have been pushed on to one of them.
    const hasLeft = place.hasLeft || !hasMore || lookedUp === null;
    return { ...place, hasLeft, isHidden: place.isHidden || ownIds.has(id) };
  }
  const hasLeft = !belongs(alert) || (!listed && !hasMore);
  if (hasLeft && (place.isHidden || (!listed && ownIds.has(id))))
    return { ...place, isHidden: true };
  // The rows below have closed up, so one that has come back by itself waits like any new one.
  const hasComeBack =
    alert.escalatedAt > escalatedAt || alert.reopenedAt !== place.alert.reopenedAt;
  if (place.isHidden && hasComeBack) return undefined;
  return { alert, placedSeverity: place.placedSeverity, hasLeft };
}

/** Sorts the listed alerts that have no place into `raisedHere`, `nextPage` and `waiting`. */
function sortNewcomers(previous, kept, { alerts, hasMore, keepsOrder }) {
  const placedIds = new Set(kept.map(({ alert }) => alert.id));
  const lastPlaced = alerts.findLastIndex(({ id }) => placedIds.has(id));
  const mayHaveMovedUp = ({ severity }) =>
    keepsOrder && previous.hasMore && !isWorse(severity, kept.at(-1)?.placedSeverity ?? 'info');
  const sorted = { raisedHere: [], nextPage: [], waiting: [] };
  alerts.forEach((alert, index) => {
    if (placedIds.has(alert.id)) return;
    const isBelow = (lastPlaced >= 0 && index > lastPlaced) || mayHaveMovedUp(alert);
    if (alert.notSent) sorted.raisedHere.push(alert);
    else sorted[isBelow && standsAsAt(alert, previous.asOf) ? 'nextPage' : 'waiting'].push(alert);
  });
  // Events keep bringing other alerts on to the loaded pages, and the rows must not grow with them.
  const present = kept.filter(({ hasLeft, isHidden }) => !hasLeft && !isHidden).length;
  if (hasMore && keepsOrder) sorted.nextPage.splice(Math.max(0, alerts.length - present));
  return sorted;
}

/**
 * Brings rows up to date without moving any. One that someone else took off the list stays, as
 * `hasLeft`; one that this device took off (`ownIds`) is `isHidden`, and keeps its place for Undo.
 * `displaced` has, by id, rows that the loaded pages no longer hold, or null for a deleted one.
 * If the list `keepsOrder`, an alert that only its events brought up from a later page is no news.
 */
export function arrangeInPlace(previous, live) {
  const { alerts, asOf, total, hasMore } = live;
  const current = new Map(alerts.map((alert) => [alert.id, alert]));
  const kept = previous.places.flatMap(
    (place) => refreshPlace(place, current.get(place.alert.id), live) ?? [],
  );
  const { raisedHere, nextPage, waiting } = sortNewcomers(previous, kept, live);

  const places = [...raisedHere.map(placeOf), ...kept, ...nextPage.map(placeOf)];
  const isMisplaced = ({ alert, placedSeverity, hasLeft, isHidden }) =>
    !isHidden && (hasLeft || alert.severity !== placedSeverity);
  const isBehind = waiting.length > 0 || places.some(isMisplaced);
  if (!isBehind) return { places, asOf, total, hasMore, unseen: 0, isBehind };
  const opened = waiting.filter(({ escalatedAt }) => escalatedAt > previous.asOf).length;
  // More may have opened than the loaded pages hold.
  const unseen = Math.max(opened, hasMore ? total - previous.total : 0);
  return { places, asOf: previous.asOf, total: previous.total, hasMore, unseen, isBehind };
}
