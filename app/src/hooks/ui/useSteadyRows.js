import { useLayoutEffect, useReducer, useRef } from 'react';
import { matchesFilters } from '../../../../rules/alerts';
import { arrangeAfresh, arrangeInPlace } from '../../utils/steadyRows';

function arrange(previous, live, { isHeld, keepsOrder }) {
  if (!previous) return arrangeAfresh(live);
  const inPlace = arrangeInPlace(previous, live);
  const hasRows = inPlace.places.some(({ isHidden }) => !isHidden);
  const stays = hasRows && (isHeld || (keepsOrder && !inPlace.isBehind));
  return stays ? inPlace : arrangeAfresh(live);
}

/**
 * The rows to show of a list from `useAlerts`. While `isHeld` none moves, and `catchUp` lets in
 * what waits. Worst first, a mere event moves none either, or a busy list could never be read.
 */
export function useSteadyRows(list, filters, isHeld) {
  const shown = useRef(null);
  const [, rearrange] = useReducer((count) => count + 1, 0);
  const live = {
    ...list,
    alerts: list.data,
    belongs: (alert) => matchesFilters(alert, filters),
  };
  const keepsOrder = filters.sort === 'severity';
  const arrangement = list.data ? arrange(shown.current, live, { isHeld, keepsOrder }) : null;
  useLayoutEffect(() => {
    shown.current = arrangement;
  });

  const { places, ...state } = arrangement ?? {};
  return {
    ...state,
    rows: places
      ?.filter(({ isHidden }) => !isHidden)
      .map(({ alert, hasLeft }) => ({ id: alert.id, alert, hasLeft })),
    catchUp() {
      shown.current = null;
      rearrange();
    },
  };
}
