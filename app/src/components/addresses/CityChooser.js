import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../context/ServicesContext';
import { useCityMatch } from '../../hooks/addresses/useCityMatch';
import { useFormat } from '../../hooks/core/useFormat';
import { useCities } from '../../hooks/useCities';
import { useDestinationStore } from '../../state/destinationStore';
import Section from '../account/Section';
import Button from '../controls/Button';
import ListRow from '../data/ListRow';
import RowGroup from '../data/RowGroup';
import EmptyState from '../states/EmptyState';
import QueryView from '../states/QueryView';
import RowsSkeleton from '../states/RowsSkeleton';
import Tag from '../ui/Tag';
import CityMatchNotice from './CityMatchNotice';

/** Sets the city from the device's location or from a list. `matchOnMount` never shows the permission prompt. */
export default function CityChooser({ matchOnMount = false, onChoose }) {
  const { t } = useTranslation();
  const { getTranslation } = useFormat();
  const { location } = useAdapters();
  const citiesQuery = useCities();
  const { city: selectedCity, selectCity } = useDestinationStore();
  const cityMatch = useCityMatch(onChoose);
  const [initialErrorCode, setInitialErrorCode] = useState(null);

  const handlePermission = useEffectEvent((permission) => {
    if (permission === 'denied') setInitialErrorCode('location_denied');
    if (permission === 'granted' && matchOnMount) cityMatch.matchCity();
  });

  useEffect(() => {
    location.getPermission().then((permission) => handlePermission(permission));
  }, [location]);

  function chooseCity(city) {
    if (city.id !== selectedCity?.id) selectCity(city);
    onChoose?.();
  }

  function renderCities(cities) {
    if (cities.length === 0) {
      return (
        <EmptyState
          illustration="city"
          title={t('addresses.city.empty.title')}
          message={t('addresses.city.empty.message')}
        />
      );
    }
    return (
      <>
        <Button
          icon="navigate"
          label={t(cityMatch.isPending ? 'addresses.city.locating' : 'common.map.useMyLocation')}
          loading={cityMatch.isPending}
          onPress={cityMatch.matchCity}
        />
        {!cityMatch.isPending && <CityMatchNotice errorCode={cityMatch.error?.code ?? initialErrorCode} />}
        <Section title={t('addresses.city.list')}>
          <RowGroup>
            {cities.map((city) => (
              <ListRow
                key={city.id}
                icon="business"
                title={getTranslation(city)}
                subtitle={t(`account.countries.${city.country}`, { defaultValue: '' })}
                onPress={() => chooseCity(city)}
              >
                {city.id === selectedCity?.id && <Tag tone="success" label={t('addresses.city.current')} />}
              </ListRow>
            ))}
          </RowGroup>
        </Section>
      </>
    );
  }

  return (
    <QueryView query={citiesQuery} skeleton={<RowsSkeleton rowCount={3} />}>
      {renderCities}
    </QueryView>
  );
}
