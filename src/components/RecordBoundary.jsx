import { ErrorState } from './ErrorState';
import { LoadingSkeleton, SkeletonBlock } from './LoadingSkeleton';
import { hasVisibleData, QueryBoundary } from './QueryBoundary';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

const NOT_FOUND_ERROR = { status: 404 };

const SKELETON = (
  <LoadingSkeleton>
    <SkeletonBlock height={170} />
    <SkeletonBlock height={44} />
    <SkeletonBlock height={64} />
    <SkeletonBlock height={220} />
  </LoadingSkeleton>
);

/**
 * Renders the screen `children(record)` once `query` has the record: its data or, with `itemId`,
 * that item of its list. Until then it is a screen with the loading, error or removed state.
 */
export function RecordBoundary({ query, itemId, dismissal, children }) {
  const data = hasVisibleData(query) ? query.data : undefined;
  const record = itemId ? data?.find(item => item.id === itemId) : data;
  if (record) {
    return children(record);
  }
  return (
    <Screen header={<ScreenHeader dismissal={dismissal} />}>
      <QueryBoundary query={query} skeleton={SKELETON}>
        {() => (query.isFetching ? SKELETON : <ErrorState error={NOT_FOUND_ERROR} />)}
      </QueryBoundary>
    </Screen>
  );
}
