import { useAdminCityStore } from '../../state/adminCityStore';
import { useAdminCities } from './useAdminCities';

/** The city that all admin tabs show. `city` is null until the cities have loaded, and if there is none. */
export function useAdminCity() {
  const citiesQuery = useAdminCities();
  const { cityId, selectCity } = useAdminCityStore();
  const cities = citiesQuery.data ?? [];
  const city = cities.find(({ id }) => id === cityId) ?? cities.find(({ active }) => active) ?? cities[0];
  return { city: city ?? null, cities, citiesQuery, selectCity };
}
