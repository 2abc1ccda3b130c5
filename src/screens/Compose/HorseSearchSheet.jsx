import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchField } from '../../components/forms/SearchField';
import { HorseAvatar } from '../../components/horses/HorseAvatar';
import { ListRow } from '../../components/ListRow';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import { SheetList } from '../../components/overlays/SheetList';
import { NoHorseMatchState } from '../../components/people/NoHorseMatchState';
import { useHorseSearch } from '../../data/people/hooks';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';

export function HorseSearchSheet({ onSelect, onClose }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const debouncedText = useDebouncedValue(searchText.trim());
  const query = useHorseSearch(debouncedText);
  return (
    <BottomSheet title={t('feed.compose.horses')} onClose={onClose}>
      <SearchField
        label={t('feed.compose.searchHorse')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <SheetList
        query={query}
        emptyState={<NoHorseMatchState searchText={debouncedText} />}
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
