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

interface WindowClass {
  isWide: boolean;
  /** Also true when a large font leaves as little room as a narrow window does. */
  isNarrow: boolean;
  isShort: boolean;
  /** Wide and not short. A phone in landscape is wide too. */
  isTablet: boolean;
  /** False for a phone's split screen, which is wider than it is tall but is too narrow. */
  isLandscape: boolean;
}

export function useWindowClass(): WindowClass {
  const { width, height, fontScale } = useWindowDimensions();
  const isWide = width >= sizes.wideWindow;
  const isShort = height < sizes.shortWindow;
  return {
    isWide,
    isNarrow: width / fontScale < sizes.narrowWindow,
    isShort,
    isTablet: isWide && !isShort,
    isLandscape: width > height && width >= sizes.maxFormWidth,
  };
}
