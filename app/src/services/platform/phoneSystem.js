import { Platform } from 'react-native';

/** `ios` or `android`, also in their browsers, and undefined on a computer. */
export const phoneSystem = Platform.OS;
