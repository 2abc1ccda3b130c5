import searchIcon from '@iconify-icons/mdi/magnify';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { SearchField } from '../../components/forms/SearchField';
import { HorseAvatar } from '../../components/horses/HorseAvatar';
import { ListRow } from '../../components/ListRow';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import { SheetList } from '../../components/overlays/SheetList';
import { useHorseSearch } from '../../data/people/hooks';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';

export function HorseSearchSheet({ onSelect, onClose }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useHorseSearch(useDebouncedValue(searchText.trim()));
  return (
    <BottomSheet title={t('feed.compose.horses')} onClose={onClose}>
      <SearchField
        label={t('feed.compose.searchHorse')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <SheetList
        query={query}
        emptyState={
          <EmptyState
            icon={searchIcon}
            title={t('feed.compose.noHorseMatch.title')}
            message={t('feed.compose.noHorseMatch.message')}
          />
        }
        renderItem={horse => (
          <ListRow
            key={horse.id}
            title={horse.name}
            subtitle={horse.ownerName}
            leading={<HorseAvatar horse={horse} />}
            trailing={null}
            onPress={() => onSelect(horse)}
          />
        )}
      />
    </BottomSheet>
  );
}
