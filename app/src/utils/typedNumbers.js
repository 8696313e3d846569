import { Big } from 'big.js';

import { findViolation, getCurrencyDigits } from './validation';

/** Returns the typed `text` as a Big, or 0 while it is empty or not yet a number. */
export function parseTypedNumber(text) {
  const value = String(text).trim();
  return Big(findViolation({ type: 'decimal', required: true }, value) ? 0 : value);
}

/** Returns the typed `text` as an amount with the digits of `currency`. */
export function parseTypedAmount(text, currency) {
  return parseTypedNumber(text).toFixed(getCurrencyDigits(currency));
}
