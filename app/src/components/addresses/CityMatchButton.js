import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useCityMatch } from '../../hooks/addresses/useCityMatch';
import { useLocationPermission } from '../../hooks/core/useLocationPermission';
import Button from '../controls/Button';
import CityMatchNotice from './CityMatchNotice';

/** Finds the city from the device's location. With `isAutomatic` it does so as soon as permission is granted. */
export default function CityMatchButton({ isAutomatic = false, onMatch }) {
  const { t } = useTranslation();
  const { data: permission } = useLocationPermission();
  const { matchCity, isPending, error } = useCityMatch(onMatch);

  const matchAutomatically = useEffectEvent(() => {
    if (isAutomatic && !isPending) matchCity();
  });

  useEffect(() => {
    if (permission === 'granted') matchAutomatically();
  }, [permission]);

  if (permission === 'denied') return <CityMatchNotice errorCode="location_denied" />;
  return (
    <>
      <CityMatchNotice errorCode={error?.code} />
      <Button
        icon="navigate"
        label={t(isPending ? 'addresses.city.locating' : 'common.map.useMyLocation')}
        loading={isPending}
        onPress={matchCity}
      />
    </>
  );
}
