// A live list whose rows keep their places. An arrangement is `{places, asOf, total, unseen,
// isBehind}`: `asOf` and `total` are the server's at the time of arranging, `unseen` counts the
// alerts that have opened since, and `isBehind` says that arranging afresh would matter.

const placeOf = (alert) => ({ alert, placedSeverity: alert.severity });

export const arrangeAfresh = ({ alerts, asOf, total }) => ({
  places: alerts.map(placeOf),
  asOf,
  total,
  unseen: 0,
  isBehind: false,
});

/**
 * Brings rows up to date without moving any. One that someone else took off the list stays, as
 * `hasLeft`; one that this device took off (`ownIds`) is `isHidden`, and keeps its place for Undo.
 */
export function arrangeInPlace(previous, { alerts, asOf, total, hasMore, ownIds, belongs }) {
  const current = new Map(alerts.map((alert) => [alert.id, alert]));
  const kept = previous.places.map((place) => {
    const alert = current.get(place.alert.id);
    if (alert) return { alert, placedSeverity: place.placedSeverity, hasLeft: !belongs(alert) };
    // While there are more pages, it may only have been pushed on to one of them.
    const hasLeft = place.hasLeft || !hasMore;
    return { ...place, hasLeft, isHidden: place.isHidden || ownIds.has(place.alert.id) };
  });

  const placedIds = new Set(kept.map(({ alert }) => alert.id));
  const lastPlaced = alerts.findLastIndex(({ id }) => placedIds.has(id));
  const raisedHere = [];
  const nextPage = [];
  const waiting = [];
  alerts.forEach((alert, index) => {
    if (placedIds.has(alert.id)) return;
    if (alert.notSent) raisedHere.push(placeOf(alert));
    else if (index > lastPlaced && alert.escalatedAt <= previous.asOf && lastPlaced >= 0) {
      nextPage.push(placeOf(alert));
    } else waiting.push(alert);
  });

  const places = [...raisedHere, ...kept, ...nextPage];
  const isMisplaced = ({ alert, placedSeverity, hasLeft, isHidden }) =>
    !isHidden && (hasLeft || alert.severity !== placedSeverity);
  const isBehind = waiting.length > 0 || places.some(isMisplaced);
  if (!isBehind) return { places, asOf, total, unseen: 0, isBehind };
  const opened = waiting.filter(({ escalatedAt }) => escalatedAt > previous.asOf).length;
  // More may have opened than the loaded pages hold.
  const unseen = Math.max(opened, hasMore ? total - previous.total : 0);
  return { places, asOf: previous.asOf, total: previous.total, unseen, isBehind };
}
