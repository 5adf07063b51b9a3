import { useLayoutEffect, useMemo, useRef, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { lightHaptic } from '../../services/platform/haptics';

const THRESHOLD = 96;
// How far a finger goes sideways before the row follows it.
const SLACK = 10;
// A flick counts as far as it would go in this many seconds more.
const TOSS = 0.05;
const RETURN = { duration: 250, dampingRatio: 1 };
// On the web, the mouse-up that ends a swipe also counts as a press, so a swipe lasts until after it.
const RELEASE_MS = 150;

/**
 * Drags the row of the record `id` sideways, and on release far enough calls `onAction` with the
 * action `right` or `left`. Either may be absent. `uncovered` is `{side, action}` during a drag.
 *
 * Gesture Handler's Swipeable would mount six animated views for every row that scrolls by.
 */
export function useSwipe({ id, right, left, onAction }) {
  const offset = useSharedValue(0);
  const [uncovered, setUncovered] = useState(null);
  const row = useRef();
  const swipedId = useRef();
  const [hasRight, hasLeft] = [Boolean(right), Boolean(left)];

  useLayoutEffect(() => {
    // The list recycles rows, and another record must not inherit this one's drag.
    if (uncovered && row.current.id !== id) {
      offset.set(0);
      setUncovered(null);
    }
    row.current = { id, right, left, onAction };
  }, [id, right, left, onAction, uncovered, offset]);

  const gesture = useMemo(() => {
    let release;
    function begin() {
      clearTimeout(release);
      swipedId.current = row.current.id;
    }
    function finish(reached) {
      const action = row.current.id === swipedId.current && row.current[reached];
      if (action) row.current.onAction(action);
      release = setTimeout(() => (swipedId.current = undefined), RELEASE_MS);
    }
    const show = (side) => setUncovered(side && { side, action: row.current[side] });
    return Gesture.Pan()
      .withTestId('swipe')
      .enabled(hasRight || hasLeft)
      .activeOffsetX([-SLACK, SLACK])
      .onStart(() => scheduleOnRN(begin))
      .onUpdate(({ translationX }) => {
        const from = offset.get();
        const to = (translationX > 0 ? hasRight : hasLeft) ? translationX : 0;
        offset.set(to);
        if (Math.abs(to) > THRESHOLD && Math.abs(from) <= THRESHOLD) scheduleOnRN(lightHaptic);
        if (to !== 0 && from * to <= 0) scheduleOnRN(show, to > 0 ? 'right' : 'left');
      })
      .onEnd(({ translationX, velocityX }, isReleased) => {
        const reach = (translationX + TOSS * velocityX) * Math.sign(translationX);
        const reached = translationX > 0 ? 'right' : 'left';
        scheduleOnRN(finish, isReleased && reach > THRESHOLD && reached);
        offset.set(withSpring(0, RETURN, (isBack) => isBack && scheduleOnRN(show, null)));
      });
  }, [offset, hasRight, hasLeft]);

  return {
    gesture,
    uncovered,
    dragged: useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] })),
    isSwiping: () => swipedId.current !== undefined,
  };
}
