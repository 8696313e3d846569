import { useTranslation } from 'react-i18next';

import AdminCityView from '../../../components/admin/AdminCityView';
import CitySwitcher from '../../../components/admin/CitySwitcher';
import OrderSearch from '../../../components/admin/orders/OrderSearch';
import Screen from '../../../components/layout/Screen';

export default function OrderSearchScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.tabs.orders')} actions={<CitySwitcher />}>
      <AdminCityView>{(city) => <OrderSearch city={city} />}</AdminCityView>
    </Screen>
  );
}
