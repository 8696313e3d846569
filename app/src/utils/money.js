import { Big } from 'big.js';

// Amounts are decimal strings that already have their currency's digits, and results keep those digits.
function countFractionDigits(amount) {
  return amount.split('.')[1]?.length ?? 0;
}

export function sumAmounts(amounts) {
  const sum = amounts.reduce((total, amount) => total.plus(amount), Big(0));
  return sum.toFixed(Math.max(0, ...amounts.map(countFractionDigits)));
}

export function subtractAmounts(minuend, subtrahend) {
  return sumAmounts([minuend, multiplyAmount(subtrahend, -1)]);
}

export function multiplyAmount(amount, factor) {
  return Big(amount).times(factor).toFixed(countFractionDigits(amount));
}

/** Returns -1, 0 or 1 as `first` is less than, equal to or greater than `second`. */
export function compareAmounts(first, second) {
  return Big(first).cmp(second);
}

export function isZeroAmount(amount) {
  return Big(amount).eq(0);
}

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

/** Returns how far `salePrice` is below `price`, as a whole percentage rounded down. */
export function calculateSavingPercent(price, salePrice) {
  if (Big(salePrice).gte(price)) return 0;
  return Big(price).minus(salePrice).times(100).div(price).round(0, Big.roundDown).toNumber();
}
