import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { HOUR_MS } from '../../constants/time';
import { useApi } from '../../context/ServicesContext';
import { getServerTime } from '../../services/serverClock';
import { useCartStore } from '../../state/cartStore';
import { useCheckoutStore } from '../../state/checkoutStore';
import { INLINE_ERROR } from '../core/useMutationErrorToast';
import { orderKeys } from '../orders/useOrders';
import { ORDER_PATHS, quoteKeys } from './useQuotes';

// After this long, the same cart is a new order rather than a retry.
const ATTEMPT_LIFETIME_MS = 2 * HOUR_MS;

const isOutcomeUnknown = (error) => error.isTransient || error.code === 'payment_in_progress';

/**
 * Places the order `input` of `kind`. The idempotency key is reused until the server gives a definite answer.
 * `retryTotal` is set if this very input is unanswered. It must then be sent with that total, because a new
 * quote would lack the coupon and rewards that the first request may have reserved.
 */
export function usePlaceOrder(kind, input, onPlaced) {
  const api = useApi();
  const queryClient = useQueryClient();
  const clearCart = useCartStore((state) => state.clearCart);
  const { openAttempt: savedAttempt, setOpenAttempt } = useCheckoutStore();
  const openAttempt =
    savedAttempt?.kind === kind && savedAttempt.expiresAt > getServerTime() ? savedAttempt : null;
  const serializedInput = JSON.stringify(input);

  const mutation = useMutation({
    /** @returns {Promise<import('../../services/generated/api').OrderResponse>} */
    mutationFn: ({ idempotencyKey, expectedTotal }) =>
      api.post(
        ORDER_PATHS[kind],
        { ...input, expectedTotal },
        { headers: { 'Idempotency-Key': idempotencyKey } },
      ),
    onMutate: setOpenAttempt,
    onSuccess: (order) => {
      setOpenAttempt(null);
      queryClient.setQueryData(orderKeys.detail(order.id), order);
      queryClient.invalidateQueries({ queryKey: orderKeys.lists });
      onPlaced(order);
      if (kind === 'goods') clearCart();
    },
    onError: async (error) => {
      if (isOutcomeUnknown(error)) return;
      setOpenAttempt(null);
      await queryClient.invalidateQueries({ queryKey: quoteKeys.all });
    },
    ...INLINE_ERROR,
  });

  function placeOrder(expectedTotal) {
    const attempt = {
      kind,
      serializedInput,
      expectedTotal,
      idempotencyKey: openAttempt?.idempotencyKey ?? randomUUID(),
      expiresAt: getServerTime() + ATTEMPT_LIFETIME_MS,
    };
    return new Promise((resolve) => mutation.mutate(attempt, { onSettled: resolve }));
  }

  return {
    placeOrder,
    isPending: mutation.isPending,
    retryTotal:
      openAttempt?.serializedInput === serializedInput && !mutation.isPending
        ? openAttempt.expectedTotal
        : null,
    error: mutation.variables?.serializedInput === serializedInput ? mutation.error : null,
  };
}
