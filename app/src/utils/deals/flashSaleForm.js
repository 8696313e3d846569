import { HOUR_MS } from '../../constants/time';
import { compareAmounts, multiplyAmount, subtractAmounts } from '../money';
import { parseTypedAmount, parseTypedNumber } from '../typedNumbers';
import { truncateToMinute } from './localTime';

const DEFAULT_STOCK_CAP = 50;
const DEFAULT_DURATION_MS = 3 * HOUR_MS;

export function buildDefaultFlashSale(now) {
  return {
    store: null,
    item: null,
    salePrice: '',
    stockCap: DEFAULT_STOCK_CAP,
    startsAt: truncateToMinute(now),
    endsAt: truncateToMinute(now + DEFAULT_DURATION_MS),
  };
}

export function buildFlashSaleInput({ item, salePrice, stockCap, startsAt, endsAt }) {
  return { itemId: item.id, salePrice, stockCap, startsAt, endsAt };
}

/** Returns the sale that the typed `values` describe. Until a price is typed, it has the item's own. */
export function buildFlashSalePreview({ salePrice, stockCap, soldCount = 0, ...values }, currency) {
  return {
    ...values,
    currency,
    soldCount,
    salePrice: parseTypedAmount(salePrice || values.item.price, currency),
    stockCap: Math.max(1, soldCount, parseTypedNumber(stockCap).toNumber()),
  };
}

/** Returns what the platform pays if every unit sells, or null while the typed values give no positive cost. */
export function calculateSaleCost({ salePrice, stockCap }, reimbursedPrice, currency) {
  if (!reimbursedPrice || salePrice === '') return null;
  const unitCost = subtractAmounts(reimbursedPrice, parseTypedAmount(salePrice, currency));
  const cost = multiplyAmount(unitCost, parseTypedNumber(stockCap));
  return compareAmounts(cost, '0') > 0 ? cost : null;
}
