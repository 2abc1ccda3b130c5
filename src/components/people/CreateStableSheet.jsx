import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import fieldLimits from '../../data/fieldLimits.json';
import { useCreateStable } from '../../data/stables/hooks';
import { capitalizeText } from '../../i18n/createFormatters';
import { FormSheet } from '../forms/FormSheet';
import { FormTextField } from '../forms/FormTextField';
import { buildTextRules } from '../forms/validationRules';

/** Adds a stable, starting from the text that the search did not find, and calls `onCreate`. */
export function CreateStableSheet({ searchText, onCreate, onClose }) {
  const { t } = useTranslation();
  const createStable = useCreateStable();
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { name: capitalizeText(searchText.trim()), region: '' },
  });
  const buildRules = name =>
    buildTextRules(t, { isRequired: true, ...fieldLimits.StableCreate[name] });

  return (
    <FormSheet
      title={t('people.stables.create.title')}
      subtitle={t('people.stables.create.subtitle')}
      submitLabel={t('people.stables.create.submit')}
      mutation={createStable}
      isDirty={formState.isDirty}
      onSubmit={handleSubmit(values => createStable.mutate(values, { onSuccess: onCreate }))}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('people.stables.create.name')}
        rules={buildRules('name')}
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="region"
        label={t('people.stables.create.region')}
        placeholder={t('people.stables.create.regionPlaceholder')}
        rules={buildRules('region')}
        autoCapitalize="words"
      />
    </FormSheet>
  );
}
