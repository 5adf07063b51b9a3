import { Pressable, StyleSheet } from 'react-native';

/** Whatever can be tapped shows that it was. */
export function Touchable({ role = 'button', style, ...props }) {
  return (
    <Pressable role={role} style={({ pressed }) => [style, pressed && styles.pressed]} {...props} />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
