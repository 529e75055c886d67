import type { ReactNode } from 'react';
import { ErrorState } from './error-state';
import { StaleDataBanner } from './stale-data-banner';

/** The part of an RTK Query hook's result that the kit reads. */
export interface QueryResult<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

interface QueryStateProps<Data> {
  query: QueryResult<Data>;
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows the skeleton, then either the data or an error with Retry. */
export function QueryState<Data>({ query, skeleton, children }: QueryStateProps<Data>): ReactNode {
  const { currentData, error, refetch } = query;
  if (currentData === undefined) {
    // The error stays during a refetch, since polling repeats a slow call as soon as it times out.
    return error ? <ErrorState error={error} onRetry={refetch} /> : skeleton;
  }
  return (
    <>
      <StaleDataBanner query={query} />
      {children(currentData)}
    </>
  );
}
