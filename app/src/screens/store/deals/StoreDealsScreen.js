import { useTranslation } from 'react-i18next';

import ManagedCouponCard from '../../../components/dealEditor/ManagedCouponCard';
import ManagedDealList from '../../../components/dealEditor/ManagedDealList';
import Screen from '../../../components/layout/Screen';
import OwnStoreView from '../../../components/states/OwnStoreView';
import { dealPaths } from '../../../hooks/deals/useManagedDeals';

export default function StoreDealsScreen({ navigation }) {
  const { t } = useTranslation();
  const openEditor = (ownStore, coupon) =>
    navigation.navigate('CouponEditor', { city: ownStore.city, ownStore, coupon });

  return (
    <Screen title={t('deals.title')}>
      <OwnStoreView>
        {(store) => (
          <ManagedDealList
            dealType="coupons"
            path={dealPaths.storeCoupons}
            renderDeal={(coupon) => (
              <ManagedCouponCard
                coupon={coupon}
                timeZone={store.city.timeZone}
                onPress={coupon.status === 'revoked' ? undefined : () => openEditor(store, coupon)}
              />
            )}
            onCreate={() => openEditor(store)}
          />
        )}
      </OwnStoreView>
    </Screen>
  );
}
