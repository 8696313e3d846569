import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import AbortOrderButton from '../../../components/board/AbortOrderButton';
import MissingItemSheet from '../../../components/board/MissingItemSheet';
import PendingReplacements from '../../../components/board/PendingReplacements';
import StoreOrderActions from '../../../components/board/StoreOrderActions';
import StoreOrderSummary from '../../../components/board/StoreOrderSummary';
import Chip from '../../../components/controls/Chip';
import AmountRow from '../../../components/data/AmountRow';
import Screen from '../../../components/layout/Screen';
import OrderLines from '../../../components/orders/OrderLines';
import OrderSkeleton from '../../../components/orders/OrderSkeleton';
import OrderTimeline from '../../../components/orders/OrderTimeline';
import QueryView from '../../../components/states/QueryView';
import RiderRow from '../../../components/tracking/RiderRow';
import Card from '../../../components/ui/Card';
import Divider from '../../../components/ui/Divider';
import { useFormat } from '../../../hooks/core/useFormat';
import { useOrder } from '../../../hooks/orders/useOrders';
import { findNextStatus, isInPreparation } from '../../../utils/orders/board';

function StoreOrder({ order }) {
  const { t } = useTranslation();
  const { formatMoney, getTranslation } = useFormat();
  const [missingLine, setMissingLine] = useState(null);
  const isEditable = isInPreparation(order);

  function renderMissingChip(line) {
    if (line.isRemoved || order.replacements.some(({ lineId }) => lineId === line.id)) return null;
    return (
      <Chip
        label={t('board.missing.action')}
        aria-label={t('board.missing.title', { name: getTranslation(line) })}
        onPress={() => setMissingLine(line)}
      />
    );
  }

  return (
    <>
      <Card>
        <StoreOrderSummary order={order} />
        <Divider />
        <OrderLines
          order={order}
          showPrices={!isEditable}
          renderAction={isEditable ? renderMissingChip : undefined}
        />
        <PendingReplacements order={order} />
        <Divider />
        <AmountRow
          isTotal
          label={t('board.itemsTotal')}
          value={formatMoney(order.subtotal, order.currency)}
        />
      </Card>
      {order.rider && (
        <Card>
          <RiderRow rider={order.rider} />
        </Card>
      )}
      <Card>
        <OrderTimeline order={order} />
      </Card>
      {order.status !== 'placed' && order.allowedTransitions.includes('cancelled') && (
        <AbortOrderButton order={order} status="cancelled" variant="destructiveText" />
      )}
      {missingLine && (
        <MissingItemSheet order={order} line={missingLine} onClose={() => setMissingLine(null)} />
      )}
    </>
  );
}

export default function StoreOrderScreen({ route }) {
  const { t } = useTranslation();
  const orderQuery = useOrder(route.params.orderId);
  const order = orderQuery.data;

  return (
    <Screen
      scroll
      title={t('orders.details')}
      footer={order && findNextStatus(order) && <StoreOrderActions order={order} />}
      onRefresh={orderQuery.refetch}
    >
      <QueryView query={orderQuery} skeleton={<OrderSkeleton />}>
        {() => <StoreOrder order={order} />}
      </QueryView>
    </Screen>
  );
}
