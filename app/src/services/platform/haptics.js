import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Platform } from 'react-native';

export function lightHaptic() {
  if (Platform.OS !== 'web') impactAsync(ImpactFeedbackStyle.Light);
}
