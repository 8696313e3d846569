import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const registrations = [];

/**
 * Creates a zustand store that is saved on the device. Changing its shape takes a new `version` and a `migrate`.
 * `getSignedOutState(state, initialState)` returns what remains after sign-out; by default nothing does.
 */
export function createPersistedStore(initializer, { getSignedOutState, ...persistOptions }) {
  const store = create(
    persist(initializer, {
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
      ...persistOptions,
    }),
  );
  registrations.push({ store, getSignedOutState });
  return store;
}

export function hydrateStores() {
  return Promise.all(registrations.map(({ store }) => store.persist.rehydrate()));
}

export function clearUserState() {
  for (const { store, getSignedOutState } of registrations) {
    const initialState = store.getInitialState();
    store.setState(getSignedOutState?.(store.getState(), initialState) ?? initialState, true);
  }
}
