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
