import { useTranslation } from 'react-i18next';

import AdminOrderDetails from '../../../components/admin/orders/AdminOrderDetails';
import OrderActions from '../../../components/admin/orders/OrderActions';
import Screen from '../../../components/layout/Screen';
import OrderSkeleton from '../../../components/orders/OrderSkeleton';
import QueryView from '../../../components/states/QueryView';
import { useAdminOrder } from '../../../hooks/admin/useAdminOrders';

export default function AdminOrderScreen({ route }) {
  const { t } = useTranslation();
  const detailsQuery = useAdminOrder(route.params.orderId);
  const details = detailsQuery.data;

  return (
    <Screen
      scroll
      title={t('orders.details')}
      footer={details?.allowedActions.length > 0 && <OrderActions details={details} />}
      onRefresh={detailsQuery.refetch}
    >
      <QueryView query={detailsQuery} skeleton={<OrderSkeleton />}>
        {() => <AdminOrderDetails details={details} />}
      </QueryView>
    </Screen>
  );
}
