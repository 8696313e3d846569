import { selectionAsync } from 'expo-haptics';

import { useCartStore } from '../../state/cartStore';
import { useCartReplacement } from './useCartReplacement';

/** Returns `addToCart(store, line)`, which resolves to false if the customer keeps another store's cart. */
export function useAddToCart() {
  const confirmCartReplacement = useCartReplacement();

  return async function addToCart(store, line) {
    if (!(await confirmCartReplacement(store))) return false;
    selectionAsync();
    useCartStore.getState().addLine(store, line);
    return true;
  };
}
