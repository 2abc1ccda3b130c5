import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { darkColors, lightColors } from './colors';
import { radii, shadows, sizes, spacing, typography } from './tokens';

const tokens = { radii, shadows, sizes, spacing, typography };
const THEMES = {
  light: { ...tokens, scheme: 'light', colors: lightColors },
  dark: { ...tokens, scheme: 'dark', colors: darkColors },
};

const ThemeContext = createContext(THEMES.light);

/** Follows the system setting unless `scheme` is given. */
export function ThemeProvider({ scheme, children }) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return <ThemeContext value={THEMES[scheme ?? systemScheme]}>{children}</ThemeContext>;
}

export function useTheme() {
  return useContext(ThemeContext);
}

/** Builds a style sheet for each theme and returns the hook that selects the current one. */
export function createThemedStyles(buildStyles) {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(THEMES.light)),
    dark: StyleSheet.create(buildStyles(THEMES.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
