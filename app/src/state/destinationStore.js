import { STORAGE_KEYS } from '../constants/storageKeys';
import { createPersistedStore } from './persistedStore';

/** Where the customer browses from: a saved `address`, else the device's `point`, else the center of `city`. */
export const useDestinationStore = createPersistedStore(
  (set) => ({
    city: null,
    point: null,
    address: null,
    selectCity: (city, point = null) => set({ city, point, address: null }),
    selectAddress: (address) => set({ city: address.city, point: null, address }),
  }),
  {
    name: STORAGE_KEYS.destination,
    version: 1,
    getSignedOutState: ({ city }, initialState) => ({ ...initialState, city }),
  },
);
