import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import { FONT_FILES } from '../../theme/type';

/** A phone has the files at hand, and would not redraw text that it laid out without them. */
export const loadFonts = () => loadAsync({ ...FONT_FILES, ...Ionicons.font });
