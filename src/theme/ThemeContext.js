import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {darkPalette, lightPalette} from './palettes';

export const THEMES = {
  light: {...lightPalette, isDark: false},
  dark: {...darkPalette, isDark: true},
};

export const ThemeContext = createContext(THEMES.light);

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet for the current theme. */
export function createThemedStyles(buildStyles) {
  const stylesByTheme = new Map();
  return function useStyles() {
    const theme = useTheme();
    if (!stylesByTheme.has(theme)) {
      stylesByTheme.set(theme, StyleSheet.create(buildStyles(theme)));
    }
    return stylesByTheme.get(theme);
  };
}

/** Resolves a name from `colors`, or a tone's name to its text colour. */
export function getColor({colors, tones}, name) {
  return colors[name] ?? tones[name].text;
}
