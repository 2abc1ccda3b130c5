import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList } from 'react-native';

import { useBottomInset } from '../hooks/useBottomInset';
import { createThemedStyles, useTheme } from '../theme';
import { Button } from './Button';
import { OfflineBanner } from './OfflineBanner';
import { hasVisibleData, QueryBoundary } from './QueryBoundary';
import { Column } from './Stack';
import { useRefreshControl } from './useRefreshControl';

const getItemId = item => item.id;

function NextPageStatus({ query }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (query.isFetchNextPageError) {
    return (
      <Button
        variant="plain"
        size="small"
        label={t('common.retry')}
        onPress={query.fetchNextPage}
      />
    );
  }
  if (query.isFetchingNextPage && !query.isPaused) {
    return <ActivityIndicator aria-label={t('common.loading')} color={colors.secondaryText} />;
  }
  return null;
}

/**
 * The virtualized list of a query whose `data` is an array, with every state, pull to refresh and
 * endless scroll. Put it in a `Screen` with `layout="fill"`. Other props go to the FlatList.
 */
export function QueryList({
  query,
  header,
  skeleton,
  emptyState,
  gap = 'md',
  onRefresh = query.refetch,
  ...props
}) {
  const styles = useStyles();
  const { spacing } = useTheme();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);

  function handleEndReached() {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) {
      query.fetchNextPage();
    }
  }

  return (
    <FlatList
      data={hasVisibleData(query) ? query.data : []}
      keyExtractor={getItemId}
      ListHeaderComponent={
        <Column gap="md">
          {header}
          <OfflineBanner query={query} />
        </Column>
      }
      ListEmptyComponent={
        <QueryBoundary query={query} skeleton={skeleton}>
          {() => emptyState}
        </QueryBoundary>
      }
      ListFooterComponent={<NextPageStatus query={query} />}
      onEndReached={handleEndReached}
      // Android's default detaches a scrolled-out header, and a text field in it loses the focus.
      removeClippedSubviews={false}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[
        styles.content,
        { gap: spacing[gap], paddingBottom: bottomInset + spacing.lg },
      ]}
      {...props}
    />
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
}));
