import { getLocales } from 'expo-localization';

import { STORAGE_KEYS } from '../constants/storageKeys';
import { createPersistedStore } from './persistedStore';

/** `unsavedChanges` holds the choices made on this device that the account does not have yet, or null. */
export const useSettingsStore = createPersistedStore(
  (set) => ({
    language: getLocales()[0]?.languageCode === 'ar' ? 'ar' : 'en',
    theme: 'system',
    unsavedChanges: null,
    changeSettings: (changes) =>
      set(({ unsavedChanges }) => ({ ...changes, unsavedChanges: { ...unsavedChanges, ...changes } })),
    markChangesSaved: (savedChanges) =>
      set(({ unsavedChanges }) => ({
        unsavedChanges: unsavedChanges === savedChanges ? null : unsavedChanges,
      })),
    applyAccountSettings: ({ language, theme }) =>
      set(({ unsavedChanges }) => ({ language, theme, ...unsavedChanges })),
  }),
  { name: STORAGE_KEYS.settings, version: 1, getSignedOutState: (state) => state },
);
