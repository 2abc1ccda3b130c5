import resumeIcon from '@iconify-icons/mdi/play';
import plusIcon from '@iconify-icons/mdi/plus';
import discardIcon from '@iconify-icons/mdi/trash-can-outline';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { SaveButton } from '../../components/forms/SaveButton';
import { useConfirmation } from '../../components/overlays/ConfirmationDialog';
import { useToast } from '../../components/overlays/Toast';
import { PlanItemField } from '../../components/plan/PlanItemField';
import { usePlanItemChoice } from '../../components/plan/usePlanItemChoice';
import { useResumeRide } from '../../components/ride/useResumeRide';
import { RoundIconButton } from '../../components/RoundIconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { RideSectionList } from '../../components/sessions/RideSectionList';
import {
  FormCompanions,
  FormNotesAndPhotos,
  FormVisibility,
} from '../../components/sessions/SessionFormFields';
import { useHorses } from '../../data/horses/hooks';
import { useSessionActions } from '../../data/sessions/hooks';
import { correctSectionLabels } from '../../data/sessions/pendingSessions';
import { toLocalDate } from '../../i18n/dates';
import { useFormatters } from '../../i18n/useFormatters';
import { useUserRuntime } from '../../runtime/contexts';
import { RideHorseField } from './RideHorseField';
import { RideSummaryCard } from './RideSummaryCard';
import { useRideDraftForm } from './useRideDraftForm';

export function SaveRideForm({ ride }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { recorder } = useUserRuntime();
  const { formatRelativeDate, formatTime } = useFormatters();
  const { showToast, showErrorToast } = useToast();
  const requestConfirmation = useConfirmation();
  const { resumeRide, locationSheet } = useResumeRide();
  const { createSession } = useSessionActions();
  const horsesQuery = useHorses();
  const [{ endReason, setup }] = useState(recorder.store.getState);
  const { control, formState, handleSubmit } = useRideDraftForm(setup);
  const { field: horseField } = useController({ control, name: 'horseId' });
  const { field: correctionsField } = useController({ control, name: 'sectionCorrections' });
  const corrections = correctionsField.value;
  const sections = useMemo(
    () => correctSectionLabels(ride.sections, corrections),
    [ride, corrections],
  );

  const horses = horsesQuery.data ?? [];
  const horse = horses.find(({ id }) => id === horseField.value) ?? horses[0];
  const planItemChoice = usePlanItemChoice({
    horseId: horse?.id,
    date: toLocalDate(ride.startedAt),
    type: 'ride',
    planItemId: setup.planItemId,
    planWeekStart: setup.planWeekStart,
  });

  const handleSave = handleSubmit(async ({ notes, photos, companions, visibility }) => {
    // The program runner may store its last run after this form has opened.
    const { classProgramId, programRuns } = recorder.store.getState().setup;
    await createSession({
      ...ride,
      type: 'ride',
      source: 'gps',
      horse,
      sections,
      notes: notes.trim(),
      photos,
      companions,
      visibility,
      classProgramId: classProgramId ?? null,
      programRuns: programRuns ?? [],
      ...planItemChoice.sessionFields,
    });
    // The outbox holds the ride from here on. A journal that stays behind has the same id.
    await recorder.clear().catch(console.warn);
    showToast(t('sessions.saveRide.saved'));
    navigation.replace('SessionDetail', { sessionId: ride.id });
  });

  function handleCorrect(newCorrections) {
    const keptCorrections = corrections.filter(
      ({ idx }) => !newCorrections.some(correction => correction.idx === idx),
    );
    correctionsField.onChange([...keptCorrections, ...newCorrections]);
  }

  async function handleDiscard() {
    const isConfirmed = await requestConfirmation({
      title: t('sessions.saveRide.discard.title'),
      message: t('sessions.saveRide.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await recorder.clear().catch(showErrorToast);
      navigation.goBack();
    }
  }

  return (
    <Screen
      layout="fill"
      header={
        <ScreenHeader
          overline={`${formatRelativeDate(ride.startedAt)} · ${formatTime(ride.startedAt)}`}
          title={t('sessions.saveRide.title')}
          dismissal="close"
        >
          <RoundIconButton
            icon={discardIcon}
            label={t('sessions.saveRide.discard.action')}
            isDisabled={formState.isSubmitting}
            onPress={handleDiscard}
          />
        </ScreenHeader>
      }
      footer={
        horsesQuery.data?.length === 0 ? (
          <Button
            label={t('horses.addHorse')}
            icon={plusIcon}
            onPress={() => navigation.navigate('HorseForm')}
          />
        ) : (
          <SaveButton label={t('sessions.saveRide.save')} isDisabled={!horse} onSave={handleSave} />
        )
      }
    >
      <RideSectionList sections={sections} onCorrect={handleCorrect}>
        {endReason === 'rider' ? null : (
          <Banner message={t(`record.unsaved.reasons.${endReason}`)} />
        )}
        <RideSummaryCard ride={ride} sections={sections} />
        {endReason === 'limit' ? null : (
          <Button
            variant="secondary"
            size="saddle"
            icon={resumeIcon}
            label={t('sessions.saveRide.resume')}
            isDisabled={formState.isSubmitting}
            onPress={resumeRide}
          />
        )}
        <RideHorseField
          horsesQuery={horsesQuery}
          value={horse?.id}
          onChange={horseField.onChange}
        />
        <PlanItemField choice={planItemChoice} />
        <FormNotesAndPhotos control={control} horse={horse} />
        <FormCompanions control={control} />
        <FormVisibility control={control} />
      </RideSectionList>
      {locationSheet}
    </Screen>
  );
}
