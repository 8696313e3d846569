import { useEffect, useMemo, useState } from 'react';

import { REFETCH_INTERVAL_MS } from '../../services/queryClient';
import { PERSISTED_QUERY } from '../../services/queryPersistence';
import { getServerTime } from '../../services/serverClock';
import { useDestination } from '../addresses/useDestination';
import { usePagedQuery } from '../core/usePagedQuery';
import { useSocketEvent } from '../socket/useSocketEvent';

const liveDealKeys = { list: (path, params) => ['liveDeals', path, params] };

/** Omits each of `deals` from the moment it ends, so that saved or stale data never shows an ended deal. */
function useUnexpiredDeals(deals) {
  const [checkedAt, setCheckedAt] = useState(getServerTime);
  const unexpiredDeals = useMemo(
    () => deals?.filter(({ endsAt }) => Date.parse(endsAt) > checkedAt),
    [deals, checkedAt],
  );

  useEffect(() => {
    if (!unexpiredDeals?.length) return undefined;
    const delaysMs = unexpiredDeals.map(({ endsAt }) => Date.parse(endsAt) - getServerTime());
    const timer = setTimeout(() => setCheckedAt(getServerTime()), Math.min(REFETCH_INTERVAL_MS, ...delaysMs));
    return () => clearTimeout(timer);
  }, [unexpiredDeals]);

  return unexpiredDeals;
}

function useLiveDeals(path) {
  const { city, point } = useDestination();
  const params = { cityId: city.id, ...point };
  const query = usePagedQuery({
    queryKey: liveDealKeys.list(path, params),
    path,
    params,
    refetchInterval: REFETCH_INTERVAL_MS,
    ...PERSISTED_QUERY,
  });
  // The customer's own orders consume and release coupon uses and flash stock.
  useSocketEvent('order.status', () => query.refetch({ cancelRefetch: false }));
  return { ...query, data: useUnexpiredDeals(query.data) };
}

/** @returns {import('@tanstack/react-query').UseInfiniteQueryResult<import('../../services/generated/api').LiveCouponResponse[]>} */
export function useLiveCoupons() {
  return useLiveDeals('/deals/coupons');
}

/** @returns {import('@tanstack/react-query').UseInfiniteQueryResult<import('../../services/generated/api').LiveFlashSaleResponse[]>} */
export function useLiveFlashSales() {
  return useLiveDeals('/deals/flash-sales');
}
