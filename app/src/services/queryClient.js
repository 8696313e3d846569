import { QueryClient } from '@tanstack/react-query';

export const REFETCH_INTERVAL_MS = 60_000;
const STALE_TIME_MS = 15_000;
const MAX_RETRY_COUNT = 1;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: STALE_TIME_MS,
      retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && Boolean(error.isTransient),
    },
    // Writes fail at once while offline; they are never queued.
    mutations: { networkMode: 'always' },
  },
});
