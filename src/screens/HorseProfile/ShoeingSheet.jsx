import minusIcon from '@iconify-icons/mdi/minus';
import plusIcon from '@iconify-icons/mdi/plus';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Field } from '../../components/forms/Field';
import { FormSheet } from '../../components/forms/FormSheet';
import { PastDateField } from '../../components/horses/PastDateField';
import { Metric } from '../../components/Metric';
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
  const updateHorse = useUpdateHorse(horse.id);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: {
      lastShoeingDate: horse.lastShoeingDate ?? today,
      shoeingIntervalDays: horse.shoeingIntervalDays ?? DEFAULT_SHOEING_INTERVAL_DAYS,
    },
  });

  const saveChanges = changes => updateHorse.mutate(changes, { onSuccess: onClose });

  return (
    <FormSheet
      title={t('horses.shoeing.title')}
      subtitle={t('horses.shoeing.reminderNote')}
      submitLabel={t('common.save')}
      mutation={updateHorse}
      isDirty={formState.isDirty}
      onSubmit={handleSubmit(saveChanges)}
      onClose={onClose}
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
    </FormSheet>
  );
}
