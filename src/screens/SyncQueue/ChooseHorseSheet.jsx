import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HorseAvatar } from '../../components/horses/HorseAvatar';
import { NoHorsesState } from '../../components/horses/NoHorsesState';
import { ListRow } from '../../components/ListRow';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import { QueryBoundary } from '../../components/QueryBoundary';
import { useHorses } from '../../data/horses/hooks';

export function ChooseHorseSheet({ rejectedHorseId, onSelect, onClose }) {
  const { t } = useTranslation();
  const horsesQuery = useHorses();

  function renderHorses(ownHorses) {
    const horses = ownHorses.filter(horse => horse.id !== rejectedHorseId);
    if (horses.length === 0) {
      return <NoHorsesState message={t('sync.chooseHorse.noHorses')} />;
    }
    return (
      <View>
        {horses.map(horse => (
          <ListRow
            key={horse.id}
            title={horse.name}
            leading={<HorseAvatar horse={horse} />}
            onPress={() => onSelect(horse)}
          />
        ))}
      </View>
    );
  }

  return (
    <BottomSheet
      title={t('sync.chooseHorse.action')}
      subtitle={t('sync.chooseHorse.subtitle')}
      onClose={onClose}
    >
      <QueryBoundary query={horsesQuery}>{renderHorses}</QueryBoundary>
    </BottomSheet>
  );
}
