import { StyleSheet, View } from 'react-native';

import { RowsSkeleton } from '../LoadingSkeleton';
import { NextPageButton } from '../NextPageButton';
import { QueryBoundary } from '../QueryBoundary';

/** The items of a paged `query` inside a sheet, except those in `excludedIds`. */
export function SheetList({ query, excludedIds = [], emptyState, renderItem }) {
  function renderResults(items) {
    const options = items.filter(({ id }) => !excludedIds.includes(id));
    return options.length > 0 ? options.map(renderItem) : emptyState;
  }

  return (
    <View style={styles.results}>
      <QueryBoundary query={query} skeleton={<RowsSkeleton rowCount={5} />}>
        {renderResults}
      </QueryBoundary>
      <NextPageButton query={query} />
    </View>
  );
}

// The minimum height keeps a search field or filter above from jumping as the items change.
const styles = StyleSheet.create({ results: { minHeight: 280 } });
