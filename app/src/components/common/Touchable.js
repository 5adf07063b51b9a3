import { Pressable, StyleSheet } from 'react-native';
import { guarded } from '../../services/ui/lastTap';

/** Whatever can be tapped shows that it was. */
export function Touchable({ role = 'button', style, onPress, ...props }) {
  return (
    <Pressable
      role={role}
      onPress={guarded(onPress)}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
