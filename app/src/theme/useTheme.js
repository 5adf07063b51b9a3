import { createContext, useContext } from 'react';
import { THEMES } from './tokens';

export const ThemeContext = createContext(THEMES.light);

/** `{dark, colors, tones}` */
export const useTheme = () => useContext(ThemeContext);
