import { useTranslation } from 'react-i18next';

import FlashSaleCard from '../../../components/deals/FlashSaleCard';
import Screen from '../../../components/layout/Screen';
import EmptyState from '../../../components/states/EmptyState';
import QueryList from '../../../components/states/QueryList';
import RowsSkeleton from '../../../components/states/RowsSkeleton';
import { useBrowseStoresAction } from '../../../hooks/browse/useBrowseStoresAction';
import { useOpenStore } from '../../../hooks/browse/useOpenStore';
import { useLiveFlashSales } from '../../../hooks/deals/useLiveDeals';

export default function FlashSalesScreen() {
  const { t } = useTranslation();
  const browseStoresAction = useBrowseStoresAction();
  const openStore = useOpenStore();
  const salesQuery = useLiveFlashSales();

  return (
    <Screen title={t('deals.flashSales')}>
      <QueryList
        query={salesQuery}
        skeleton={<RowsSkeleton tileSize={88} />}
        emptyState={
          <EmptyState
            illustration="lightning"
            title={t('deals.noFlashSales.title')}
            message={t('deals.noFlashSales.message')}
            action={browseStoresAction}
          />
        }
        renderItem={({ item: sale }) => (
          <FlashSaleCard sale={sale} onPress={() => openStore(sale.store, sale.item.id)} />
        )}
      />
    </Screen>
  );
}
