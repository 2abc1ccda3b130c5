import importIcon from '@iconify-icons/mdi/book-search-outline';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/forms/FormTextField';
import { useImportHorse } from '../../data/horses/hooks';
import { parseRegistryId } from '../../data/horses/registryId';
import { buildImportedValues } from './horseFormValues';

function describeRegistryId(t, { countryCode, birthYear, isMare }) {
  return [
    t(`horses.countries.${countryCode}`, { defaultValue: countryCode }),
    birthYear,
    t(isMare ? 'horses.sexes.mare' : 'horses.import.male'),
  ].join(' · ');
}

/** The FEIF ID field. A failed lookup still fills in what the ID itself says. */
export function StudbookImport({ form }) {
  const { t } = useTranslation();
  const importHorse = useImportHorse();
  const parsedId = parseRegistryId(useWatch({ control: form.control, name: 'registryId' }));
  const isCurrentLookup = parsedId !== null && importHorse.variables === parsedId.registryId;
  const invalidMessage = t('horses.import.invalid');

  function fillForm(studbookHorse) {
    const currentSex = form.getValues('sex');
    const values = buildImportedValues({ parsedId, studbookHorse, currentSex });
    for (const [name, value] of Object.entries(values)) {
      form.setValue(name, value, { shouldDirty: true, shouldValidate: true });
    }
  }

  function handleLookup() {
    if (parsedId) {
      Keyboard.dismiss();
      importHorse.mutate(parsedId.registryId, { onSettled: fillForm });
    } else {
      form.setError('registryId', { message: invalidMessage }, { shouldFocus: true });
    }
  }

  return (
    <>
      <FormTextField
        control={form.control}
        name="registryId"
        label={t('horses.form.registryId')}
        placeholder={t('horses.import.placeholder')}
        hint={parsedId ? describeRegistryId(t, parsedId) : t('horses.import.hint')}
        rules={{
          validate: text => text.trim() === '' || parseRegistryId(text) !== null || invalidMessage,
        }}
        readOnly={importHorse.isPending}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="search"
        onSubmitEditing={handleLookup}
      />
      <Button
        variant="muted"
        size="small"
        icon={importIcon}
        label={t('horses.import.action')}
        isBusy={importHorse.isPending}
        onPress={handleLookup}
      />
      {isCurrentLookup && importHorse.isSuccess ? (
        <Banner tone="accent" message={t('horses.import.found')} />
      ) : null}
      {isCurrentLookup && importHorse.error ? (
        <Banner
          message={t('horses.import.failed', {
            reason: t([
              `horses.import.reasons.${importHorse.error.code}`,
              'horses.import.reasons.studbook_unavailable',
            ]),
          })}
        />
      ) : null}
    </>
  );
}
