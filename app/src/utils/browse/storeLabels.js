import { DAY_MS } from '../../constants/time';
import { addLocalDays, formatNumber, getLocalDate } from '../format';
import { isZeroAmount } from '../money';
import { joinDetails } from '../text';

const ETA_STEP_MINUTES = 5;

/** Returns the functions that describe a store in words. `formatters` is the result of createFormatters. */
export function createStoreLabels({ t, formatters, getCurrentTime }) {
  const { formatDistance, formatLocalDate, formatMinutes, formatPrice, formatShortTime } = formatters;

  function formatOpening({ opensAt, timeZone }) {
    // A saved store may have opened since it was loaded, so a past opening time is not shown.
    if (!opensAt || Date.parse(opensAt) < getCurrentTime()) return t('browse.status.closed');
    const time = formatShortTime(opensAt, timeZone);
    const openingDate = getLocalDate(opensAt, timeZone);
    const today = getLocalDate(getCurrentTime(), timeZone);
    if (openingDate === today) return t('browse.status.opensToday', { time });
    if (openingDate === addLocalDays(today, 1)) return t('browse.status.opensTomorrow', { time });
    return t('browse.status.opensLater', { day: formatLocalDate(openingDate, { weekday: 'long' }), time });
  }

  function formatClosing({ closesAt, timeZone }) {
    const remainingMs = closesAt ? Date.parse(closesAt) - getCurrentTime() : Infinity;
    if (remainingMs < 0 || remainingMs > DAY_MS) return t('browse.status.open');
    return t('browse.status.openUntil', { time: formatShortTime(closesAt, timeZone) });
  }

  function formatEta({ etaMinutes, deliversToPoint = true }) {
    if (!deliversToPoint) return '—';
    const min = Math.max(1, Math.floor(etaMinutes / ETA_STEP_MINUTES)) * ETA_STEP_MINUTES;
    return t('browse.etaRange', { min, max: formatMinutes(min + ETA_STEP_MINUTES) });
  }

  function formatDeal({ percent, fixed, minSubtotal }, currency) {
    const discount = percent ? t('browse.percent', { percent }) : formatPrice(fixed, currency);
    if (isZeroAmount(minSubtotal)) return t('browse.discount', { discount });
    return t('browse.discountOver', { discount, minimum: formatPrice(minSubtotal, currency) });
  }

  function formatBadge({ deals, hasFlashSale, deliveryFee, currency }) {
    if (deals.length > 0) return formatDeal(deals[0], currency);
    if (hasFlashSale) return t('browse.flashSale');
    return isZeroAmount(deliveryFee) ? t('browse.freeDelivery') : null;
  }

  function formatUnavailability(store) {
    if (!store.deliversToPoint) return t('browse.outOfRange');
    return store.open ? null : formatOpening(store);
  }

  const formatRating = ({ ratingAvg, ratingCount }) =>
    ratingCount > 0 ? t('browse.rating', { rating: ratingAvg.toFixed(1) }) : null;

  return {
    formatRating,
    formatOpening,
    formatClosing,
    formatEta,
    formatDeal,
    /** The store's best deal, or null. */
    formatBadge,
    /** Why the store cannot deliver now, or null. */
    formatUnavailability,
    formatReviewCount: ({ ratingCount }) =>
      t(ratingCount > 0 ? 'storePage.reviewCount' : 'storePage.noReviews', {
        count: ratingCount,
        amount: formatNumber(ratingCount),
      }),
    formatDeliveryFee: ({ deliveryFee, currency }) =>
      isZeroAmount(deliveryFee) ? t('browse.free') : formatPrice(deliveryFee, currency),
    formatCuisines: ({ cuisines, type }) =>
      joinDetails(...cuisines.map((cuisine) => t(`common.cuisines.${cuisine}`))) ||
      t(`common.storeTypes.${type}`),
    formatReason: ({ reason, orderCount, preferredCuisine, distanceKm }) =>
      t(`browse.reasons.${reason}`, {
        count: orderCount,
        cuisine: preferredCuisine && t(`common.cuisines.${preferredCuisine}`),
        distance: formatDistance(distanceKm),
      }),
  };
}
