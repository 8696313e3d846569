import { buildCartLine } from '../cart';
import { listActiveLines } from './lines';

/** The lines keep the prices that were paid, so that the cart flags each one that has changed since. */
export function buildReorderLines(order) {
  return listActiveLines(order).map(({ itemId, nameEn, nameAr, addons, note, qty, unitPrice }) => {
    const item = { id: itemId, nameEn, nameAr, photoUrl: null, price: unitPrice };
    return { ...buildCartLine({ item, options: addons, note, qty }), unitPrice };
  });
}
