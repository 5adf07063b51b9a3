import Ionicons from '@expo/vector-icons/Ionicons';
import { FontDisplay, loadAsync } from 'expo-font';
import { FONT_FILES } from '../../theme/type';

/** Fonts weigh as much as the app, so it does not wait: text shows in the system's until they come. */
export function loadFonts() {
  const swapping = Object.entries(FONT_FILES).map(([name, uri]) => [
    name,
    { uri, display: FontDisplay.SWAP },
  ]);
  loadAsync({ ...Object.fromEntries(swapping), ...Ionicons.font }).catch(() => {});
}
