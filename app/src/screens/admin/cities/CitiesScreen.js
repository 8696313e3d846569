import { useTranslation } from 'react-i18next';

import AdminCityView from '../../../components/admin/AdminCityView';
import CityCard from '../../../components/admin/cities/CityCard';
import Button from '../../../components/controls/Button';
import Screen from '../../../components/layout/Screen';
import QueryList from '../../../components/states/QueryList';
import RowsSkeleton from '../../../components/states/RowsSkeleton';
import { useAdminCities } from '../../../hooks/admin/useAdminCities';

export default function CitiesScreen({ navigation }) {
  const { t } = useTranslation();
  const citiesQuery = useAdminCities();
  const footer = citiesQuery.data?.length > 0 && (
    <Button icon="add" label={t('cities.add')} onPress={() => navigation.navigate('CityEditor')} />
  );

  return (
    <Screen title={t('common.tabs.cities')} footer={footer}>
      <AdminCityView skeleton={<RowsSkeleton tileSize={56} />}>
        {() => (
          <QueryList
            query={citiesQuery}
            renderItem={({ item: city }) => (
              <CityCard city={city} onEdit={() => navigation.navigate('CityEditor', { city })} />
            )}
          />
        )}
      </AdminCityView>
    </Screen>
  );
}
