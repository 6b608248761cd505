import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { createHeroColors, createSelectionColors, DARK_COLORS, LIGHT_COLORS } from './colors.js';

function createTheme(colors, isDark) {
  return {
    colors,
    isDark,
    heroTheme: { colors: createHeroColors(colors), isDark: true },
    selectionTheme: { colors: createSelectionColors(colors), isDark },
  };
}

export const THEMES = {
  light: createTheme(LIGHT_COLORS, false),
  dark: createTheme(DARK_COLORS, true),
};

export const ThemeContext = createContext(THEMES.light);

export function useTheme() {
  return use(ThemeContext);
}

/** Returns a hook that gives the style sheet of `buildStyles(colors)`, built once per theme. */
export function createThemedStyles(buildStyles) {
  const stylesByColors = new Map();
  return function useStyles() {
    const { colors } = useTheme();
    if (!stylesByColors.has(colors)) {
      stylesByColors.set(colors, StyleSheet.create(buildStyles(colors)));
    }
    return stylesByColors.get(colors);
  };
}
