import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormError } from '../../components/forms/FormError';
import { RecordBoundary } from '../../components/RecordBoundary';
import { useRecordForm } from '../../components/forms/useRecordForm';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionTitle } from '../../components/SectionTitle';
import { useHorse } from '../../data/horses/hooks';
import { useSaveHorse } from '../../data/horses/useSaveHorse';
import { AncestorFields, IdentityFields } from './HorseFields';
import { buildFormValues, buildHorseBody, buildHorseChanges } from './horseFormValues';

function HorseForm({ horse, isPedigreeOnly = false }) {
  const { t } = useTranslation();
  const { form, recordId, closeForm } = useRecordForm(horse, buildFormValues(horse));
  const saveHorse = useSaveHorse({ horseId: recordId, isNew: !horse });
  const { defaultValues, errors } = form.formState;
  const title = t(horse ? 'horses.editHorse' : 'horses.form.newTitle');

  const handleHorseSubmit = form.handleSubmit(values => {
    const body = horse ? buildHorseChanges(values, defaultValues) : buildHorseBody(values);
    saveHorse.mutate(body, { onSuccess: closeForm });
  });

  return (
    <Screen
      header={
        <ScreenHeader
          title={isPedigreeOnly ? t('horses.tabs.pedigree') : title}
          dismissal="close"
        />
      }
      footer={
        <>
          {/* This field takes no focus, so its error can be scrolled out of view. */}
          {errors.sex && !errors.name ? (
            <Banner tone="danger" message={errors.sex.message} />
          ) : null}
          <FormError error={saveHorse.error} />
          <Button
            label={t('common.save')}
            isBusy={saveHorse.isPending}
            onPress={handleHorseSubmit}
          />
        </>
      }
    >
      {isPedigreeOnly ? null : (
        <>
          <IdentityFields form={form} horseId={recordId} />
          <SectionTitle title={t('horses.tabs.pedigree')} />
        </>
      )}
      <AncestorFields form={form} />
    </Screen>
  );
}

export function HorseFormScreen({ route }) {
  const { horseId, part } = route.params ?? {};
  const horseQuery = useHorse(horseId);
  if (!horseId) {
    return <HorseForm />;
  }
  return (
    <RecordBoundary query={horseQuery} dismissal="close">
      {horse => <HorseForm horse={horse} isPedigreeOnly={part === 'pedigree'} />}
    </RecordBoundary>
  );
}
