import { createContext, use } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { themes } from '../constants/theme';
import { useSettingsStore } from '../state/settingsStore';

const addDirections = (theme) => ({
  en: { ...theme, direction: 'ltr', isRtl: false },
  ar: { ...theme, direction: 'rtl', isRtl: true },
});
const THEME_VARIANTS = { light: addDirections(themes.light), dark: addDirections(themes.dark) };

const ThemeContext = createContext(THEME_VARIANTS.light.en);

export function ThemeProvider({ children }) {
  const systemScheme = useColorScheme();
  const language = useSettingsStore((state) => state.language);
  const preference = useSettingsStore((state) => state.theme);
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';

  return <ThemeContext value={THEME_VARIANTS[isDark ? 'dark' : 'light'][language]}>{children}</ThemeContext>;
}

/** Returns `{ colors, isDark, direction, isRtl }`. */
export function useTheme() {
  return use(ThemeContext);
}

/** Returns a hook that gives the styles which `buildStyles(theme)` describes, built once per theme. */
export function createStylesHook(buildStyles) {
  const stylesByTheme = new Map();
  return function useStyles() {
    const theme = useTheme();
    if (!stylesByTheme.has(theme)) stylesByTheme.set(theme, StyleSheet.create(buildStyles(theme)));
    return stylesByTheme.get(theme);
  };
}
