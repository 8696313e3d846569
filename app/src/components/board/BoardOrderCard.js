import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormat } from '../../hooks/core/useFormat';
import { findNextStatus, isInPreparation } from '../../utils/orders/board';
import Button from '../controls/Button';
import Touchable from '../controls/Touchable';
import OrderLines from '../orders/OrderLines';
import Card from '../ui/Card';
import Divider from '../ui/Divider';
import Notice from '../ui/Notice';
import PendingReplacements from './PendingReplacements';
import StoreOrderActions from './StoreOrderActions';
import StoreOrderSummary from './StoreOrderSummary';

function HandoverNotice({ order: { status, rider, placedAt, timeZone } }) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();

  if (status === 'scheduled') {
    const message = t('board.releasedAt', { time: formatTime(placedAt, timeZone) });
    return <Notice tone="secondary" icon="notifications-outline" message={message} />;
  }
  if (rider) {
    const message = t(status === 'picked_up' ? 'board.rider.left' : 'board.rider.coming', {
      name: rider.name,
    });
    return <Notice tone="success" icon="bicycle" message={message} />;
  }
  return status === 'ready' && <Notice tone="secondary" icon="search" message={t('board.rider.searching')} />;
}

export default function BoardOrderCard({ order, onAdvanced }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openOrder = () => navigation.navigate('StoreOrder', { orderId: order.id });

  return (
    <Card
      role="group"
      aria-label={t('common.orderNumber', { number: order.number })}
      highlight={order.status === 'placed' ? 'primaryFill' : undefined}
    >
      <Touchable onPress={openOrder}>
        <StoreOrderSummary order={order} />
      </Touchable>
      <Divider />
      <OrderLines order={order} showPrices={false} />
      <PendingReplacements order={order} />
      <HandoverNotice order={order} />
      {findNextStatus(order) !== undefined && (
        <StoreOrderActions order={order} onAdvanced={onAdvanced}>
          {isInPreparation(order) && (
            <Button variant="secondary" label={t('common.edit')} style={styles.edit} onPress={openOrder} />
          )}
        </StoreOrderActions>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ edit: { flexGrow: 1 } });
