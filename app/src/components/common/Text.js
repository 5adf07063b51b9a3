import { Text as NativeText, StyleSheet } from 'react-native';
import { MAX_SCALE, TYPE } from '../../theme/type';
import { useTheme } from '../../theme/useTheme';

/** `variant` is a key of TYPE; `color` a key of the theme's colours; `tone` a status tone. */
export function Text({ variant = 'body', color = 'text', tone, style, ...props }) {
  const { colors, tones } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_SCALE[variant]}
      style={[styles[variant], { color: tone ? tones[tone].text : colors[color] }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create(TYPE);
