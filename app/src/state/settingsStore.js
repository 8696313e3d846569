import { getLocales } from 'expo-localization';

import { STORAGE_KEYS } from '../constants/storageKeys';
import { createPersistedStore } from './persistedStore';

export const useSettingsStore = createPersistedStore(
  (set) => ({
    language: getLocales()[0]?.languageCode === 'ar' ? 'ar' : 'en',
    theme: 'system',
    setLanguage: (language) => set({ language }),
    setTheme: (theme) => set({ theme }),
  }),
  { name: STORAGE_KEYS.settings, version: 1, getSignedOutState: (state) => state },
);
