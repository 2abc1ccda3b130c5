import pencilIcon from '@iconify-icons/mdi/pencil-outline';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { NoHorsesState } from '../../components/horses/NoHorsesState';
import { LoadingSkeleton, SkeletonBlock } from '../../components/LoadingSkeleton';
import { QueryBoundary } from '../../components/QueryBoundary';
import { useRecorderState } from '../../components/ride/useRecorderState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useHorses } from '../../data/horses/hooks';
import { useSessionDefaults } from '../../data/sessions/hooks';
import { useIsCompact } from '../../hooks/useIsCompact';
import { resolveRideChoices } from '../../recording/rideDraft';
import { useUserRuntime } from '../../runtime/contexts';
import { LatestRouteCard } from './LatestRouteCard';
import { PlannedItemCard } from './PlannedItemCard';
import { RideChoiceFields } from './RideChoiceFields';
import { StartControls } from './StartControls';

function SetupSkeleton() {
  return (
    <LoadingSkeleton>
      <SkeletonBlock height={220} radius="hero" />
      <SkeletonBlock height={38} width="70%" />
      <SkeletonBlock height={50} />
      <SkeletonBlock height={50} />
    </LoadingSkeleton>
  );
}

export function RideSetupView() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { rideDraft } = useUserRuntime();
  const isCompact = useIsCompact();
  const horsesQuery = useHorses();
  const draft = useStore(rideDraft.store);
  const defaults = useSessionDefaults();
  const hasStorageError = useRecorderState(state => state.hasStorageError);
  const choices = resolveRideChoices({ draft, defaults, horses: horsesQuery.data ?? [] });
  const { horseId, planItem } = choices;

  function openQuickLog() {
    navigation.navigate('QuickLog', {
      horseId,
      planItemId: planItem?.id,
      planWeekStart: planItem?.weekStart,
    });
  }

  function renderSetup(horses) {
    if (horses.length === 0) {
      return <NoHorsesState message={t('record.setup.noHorses')} />;
    }
    const routeCard = <LatestRouteCard horseId={horseId} />;
    return (
      <>
        {planItem ? (
          <PlannedItemCard
            planItem={planItem}
            onRemove={() => rideDraft.updateChoices({ planItem: null })}
          />
        ) : null}
        {/* On a small phone, the route would push the choices out of view. */}
        {isCompact ? null : routeCard}
        <RideChoiceFields horses={horses} choices={choices} onChange={rideDraft.updateChoices} />
        {isCompact ? routeCard : null}
      </>
    );
  }

  const header = (
    <ScreenHeader title={t('common.tabs.Record')} dismissal="none">
      {horseId ? (
        <Button
          variant="muted"
          size="small"
          icon={pencilIcon}
          label={t('record.quickLog')}
          onPress={openQuickLog}
        />
      ) : null}
    </ScreenHeader>
  );
  return (
    <Screen header={header} footer={horseId ? <StartControls onQuickLog={openQuickLog} /> : null}>
      {hasStorageError ? <Banner tone="danger" message={t('record.notices.unreadable')} /> : null}
      <QueryBoundary query={horsesQuery} skeleton={<SetupSkeleton />}>
        {renderSetup}
      </QueryBoundary>
    </Screen>
  );
}
