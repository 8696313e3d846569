import { useTranslation } from 'react-i18next';

import { useCartStore } from '../../state/cartStore';
import { requestConfirmation } from '../../state/overlayStore';
import { useFormat } from '../core/useFormat';

/**
 * Returns `confirmCartReplacement(store)`, which resolves to true if lines of `store` may be put in the cart.
 * It asks only when the cart holds another store, or with `{ replacesAllLines: true }` when it holds anything.
 */
export function useCartReplacement() {
  const { t } = useTranslation();
  const { getTranslation } = useFormat();

  return async function confirmCartReplacement(store, { replacesAllLines = false } = {}) {
    const currentStore = useCartStore.getState().store;
    if (currentStore === null || (currentStore.id === store.id && !replacesAllLines)) return true;
    return requestConfirmation({
      title: t('browse.replaceCart.title'),
      message: t('browse.replaceCart.message', { store: getTranslation(currentStore) }),
      confirmLabel: t('browse.replaceCart.confirm'),
      cancelLabel: t('browse.replaceCart.cancel'),
    });
  };
}
