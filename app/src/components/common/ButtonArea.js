import { createContext, useContext, useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';

// A smaller move leaves a button under the finger that aimed at it.
const NUDGE = 8;

export const ButtonAreaContext = createContext(null);

/**
 * A view whose buttons notice when a change of its content moves them, which scrolling is not.
 * `top` is where it begins on the screen. Without one, it is pinned by its lower edge.
 */
export function ButtonArea({ top, children, style }) {
  const view = useRef(null);
  const [height, setHeight] = useState(0);
  const area = useMemo(() => ({ view, height, top: top ?? -height }), [top, height]);
  return (
    <View
      ref={view}
      style={style}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <ButtonAreaContext value={area}>{children}</ButtonAreaContext>
    </View>
  );
}

/** For the view with this `ref` and `onLayout`: how many `moves` it has made in its `ButtonArea`. */
export function useMoves() {
  const area = useContext(ButtonAreaContext);
  const ref = useRef(null);
  const lastPlace = useRef(null);
  const [moves, setMoves] = useState(0);

  function onLayout() {
    if (!area?.height) return;
    ref.current?.measureLayout(area.view.current, (x, yInArea) => {
      const y = area.top + yInArea;
      const before = lastPlace.current ?? { x, y };
      lastPlace.current = { x, y };
      if (Math.hypot(x - before.x, y - before.y) > NUDGE) setMoves((count) => count + 1);
    });
  }
  useEffect(onLayout, [area]);
  return { ref, onLayout, moves };
}
