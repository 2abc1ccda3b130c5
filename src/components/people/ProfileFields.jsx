import riderIcon from '@iconify-icons/mdi/account';
import stableIcon from '@iconify-icons/mdi/barn';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import fieldLimits from '../../data/fieldLimits.json';
import { useUserRuntime } from '../../runtime/contexts';
import { Avatar } from '../Avatar';
import { Button } from '../Button';
import { FormTextField } from '../forms/FormTextField';
import { SelectField } from '../forms/SelectField';
import { buildTextRules } from '../forms/validationRules';
import { SinglePhotoPicker } from '../photos/SinglePhotoPicker';
import { StablePickerSheet } from './StablePickerSheet';

export const getProfileValues = ({ displayName, photo, stable }) => ({
  displayName: displayName ?? '',
  photo,
  stable,
});

function PhotoField({ control }) {
  const { userId } = useUserRuntime();
  const { field } = useController({ control, name: 'photo' });
  const name = useWatch({ control, name: 'displayName' }).trim();
  return (
    <SinglePhotoPicker
      value={field.value}
      onChange={field.onChange}
      placeholder={<Avatar id={userId} name={name} icon={name ? null : riderIcon} size={112} />}
    />
  );
}

function StableField({ control }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'stable' });
  const [isPicking, setIsPicking] = useState(false);

  function handleStableSelect(stable) {
    field.onChange(stable);
    setIsPicking(false);
  }

  return (
    <>
      <SelectField
        label={t('people.form.stable')}
        icon={stableIcon}
        text={field.value?.name}
        placeholder={t('people.form.chooseStable')}
        hint={t('people.stables.benefit')}
        onPress={() => setIsPicking(true)}
      />
      {field.value ? (
        <Button
          variant="plain"
          size="small"
          label={t('people.form.clearStable')}
          onPress={() => field.onChange(null)}
        />
      ) : null}
      {isPicking ? (
        <StablePickerSheet
          title={t('people.form.chooseStable')}
          onSelect={handleStableSelect}
          onClose={() => setIsPicking(false)}
        />
      ) : null}
    </>
  );
}

/** The photo, name and stable of a form that starts from `getProfileValues`. */
export function ProfileFields({ control }) {
  const { t } = useTranslation();
  return (
    <>
      <PhotoField control={control} />
      <FormTextField
        control={control}
        name="displayName"
        label={t('people.form.name')}
        placeholder={t('people.form.namePlaceholder')}
        rules={buildTextRules(t, { isRequired: true, ...fieldLimits.AccountUpdate.displayName })}
        autoComplete="name"
        autoCapitalize="words"
      />
      <StableField control={control} />
    </>
  );
}
