import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipPicker } from '../../components/ChipPicker';
import { Field } from '../../components/forms/Field';
import { FormSheet } from '../../components/forms/FormSheet';
import { FormTextField } from '../../components/forms/FormTextField';
import { buildNumberRules, buildTextRules } from '../../components/forms/validationRules';
import { SegmentedPicker } from '../../components/SegmentedPicker';
import { SESSION_TYPE_ICONS } from '../../components/sessions/sessionIcons';
import fieldLimits from '../../data/fieldLimits.json';
import { useSetWeekPlan } from '../../data/plans/hooks';
import { parseDecimal } from '../../i18n/parseDecimal';
import { AssigneeField } from './AssigneeField';
import { formatPlanScope } from './formatPlanScope';
import { DayPicker } from './WeekStrip';

const DURATION_PRESETS_MIN = ['20', '30', '45', '60', '90'];
const limits = fieldLimits.PlanItemUpdate;

function usePickerProps(control, name) {
  const { value, onChange } = useController({ control, name }).field;
  return { value, onChange };
}

/** Edits `item`, or adds it if `week` does not have its id. */
export function ItemEditorSheet({ week, item, onClose }) {
  const { t } = useTranslation();
  const setWeekPlan = useSetWeekPlan(week);
  const { control, formState, handleSubmit, setValue } = useForm({
    defaultValues: {
      title: item.title,
      type: item.type,
      day: item.day,
      durationMin: String(item.durationMin),
      assigneeId: item.assigneeId,
    },
  });
  const typeProps = usePickerProps(control, 'type');
  const dayProps = usePickerProps(control, 'day');
  const assigneeProps = usePickerProps(control, 'assigneeId');
  const durationText = useWatch({ control, name: 'durationMin' });
  const isNew = !week.items.some(({ id }) => id === item.id);
  const defaultTitle = t(`sessions.titles.${typeProps.value}`);
  const typeOptions = Object.keys(SESSION_TYPE_ICONS).map(type => ({
    value: type,
    label: t(`common.sessionTypes.${type}`),
  }));
  const durationOptions = DURATION_PRESETS_MIN.map(durationMin => ({
    value: durationMin,
    label: t('plan.minutes', { durationMin }),
  }));

  function saveItem(values) {
    const savedItem = {
      ...values,
      id: item.id,
      title: values.title.trim() || defaultTitle,
      durationMin: parseDecimal(values.durationMin),
    };
    const items = isNew
      ? [...week.items, savedItem]
      : week.items.map(weekItem => (weekItem.id === item.id ? savedItem : weekItem));
    setWeekPlan.mutate({ items }, { onSuccess: onClose });
  }

  function handleDurationPreset(text) {
    setValue('durationMin', text, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <FormSheet
      title={t(isNew ? 'plan.editor.addTitle' : 'plan.editor.editTitle')}
      subtitle={formatPlanScope(t, week)}
      submitLabel={t('common.save')}
      mutation={setWeekPlan}
      isDirty={formState.isDirty}
      onSubmit={handleSubmit(saveItem)}
      onClose={onClose}
    >
      <SegmentedPicker label={t('plan.editor.type')} options={typeOptions} {...typeProps} />
      <FormTextField
        control={control}
        name="title"
        rules={buildTextRules(t, limits.title)}
        label={t('plan.editor.title')}
        placeholder={defaultTitle}
        returnKeyType="done"
      />
      <Field label={t('plan.editor.day')}>
        <DayPicker label={t('plan.editor.day')} week={week} {...dayProps} />
      </Field>
      <FormTextField
        control={control}
        name="durationMin"
        rules={buildNumberRules(t, { isRequired: true, isInteger: true, ...limits.durationMin })}
        label={t('plan.editor.duration')}
        unit={t('common.units.min')}
        inputMode="numeric"
        selectTextOnFocus
      />
      <ChipPicker
        label={t('plan.editor.durationPresets')}
        options={durationOptions}
        value={durationText}
        onChange={handleDurationPreset}
      />
      <AssigneeField horseId={week.horseId} {...assigneeProps} />
    </FormSheet>
  );
}
