import { useEffect, useId } from 'react';
import { create } from 'zustand';

// A sheet covers the app, and iOS shows a dialog only from the sheet on top. So toasts and
// questions are drawn by the top layer: the newest open sheet, or else the root, which has no id.

const useLayers = create(() => ({ ids: [] }));

/** Makes its component a layer for as long as it is mounted. Returns the layer's id. */
export function useLayer() {
  const id = useId();
  useEffect(() => {
    useLayers.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useLayers.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
  return id;
}

export const useIsTopLayer = (id) => useLayers(({ ids }) => ids.at(-1) === id);
