/**
 * Returns `listQuery` for a QueryList whose header shows `headerQuery`. The list has no data until both have, so
 * the screen has one loading, offline or error state, and a refresh or retry refetches both.
 */
export function combineListQuery(listQuery, headerQuery) {
  return {
    ...(headerQuery.data === undefined ? headerQuery : listQuery),
    refetch: () => Promise.all([listQuery.refetch(), headerQuery.refetch()]),
  };
}

export function flattenPages(pagedData) {
  return pagedData.pages.flatMap((page) => page.items);
}

/** Returns `pagedData` with `updateItems` applied to the items of each page, or undefined if it has not loaded. */
export function updatePages(pagedData, updateItems) {
  if (!pagedData) return undefined;
  return {
    ...pagedData,
    pages: pagedData.pages.map((page) => ({ ...page, items: updateItems(page.items) })),
  };
}

/** Sets the data of `queryKey`, after cancelling any request whose older response would overwrite it. */
export async function replaceQueryData(queryClient, queryKey, data) {
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, data);
}
