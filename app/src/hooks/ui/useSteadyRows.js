import { useLayoutEffect, useReducer, useRef, useState } from 'react';
import { matchesFilters } from '../../../../rules/alerts';
import { PAGE_SIZE } from '../../../../rules/limits';
import { arrangeAfresh, arrangeInPlace } from '../../utils/steadyRows';
import { useAlertsById } from '../data/alerts';

// Rows are looked up a page at a time. The pages overlap by half, so one always covers the screen.
const STRIDE = PAGE_SIZE.usual / 2;

/** The ids of the page of rows at `start`, if newer alerts have pushed any out of the loaded list. */
function displacedIds(arrangement, start, { data, hasMore }) {
  if (!arrangement || !hasMore) return [];
  const ids = arrangement.places
    .filter(({ isHidden }) => !isHidden)
    .slice(start, start + PAGE_SIZE.usual)
    .map(({ alert }) => alert.id);
  const listedIds = new Set(data.map(({ id }) => id));
  return ids.every((id) => listedIds.has(id)) ? [] : ids;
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
    displaced: useAlertsById(displacedIds(shown.current, start, list), filters),
  };
  const arrangement = list.data ? arrange(shown.current, live, isHeld) : null;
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
