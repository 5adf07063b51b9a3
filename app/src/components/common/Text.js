import { Text as NativeText } from 'react-native';
import { TYPE } from '../../theme/type';
import { useTheme } from '../../theme/useTheme';

/** `variant` is a key of TYPE; `color` a key of the theme's colours; `tone` a status tone. */
export function Text({ variant = 'body', color = 'text', tone, style, ...props }) {
  const { colors, tones } = useTheme();
  return (
    <NativeText
      style={[TYPE[variant], { color: tone ? tones[tone].text : colors[color] }, style]}
      {...props}
    />
  );
}
