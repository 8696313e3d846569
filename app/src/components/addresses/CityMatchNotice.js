import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../context/ServicesContext';
import { useErrorMessage } from '../../hooks/core/useErrorMessage';
import Button from '../controls/Button';
import Notice from '../ui/Notice';

/** Explains the reason code `errorCode` of a failed useCityMatch. */
export default function CityMatchNotice({ errorCode }) {
  const { t } = useTranslation();
  const { location } = useAdapters();
  const getErrorMessage = useErrorMessage();

  if (!errorCode) return null;
  if (errorCode === 'city_not_served') return <Notice art="map" message={t('addresses.city.notServed')} />;
  if (errorCode === 'location_denied') {
    return (
      <Notice tone="info" icon="location-outline" message={t('addresses.city.locationDenied')}>
        <Button compact variant="text" label={t('addresses.city.turnOn')} onPress={location.openSettings} />
      </Notice>
    );
  }
  return <Notice tone="error" icon="alert-circle" message={getErrorMessage({ code: errorCode })} />;
}
