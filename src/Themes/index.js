import { createTheme, useTheme as useThemeContext } from '@rneui/themed';
import { StyleSheet } from 'react-native';
import { darkColors, lightColors } from './colors';
import {
  fonts,
  pointerSizes,
  radii,
  shadows,
  spacing,
  touchSizes,
  typography,
} from './scales';

export { ThemeProvider } from '@rneui/themed';
export { printColors } from './colors';

/**
 * @param {'light'|'dark'} mode
 * @param {'touch'|'pointer'} density Selects the control sizes.
 * @returns {object} The `theme` prop of ThemeProvider.
 */
export const createAppTheme = (mode, density) =>
  createTheme({
    mode,
    density,
    lightColors,
    darkColors,
    fonts,
    typography,
    spacing,
    radii,
    shadows,
    sizes: density === 'touch' ? touchSizes : pointerSizes,
  });

/** Returns the active theme: `colors`, `mode`, `density` and the scales. */
export const useTheme = () => useThemeContext().theme;

/**
 * Creates a hook that returns the style sheet for the active theme. The sheet
 * is built once per theme, not once per component instance.
 * @param {(theme: object) => object} createStyles
 */
export const makeStyles = createStyles => {
  const stylesByTheme = new WeakMap();
  return function useStyles() {
    const theme = useTheme();
    if (!stylesByTheme.has(theme)) {
      stylesByTheme.set(theme, StyleSheet.create(createStyles(theme)));
    }
    return stylesByTheme.get(theme);
  };
};

/**
 * @param {object} colors The theme's palette.
 * @param {'primary'|'success'|'warning'|'danger'|'neutral'} tone
 * @returns {{ foreground: string, background: string }}
 */
export const getToneColors = (colors, tone) => ({
  foreground: tone === 'neutral' ? colors.textSecondary : colors[tone],
  background: colors[`${tone}Tint`],
});
