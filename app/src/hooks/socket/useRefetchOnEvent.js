import { useQueryClient } from '@tanstack/react-query';

import { useSocketEvent } from './useSocketEvent';

/** Reloads the queries under `queryKey` on each `eventName`, and on reconnection, which may have missed one. */
export function useRefetchOnEvent(eventName, queryKey) {
  const queryClient = useQueryClient();

  async function refetchQueries() {
    // Invalidation alone would reuse a first request that is in flight and may predate the event.
    await queryClient.cancelQueries({ queryKey });
    await queryClient.invalidateQueries({ queryKey });
  }

  useSocketEvent(eventName, refetchQueries);
  useSocketEvent('connect', refetchQueries);
}
