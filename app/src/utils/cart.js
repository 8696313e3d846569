import { multiplyAmount, sumAmounts } from './money';

export const MAX_QUANTITY = 99;

/** Builds a cart line from a catalog `item` and the chosen add-on `options`. Its price is only a preview. */
export function buildCartLine({ item, options = [], note = '', qty = 1 }) {
  const addons = options.map((option) => option.id);
  return {
    key: JSON.stringify([item.id, [...addons].sort(), note.trim()]),
    itemId: item.id,
    nameEn: item.nameEn,
    nameAr: item.nameAr,
    photoUrl: item.photoUrl,
    addons,
    options,
    note: note.trim(),
    qty,
    unitPrice: sumAmounts([
      item.flashSale?.salePrice ?? item.price,
      ...options.map((option) => option.price),
    ]),
  };
}

/** Returns `lines` with `newLine` added, merged into a line with the same item, add-ons and note. */
export function mergeCartLine(lines, newLine) {
  if (!lines.some((line) => line.key === newLine.key)) return [...lines, newLine];
  return lines.map((line) =>
    line.key === newLine.key ? { ...newLine, qty: Math.min(line.qty + newLine.qty, MAX_QUANTITY) } : line,
  );
}

export function countUnits(lines) {
  return lines.reduce((unitCount, line) => unitCount + line.qty, 0);
}

export function calculateSubtotal(lines) {
  return sumAmounts(lines.map((line) => multiplyAmount(line.unitPrice, line.qty)));
}
