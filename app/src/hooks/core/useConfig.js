import { useQuery } from '@tanstack/react-query';

import { useApi } from '../../context/ServicesContext';
import { PERSISTED_QUERY } from '../../services/queryPersistence';
import { synchronizeClock } from '../../services/serverClock';

/** @returns {import('@tanstack/react-query').UseQueryResult<import('../../services/generated/api').ConfigResponse>} */
export function useConfig() {
  const api = useApi();

  async function fetchConfig() {
    const config = await api.get('/config');
    synchronizeClock(config.serverTime);
    return config;
  }

  return useQuery({ queryKey: ['config'], queryFn: fetchConfig, staleTime: 0, ...PERSISTED_QUERY });
}
