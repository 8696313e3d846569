import { Big } from 'big.js';

import { parseTypedNumber } from '../typedNumbers';
import { getCurrencyDigits } from '../validation';

export const EXAMPLE_TOTAL = '100';

/** Returns what an order of EXAMPLE_TOTAL earns under the typed `rule`. The server computes real rewards. */
export function buildRewardPreview(rule, currency) {
  const digitCount = getCurrencyDigits(currency);
  const points = parseTypedNumber(rule.pointsPerUnit).times(EXAMPLE_TOTAL).round(0, Big.roundDown);
  const pointsAmount = points.times(parseTypedNumber(rule.pointValue));
  const cashback = parseTypedNumber(rule.cashbackPercent).times(EXAMPLE_TOTAL).div(100);
  return {
    currency,
    points: points.toNumber(),
    pointsAmount: pointsAmount.toFixed(digitCount),
    cashback: cashback.toFixed(digitCount),
    costPercent: pointsAmount.plus(cashback).times(100).div(EXAMPLE_TOTAL).round(2).toNumber(),
  };
}
