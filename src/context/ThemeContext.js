import React, { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { darkColors, lightColors } from '../theme';
import { memoizeByReference } from '../Utils/memoize';

const THEMES = {
  light: { scheme: 'light', colors: lightColors },
  dark: { scheme: 'dark', colors: darkColors },
};

const ThemeContext = createContext(THEMES.light);

/** `appearance` is 'system', 'light' or 'dark'. */
export function ThemeProvider({ appearance, children }) {
  const systemScheme = useColorScheme();
  const theme = THEMES[appearance] ?? THEMES[systemScheme] ?? THEMES.light;
  return (
    <ThemeContext.Provider value={theme}>{children}</ThemeContext.Provider>
  );
}

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet of `defineStyles(colors)` for the current theme. */
export function createThemedStyles(defineStyles) {
  const getStyles = memoizeByReference(colors =>
    StyleSheet.create(defineStyles(colors)),
  );
  return function useStyles() {
    return getStyles(useTheme().colors);
  };
}
