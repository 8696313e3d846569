import { createContext, use, useState } from 'react';

import { createApiClient } from '../services/apiClient';
import { i18n } from '../services/i18n';
import { createSocketClient } from '../services/socketClient';
import { showToast } from '../state/overlayStore';
import { useSessionStore } from '../state/sessionStore';
import { createSessionActions } from './session';

const ServicesContext = createContext(null);

function createServices(apiUrl, adapters) {
  const getToken = () => useSessionStore.getState().token;
  const sessionActions = createSessionActions({ apiUrl, secureStorage: adapters.secureStorage });

  async function handleUnauthorized() {
    await sessionActions.endSession();
    showToast({ tone: 'warning', message: i18n.t('errors.unauthorized') });
  }

  return {
    ...sessionActions,
    apiUrl,
    adapters,
    api: createApiClient({ apiUrl, getToken, onUnauthorized: handleUnauthorized }),
    socket: createSocketClient({ apiUrl, getToken }),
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
