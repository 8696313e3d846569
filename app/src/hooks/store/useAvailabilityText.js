import { useTranslation } from 'react-i18next';

import { getAvailability } from '../../utils/storeProfile/availability';
import { useFormat } from '../core/useFormat';

/** Returns the `title` and `message` that say whether `store` takes orders, and when that changes. */
export function useAvailabilityText(store) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormat();
  const { state, changesAt } = getAvailability(store);
  const keyPrefix = `storeProfile.availability.${state}`;

  return {
    title: t(`${keyPrefix}.title`),
    message: changesAt
      ? t(`${keyPrefix}.until`, { time: formatDayAndTime(changesAt, store.city.timeZone) })
      : t(`${keyPrefix}.message`),
  };
}
