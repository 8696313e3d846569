import { useTranslation } from 'react-i18next';

import { CUISINE_ART, STORE_TYPE_ART } from '../../constants/art';
import { CUISINES_BY_STORE_TYPE } from '../../constants/storeCuisines';
import { listCuisines } from '../../utils/browse/filters';
import { useFormat } from '../core/useFormat';

const MIN_RATINGS = [3.5, 4, 4.5];
const MAX_DISTANCES_KM = [1, 3, 5, 10];

/** Returns the `{ value, label }` options of each store filter, by the filter's query parameter. */
export function useFilterOptions(category) {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();

  return {
    category: Object.keys(CUISINES_BY_STORE_TYPE).map((value) => ({
      value,
      art: STORE_TYPE_ART[value].art,
      label: t(`browse.categories.${value}`),
    })),
    minRating: MIN_RATINGS.map((value) => ({
      value,
      icon: 'star',
      label: t('search.ratingFrom', { rating: value.toFixed(1) }),
      shortLabel: `${value.toFixed(1)}+`,
    })),
    maxKm: MAX_DISTANCES_KM.map((value) => ({
      value,
      label: t('search.within', { distance: formatDistance(value) }),
      shortLabel: formatDistance(value),
    })),
    cuisine: listCuisines(category).map((value) => ({
      value,
      art: CUISINE_ART[value],
      label: t(`common.cuisines.${value}`),
    })),
  };
}
