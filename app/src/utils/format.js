import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { isolateLeftToRight, normalizeDigits, selectTranslation } from './text';

const TIME_OPTIONS = { hour: 'numeric', minute: '2-digit', hour12: true };
const DATE_OPTIONS = { day: 'numeric', month: 'short' };
const LOCALES = { en: 'en-US', ar: 'ar-EG' };

const dateFormatCache = new Map();

// Constructing an Intl.DateTimeFormat takes milliseconds on Hermes, too slow for a list row.
function formatInstant(instant, locale, options) {
  const cacheKey = JSON.stringify([locale, options]);
  if (!dateFormatCache.has(cacheKey)) dateFormatCache.set(cacheKey, new Intl.DateTimeFormat(locale, options));
  return normalizeDigits(dateFormatCache.get(cacheKey).format(new Date(instant)));
}

/** Returns the calendar date of `instant` in `timeZone` as YYYY-MM-DD. */
export function getLocalDate(instant, timeZone) {
  const options = { year: 'numeric', month: '2-digit', day: '2-digit', timeZone };
  const [month, day, year] = formatInstant(instant, LOCALES.en, options).split('/');
  return `${year}-${month}-${day}`;
}

export function addLocalDays(localDate, dayCount) {
  return format(addDays(parseISO(localDate), dayCount), 'yyyy-MM-dd');
}

/** Adds thousands separators to a number or a decimal string, keeping its fraction digits. */
export function formatNumber(value) {
  return String(value).replace(/\d+/, (integerPart) => integerPart.replace(/\B(?=(\d{3})+$)/g, ','));
}

export function formatOrderNumber(number) {
  return isolateLeftToRight(`#${number}`);
}

/** Formats `totalSeconds` as m:ss. */
export function formatCountdown(totalSeconds) {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

/** Returns the formatters of `language`. An omitted `timeZone` means the device's. */
export function createFormatters({ language, t, getCurrentTime }) {
  const locale = LOCALES[language];

  const getCurrencySymbol = (currency) => t(`common.currencies.${currency}`, { defaultValue: currency });
  const formatMoney = (amount, currency) =>
    t('common.money', { amount: formatNumber(amount), currency: getCurrencySymbol(currency) });
  const formatTime = (instant, timeZone) => formatInstant(instant, locale, { ...TIME_OPTIONS, timeZone });
  const formatLocalDate = (localDate, options = DATE_OPTIONS) =>
    formatInstant(`${localDate}T12:00:00Z`, locale, { ...options, timeZone: 'UTC' });

  function formatDay(instant, timeZone) {
    const localDate = getLocalDate(instant, timeZone);
    const today = getLocalDate(getCurrentTime(), timeZone);
    if (localDate === today) return t('common.today');
    if (localDate === addLocalDays(today, 1)) return t('common.tomorrow');
    if (localDate === addLocalDays(today, -1)) return t('common.yesterday');
    const isCurrentYear = localDate.slice(0, 4) === today.slice(0, 4);
    return formatLocalDate(localDate, isCurrentYear ? DATE_OPTIONS : { ...DATE_OPTIONS, year: 'numeric' });
  }

  return {
    getCurrencySymbol,
    formatMoney,
    /** A catalog price: an all-zero fraction is dropped in two-digit currencies. */
    formatPrice: (amount, currency) => formatMoney(amount.replace(/\.00$/, ''), currency),
    formatTime,
    /** Omits the minutes of a whole hour. */
    formatShortTime: (instant, timeZone) => formatTime(instant, timeZone).replace(':00', ''),
    /** Formats a local "HH:MM" time of day. */
    formatLocalTime: (localTime) => formatTime(`2000-01-01T${localTime}:00Z`, 'UTC'),
    formatLocalDate,
    formatDay,
    formatDayAndTime: (instant, timeZone) =>
      t('common.dayAndTime', { day: formatDay(instant, timeZone), time: formatTime(instant, timeZone) }),
    formatDistance: (distanceKm) => t('common.kilometers', { distance: Number(distanceKm.toFixed(1)) }),
    formatMinutes: (count) => t('common.minutes', { count }),
    getTranslation: (entity, fieldName) => selectTranslation(entity, language, fieldName),
  };
}
