import { ErrorState } from './ErrorState';
import { RowsSkeleton } from './LoadingSkeleton';

/** Tells whether `query` has data that the server has not since removed or hidden. */
export function hasVisibleData(query) {
  return query.data !== undefined && ![403, 404].includes(query.error?.status);
}

/** A query that failed offline is paused until the network returns, and has no `error` yet. */
export function getQueryError(query) {
  return query.isPaused ? query.failureReason : query.error;
}

/** Renders `children(data)`, or the loading, offline, error or removed state of `query`. */
export function QueryBoundary({ query, skeleton = <RowsSkeleton />, children }) {
  if (hasVisibleData(query)) {
    return children(query.data);
  }
  const error = getQueryError(query);
  if (!error) {
    return skeleton;
  }
  return (
    <ErrorState
      error={error}
      onRetry={() => {
        query.refetch();
      }}
    />
  );
}
