import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../Button';
import { RowsSkeleton } from '../LoadingSkeleton';
import { QueryBoundary } from '../QueryBoundary';

/** The items of a paged search `query` inside a sheet, except those in `excludedIds`. */
export function SheetSearchResults({ query, excludedIds = [], emptyState, renderItem }) {
  const { t } = useTranslation();

  function renderResults(items) {
    const options = items.filter(({ id }) => !excludedIds.includes(id));
    return options.length > 0 ? options.map(renderItem) : emptyState;
  }

  return (
    <View style={styles.results}>
      <QueryBoundary query={query} skeleton={<RowsSkeleton rowCount={5} />}>
        {renderResults}
      </QueryBoundary>
      {query.hasNextPage ? (
        <Button
          variant="plain"
          size="small"
          label={t('sessions.riders.showMore')}
          isBusy={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      ) : null}
    </View>
  );
}

// The minimum height keeps the search field from jumping as the results change.
const styles = StyleSheet.create({ results: { minHeight: 280 } });
