import { StyleSheet } from 'react-native';

import { useTheme } from './useTheme';

/** Returns a hook that yields buildStyles(theme) as a style sheet, built once per theme. */
export function createStylesHook(buildStyles) {
  const stylesByTheme = new Map();

  function getStyles(theme) {
    if (!stylesByTheme.has(theme)) {
      stylesByTheme.set(theme, StyleSheet.create(buildStyles(theme)));
    }
    return stylesByTheme.get(theme);
  }

  return function useStyles() {
    return getStyles(useTheme());
  };
}
