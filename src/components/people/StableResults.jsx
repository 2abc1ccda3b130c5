import addIcon from '@iconify-icons/mdi/plus';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useStableSearch } from '../../data/stables/hooks';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { QueryList } from '../QueryList';
import { CreateStableSheet } from './CreateStableSheet';
import { NoStableState } from './NoStableState';
import { StableRow } from './StableRow';

/** The stables that match `searchText`, with a way to add one that is missing. */
export function StableResults({ searchText }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useStableSearch(searchText);
  const [isCreating, setIsCreating] = useState(false);
  const createLabel = t('people.stables.create.open');

  const startCreating = () => setIsCreating(true);

  function openStable(stable) {
    setIsCreating(false);
    navigation.push('Stable', { stableId: stable.id });
  }

  return (
    <>
      <QueryList
        query={query}
        gap="sm"
        header={
          query.data?.length > 0 ? (
            <Card padding="rows">
              <ListRow icon={addIcon} title={createLabel} trailing={null} onPress={startCreating} />
            </Card>
          ) : null
        }
        renderItem={({ item }) => (
          <Card padding="rows">
            <StableRow stable={item} onPress={() => openStable(item)} />
          </Card>
        )}
        emptyState={<NoStableState action={{ label: createLabel, onPress: startCreating }} />}
      />
      {isCreating ? (
        <CreateStableSheet
          searchText={searchText}
          onCreate={openStable}
          onClose={() => setIsCreating(false)}
        />
      ) : null}
    </>
  );
}
