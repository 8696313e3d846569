import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useApi } from '../../context/ServicesContext';
import { useDestinationStore } from '../../state/destinationStore';
import { showToast } from '../../state/overlayStore';
import { useCurrentPoint } from '../core/useCurrentPoint';
import { useFormat } from '../core/useFormat';
import { INLINE_ERROR } from '../core/useMutationErrorToast';

/** `matchCity()` makes the device's location the destination, if a city serves it, and then calls `onMatch`. */
export function useCityMatch(onMatch) {
  const { t } = useTranslation();
  const { getTranslation } = useFormat();
  const api = useApi();
  const selectCity = useDestinationStore((state) => state.selectCity);
  const currentPoint = useCurrentPoint(INLINE_ERROR);

  async function fetchMatch() {
    const point = await currentPoint.mutateAsync();
    return { point, city: await api.get('/cities/match', { params: { lat: point.lat, lng: point.lng } }) };
  }

  function applyMatch({ city, point }) {
    selectCity(city, point);
    showToast({ icon: 'location', message: t('addresses.city.matched', { city: getTranslation(city) }) });
    onMatch?.();
  }

  const { mutate, isPending, error } = useMutation({ mutationFn: fetchMatch, ...INLINE_ERROR });
  // A callback passed to `mutate` is skipped after unmount, so a late match cannot replace a manual choice.
  return { matchCity: () => mutate(undefined, { onSuccess: applyMatch }), isPending, error };
}
