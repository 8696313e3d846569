import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormat } from '../../hooks/core/useFormat';
import { useTransitionOrder } from '../../hooks/orders/useOrders';
import { findNextStatus } from '../../utils/orders/board';
import Button from '../controls/Button';
import Row from '../ui/Row';
import AbortOrderButton from './AbortOrderButton';

/** The store's next step for an order that has one. `children` go before its button. */
export default function StoreOrderActions({ order, onAdvanced, children }) {
  const { t } = useTranslation();
  const { formatMinutes } = useFormat();
  const transition = useTransitionOrder({ onSuccess: onAdvanced });
  const nextStatus = findNextStatus(order);

  return (
    <Row wrap>
      {order.allowedTransitions.includes('rejected') && (
        <AbortOrderButton order={order} status="rejected" variant="secondary" style={styles.secondary} />
      )}
      {children}
      <Button
        label={t(`board.advance.${nextStatus}`, { duration: formatMinutes(order.prepMinutes) })}
        loading={transition.isPending}
        disabled={nextStatus === 'ready' && order.replacements.length > 0}
        style={styles.primary}
        onPress={() => transition.mutate({ orderId: order.id, status: nextStatus })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ secondary: { flexGrow: 1 }, primary: { flexGrow: 2 } });
