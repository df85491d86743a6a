import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { type Colors, DARK_COLORS, LIGHT_COLORS } from './tokens';

export type ThemeName = 'light' | 'dark';
export type ThemePreference = ThemeName | 'system';

export const ThemeContext = createContext<ThemeName>('light');

export function useThemeName(): ThemeName {
  return use(ThemeContext);
}

export function getColors(themeName: ThemeName): Colors {
  return themeName === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}

export function useColors(): Colors {
  return getColors(useThemeName());
}

/** Builds a style sheet for each theme once, and returns the hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const styles = {
    light: StyleSheet.create(buildStyles(LIGHT_COLORS)),
    dark: StyleSheet.create(buildStyles(DARK_COLORS)),
  };
  return function useStyles() {
    return styles[useThemeName()];
  };
}
