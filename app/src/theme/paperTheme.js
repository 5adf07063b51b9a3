import { useMemo } from 'react';
import { configureFonts } from 'react-native-paper';
// By path, since Paper's Babel plugin does not know these two and would bundle every component.
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper/lib/module/styles/themes';
import { fontFamily } from './type';
import { useTheme } from './useTheme';

function paperTheme({ dark, colors, tones }) {
  const base = dark ? MD3DarkTheme : MD3LightTheme;
  const flat = Object.fromEntries([1, 2, 3, 4, 5].map((level) => [`level${level}`, colors.card]));
  return {
    ...base,
    fonts: configureFonts({ config: { fontFamily: fontFamily(500), fontWeight: 'normal' } }),
    colors: {
      ...base.colors,
      primary: colors.link,
      onPrimary: colors.card,
      primaryContainer: tones.blue.fill,
      onPrimaryContainer: tones.blue.text,
      background: colors.page,
      surface: colors.card,
      surfaceVariant: colors.inset,
      onSurface: colors.text,
      onSurfaceVariant: colors.secondary,
      outline: colors.outline,
      outlineVariant: colors.border,
      error: colors.dangerText,
      backdrop: colors.scrim,
      inverseSurface: colors.toast,
      inverseOnSurface: colors.onFill,
      inversePrimary: colors.toastAction,
      elevation: { level0: 'transparent', ...flat },
    },
  };
}

/**
 * Paper's theme in our colours, with its elevation tints turned off. Each of Paper's components is
 * given it where it is used, since a provider at the root would run Paper before the first screen.
 */
export function usePaperTheme() {
  const theme = useTheme();
  return useMemo(() => paperTheme(theme), [theme]);
}
