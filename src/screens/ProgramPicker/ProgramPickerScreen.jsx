import volumeIcon from '@iconify-icons/mdi/volume-high';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getProgramTitle } from '../../classPrograms/cueTexts';
import { OVAL_LENGTH_LIMITS_M } from '../../classPrograms/programSettings';
import { Button } from '../../components/Button';
import { Field } from '../../components/forms/Field';
import { FormTextField } from '../../components/forms/FormTextField';
import { SaveButton } from '../../components/forms/SaveButton';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { buildNumberRules } from '../../components/forms/validationRules';
import { MissingVoiceBanner } from '../../components/programs/MissingVoiceBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useUserRuntime } from '../../runtime/contexts';
import { ClassGrid } from './ClassGrid';
import { PhaseEditor } from './PhaseEditor';
import { buildClassValues, buildFormValues, parseFormValues } from './pickerForm';

export function ProgramPickerScreen({ navigation }) {
  const { t } = useTranslation();
  const { programRunner, programSettings } = useUserRuntime();
  const { control, formState, handleSubmit, setValue, watch } = useForm({
    defaultValues: buildFormValues(programSettings.store.getState()),
  });
  const classField = useController({ control, name: 'classProgramId' }).field;
  // Browsing the classes is not an edit.
  const { allowLeaving } = useDiscardGuard(
    Boolean(formState.dirtyFields.ovalLength || formState.dirtyFields.classes),
  );

  const classProgramId = classField.value;
  const classValues = watch(`classes.${classProgramId}`);
  const defaultClassValues = buildClassValues(classProgramId);
  const isCustomized = JSON.stringify(classValues) !== JSON.stringify(defaultClassValues);

  async function saveChoices(values) {
    await programSettings.saveSettings(parseFormValues(values, programSettings.store.getState()));
    allowLeaving();
    navigation.goBack();
  }

  return (
    <Screen
      header={<ScreenHeader title={t('programs.picker.title')} dismissal="close" />}
      footer={
        <SaveButton
          label={t('programs.picker.submit', { title: getProgramTitle(t, classProgramId) })}
          onSave={handleSubmit(saveChoices)}
        />
      }
    >
      <ClassGrid value={classProgramId} onChange={classField.onChange} />
      <PhaseEditor key={classProgramId} control={control} classProgramId={classProgramId} />
      {classValues.cueMode === 'track' ? (
        <FormTextField
          control={control}
          name="ovalLength"
          label={t('programs.picker.ovalLength')}
          unit={t('common.units.m')}
          keyboardType="number-pad"
          rules={buildNumberRules(t, {
            ...OVAL_LENGTH_LIMITS_M,
            isRequired: true,
            isInteger: true,
          })}
        />
      ) : null}
      <MissingVoiceBanner />
      <Field hint={t('programs.picker.vibrationHint')}>
        <Button
          variant="secondary"
          icon={volumeIcon}
          label={t('programs.testCues')}
          onPress={programRunner.playTestCue}
        />
      </Field>
      {isCustomized ? (
        <Button
          variant="plain"
          size="small"
          label={t('programs.picker.reset')}
          onPress={() =>
            setValue(`classes.${classProgramId}`, defaultClassValues, {
              shouldDirty: true,
              shouldValidate: true,
            })
          }
        />
      ) : null}
    </Screen>
  );
}
