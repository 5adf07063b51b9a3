import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { ALERT_ACTION_LOOKS } from '../../config/alertLooks';
import { RADIUS } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Icon } from '../common/Icon';
import { Row } from '../common/Layout';
import { Text } from '../common/Text';

function Underlay({ side, action }) {
  const { tones } = useTheme();
  const { label, icon, tone } = ALERT_ACTION_LOOKS[action];
  const look = {
    backgroundColor: tones[tone].fill,
    flexDirection: side === 'right' ? 'row' : 'row-reverse',
  };
  return (
    <Row aria-hidden style={[StyleSheet.absoluteFill, styles.underlay, look]}>
      <Icon name={icon} size={24} tone={tone} />
      <Text variant="rowTitle" tone={tone}>
        {label}
      </Text>
    </Row>
  );
}

/** A row that follows its `swipe`, from `useSwipe`, and shows beneath it what that will do. */
export function SwipeActions({ swipe: { gesture, uncovered, dragged }, children }) {
  const { colors } = useTheme();
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View style={styles.frame}>
        {uncovered?.action && <Underlay {...uncovered} />}
        <Animated.View style={[styles.backing, { backgroundColor: colors.card }, dragged]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  // A pressed row is translucent, and the underlay must not show through it.
  backing: { borderRadius: RADIUS.row },
  underlay: { paddingHorizontal: 20, borderRadius: RADIUS.row },
});
