import { Big } from 'big.js';

import { isZeroAmount } from '../money';
import { findViolation, getCurrencyDigits } from '../validation';

export function isNegativeAmount(amount) {
  return Big(amount).lt(0);
}

export function getMagnitude(amount) {
  return amount.replace('-', '');
}

/** Formats the magnitude of `amount` with `formatMagnitude` and puts its sign first. Zero has no sign. */
export function formatSignedAmount(amount, formatMagnitude, { showsPlus = true } = {}) {
  const magnitudeText = formatMagnitude(getMagnitude(amount));
  if (isNegativeAmount(amount)) return `−\u00a0${magnitudeText}`;
  return showsPlus && !isZeroAmount(amount) ? `+\u00a0${magnitudeText}` : magnitudeText;
}

/** Returns the typed `text` as a Big, or 0 while it is empty or not yet a number. */
export function parseTypedNumber(text) {
  const value = String(text).trim();
  return Big(findViolation({ type: 'decimal', required: true }, value) ? 0 : value);
}

/** Returns the typed `text` as an amount with the digits of `currency`. */
export function parseTypedAmount(text, currency) {
  return parseTypedNumber(text).toFixed(getCurrencyDigits(currency));
}

/** Returns how far `salePrice` is below `price`, as a whole percentage rounded down. */
export function calculateSavingPercent(price, salePrice) {
  if (Big(salePrice).gte(price)) return 0;
  return Big(price).minus(salePrice).times(100).div(price).round(0, Big.roundDown).toNumber();
}
