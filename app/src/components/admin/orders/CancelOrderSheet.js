import { useTranslation } from 'react-i18next';

import { useOrderAction } from '../../../hooks/admin/useAdminOrders';
import { useOrderText } from '../../../hooks/orders/useOrderText';
import { showToast } from '../../../state/overlayStore';
import ReasonSheet from '../../forms/ReasonSheet';

const REASONS = ['customer_request', 'customer_unreachable', 'no_rider', 'duplicate_order'];

export default function CancelOrderSheet({ order, onClose }) {
  const { t } = useTranslation();
  const { getReasonText } = useOrderText();
  const reasons = order.store ? [...REASONS, 'store_unreachable'] : REASONS;
  const cancelOrder = useOrderAction(order.id, 'cancel', {
    onSuccess: () => {
      onClose();
      showToast({ message: t('admin.actions.cancel.done') });
    },
  });

  return (
    <ReasonSheet
      title={t('admin.actions.cancel.title', { number: order.number })}
      message={t('admin.actions.cancel.message')}
      reasons={reasons.map((value) => ({ value, label: getReasonText(value) }))}
      confirmLabel={t('admin.actions.cancel.label')}
      loading={cancelOrder.isPending}
      onSubmit={(reason) => cancelOrder.mutate({ status: 'cancelled', reason })}
      onClose={onClose}
    />
  );
}
