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
