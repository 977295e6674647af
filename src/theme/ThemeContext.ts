import { createContext, useContext } from 'react';

import { COLORS, type Colors, type ColorScheme } from './colors';

export const ThemeContext = createContext<ColorScheme>('light');

export function useThemeScheme(): ColorScheme {
  return useContext(ThemeContext);
}

/** Returns the token values, for props that take a colour and not a class. */
export function useColors(): Colors {
  return COLORS[useThemeScheme()];
}
