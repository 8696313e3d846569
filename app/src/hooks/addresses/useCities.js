import { useQuery } from '@tanstack/react-query';

import { useApi } from '../../context/ServicesContext';
import { PERSISTED_QUERY } from '../../services/queryPersistence';

export const cityKeys = { all: ['cities'] };

/** @returns {import('@tanstack/react-query').UseQueryResult<import('../../services/generated/api').CityResponse[]>} */
export function useCities() {
  const api = useApi();
  return useQuery({
    queryKey: cityKeys.all,
    queryFn: async () => (await api.get('/cities')).items,
    ...PERSISTED_QUERY,
  });
}
