import addIcon from '@iconify-icons/mdi/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useStableSearch } from '../../data/stables/hooks';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { Button } from '../Button';
import { SearchField } from '../forms/SearchField';
import { BottomSheet } from '../overlays/BottomSheet';
import { SheetList } from '../overlays/SheetList';
import { CreateStableSheet } from './CreateStableSheet';
import { NoStableState } from './NoStableState';
import { StableRow } from './StableRow';

/** Finds or adds a stable and calls `onSelect(stable)`. Stables in `excludedIds` are left out. */
export function StablePickerSheet({ title, excludedIds, onSelect, onClose }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  const query = useStableSearch(useDebouncedValue(searchText.trim()));

  if (isCreating) {
    return (
      <CreateStableSheet
        searchText={searchText}
        onCreate={stable => {
          setIsCreating(false);
          onSelect(stable);
        }}
        onClose={() => setIsCreating(false)}
      />
    );
  }
  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      footer={
        <Button
          variant="secondary"
          size="small"
          icon={addIcon}
          label={t('people.stables.create.open')}
          onPress={() => setIsCreating(true)}
        />
      }
    >
      <SearchField
        label={t('people.search.stables.field')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <SheetList
        query={query}
        excludedIds={excludedIds}
        emptyState={<NoStableState />}
        renderItem={stable => (
          <StableRow key={stable.id} stable={stable} onPress={() => onSelect(stable)} />
        )}
      />
    </BottomSheet>
  );
}
