import { useQueryClient } from '@tanstack/react-query';
import { useKeepAwake } from 'expo-keep-awake';

import { selectColumnOrders } from '../../utils/orders/board';
import { useRepeatingAlert } from '../core/useRepeatingAlert';
import { useSocketEvent } from '../socket/useSocketEvent';
import { ownStoreKeys } from '../store/useOwnStore';
import { useOrders } from './useOrders';

/** Keeps the store's screen on, sounds the alert while an order is unanswered, and returns their count. */
export function useNewOrderAlert() {
  const queryClient = useQueryClient();
  const { data: orders = [] } = useOrders({ scope: 'active' });
  const newOrderCount = selectColumnOrders(orders, 'new').length;

  // Deactivation rejects if Android has already destroyed the activity.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useRepeatingAlert(newOrderCount > 0);

  // A timeout may have paused the store.
  useSocketEvent('order.status', ({ status, actor }) => {
    if (status === 'rejected' && actor === 'system')
      queryClient.invalidateQueries({ queryKey: ownStoreKeys.all });
  });

  return newOrderCount;
}
