import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useTransitionOrder } from '../../hooks/orders/useOrders';
import Button from '../controls/Button';
import ReasonSheet from '../forms/ReasonSheet';

const REASON_KEYS = ['out_of_stock', 'too_busy', 'closing_soon', 'note_not_possible'];

/** Asks the store for a reason, then moves `order` to `status`: 'rejected' or 'cancelled'. */
export default function AbortOrderButton({ order, status, ...buttonProps }) {
  const { t } = useTranslation();
  const transition = useTransitionOrder();
  const [isAsking, setIsAsking] = useState(false);
  const closeSheet = () => setIsAsking(false);

  return (
    <>
      <Button label={t(`board.abort.${status}.action`)} onPress={() => setIsAsking(true)} {...buttonProps} />
      {isAsking && (
        <ReasonSheet
          title={t(`board.abort.${status}.title`, { number: order.number })}
          message={t('board.abort.message')}
          reasons={REASON_KEYS.map((value) => ({ value, label: t(`orders.reasons.${value}`) }))}
          confirmLabel={t(`board.abort.${status}.confirm`)}
          loading={transition.isPending}
          onSubmit={(reason) =>
            transition.mutate({ orderId: order.id, status, reason }, { onSuccess: closeSheet })
          }
          onClose={closeSheet}
        />
      )}
    </>
  );
}
