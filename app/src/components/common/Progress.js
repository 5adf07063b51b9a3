import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

export function Progress({ label, percent, tone = 'blue' }) {
  const { colors, tones } = useTheme();
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.border }]}
    >
      <View style={[styles.track, { width: `${percent}%`, backgroundColor: tones[tone].accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({ track: { height: 6, borderRadius: RADIUS.round } });
