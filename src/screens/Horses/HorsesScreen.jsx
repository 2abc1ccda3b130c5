import plusIcon from '@iconify-icons/mdi/plus';
import { useTranslation } from 'react-i18next';

import { NoHorsesState } from '../../components/horses/NoHorsesState';
import { LoadingSkeleton, SkeletonBlock } from '../../components/LoadingSkeleton';
import { QueryList } from '../../components/QueryList';
import { RoundIconButton } from '../../components/RoundIconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useHorses } from '../../data/horses/hooks';
import { HorseCard } from './HorseCard';

const renderHorse = ({ item }) => <HorseCard horse={item} />;

export function HorsesScreen({ navigation }) {
  const { t } = useTranslation();
  const horsesQuery = useHorses();
  return (
    <Screen
      layout="fill"
      header={
        <ScreenHeader title={t('common.tabs.Horses')} dismissal="none">
          {horsesQuery.data?.length > 0 ? (
            <RoundIconButton
              icon={plusIcon}
              variant="inverse"
              label={t('horses.addHorse')}
              onPress={() => navigation.navigate('HorseForm')}
            />
          ) : null}
        </ScreenHeader>
      }
    >
      <QueryList
        query={horsesQuery}
        renderItem={renderHorse}
        emptyState={<NoHorsesState />}
        skeleton={
          <LoadingSkeleton>
            <SkeletonBlock height={250} />
            <SkeletonBlock height={250} />
          </LoadingSkeleton>
        }
      />
    </Screen>
  );
}
