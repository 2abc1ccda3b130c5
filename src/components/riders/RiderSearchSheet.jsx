import checkedIcon from '@iconify-icons/mdi/check-circle';
import uncheckedIcon from '@iconify-icons/mdi/checkbox-blank-circle-outline';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRiderSearch } from '../../data/riders/hooks';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { UserAvatar } from '../Avatar';
import { Button } from '../Button';
import { SearchField } from '../forms/SearchField';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { BottomSheet } from '../overlays/BottomSheet';
import { SheetList } from '../overlays/SheetList';
import { NoRiderState } from './NoRiderState';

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
  excludedIds,
  onSelect,
  onClose,
}) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const debouncedText = useDebouncedValue(searchText.trim());
  const query = useRiderSearch(debouncedText);
  const isFull = selectedIds?.length >= maxCount;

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
      <SheetList
        query={query}
        excludedIds={excludedIds}
        emptyState={<NoRiderState searchText={debouncedText} />}
        renderItem={rider => (
          <RiderOption
            key={rider.id}
            rider={rider}
            isSelected={selectedIds?.includes(rider.id)}
            isDisabled={isFull ? !selectedIds.includes(rider.id) : false}
            onPress={() => onSelect(rider)}
          />
        )}
      />
    </BottomSheet>
  );
}
