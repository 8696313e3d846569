import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useApi } from '../../context/ServicesContext';
import { REFETCH_INTERVAL_MS } from '../../services/queryClient';
import { PERSISTED_QUERY } from '../../services/queryPersistence';
import { getLocalDate } from '../../utils/format';
import { DEFAULT_PERIOD_KEY, listSalesPeriods } from '../../utils/settlement/salesPeriods';
import { usePagedQuery } from '../core/usePagedQuery';
import { useServerTime } from '../core/useServerTime';
import { useFileExport } from '../files/useFileExport';
import { useSocketEvent } from '../socket/useSocketEvent';

const buildKey = (resourceName, { startDate, endDate }) => ['sales', resourceName, startDate, endDate];
const buildParams = ({ startDate, endDate }) => ({ startDate, endDate });

/** The selectable periods in `timeZone` and the selected one. They advance at midnight. */
export function useSalesPeriod(timeZone, initialKey = DEFAULT_PERIOD_KEY) {
  const [periodKey, selectPeriod] = useState(initialKey);
  const periods = listSalesPeriods(getLocalDate(useServerTime(REFETCH_INTERVAL_MS), timeZone));
  return { periods, period: periods.find(({ key }) => key === periodKey) ?? periods[0], selectPeriod };
}

/** @returns {import('@tanstack/react-query').UseQueryResult<import('../../services/generated/api').SalesSummary>} */
export function useSalesSummary(period) {
  const api = useApi();
  const query = useQuery({
    queryKey: buildKey('summary', period),
    queryFn: () => api.get('/my-store/sales', { params: buildParams(period) }),
    refetchInterval: REFETCH_INTERVAL_MS,
    ...PERSISTED_QUERY,
  });
  useSocketEvent('order.status', ({ status }) => status === 'delivered' && query.refetch());
  return query;
}

/** @returns {import('@tanstack/react-query').UseQueryResult<import('../../services/generated/api').StatementResponse>} */
export function useStatement(period) {
  const api = useApi();
  return useQuery({
    queryKey: buildKey('statement', period),
    queryFn: () => api.get('/my-store/statement', { params: buildParams(period) }),
  });
}

/** @returns {import('@tanstack/react-query').UseInfiniteQueryResult<import('../../services/generated/api').SettlementEntryResponse[]>} */
export function useStatementEntries(period) {
  return usePagedQuery({
    queryKey: buildKey('entries', period),
    path: '/my-store/statement/entries',
    params: buildParams(period),
  });
}

/** `exportStatement(format)` downloads the statement of `period` and opens the share sheet. */
export function useStatementExport(period) {
  const { exportFile, pendingFormat } = useFileExport();
  const exportStatement = (format) =>
    exportFile({
      path: '/my-store/statement/export',
      params: { ...buildParams(period), format },
      fileStem: `statement-${period.startDate}-${period.endDate}`,
    });
  return { exportStatement, pendingFormat };
}
