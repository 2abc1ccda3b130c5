import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field } from '../../components/forms/Field';
import { FormTextField } from '../../components/forms/FormTextField';
import { buildNumberRules, buildTextRules } from '../../components/forms/validationRules';
import { HorsePicture } from '../../components/horses/HorseCover';
import { SinglePhotoPicker } from '../../components/photos/SinglePhotoPicker';
import { SegmentedPicker } from '../../components/SegmentedPicker';
import fieldLimits from '../../data/fieldLimits.json';
import { useToday } from '../../hooks/useClockValue';
import { dayjs } from '../../i18n/dates';
import { ANCESTOR_FIELDS } from './horseFormValues';
import { StudbookImport } from './StudbookImport';

const SEXES = ['mare', 'gelding', 'stallion'];
const LIMITS = fieldLimits.HorseCreate;

function BirthYearField({ control }) {
  const { t } = useTranslation();
  const maximum = dayjs(useToday()).year();
  const { validate } = buildNumberRules(t, { isInteger: true, ...LIMITS.birthYear, maximum });
  // The general range message would write the years with a thousands separator.
  const message = t('horses.form.invalidYear', { ...LIMITS.birthYear, maximum });
  return (
    <FormTextField
      control={control}
      name="birthYear"
      label={t('horses.form.birthYear')}
      rules={{ validate: text => validate(text) === true || message }}
      inputMode="numeric"
    />
  );
}

export function IdentityFields({ form, horseId }) {
  const { t } = useTranslation();
  const { control } = form;
  return (
    <>
      <Controller
        control={control}
        name="photo"
        render={({ field }) => (
          <SinglePhotoPicker
            shape="wide"
            value={field.value}
            onChange={field.onChange}
            placeholder={<HorsePicture horseId={horseId} />}
          />
        )}
      />
      <StudbookImport form={form} />
      <FormTextField
        control={control}
        name="name"
        label={t('horses.form.name')}
        placeholder={t('horses.form.namePlaceholder')}
        rules={buildTextRules(t, { isRequired: true, ...LIMITS.name })}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <Controller
        control={control}
        name="sex"
        rules={{ required: t('horses.form.sexRequired') }}
        render={({ field, fieldState }) => (
          <Field label={t('horses.form.sex')} error={fieldState.error?.message}>
            <SegmentedPicker
              label={t('horses.form.sex')}
              options={SEXES.map(value => ({ value, label: t(`horses.sexes.${value}`) }))}
              value={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
      <BirthYearField control={control} />
    </>
  );
}

export function AncestorFields({ form }) {
  const { t } = useTranslation();
  return ANCESTOR_FIELDS.map((name, index) => {
    const nextName = ANCESTOR_FIELDS[index + 1];
    return (
      <FormTextField
        key={name}
        control={form.control}
        name={name}
        label={t(`horses.ancestors.${name}`)}
        rules={buildTextRules(t, LIMITS[name])}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint={nextName ? 'next' : 'done'}
        onSubmitEditing={() => nextName && form.setFocus(nextName)}
      />
    );
  });
}
