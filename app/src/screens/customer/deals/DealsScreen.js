import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import CouponCard from '../../../components/deals/CouponCard';
import CouponsSkeleton from '../../../components/deals/CouponsSkeleton';
import FlashSaleStrip from '../../../components/deals/FlashSaleStrip';
import Screen from '../../../components/layout/Screen';
import EmptyState from '../../../components/states/EmptyState';
import QueryList from '../../../components/states/QueryList';
import Column from '../../../components/ui/Column';
import SectionTitle from '../../../components/ui/SectionTitle';
import PointsPill from '../../../components/wallet/PointsPill';
import { spacing } from '../../../constants/theme';
import { useDestination } from '../../../hooks/addresses/useDestination';
import { useOpenStore } from '../../../hooks/browse/useOpenStore';
import { useLiveCoupons, useLiveFlashSales } from '../../../hooks/deals/useLiveDeals';

export default function DealsScreen({ navigation }) {
  const { t } = useTranslation();
  const { city } = useDestination();
  const openStore = useOpenStore();
  const couponsQuery = useLiveCoupons();
  const salesQuery = useLiveFlashSales();
  const refetchDeals = () => Promise.all([couponsQuery.refetch(), salesQuery.refetch()]);

  return (
    <Screen title={t('deals.title')} actions={<PointsPill />}>
      <QueryList
        query={{ ...couponsQuery, refetch: refetchDeals }}
        header={
          <Column gap="lg">
            <FlashSaleStrip style={styles.strip} />
            {couponsQuery.data?.length > 0 && <SectionTitle title={t('deals.coupons')} />}
          </Column>
        }
        skeleton={<CouponsSkeleton />}
        emptyState={
          <EmptyState
            illustration="ticket"
            title={t('deals.empty.title')}
            message={t('deals.empty.message')}
            action={{ label: t('browse.browseStores'), onPress: () => navigation.navigate('Home') }}
          />
        }
        renderItem={({ item }) => (
          <CouponCard coupon={item} timeZone={city.timeZone} onOpenStore={openStore} />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ strip: { marginHorizontal: -spacing.lg } });
