import { createContext, use, useId, useLayoutEffect } from 'react';
import { create } from 'zustand';
import { useQuestion } from './confirm';

// A sheet covers the app, and iOS presents a modal only from the one on top: any other is never
// shown, even later. So a sheet opens only once the layer that holds it is on top, and toasts and
// questions are drawn by the top layer: the newest open sheet, or else the root, which has no id.

const useLayers = create(() => ({ ids: [] }));

export const LayerContext = createContext(undefined);

/** Makes its component a layer until it is unmounted. Returns its id, or null while it waits. */
export function useLayer() {
  const id = useId();
  const holder = use(LayerContext);
  const ids = useLayers((layers) => layers.ids);
  const isAsking = useQuestion(({ question }) => Boolean(question));
  useLayoutEffect(() => {
    const open = useLayers.getState().ids;
    if (!isAsking && open.at(-1) === holder) useLayers.setState({ ids: [...open, id] });
  }, [id, holder, ids, isAsking]);
  useLayoutEffect(
    () => () => useLayers.setState((open) => ({ ids: open.ids.filter((other) => other !== id) })),
    [id],
  );
  return ids.includes(id) ? id : null;
}

export const useIsTopLayer = (id) => useLayers(({ ids }) => ids.at(-1) === id);
