import { useTranslation } from 'react-i18next';

import { useCities } from '../../hooks/addresses/useCities';
import { useFormat } from '../../hooks/core/useFormat';
import { useDestinationStore } from '../../state/destinationStore';
import { joinDetails } from '../../utils/text';
import ListRow from '../data/ListRow';
import RowGroup from '../data/RowGroup';
import EmptyState from '../states/EmptyState';
import QueryView from '../states/QueryView';
import RowGroupSkeleton from '../states/RowGroupSkeleton';
import Flag from '../ui/Flag';
import Icon from '../ui/Icon';

/** The served cities. Pressing one makes it the destination and calls `onChoose`. */
export default function CityList({ onChoose }) {
  const { t } = useTranslation();
  const { getTranslation } = useFormat();
  const { city: selectedCity, selectCity } = useDestinationStore();
  const isSelected = (city) => city.id === selectedCity?.id;

  function chooseCity(city) {
    if (!isSelected(city)) selectCity(city);
    onChoose?.();
  }

  const renderCity = (city) => (
    <ListRow
      key={city.id}
      leading={<Flag country={city.country} size={40} />}
      title={getTranslation(city)}
      subtitle={joinDetails(
        t(`account.countries.${city.country}`, { defaultValue: '' }),
        isSelected(city) && t('addresses.city.current'),
      )}
      onPress={() => chooseCity(city)}
    >
      {isSelected(city) && <Icon name="checkmark-circle" size={22} color="success" />}
    </ListRow>
  );

  return (
    <QueryView query={useCities()} skeleton={<RowGroupSkeleton rowCount={3} />}>
      {(cities) =>
        cities.length > 0 ? (
          <RowGroup>{cities.map(renderCity)}</RowGroup>
        ) : (
          <EmptyState
            illustration="city"
            title={t('addresses.city.empty.title')}
            message={t('addresses.city.empty.message')}
          />
        )
      }
    </QueryView>
  );
}
