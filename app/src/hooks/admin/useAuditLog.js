import { usePagedQuery } from '../core/usePagedQuery';
import { ADMIN_KEY } from './useAdminMutation';

/** @returns {import('@tanstack/react-query').UseInfiniteQueryResult<import('../../services/generated/api').AuditEntryResponse[]>} */
export function useAuditLog() {
  return usePagedQuery({ queryKey: [ADMIN_KEY, 'auditLog'], path: '/admin/audit-entries', staleTime: 0 });
}
