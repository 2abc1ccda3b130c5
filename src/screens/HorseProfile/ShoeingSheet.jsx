import minusIcon from '@iconify-icons/mdi/minus';
import plusIcon from '@iconify-icons/mdi/plus';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Field } from '../../components/forms/Field';
import { FormError } from '../../components/forms/FormError';
import { useDiscardConfirmation } from '../../components/forms/useDiscardGuard';
import { PastDateField } from '../../components/horses/PastDateField';
import { Metric } from '../../components/Metric';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import { RoundIconButton } from '../../components/RoundIconButton';
import { Row } from '../../components/Stack';
import fieldLimits from '../../data/fieldLimits.json';
import { useUpdateHorse } from '../../data/horses/hooks';
import { DEFAULT_SHOEING_INTERVAL_DAYS } from '../../data/horses/shoeing';
import { useToday } from '../../hooks/useClockValue';

const DAYS_PER_WEEK = 7;
const INTERVAL_LIMITS = fieldLimits.HorseUpdate.shoeingIntervalDays;

function IntervalField({ control }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'shoeingIntervalDays' });
  return (
    <Field label={t('horses.shoeing.interval')} hint={t('horses.shoeing.intervalHint')}>
      <Row justify="space-between" aria-live="polite">
        <RoundIconButton
          icon={minusIcon}
          variant="muted"
          size="saddle"
          label={t('horses.shoeing.shorten')}
          isDisabled={field.value <= INTERVAL_LIMITS.minimum}
          onPress={() => field.onChange(field.value - DAYS_PER_WEEK)}
        />
        <Metric size="hero" value={field.value / DAYS_PER_WEEK} unit={t('horses.shoeing.weeks')} />
        <RoundIconButton
          icon={plusIcon}
          variant="muted"
          size="saddle"
          label={t('horses.shoeing.lengthen')}
          isDisabled={field.value >= INTERVAL_LIMITS.maximum}
          onPress={() => field.onChange(field.value + DAYS_PER_WEEK)}
        />
      </Row>
    </Field>
  );
}

export function ShoeingSheet({ horse, onClose }) {
  const { t } = useTranslation();
  const today = useToday();
  const confirmDiscard = useDiscardConfirmation();
  const updateHorse = useUpdateHorse(horse.id);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: {
      lastShoeingDate: horse.lastShoeingDate ?? today,
      shoeingIntervalDays: horse.shoeingIntervalDays ?? DEFAULT_SHOEING_INTERVAL_DAYS,
    },
  });
  const { isDirty } = formState;

  const saveChanges = changes => updateHorse.mutate(changes, { onSuccess: onClose });

  async function handleClose() {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <BottomSheet
      title={t('horses.shoeing.title')}
      subtitle={t('horses.shoeing.reminderNote')}
      onClose={handleClose}
      footer={
        <>
          <FormError error={updateHorse.error} />
          <Button
            label={t('common.save')}
            isBusy={updateHorse.isPending}
            onPress={handleSubmit(saveChanges)}
          />
        </>
      }
    >
      <PastDateField control={control} name="lastShoeingDate" label={t('horses.shoeing.last')} />
      <IntervalField control={control} />
      {horse.shoeingDueDate ? (
        <Button
          variant="plainDanger"
          size="small"
          label={t('horses.shoeing.stop')}
          isDisabled={updateHorse.isPending}
          onPress={() => saveChanges({ shoeingIntervalDays: null })}
        />
      ) : null}
    </BottomSheet>
  );
}
