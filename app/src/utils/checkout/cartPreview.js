import { compareAmounts, multiplyAmount } from '../money';

export const LINE_PROBLEMS = ['item_unavailable', 'invalid_addons'];
export const TIME_PROBLEMS = ['store_closed', 'slot_unavailable'];

/** @returns {import('../../services/generated/api').CartInput} */
export function buildCartInput({ store, lines, couponCode, usePoints, useCashback, scheduledFor }, address) {
  return {
    storeId: store.id,
    addressId: address?.id,
    lines: lines.map(({ itemId, qty, addons, note }) => ({ itemId, qty, addons, note })),
    couponCode,
    usePoints,
    useCashback,
    scheduledFor,
  };
}

/**
 * Returns what the cart shows for `line`. `previewLine` is the server's answer with the `qty` that it priced; it
 * is missing while offline, and one request behind just after a quantity change.
 */
export function describeCartLine(line, previewLine) {
  const price = previewLine?.price;
  const unitPrice = price?.flashUnitPrice ?? price?.unitPrice ?? line.unitPrice;
  const currentPrice = previewLine?.qty === line.qty ? price : null;
  return {
    photoUrl: previewLine?.photoUrl ?? line.photoUrl,
    problem: previewLine?.problem ?? null,
    total: currentPrice?.lineTotal ?? multiplyAmount(unitPrice, line.qty),
    regularTotal: currentPrice?.flashQty ? currentPrice.regularTotal : null,
    flashQty: price?.flashQty ?? 0,
    isFlashPartial: Boolean(price?.flashQty) && price.flashQty < previewLine.qty,
    changedUnitPrice: compareAmounts(unitPrice, line.unitPrice) === 0 ? null : unitPrice,
  };
}
