import { useTranslation } from 'react-i18next';

import { useTransitionOrder } from '../../hooks/orders/useOrders';
import { requestConfirmation } from '../../state/overlayStore';
import Button from '../controls/Button';

/** The customer's cancellation. It renders nothing once the order can no longer be cancelled. */
export default function CancelOrderButton({ order, compact }) {
  const { t } = useTranslation();
  const transition = useTransitionOrder();

  async function cancelOrder() {
    const isConfirmed = await requestConfirmation({
      title: t('orders.cancel.title'),
      message: t('orders.cancel.message'),
      confirmLabel: t('orders.cancel.confirm'),
      cancelLabel: t('orders.cancel.keep'),
      isDestructive: true,
    });
    if (isConfirmed) transition.mutate({ orderId: order.id, status: 'cancelled' });
  }

  if (!order.allowedTransitions.includes('cancelled')) return null;
  return (
    <Button
      compact={compact}
      variant="destructiveText"
      label={t('orders.cancel.action')}
      loading={transition.isPending}
      onPress={cancelOrder}
    />
  );
}
