import { useTranslation } from 'react-i18next';

import { calculateSlotEnd } from '../../utils/checkout/slots';
import { useStoreLabels } from '../browse/useStoreLabels';
import { useErrorMessage } from '../core/useErrorMessage';
import { useFormat } from '../core/useFormat';

export function useCheckoutText() {
  const { t } = useTranslation();
  const { formatDay, formatPrice, formatTime } = useFormat();
  const { formatEta } = useStoreLabels();
  const getErrorMessage = useErrorMessage();

  /** Like useErrorMessage, but uses the details of the refusals that have a more specific message. */
  function getRefusalMessage(refusal) {
    const { code, details } = refusal;
    if (code === 'payment_declined') return t(`payments.declineReasons.${details.reason}`);
    if (code === 'coupon_below_minimum')
      return t('cart.coupon.belowMinimum', { amount: formatPrice(details.missingAmount, details.currency) });
    return getErrorMessage(refusal);
  }

  return {
    getRefusalMessage,
    formatSlot: (startsAt, timeZone) =>
      t('checkout.time.slot', {
        day: formatDay(startsAt, timeZone),
        start: formatTime(startsAt, timeZone),
        end: formatTime(calculateSlotEnd(startsAt), timeZone),
      }),
    formatArrival: (quote) =>
      quote?.etaMinutes
        ? t('checkout.time.arrivesIn', { duration: formatEta(quote) })
        : t('checkout.time.soonest'),
  };
}
