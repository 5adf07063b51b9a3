import { View } from 'react-native';

/** Children side by side, centred on each other. */
export function Row({ gap = 8, wrap = false, spread = false, style, ...props }) {
  const layout = {
    flexDirection: 'row',
    alignItems: 'center',
    gap,
    flexWrap: wrap ? 'wrap' : 'nowrap',
    justifyContent: spread ? 'space-between' : 'flex-start',
  };
  return <View style={[layout, style]} {...props} />;
}

/** Children one under another. `grow` takes the rest of a row, and lets its text wrap. */
export function Column({ gap = 0, grow = false, style, ...props }) {
  return <View style={[{ gap }, grow && { flex: 1, minWidth: 0 }, style]} {...props} />;
}
