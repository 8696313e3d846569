import { useState } from 'react';

import { useTheme } from '../../context/ThemeContext';
import { useIsOnline } from './useIsOnline';

/** Returns RefreshControl props. The spinner shows for a pull only, not for background refetches. */
export function usePullToRefresh(refetch) {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefetching, setIsRefetching] = useState(false);

  async function onRefresh() {
    setIsRefetching(true);
    await refetch();
    setIsRefetching(false);
  }

  return {
    refreshing: isRefetching && isOnline,
    onRefresh,
    // iOS reads `tintColor`; Android reads the other two.
    tintColor: colors.primary,
    colors: [colors.primary],
    progressBackgroundColor: colors.surface,
  };
}
