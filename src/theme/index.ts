import memoize from 'lodash/memoize';
import { createContext, use } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { darkColors, lightColors, type Colors } from './colors';
import { sizes } from './tokens';

export * from './colors';
export * from './tokens';

export interface Theme {
  isDark: boolean;
  colors: Colors;
}

export const lightTheme: Theme = { isDark: false, colors: lightColors };
export const darkTheme: Theme = { isDark: true, colors: darkColors };

export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook that gives the styles for the current theme. Each theme's styles are built once. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const getStyles = memoize((colors: Colors) => StyleSheet.create<Styles>(createStyles(colors)));
  return function useStyles() {
    return getStyles(useTheme().colors);
  };
}

/** `isNarrow` is also true when a large font leaves as little room as a narrow window does. */
export function useWindowClass(): { isWide: boolean; isNarrow: boolean } {
  const { width, fontScale } = useWindowDimensions();
  return { isWide: width >= sizes.wideWindow, isNarrow: width / fontScale < sizes.narrowWindow };
}
