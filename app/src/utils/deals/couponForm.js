import { addLocalDays, getLocalDate } from '../format';
import { isZeroAmount } from '../money';
import { parseTypedAmount, parseTypedNumber } from '../typedNumbers';
import { convertToInstant, truncateToMinute } from './localTime';

const DEFAULT_PERCENT = 10;
const DEFAULT_DURATION_DAYS = 7;

/** Returns a promotion that starts `now` and ends at the end of the day a week later. */
export function buildDefaultCoupon({ store, timeZone, now }) {
  const endDate = addLocalDays(getLocalDate(now, timeZone), DEFAULT_DURATION_DAYS);
  return {
    store,
    percent: DEFAULT_PERCENT,
    minSubtotal: '0',
    startsAt: truncateToMinute(now),
    endsAt: convertToInstant(endDate, '23:59', timeZone),
  };
}

export function buildCouponFormValues(coupon) {
  return {
    kind: coupon.code ? 'coupon' : 'promotion',
    discountType: coupon.percent ? 'percent' : 'fixed',
    store: coupon.store,
    code: coupon.code ?? '',
    titleEn: coupon.titleEn ?? '',
    titleAr: coupon.titleAr ?? '',
    season: coupon.season ?? null,
    percent: coupon.percent ?? '',
    fixed: coupon.fixed ?? '',
    maxDiscount: coupon.maxDiscount ?? '',
    minSubtotal: isZeroAmount(coupon.minSubtotal) ? '' : coupon.minSubtotal,
    startsAt: coupon.startsAt,
    endsAt: coupon.endsAt,
    maxUses: coupon.maxUses ?? '',
    perUserUses: coupon.perUserUses ?? '',
  };
}

/** Returns the request body. The form keeps the text of hidden fields, which is not sent. */
export function buildCouponInput({ kind, discountType, store, ...fields }) {
  return {
    ...fields,
    storeId: store?.id ?? null,
    code: kind === 'coupon' ? fields.code.trim().toUpperCase() : null,
    ...(discountType === 'percent' ? { fixed: null } : { percent: null, maxDiscount: null }),
  };
}

/** Returns the coupon that the typed `values` describe. An incomplete number counts as 0. */
export function buildCouponPreview(values, currency) {
  const couponInput = buildCouponInput({
    ...values,
    percent: parseTypedNumber(values.percent).toNumber(),
    perUserUses: parseTypedNumber(values.perUserUses).toNumber(),
    fixed: parseTypedAmount(values.fixed, currency),
    maxDiscount: values.maxDiscount && parseTypedAmount(values.maxDiscount, currency),
    minSubtotal: parseTypedAmount(values.minSubtotal, currency),
  });
  return { ...couponInput, store: values.store, currency };
}
