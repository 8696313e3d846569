import { useTranslation } from 'react-i18next';

import Screen from '../../../components/layout/Screen';
import PastOrderRow from '../../../components/sales/PastOrderRow';
import EmptyState from '../../../components/states/EmptyState';
import GroupedQueryList from '../../../components/states/GroupedQueryList';
import { useFormat } from '../../../hooks/core/useFormat';
import { useOrders } from '../../../hooks/orders/useOrders';

export default function OrderHistoryScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const ordersQuery = useOrders({ scope: 'past' });

  return (
    <Screen title={t('sales.history.title')}>
      <GroupedQueryList
        query={ordersQuery}
        emptyState={
          <EmptyState
            illustration="receipt"
            title={t('sales.history.empty.title')}
            message={t('sales.history.empty.message')}
            action={{
              label: t('sales.history.empty.action'),
              onPress: () => navigation.popTo('Tabs', { screen: 'OrderBoard' }),
            }}
          />
        }
        getGroupTitle={(order) => formatDay(order.createdAt, order.timeZone)}
        renderRow={(order) => (
          <PastOrderRow
            order={order}
            onPress={() => navigation.navigate('StoreOrder', { orderId: order.id })}
          />
        )}
      />
    </Screen>
  );
}
