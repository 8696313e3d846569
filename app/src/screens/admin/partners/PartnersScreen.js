import { useTranslation } from 'react-i18next';

import AdminCityView from '../../../components/admin/AdminCityView';
import CitySwitcher from '../../../components/admin/CitySwitcher';
import PartnerList from '../../../components/admin/partners/PartnerList';
import Screen from '../../../components/layout/Screen';

export default function PartnersScreen({ route }) {
  const { t } = useTranslation();
  const { kind } = route.params;
  return (
    <Screen title={t(`partners.${kind}.title`)} actions={<CitySwitcher />}>
      <AdminCityView>{(city) => <PartnerList kind={kind} city={city} />}</AdminCityView>
    </Screen>
  );
}
