import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipPicker } from '../../components/ChipPicker';
import { SaveButton } from '../../components/forms/SaveButton';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { HorsePicker } from '../../components/horses/HorsePicker';
import { useToast } from '../../components/overlays/Toast';
import { PlanItemField } from '../../components/plan/PlanItemField';
import { usePlanItemChoice } from '../../components/plan/usePlanItemChoice';
import { Screen } from '../../components/Screen';
import { SegmentedPicker } from '../../components/SegmentedPicker';
import {
  FormCompanions,
  FormNotesAndPhotos,
  FormVisibility,
} from '../../components/sessions/SessionFormFields';
import { Row } from '../../components/Stack';
import { useSessionActions, useSessionDefaults } from '../../data/sessions/hooks';
import { useToday } from '../../hooks/useClockValue';
import { useFormatters } from '../../i18n/useFormatters';
import { useServices } from '../../runtime/contexts';
import { NumberCardField } from './NumberCardField';
import {
  buildDistanceRules,
  buildDurationRules,
  buildInitialValues,
  buildManualSession,
  SESSION_TYPES,
} from './quickLogValues';
import { SessionDateField } from './SessionDateField';

const USUAL_DURATIONS_MIN = ['20', '30', '45', '60', '90'];

export function QuickLogForm({ header, horses, params }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock } = useServices();
  const { formatKilometres } = useFormatters();
  const { showToast } = useToast();
  const { createSession } = useSessionActions();
  const defaults = useSessionDefaults();
  const today = useToday();
  const { control, formState, handleSubmit, setValue } = useForm({
    defaultValues: buildInitialValues({ params, defaults, today }),
  });
  const [horseId, type, durationMin, date] = useWatch({
    control,
    name: ['horseId', 'type', 'durationMin', 'date'],
  });
  const { allowLeaving } = useDiscardGuard(formState.isDirty);

  const horse = horses.find(({ id }) => id === horseId) ?? horses[0];
  const { planItemId, planWeekStart } = params;
  const planItemChoice = usePlanItemChoice({
    horseId: horse.id,
    date,
    type,
    planItemId,
    planWeekStart,
  });

  const createChangeHandler = name => value =>
    setValue(name, value, { shouldDirty: true, shouldValidate: true });

  const handleSave = handleSubmit(async values => {
    await createSession({
      ...buildManualSession(values, clock.now()),
      horse,
      ...planItemChoice.sessionFields,
    });
    showToast(t('sessions.quickLog.saved'));
    allowLeaving();
    navigation.goBack();
  });

  return (
    <Screen
      header={header}
      footer={<SaveButton label={t('sessions.quickLog.save')} onSave={handleSave} />}
    >
      <HorsePicker horses={horses} value={horse.id} onChange={createChangeHandler('horseId')} />
      <SegmentedPicker
        label={t('sessions.quickLog.type')}
        options={SESSION_TYPES.map(value => ({ value, label: t(`common.sessionTypes.${value}`) }))}
        value={type}
        onChange={createChangeHandler('type')}
      />
      <Row gap="md" align="flex-start">
        <NumberCardField
          control={control}
          name="durationMin"
          rules={{ ...buildDurationRules(t), deps: 'distanceKm' }}
          label={t('sessions.figures.time')}
          unit={t('common.units.min')}
          placeholder="0"
          inputMode="numeric"
        />
        <NumberCardField
          control={control}
          name="distanceKm"
          rules={buildDistanceRules(t)}
          label={t('sessions.quickLog.distance')}
          unit={t('common.units.km')}
          placeholder={formatKilometres(0)}
          inputMode="decimal"
        />
      </Row>
      <ChipPicker
        label={t('sessions.quickLog.usualDurations')}
        options={USUAL_DURATIONS_MIN.map(value => ({
          value,
          label: `${value} ${t('common.units.min')}`,
        }))}
        value={durationMin}
        onChange={createChangeHandler('durationMin')}
      />
      <SessionDateField today={today} value={date} onChange={createChangeHandler('date')} />
      <PlanItemField choice={planItemChoice} />
      <FormNotesAndPhotos control={control} horse={horse} />
      <FormVisibility control={control} />
      <FormCompanions control={control} />
    </Screen>
  );
}
