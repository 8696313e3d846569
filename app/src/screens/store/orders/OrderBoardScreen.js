import { useTranslation } from 'react-i18next';

import PhoneBoard from '../../../components/board/PhoneBoard';
import TabletBoard from '../../../components/board/TabletBoard';
import Screen from '../../../components/layout/Screen';
import StoreOpenToggle from '../../../components/storeProfile/StoreOpenToggle';
import { useFormat } from '../../../hooks/core/useFormat';
import { useBoardLayout } from '../../../hooks/orders/useBoardLayout';
import { useDailyOrderSummary, useOrders } from '../../../hooks/orders/useOrders';

export default function OrderBoardScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const { showsAllColumns, column } = useBoardLayout(route);
  const ordersQuery = useOrders({ scope: 'active' });
  const { data: summary } = useDailyOrderSummary();

  return (
    <Screen
      fullWidth
      title={t('board.title')}
      subtitle={
        summary &&
        t('board.today', {
          count: summary.orderCount,
          amount: formatPrice(summary.itemsAmount, summary.currency),
        })
      }
      actions={<StoreOpenToggle />}
    >
      {showsAllColumns ? (
        <TabletBoard query={ordersQuery} />
      ) : (
        <PhoneBoard
          query={ordersQuery}
          column={column}
          onColumnChange={(newColumn) => navigation.setParams({ column: newColumn })}
        />
      )}
    </Screen>
  );
}
