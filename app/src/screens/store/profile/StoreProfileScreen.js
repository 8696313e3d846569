import { useTranslation } from 'react-i18next';

import IconButton from '../../../components/controls/IconButton';
import ListRow from '../../../components/data/ListRow';
import RowGroup from '../../../components/data/RowGroup';
import Screen from '../../../components/layout/Screen';
import QueryView from '../../../components/states/QueryView';
import RowsSkeleton from '../../../components/states/RowsSkeleton';
import Skeleton from '../../../components/states/Skeleton';
import AvailabilityCard from '../../../components/storeProfile/AvailabilityCard';
import BusyModeRow from '../../../components/storeProfile/BusyModeRow';
import StoreCoverCard from '../../../components/storeProfile/StoreCoverCard';
import Column from '../../../components/ui/Column';
import { useFormat } from '../../../hooks/core/useFormat';
import { useOwnStore } from '../../../hooks/store/useOwnStore';
import { isZeroAmount } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';

const SKELETON = (
  <Column gap="md">
    <Skeleton height={82} shape="card" />
    <Skeleton height={244} shape="card" />
    <RowsSkeleton rowCount={3} />
  </Column>
);

export default function StoreProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatDistance, formatMinutes, formatPrice } = useFormat();
  const storeQuery = useOwnStore();

  const renderProfile = (store) => (
    <>
      <AvailabilityCard store={store} />
      <BusyModeRow store={store} />
      <StoreCoverCard store={store} />
      <RowGroup>
        <ListRow
          icon="time"
          tone="info"
          title={t('storeProfile.hours.title')}
          subtitle={t('storeProfile.hours.openDayCount', {
            count: new Set(store.hours.map(({ day }) => day)).size,
          })}
          onPress={() => navigation.navigate('StoreHours', { store })}
        />
        <ListRow
          icon="bicycle"
          tone="success"
          title={t('storeProfile.delivery.title')}
          subtitle={joinDetails(
            isZeroAmount(store.deliveryFee)
              ? t('storeProfile.delivery.free')
              : formatPrice(store.deliveryFee, store.currency),
            formatMinutes(store.prepMinutes),
            formatDistance(store.deliveryRadiusKm),
          )}
          onPress={() => navigation.navigate('StoreDelivery', { store })}
        />
        <ListRow
          icon="storefront"
          title={t('storeProfile.details.title')}
          subtitle={store.addressLine}
          onPress={() => navigation.navigate('StoreDetails', { store })}
        />
      </RowGroup>
    </>
  );

  return (
    <Screen
      scroll
      title={t('common.tabs.store')}
      actions={
        <IconButton
          icon="settings-outline"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
      onRefresh={storeQuery.refetch}
    >
      <QueryView query={storeQuery} skeleton={SKELETON}>
        {renderProfile}
      </QueryView>
    </Screen>
  );
}
