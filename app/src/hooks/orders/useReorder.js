import { useNavigation } from '@react-navigation/native';

import { useCartStore } from '../../state/cartStore';
import { buildReorderLines } from '../../utils/orders/reorder';
import { useCartReplacement } from '../browse/useCartReplacement';

/** Returns a function that fills the cart with the lines of a goods order and opens it. */
export function useReorder() {
  const navigation = useNavigation();
  const confirmCartReplacement = useCartReplacement();

  return async function reorderLines(order) {
    if (!(await confirmCartReplacement(order.store, { replacesAllLines: true }))) return;
    useCartStore
      .getState()
      .replaceCart({ ...order.store, currency: order.currency }, buildReorderLines(order));
    navigation.navigate('Cart');
  };
}
