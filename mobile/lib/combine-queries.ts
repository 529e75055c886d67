import type { QueryResult } from '../components/common/query-state';

/** Presents several queries to `QueryState` as one. Pass `currentData` once all of them have data. */
export function combineQueries<Data>(
  queries: QueryResult<unknown>[],
  currentData: Data | undefined,
): QueryResult<Data> {
  return {
    currentData,
    error: queries.find((query) => query.error)?.error,
    isFetching: queries.some((query) => query.isFetching),
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
