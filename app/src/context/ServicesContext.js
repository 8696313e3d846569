import { createContext, use, useState } from 'react';

import { STORAGE_KEYS } from '../constants/storageKeys';
import { createApiClient } from '../services/apiClient';
import { queryClient } from '../services/queryClient';
import { persistOptions } from '../services/queryPersistence';
import { createSocketClient } from '../services/socketClient';
import { clearUserState } from '../state/persistedStore';
import { useSessionStore } from '../state/sessionStore';

const ServicesContext = createContext(null);

function createServices(apiUrl, adapters) {
  const getToken = () => useSessionStore.getState().token;

  async function startSession({ token, user }) {
    await adapters.secureStorage.setItem(STORAGE_KEYS.token, token);
    useSessionStore.setState({ token, user });
    queryClient.invalidateQueries();
  }

  async function endSession() {
    clearUserState();
    queryClient.clear();
    await Promise.all([
      adapters.secureStorage.removeItem(STORAGE_KEYS.token),
      persistOptions.persister.removeClient(),
    ]);
  }

  return {
    apiUrl,
    adapters,
    api: createApiClient({ apiUrl, getToken, onUnauthorized: endSession }),
    socket: createSocketClient({ apiUrl, getToken }),
    startSession,
    endSession,
  };
}

export function ServicesProvider({ apiUrl, adapters, children }) {
  const [services] = useState(() => createServices(apiUrl, adapters));
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

export function useServices() {
  return use(ServicesContext);
}

export function useApi() {
  return useServices().api;
}

export function useAdapters() {
  return useServices().adapters;
}
