import { useTranslation } from 'react-i18next';

import Screen from '../../../components/layout/Screen';
import ActiveOrderCard from '../../../components/orders/ActiveOrderCard';
import PastOrderCard from '../../../components/orders/PastOrderCard';
import EmptyState from '../../../components/states/EmptyState';
import QueryList from '../../../components/states/QueryList';
import RowsSkeleton from '../../../components/states/RowsSkeleton';
import SignInPrompt from '../../../components/states/SignInPrompt';
import Column from '../../../components/ui/Column';
import SectionTitle from '../../../components/ui/SectionTitle';
import { useUser } from '../../../hooks/account/useAccount';
import { useAllOrders } from '../../../hooks/orders/useOrders';

export default function OrdersScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useUser();
  const ordersQuery = useAllOrders();

  function renderOrder({ item: order, index }) {
    if (!order.finishedAt) return <ActiveOrderCard order={order} />;
    const followsActiveOrder = ordersQuery.data[index - 1]?.finishedAt === null;
    return (
      <Column gap="md">
        {followsActiveOrder && <SectionTitle title={t('orders.past')} />}
        <PastOrderCard order={order} />
      </Column>
    );
  }

  return (
    <Screen title={t('orders.title')}>
      {user ? (
        <QueryList
          query={ordersQuery}
          skeleton={<RowsSkeleton tileSize={56} />}
          emptyState={
            <EmptyState
              illustration="receipt"
              title={t('orders.empty.title')}
              message={t('orders.empty.message')}
              action={{ label: t('browse.browseStores'), onPress: () => navigation.navigate('Home') }}
            />
          }
          renderItem={renderOrder}
        />
      ) : (
        <SignInPrompt illustration="receipt" message={t('orders.signInPrompt')} />
      )}
    </Screen>
  );
}
