import { useInfiniteQuery } from '@tanstack/react-query';

import { useApi } from '../../context/ServicesContext';
import { flattenPages } from '../../utils/queries';

/** Queries a `{ items, nextCursor }` list at `path`. Its `data` is the items of all loaded pages. */
export function usePagedQuery({ path, params, ...queryOptions }) {
  const api = useApi();
  return useInfiniteQuery({
    queryFn: ({ pageParam, signal }) => api.get(path, { params: { ...params, cursor: pageParam }, signal }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    ...queryOptions,
  });
}
