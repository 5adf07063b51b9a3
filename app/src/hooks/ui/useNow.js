import { useSyncExternalStore } from 'react';
import { floorTo, SECOND } from '../../../../rules/time';

const STEP = 15 * SECOND;

function subscribe(onChange) {
  const timer = setInterval(onChange, STEP);
  return () => clearInterval(timer);
}

/** The time, fresh enough for "2 min ago". */
export const useNow = () => useSyncExternalStore(subscribe, () => floorTo(Date.now(), STEP));
