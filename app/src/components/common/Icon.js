import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

export const Icon = memo(function Glyph({ name, size = 20, color = 'secondary', tone }) {
  const { colors, tones } = useTheme();
  return (
    <Ionicons name={name} size={size} color={tone ? tones[tone].text : colors[color]} aria-hidden />
  );
});

export function IconSquare({ name, tone = 'grey', size = 36, style }) {
  const { tones } = useTheme();
  return (
    <View
      style={[
        styles.square,
        { width: size, height: size, backgroundColor: tones[tone].fill },
        style,
      ]}
    >
      <Icon name={name} size={size / 2} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  square: { borderRadius: RADIUS.field, alignItems: 'center', justifyContent: 'center' },
});
