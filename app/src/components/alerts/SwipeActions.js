import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { ALERT_ACTION_LOOKS } from '../../config/alertLooks';
import { lightHaptic } from '../../services/haptics';
import { RADIUS } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Icon } from '../common/Icon';
import { Row } from '../common/Layout';
import { Text } from '../common/Text';

const THRESHOLD = 96;

// On the web, the mouse-up that ends a swipe also counts as a press, so a swipe lasts until after it.
const RELEASE_MS = 150;

/** What shows under a row that is dragged by `translation`, towards 1 (right) or -1 (left). */
function Underlay({ action, translation, towards }) {
  const { tones } = useTheme();
  const { label, icon, tone } = ALERT_ACTION_LOOKS[action];
  useAnimatedReaction(
    () => translation.get() * towards > THRESHOLD,
    (isPast, wasPast) => {
      if (isPast && !wasPast) scheduleOnRN(lightHaptic);
    },
  );
  const look = {
    backgroundColor: tones[tone].fill,
    flexDirection: towards > 0 ? 'row' : 'row-reverse',
  };
  return (
    <Row aria-hidden style={[styles.underlay, look]}>
      <Icon name={icon} size={24} tone={tone} />
      <Text variant="rowTitle" tone={tone}>
        {label}
      </Text>
    </Row>
  );
}

/** A swipe to the right does the action `right`, and one to the left `left`. Either may be absent. */
export function SwipeActions({ right, left, onSwiping, onAction, children }) {
  const { colors } = useTheme();
  const swipeable = useRef(null);
  const underlay = (action, towards) =>
    action &&
    ((_progress, translation) => (
      <Underlay action={action} translation={translation} towards={towards} />
    ));

  function finish(direction) {
    swipeable.current.close();
    const action = direction === 'right' ? right : left;
    if (action) onAction(action);
  }

  return (
    <Swipeable
      ref={swipeable}
      enabled={Boolean(right || left)}
      leftThreshold={THRESHOLD}
      rightThreshold={THRESHOLD}
      renderLeftActions={underlay(right, 1)}
      renderRightActions={underlay(left, -1)}
      onSwipeableOpenStartDrag={() => onSwiping(true)}
      onSwipeableWillClose={() => setTimeout(() => onSwiping(false), RELEASE_MS)}
      childrenContainerStyle={[styles.backing, { backgroundColor: colors.card }]}
      onSwipeableWillOpen={finish}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  // A pressed row is translucent, and the underlay must not show through it.
  backing: { borderRadius: RADIUS.row },
  underlay: { flex: 1, paddingHorizontal: 20, borderRadius: RADIUS.row },
});
