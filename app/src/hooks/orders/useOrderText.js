import { useTranslation } from 'react-i18next';

import { getStage } from '../../utils/orders/stages';
import { useFormat } from '../core/useFormat';

const REASON_KEY_PATTERN = /^[a-z]+(_[a-z]+)+$/;

/** Returns the functions that describe an order in the current language. */
export function useOrderText() {
  const { t } = useTranslation();
  const { getTranslation } = useFormat();

  const getTitle = (order) => (order.store ? getTranslation(order.store) : t('common.parcel'));

  return {
    getTitle,
    getHeadline: (order) => t(`orders.headlines.${getStage(order).name}`, { rider: order.rider?.name }),
    getStatusLabel: ({ kind, status }) =>
      kind === 'parcel' && status === 'accepted'
        ? t('orders.riderAssigned')
        : t(`common.orderStatuses.${status}`),
    /** `reason` is a preset key or typed text, which must not be passed to i18next as a key. */
    getReasonText: (reason) =>
      REASON_KEY_PATTERN.test(reason) ? t(`orders.reasons.${reason}`, { defaultValue: reason }) : reason,
  };
}
