import { QueryObserver, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAdapters, useApi } from '../../context/ServicesContext';
import { usePagedQuery } from '../core/usePagedQuery';
import { useFileUpload } from '../files/useFileUpload';
import { ownCatalogKeys } from './useOwnCatalog';

const POLL_INTERVAL_MS = 700;
const RUNNING_STATUSES = ['reading', 'applying'];

const importKeys = {
  detail: (importId) => ['catalogImports', importId],
  rows: (importId) => ['catalogImportRows', importId],
};

const buildImportQuery = (api, importId) => ({
  queryKey: importKeys.detail(importId),
  queryFn: () => api.get(`/my-store/imports/${importId}`),
  enabled: importId !== null,
  refetchInterval: ({ state }) => RUNNING_STATUSES.includes(state.data?.status) && POLL_INTERVAL_MS,
});

/** Reloads the catalog when the import ends. It observes outside React because the operator may leave the screen. */
function reloadCatalogAfterImport(queryClient, api, importId) {
  const observer = new QueryObserver(queryClient, buildImportQuery(api, importId));
  observer.subscribe(({ data: catalogImport, isError }) => {
    if (catalogImport?.status === 'applying' && !isError) return;
    observer.destroy();
    queryClient.invalidateQueries({ queryKey: ownCatalogKeys.all });
  });
}

/** A mutation that picks and uploads a file, then passes the new import's id to `onCreated`. */
export function useCreateImport(onCreated) {
  const { filePicker } = useAdapters();
  const queryClient = useQueryClient();
  return useFileUpload({
    path: '/my-store/imports',
    pickFile: filePicker.pickDocument,
    maxMegabytes: 20,
    tooLargeCode: 'file_too_large',
    onUploaded: (catalogImport) => {
      queryClient.setQueryData(importKeys.detail(catalogImport.id), catalogImport);
      onCreated(catalogImport.id);
    },
  });
}

/**
 * Polls while the worker has the import, and reloads the catalog once it is applied.
 * @returns {import('@tanstack/react-query').UseQueryResult<import('../../services/generated/api').CatalogImportResponse>}
 */
export function useCatalogImport(importId) {
  const api = useApi();
  const queryClient = useQueryClient();
  const query = useQuery(buildImportQuery(api, importId));
  const status = query.data?.status;

  useEffect(() => {
    if (RUNNING_STATUSES.includes(status)) queryClient.removeQueries({ queryKey: importKeys.rows(importId) });
    if (status === 'applying') reloadCatalogAfterImport(queryClient, api, importId);
    if (status === 'applied') queryClient.invalidateQueries({ queryKey: ownCatalogKeys.all });
  }, [api, importId, queryClient, status]);

  return query;
}

/** `data` is a list of {@link import('../../services/generated/api').ImportRowResponse}. */
export function useImportRows(importId, outcome) {
  return usePagedQuery({
    queryKey: [...importKeys.rows(importId), outcome],
    path: `/my-store/imports/${importId}/rows`,
    params: { outcome },
  });
}

function useImportRequest(importId, sendRequest) {
  const queryClient = useQueryClient();
  const queryKey = importKeys.detail(importId);
  return useMutation({
    mutationFn: sendRequest,
    onSuccess: (catalogImport) => queryClient.setQueryData(queryKey, catalogImport),
    // A request that timed out may have started the work.
    onError: () => {
      queryClient.invalidateQueries({ queryKey });
    },
  });
}

export function useChangeImportMapping(importId) {
  const api = useApi();
  return useImportRequest(importId, (fields) => api.put(`/my-store/imports/${importId}/mapping`, { fields }));
}

export function useApplyImport(importId) {
  const api = useApi();
  return useImportRequest(importId, () => api.post(`/my-store/imports/${importId}/apply`));
}
