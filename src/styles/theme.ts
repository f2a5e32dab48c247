import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { type Colors, darkColors, lightColors } from './colors';

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Colors;
}

export const lightTheme: Theme = { scheme: 'light', colors: lightColors };
export const darkTheme: Theme = { scheme: 'dark', colors: darkColors };

/** The app provides the system's scheme. A screen that must stay white provides `lightTheme`. */
export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds a style sheet for each theme, and returns a hook that selects the current one. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(buildStyles: (theme: Theme) => Styles): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(lightTheme)),
    dark: StyleSheet.create(buildStyles(darkTheme)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
