import { STORAGE_KEYS } from '../constants/storageKeys';
import { createPersistedStore } from './persistedStore';

// `user` is saved so that an offline launch opens the right role. `token` is saved in secure storage only.
export const useSessionStore = createPersistedStore(() => ({ token: null, user: null }), {
  name: STORAGE_KEYS.session,
  version: 1,
  partialize: ({ user }) => ({ user }),
});
