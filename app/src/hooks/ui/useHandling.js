import { useEffect, useRef, useState } from 'react';
import { SECOND } from '../../../../rules/time';

// Long enough to read the next row and reach for it.
const PAUSE = 4 * SECOND;
const TOP_SLACK = 8;

/**
 * Whether someone is in the middle of a list: it is scrolled, or a finger, mouse or key was on it
 * a moment ago. Spread `inputs` on a view around the list, and give the list `onScroll`.
 */
export function useHandling() {
  const [isTouched, setTouched] = useState(false);
  const [isScrolled, setScrolled] = useState(false);
  const isFingerDown = useRef(false);
  const timer = useRef();
  useEffect(() => () => clearTimeout(timer.current), []);

  function stir() {
    setTouched(true);
    clearTimeout(timer.current);
    timer.current = setTimeout(() => setTouched(isFingerDown.current), PAUSE);
  }
  const finger = (isDown) => () => {
    isFingerDown.current = isDown;
    stir();
  };

  return {
    isHandled: isTouched || isScrolled,
    onScroll: ({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > TOP_SLACK),
    inputs: {
      onTouchStart: finger(true),
      onTouchEnd: finger(false),
      onTouchCancel: finger(false),
      onPointerDown: finger(true),
      onPointerUp: finger(false),
      onPointerLeave: finger(false),
      onPointerMove: stir,
      onKeyDownCapture: stir,
    },
  };
}
