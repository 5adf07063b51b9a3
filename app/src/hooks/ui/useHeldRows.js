import { useLayoutEffect, useReducer, useRef } from 'react';

/**
 * `wanted`, or while `isHeld` the rows that were last shown, each as `known` now has it. They are
 * `isBehind` when others should be shown, and `catchUp` lets those in.
 */
export function useHeldRows(wanted, known, isHeld) {
  const shown = useRef(null);
  const [, redraw] = useReducer((count) => count + 1, 0);
  const current = (row) => known?.find(({ id }) => id === row.id) ?? row;
  const rows = isHeld && shown.current ? shown.current.map(current) : wanted;
  useLayoutEffect(() => {
    shown.current = rows;
  });
  return {
    rows: rows ?? [],
    isBehind: Boolean(wanted?.some(({ id }) => !rows.some((row) => row.id === id))),
    catchUp() {
      shown.current = null;
      redraw();
    },
  };
}
