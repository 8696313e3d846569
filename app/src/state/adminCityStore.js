import { STORAGE_KEYS } from '../constants/storageKeys';
import { createPersistedStore } from './persistedStore';

/** The city that the admin tabs show. */
export const useAdminCityStore = createPersistedStore(
  (set) => ({ cityId: null, selectCity: (cityId) => set({ cityId }) }),
  { name: STORAGE_KEYS.adminCity, version: 1 },
);
