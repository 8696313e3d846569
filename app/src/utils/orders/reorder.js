import { buildCartLine } from '../cart';

/** The lines keep the prices that were paid, so that the cart flags each one that has changed since. */
export function buildReorderLines(order) {
  return order.lines
    .filter((line) => !line.isRemoved)
    .map(({ itemId, nameEn, nameAr, addons, note, qty, unitPrice }) => {
      const item = { id: itemId, nameEn, nameAr, photoUrl: null, price: unitPrice };
      return { ...buildCartLine({ item, options: addons, note, qty }), unitPrice };
    });
}
