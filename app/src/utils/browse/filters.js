import { CUISINES_BY_STORE_TYPE } from '../../constants/storeCuisines';

export const ALL_CUISINES = [...new Set(Object.values(CUISINES_BY_STORE_TYPE).flat())];

export const listCuisines = (category) => CUISINES_BY_STORE_TYPE[category] ?? ALL_CUISINES;

/** Returns `filters` with `name` set to `value`, and without a cuisine that its category does not have. */
export function updateFilter(filters, name, value) {
  const { cuisine, ...otherFilters } = { ...filters, [name]: value };
  return listCuisines(otherFilters.category).includes(cuisine) ? { ...otherFilters, cuisine } : otherFilters;
}
