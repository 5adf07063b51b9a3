import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { initialsOf } from '../../utils/format';
import { Text } from './Text';

export function Avatar({ name, size = 36 }) {
  const { colors } = useTheme();
  const fontSize = Math.max(11, size * 0.36);
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: colors.border }]}
    >
      <Text
        variant="rowTitle"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.3 }}
      >
        {initialsOf(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: RADIUS.round, alignItems: 'center', justifyContent: 'center' },
});
