import { useCallback, useState } from 'react';

/**
 * Rows picked from a list. `picked` is null outside selection, and otherwise `{isAll, ids}`, where
 * `ids` are the chosen rows or, with `isAll`, the ones left out.
 */
export function useSelection() {
  const [picked, setPicked] = useState(null);
  const toggle = useCallback(
    (id) =>
      setPicked((before) => {
        const ids = new Set(before?.ids);
        if (!ids.delete(id)) ids.add(id);
        return { isAll: before?.isAll ?? false, ids };
      }),
    [],
  );
  return {
    picked,
    toggle,
    has: (id) => picked.ids.has(id) !== picked.isAll,
    selectNone: () => setPicked({ isAll: false, ids: new Set() }),
    selectAll: () => setPicked({ isAll: true, ids: new Set() }),
    end: () => setPicked(null),
  };
}
