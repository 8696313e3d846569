import { useTranslation } from 'react-i18next';

import ListRow from '../../../components/data/ListRow';
import Screen from '../../../components/layout/Screen';
import OrderStatusTag from '../../../components/orders/OrderStatusTag';
import EmptyState from '../../../components/states/EmptyState';
import GroupedQueryList from '../../../components/states/GroupedQueryList';
import Column from '../../../components/ui/Column';
import Text from '../../../components/ui/Text';
import { useFormat } from '../../../hooks/core/useFormat';
import { useOrders } from '../../../hooks/orders/useOrders';
import { joinDetails } from '../../../utils/text';

export default function OrderHistoryScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatDayAndTime, formatMoney } = useFormat();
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
        renderRow={(order) => (
          <ListRow
            title={t('common.orderNumber', { number: order.number })}
            subtitle={joinDetails(formatDayAndTime(order.createdAt, order.timeZone), order.customerName)}
            onPress={() => navigation.navigate('StoreOrder', { orderId: order.id })}
          >
            <Column gap="xs" align="flex-end">
              <Text variant="label">{formatMoney(order.subtotal, order.currency)}</Text>
              <OrderStatusTag order={order} />
            </Column>
          </ListRow>
        )}
      />
    </Screen>
  );
}
