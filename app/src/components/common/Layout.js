import { StyleSheet, View } from 'react-native';

// In a browser a created style is a class, and any other is worked out again at every render.
const gaps = {};
const gapOf = (gap) => (gaps[gap] ??= StyleSheet.create({ spaced: { gap } }).spaced);

/** Children side by side, centred on each other. */
export function Row({ gap = 8, wrap = false, spread = false, style, ...props }) {
  const layout = [styles.row, gapOf(gap), wrap && styles.wrap, spread && styles.spread];
  return <View style={[layout, style]} {...props} />;
}

/** Children one under another. `grow` takes the rest of a row, and lets its text wrap. */
export function Column({ gap = 0, grow = false, style, ...props }) {
  return <View style={[gapOf(gap), grow && styles.grow, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  grow: { flex: 1, minWidth: 0 },
});
