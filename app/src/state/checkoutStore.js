import { STORAGE_KEYS } from '../constants/storageKeys';
import { createPersistedStore } from './persistedStore';

/**
 * The customer's last checkout choices; a null `paymentMethodId` means cash. `openAttempt` is the order request
 * whose outcome is unknown. It is saved so that a retry after a restart still cannot make a second order.
 */
export const useCheckoutStore = createPersistedStore(
  (set) => ({
    paymentMethodId: null,
    requirePin: false,
    missingItemPolicy: 'replace_item',
    openAttempt: null,
    setChoices: (choices) => set(choices),
    setOpenAttempt: (openAttempt) => set({ openAttempt }),
  }),
  { name: STORAGE_KEYS.checkout, version: 1 },
);
