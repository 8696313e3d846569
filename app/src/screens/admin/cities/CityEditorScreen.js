import { useTranslation } from 'react-i18next';

import CityForm from '../../../components/admin/cities/CityForm';
import FormSkeleton from '../../../components/editors/FormSkeleton';
import Screen from '../../../components/layout/Screen';
import QueryView from '../../../components/states/QueryView';
import { useCountries } from '../../../hooks/admin/useAdminCities';
import { useFormat } from '../../../hooks/core/useFormat';

export default function CityEditorScreen({ route }) {
  const { t } = useTranslation();
  const { getTranslation } = useFormat();
  const countriesQuery = useCountries();
  const city = route.params?.city;
  const title = city ? getTranslation(city) : t('cities.editor.newTitle');

  if (countriesQuery.data) return <CityForm title={title} city={city} countries={countriesQuery.data} />;
  return (
    <Screen scroll title={title}>
      <QueryView query={countriesQuery} skeleton={<FormSkeleton />} />
    </Screen>
  );
}
