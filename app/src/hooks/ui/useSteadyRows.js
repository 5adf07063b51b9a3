import { useLayoutEffect, useReducer, useRef, useState } from 'react';
import { matchesFilters } from '../../../../rules/alerts';
import { PAGE_SIZE } from '../../../../rules/limits';
import { arrangeAfresh, arrangeInPlace } from '../../utils/steadyRows';
import { useAlertsById } from '../data/alerts';

// Rows are looked up a page at a time. The pages overlap by half, so one always covers the screen.
const STRIDE = PAGE_SIZE.usual / 2;

/**
 * The ids of the page of rows at `start`, if newer alerts have pushed any out of the loaded list,
 * or a fetch took one off before the news of why.
 */
function displacedIds(arrangement, start, { alerts, hasMore, belongs, ownIds }, isHeld) {
  if (!arrangement || !alerts) return [];
  const shown = arrangement.places
    .filter(({ isHidden }) => !isHidden)
    .slice(start, start + PAGE_SIZE.usual)
    .map(({ alert }) => alert);
  const listedIds = new Set(alerts.map(({ id }) => id));
  const isUnexplained = (alert) =>
    !listedIds.has(alert.id) && (hasMore || (isHeld && belongs(alert) && !ownIds.has(alert.id)));
  return shown.some(isUnexplained) ? shown.map(({ id }) => id) : [];
}

function arrange(previous, live, isHeld) {
  if (!previous) return arrangeAfresh(live);
  const inPlace = arrangeInPlace(previous, live);
  const hasRows = inPlace.places.some(({ isHidden }) => !isHidden);
  const stays = hasRows && (isHeld || (live.keepsOrder && !inPlace.isBehind));
  return stays ? inPlace : arrangeAfresh(live);
}

/**
 * The rows to show of a list from `useAlerts`. While `isHeld` none moves, and `catchUp` lets in
 * what waits. Worst first, a mere event moves none either, or a busy list could never be read.
 * Tell `lookAt` the index of the first row in view, and the rows there stay current.
 */
export function useSteadyRows(list, filters, isHeld) {
  const shown = useRef(null);
  const [, rearrange] = useReducer((count) => count + 1, 0);
  const [start, setStart] = useState(0);
  const live = {
    ...list,
    alerts: list.data,
    belongs: (alert) => matchesFilters(alert, filters),
    keepsOrder: filters.sort === 'severity',
  };
  const displaced = useAlertsById(displacedIds(shown.current, start, live, isHeld), filters);
  const arrangement = list.data ? arrange(shown.current, { ...live, displaced }, isHeld) : null;
  useLayoutEffect(() => {
    shown.current = arrangement;
  });

  const { places, ...state } = arrangement ?? {};
  return {
    ...state,
    rows: places
      ?.filter(({ isHidden }) => !isHidden)
      .map(({ alert, hasLeft }) => ({ id: alert.id, alert, hasLeft })),
    lookAt: (index) => setStart(Math.max(0, index - (index % STRIDE))),
    catchUp() {
      shown.current = null;
      rearrange();
    },
  };
}
