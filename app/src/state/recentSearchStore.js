import { STORAGE_KEYS } from '../constants/storageKeys';
import { createPersistedStore } from './persistedStore';

const MAX_SEARCH_COUNT = 8;

/** `searches` holds the texts that the customer searched for, newest first. */
export const useRecentSearchStore = createPersistedStore(
  (set) => ({
    searches: [],
    addSearch: (text) =>
      set(({ searches }) => {
        const otherSearches = searches.filter((search) => search.toLowerCase() !== text.toLowerCase());
        return { searches: [text, ...otherSearches].filter(Boolean).slice(0, MAX_SEARCH_COUNT) };
      }),
    clearSearches: () => set({ searches: [] }),
  }),
  { name: STORAGE_KEYS.recentSearches, version: 1 },
);
