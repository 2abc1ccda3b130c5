import searchIcon from '@iconify-icons/mdi/account-search-outline';
import checkedIcon from '@iconify-icons/mdi/check-circle';
import uncheckedIcon from '@iconify-icons/mdi/checkbox-blank-circle-outline';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRiderSearch } from '../../data/riders/hooks';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { UserAvatar } from '../Avatar';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { SearchField } from '../forms/SearchField';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { RowsSkeleton } from '../LoadingSkeleton';
import { BottomSheet } from '../overlays/BottomSheet';
import { QueryBoundary } from '../QueryBoundary';

function RiderOption({ rider, isSelected, ...props }) {
  const checkboxProps = isSelected !== undefined && {
    role: 'checkbox',
    'aria-checked': isSelected,
    trailing: (
      <Icon
        icon={isSelected ? checkedIcon : uncheckedIcon}
        size={26}
        color={isSelected ? 'accentText' : 'sectionTitle'}
      />
    ),
  };
  return (
    <ListRow
      title={rider.displayName}
      subtitle={rider.stable?.name}
      leading={<UserAvatar user={rider} />}
      {...checkboxProps}
      {...props}
    />
  );
}

/**
 * Finds riders by name and calls `onSelect(rider)`. With `selectedIds` the rows are checkboxes, of
 * which `maxCount` can be checked. Riders in `excludedIds` are left out.
 */
export function RiderSearchSheet({
  title,
  selectedIds,
  maxCount = Infinity,
  excludedIds = [],
  onSelect,
  onClose,
}) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useRiderSearch(useDebouncedValue(searchText.trim()));
  const isFull = selectedIds?.length >= maxCount;

  function renderResults(riders) {
    const options = riders.filter(({ id }) => !excludedIds.includes(id));
    if (options.length === 0) {
      return (
        <EmptyState
          icon={searchIcon}
          title={t('sessions.riders.noMatch.title')}
          message={t('sessions.riders.noMatch.message')}
        />
      );
    }
    return options.map(rider => (
      <RiderOption
        key={rider.id}
        rider={rider}
        isSelected={selectedIds?.includes(rider.id)}
        isDisabled={isFull ? !selectedIds.includes(rider.id) : false}
        onPress={() => onSelect(rider)}
      />
    ));
  }

  return (
    <BottomSheet
      title={title}
      subtitle={isFull ? t('sessions.riders.limit', { maxCount }) : null}
      onClose={onClose}
      footer={selectedIds ? <Button label={t('common.done')} onPress={onClose} /> : null}
    >
      <SearchField
        label={t('sessions.riders.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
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
    </BottomSheet>
  );
}

// The minimum height keeps the search field from jumping as the results change.
const styles = StyleSheet.create({ results: { minHeight: 280 } });
