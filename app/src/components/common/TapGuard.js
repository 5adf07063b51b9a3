import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { releaseLastTap, useLastTap } from '../../services/ui/lastTap';

// Longer than a double tap, and shorter than it takes to read a control and aim at it.
const GUARD_MS = 450;
// How far the second of two taps may stray from the first.
const REACH = 28;

const takeTouch = () => true;

/**
 * An unseen cover that swallows touches for a moment after it mounts, or after its `key` changes.
 * Keys and screen readers reach a control without passing through it.
 */
export function TapGuard({ style = StyleSheet.absoluteFill, onLift }) {
  const [isLifted, setLifted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(onLift ?? (() => setLifted(true)), GUARD_MS);
    return () => clearTimeout(timer);
  }, [onLift]);
  return !isLifted && <View aria-hidden onStartShouldSetResponder={takeTouch} style={style} />;
}

/** Covers the place of the last tap, whatever is there now. The root and each modal end with one. */
export function LastTapGuard() {
  const spot = useLastTap((state) => state.spot);
  if (!spot) return null;
  return (
    <View style={styles.window}>
      <TapGuard
        key={spot.id}
        onLift={releaseLastTap}
        style={[styles.spot, { left: spot.x - REACH, top: spot.y - REACH }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // It clips a spot at the edge, which would otherwise make a browser's page scroll.
  window: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  spot: { position: 'absolute', width: 2 * REACH, height: 2 * REACH },
});
