import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdminCity } from '../../hooks/admin/useAdminCity';
import EmptyState from '../states/EmptyState';
import PaddedQueryView from '../states/PaddedQueryView';

/** Renders `children(city)` for the admin's city, or the loading, failed or no-cities state. */
export default function AdminCityView({ skeleton, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { city, citiesQuery } = useAdminCity();

  if (city) return <Fragment key={city.id}>{children(city)}</Fragment>;
  return (
    <PaddedQueryView query={citiesQuery} skeleton={skeleton}>
      {() => (
        <EmptyState
          illustration="city"
          title={t('cities.empty.title')}
          message={t('cities.empty.message')}
          action={{ label: t('cities.add'), icon: 'add', onPress: () => navigation.navigate('CityEditor') }}
        />
      )}
    </PaddedQueryView>
  );
}
