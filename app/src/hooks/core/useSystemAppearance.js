import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useLayoutEffect } from 'react';
import { I18nManager } from 'react-native';

import { useAdapters } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { i18n } from '../../services/i18n';
import { useSettingsStore } from '../../state/settingsStore';

/** Applies the chosen language and theme to i18next and to the system UI. */
export function useSystemAppearance() {
  const language = useSettingsStore((state) => state.language);
  const theme = useSettingsStore((state) => state.theme);
  const { appearance } = useAdapters();
  const { colors, isRtl } = useTheme();

  useLayoutEffect(() => {
    if (i18n.language !== language) i18n.changeLanguage(language);
  }, [language]);

  // I18nManager takes effect at the next launch. The immediate flip comes from the `direction` style.
  useEffect(() => {
    I18nManager.allowRTL(isRtl);
    I18nManager.forceRTL(isRtl);
  }, [isRtl]);

  useEffect(() => {
    appearance.setTheme(theme);
  }, [appearance, theme]);

  useEffect(() => {
    setBackgroundColorAsync(colors.background);
  }, [colors]);
}
