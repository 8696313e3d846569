import { useState } from 'react';

import { useIsOnline } from './useIsOnline';

/** Returns RefreshControl props. The spinner shows for a pull only, not for background refetches. */
export function usePullToRefresh(refetch) {
  const isOnline = useIsOnline();
  const [isRefetching, setIsRefetching] = useState(false);

  async function onRefresh() {
    setIsRefetching(true);
    await refetch();
    setIsRefetching(false);
  }

  return { refreshing: isRefetching && isOnline, onRefresh };
}
