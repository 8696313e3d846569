import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from '../../context/ServicesContext';
import { REFETCH_INTERVAL_MS } from '../../services/queryClient';
import { cityKeys } from '../addresses/useCities';
import { INLINE_ERROR } from '../core/useMutationErrorToast';
import { ADMIN_KEY, useAdminMutation } from './useAdminMutation';

const adminCityKeys = { all: [ADMIN_KEY, 'cities'], countries: ['countries'] };

/** @returns {import('@tanstack/react-query').UseQueryResult<import('../../services/generated/api').AdminCityResponse[]>} */
export function useAdminCities() {
  const api = useApi();
  return useQuery({
    queryKey: adminCityKeys.all,
    queryFn: async () => (await api.get('/admin/cities')).items,
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<import('../../services/generated/api').CountryOption[]>} */
export function useCountries() {
  const api = useApi();
  return useQuery({
    queryKey: adminCityKeys.countries,
    queryFn: async () => (await api.get('/admin/countries')).items,
    staleTime: Infinity,
  });
}

function useCityMutation(mutationFn, mutationOptions) {
  const queryClient = useQueryClient();
  return useAdminMutation({
    ...mutationOptions,
    mutationFn,
    onSuccess: (savedCity) => {
      queryClient.setQueryData(adminCityKeys.all, (cities) =>
        cities?.map((city) => (city.id === savedCity.id ? savedCity : city)),
      );
      queryClient.invalidateQueries({ queryKey: cityKeys.all });
    },
  });
}

/** Creates a city if `cityId` is undefined. */
export function useSaveCity(cityId) {
  const api = useApi();
  return useCityMutation(
    /** @param {import('../../services/generated/api').CityInput} cityInput */
    (cityInput) =>
      cityId ? api.put(`/admin/cities/${cityId}`, cityInput) : api.post('/admin/cities', cityInput),
    INLINE_ERROR,
  );
}

export function useSetCityActive(cityId) {
  const api = useApi();
  return useCityMutation((active) => api.put(`/admin/cities/${cityId}/activation`, { active }));
}
