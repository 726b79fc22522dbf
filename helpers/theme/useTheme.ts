import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {createTheme} from './theme';
import type {Theme} from './theme';

export const ThemeContext = createContext<Theme>(
  createTheme({
    isDark: true,
    isHighContrast: false,
    isColorBlind: false,
    fontScale: 1,
  }),
);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the current theme's style sheet, built once per theme. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();
  return function useThemedStyles() {
    const theme = useTheme();
    let styles = stylesByTheme.get(theme);
    if (styles === undefined) {
      styles = StyleSheet.create(buildStyles(theme));
      stylesByTheme.set(theme, styles);
    }
    return styles;
  };
}
