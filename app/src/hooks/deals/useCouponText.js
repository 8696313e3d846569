import { useTranslation } from 'react-i18next';

import { isZeroAmount } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import { useFormat } from '../core/useFormat';

/** Returns the coupon's title, its discount ("10% off") and its conditions, in the current language. */
export function useCouponText(coupon) {
  const { t } = useTranslation();
  const { formatPrice, getTranslation } = useFormat();
  const formatAmount = (key, amount) => t(key, { amount: formatPrice(amount, coupon.currency) });

  return {
    title: getTranslation(coupon, 'title'),
    discount:
      coupon.percent === null
        ? formatAmount('deals.amountOff', coupon.fixed)
        : t('deals.percentOff', { percent: coupon.percent }),
    conditions: joinDetails(
      isZeroAmount(coupon.minSubtotal)
        ? t('deals.noMinimum')
        : formatAmount('deals.minimum', coupon.minSubtotal),
      coupon.maxDiscount && formatAmount('deals.maximum', coupon.maxDiscount),
      coupon.perUserUses && t('deals.usesPerCustomer', { count: coupon.perUserUses }),
    ),
  };
}
