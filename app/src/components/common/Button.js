import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { guarded } from '../../services/ui/lastTap';
import { RADIUS, TOUCH_TARGET } from '../../theme/tokens';
import { CHROME_SCALE } from '../../theme/type';
import { useTheme } from '../../theme/useTheme';
import { useMoves } from './ButtonArea';
import { Icon } from './Icon';
import { TapGuard } from './TapGuard';
import { Text } from './Text';

const KINDS = {
  primary: { fill: 'primary', ink: 'onFill' },
  secondary: { fill: 'inset', ink: 'text', border: 'border' },
  danger: { fill: 'danger', ink: 'onFill' },
  plain: { ink: 'link' },
};

/**
 * Takes no tap for a moment after it appears, moves or changes its label. `done` keeps it in its
 * place once its action is taken: ticked, tinted and inert.
 */
export function Button({
  label,
  kind = 'primary',
  icon,
  small,
  busy,
  disabled,
  done,
  onPress,
  style,
  ...props
}) {
  const { colors, tones } = useTheme();
  const { fill, ink, border = fill } = KINDS[kind];
  const tone = done ? 'blue' : undefined;
  const shownIcon = done ? 'checkmark' : icon;
  const { moves, ...measured } = useMoves();
  const scale = useSharedValue(1);
  const pressedLook = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const springTo = (value) => () => scale.set(withSpring(value, { duration: 150 }));

  return (
    <Animated.View {...measured} style={[pressedLook, style]}>
      <Pressable
        role="button"
        aria-busy={busy}
        disabled={disabled || busy || done}
        onPress={guarded(() => onPress())}
        onPressIn={springTo(0.96)}
        onPressOut={springTo(1)}
        style={[
          styles.button,
          small && styles.small,
          { backgroundColor: colors[fill], borderColor: colors[border] ?? 'transparent' },
          done
            ? { backgroundColor: tones[tone].fill, borderColor: 'transparent' }
            : disabled && styles.disabled,
        ]}
        {...props}
      >
        {busy ? (
          <ActivityIndicator color={colors[ink]} aria-hidden />
        ) : (
          shownIcon && <Icon name={shownIcon} size={18} color={ink} tone={tone} />
        )}
        <Text
          variant={small ? 'chip' : 'rowTitle'}
          color={ink}
          tone={tone}
          maxFontSizeMultiplier={CHROME_SCALE}
          style={styles.label}
        >
          {label}
        </Text>
      </Pressable>
      <TapGuard key={`${moves} ${label}`} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: 50,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  small: { minHeight: TOUCH_TARGET, paddingHorizontal: 12, borderRadius: RADIUS.row, gap: 6 },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1, minWidth: 0, textAlign: 'center' },
});
