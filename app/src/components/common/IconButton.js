import { StyleSheet, View } from 'react-native';
import { RADIUS, TOUCH_TARGET } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `label` is its accessible name. With a `count` it turns blue and shows the number. */
export function IconButton({ icon, label, count = 0, color = 'text', onPress, style, ...props }) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={count > 0 ? `${label}, ${count} in use` : label}
      onPress={() => onPress()}
      style={[styles.button, style]}
      {...props}
    >
      <Icon name={icon} size={22} color={count > 0 ? 'link' : color} />
      {count > 0 && (
        <View style={[styles.count, { backgroundColor: colors.primary }]}>
          <Text variant="tag" color="onFill" allowFontScaling={false}>
            {count}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  count: {
    position: 'absolute',
    top: 3,
    right: 1,
    minWidth: 16,
    paddingVertical: 1,
    borderRadius: RADIUS.round,
    alignItems: 'center',
  },
});
