import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { Platform } from 'react-native';

export const FONT_FILES = {
  Inter400: Inter_400Regular,
  Inter500: Inter_500Medium,
  Inter600: Inter_600SemiBold,
  Inter700: Inter_700Bold,
  Inter800: Inter_800ExtraBold,
};

export const fontFamily = (weight) =>
  Platform.OS === 'web' ? `Inter${weight}, system-ui, sans-serif` : `Inter${weight}`;

const face = (fontSize, weight, lineHeight, more) => ({
  fontFamily: fontFamily(weight),
  fontSize,
  lineHeight,
  ...more,
});

/** How far the phone's text size may enlarge text that has to fit a bar or a button. */
export const CHROME_SCALE = 1.4;

/** The same by variant. Large type needs less help, and reading text has no limit. */
export const MAX_SCALE = {
  tile: 1.3,
  kpi: 1.5,
  detailTitle: 1.6,
  tabTitle: CHROME_SCALE,
  stackTitle: CHROME_SCALE,
  chip: CHROME_SCALE,
  tag: 1.6,
  label: 1.6,
};

export const TYPE = {
  tile: face(32, 800, 38, { letterSpacing: -1 }),
  kpi: face(26, 800, 32, { letterSpacing: -0.5 }),
  detailTitle: face(22, 700, 28, { letterSpacing: -0.3 }),
  tabTitle: face(20, 700, 26, { letterSpacing: -0.3 }),
  heading: face(17, 700, 22),
  rowTitle: face(15, 700, 20),
  strong: face(15, 600, 21),
  body: face(15, 400, 22),
  stackTitle: face(14, 700, 18, { textTransform: 'uppercase', letterSpacing: 0.5 }),
  chip: face(13, 600, 18),
  small: face(13, 400, 19),
  meta: face(12, 500, 16),
  tag: face(11, 700, 14),
  label: face(11, 700, 14, { textTransform: 'uppercase', letterSpacing: 0.8 }),
  code: {
    fontFamily: Platform.select({
      ios: 'Menlo',
      android: 'monospace',
      web: 'ui-monospace, Menlo, Consolas, monospace',
    }),
    fontSize: 12,
    lineHeight: 18,
  },
};
