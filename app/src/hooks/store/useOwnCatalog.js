import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from '../../context/ServicesContext';
import { replaceQueryData, updatePages } from '../../utils/queries';
import { INLINE_ERROR } from '../core/useMutationErrorToast';
import { usePagedQuery } from '../core/usePagedQuery';

const ITEM_PAGE_SIZE = 50;

export const ownCatalogKeys = {
  all: ['ownCatalog'],
  sections: ['ownCatalog', 'sections'],
  items: ['ownCatalog', 'items'],
};

function useCatalogMutation(sendRequest, mutationOptions) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables) => sendRequest(api, variables),
    // Only the sections are awaited: a long item list refetches page by page.
    onSuccess: () => {
      queryClient.invalidateQueries({ queryKey: ownCatalogKeys.items });
      return queryClient.invalidateQueries({ queryKey: ownCatalogKeys.sections });
    },
    ...mutationOptions,
  });
}

const saveResource = (api, path, { id, ...body }) =>
  id ? api.put(`${path}/${id}`, body) : api.post(path, body);

/** @returns {import('@tanstack/react-query').UseQueryResult<import('../../services/generated/api').OwnSectionResponse[]>} */
export function useOwnSections() {
  const api = useApi();
  return useQuery({
    queryKey: ownCatalogKeys.sections,
    queryFn: async () => (await api.get('/my-store/sections')).items,
  });
}

/** Takes a SectionInput, with `id` unless the section is new. */
export function useSaveSection() {
  return useCatalogMutation((api, section) => saveResource(api, '/my-store/sections', section), INLINE_ERROR);
}

export function useDeleteSection() {
  return useCatalogMutation((api, sectionId) => api.delete(`/my-store/sections/${sectionId}`));
}

/** Takes every section in its new order, and shows that order at once. */
export function useReorderSections() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    // Requests of one scope are sent one after another, so the last order wins.
    scope: { id: 'sectionOrder' },
    mutationFn: (sections) =>
      api.put('/my-store/section-order', { sectionIds: sections.map(({ id }) => id) }),
    onMutate: (sections) => replaceQueryData(queryClient, ownCatalogKeys.sections, sections),
    onSuccess: () => {
      queryClient.invalidateQueries({ queryKey: ownCatalogKeys.items });
    },
    onError: () => {
      queryClient.resetQueries({ queryKey: ownCatalogKeys.sections });
    },
  });
}

/** `data` is a list of {@link import('../../services/generated/api').OwnItemResponse}. */
export function useOwnItems(filters) {
  return usePagedQuery({
    queryKey: [...ownCatalogKeys.items, filters],
    path: '/my-store/items',
    params: { ...filters, limit: ITEM_PAGE_SIZE },
    placeholderData: filters.q ? keepPreviousData : undefined,
  });
}

/** Takes an ItemInput, with `id` unless the item is new. */
export function useSaveItem() {
  return useCatalogMutation((api, item) => saveResource(api, '/my-store/items', item), INLINE_ERROR);
}

export function useDeleteItem() {
  return useCatalogMutation((api, itemId) => api.delete(`/my-store/items/${itemId}`));
}

/** Takes `inStock`. Every list shows it at once, and the previous value again if the request fails. */
export function useSetItemStock(itemId) {
  const api = useApi();
  const queryClient = useQueryClient();

  function setCachedStock(inStock) {
    const updateItems = (items) => items.map((item) => (item.id === itemId ? { ...item, inStock } : item));
    queryClient.setQueriesData({ queryKey: ownCatalogKeys.items }, (pagedData) =>
      updatePages(pagedData, updateItems),
    );
    // The sold-out list gains or loses the item when it is next opened.
    queryClient.invalidateQueries({ queryKey: ownCatalogKeys.items, refetchType: 'none' });
  }

  return useMutation({
    scope: { id: `itemStock:${itemId}` },
    mutationFn: (inStock) => api.put(`/my-store/items/${itemId}/stock`, { inStock }),
    onMutate: setCachedStock,
    onSuccess: (item) => setCachedStock(item.inStock),
    onError: (_error, inStock) => setCachedStock(!inStock),
  });
}
