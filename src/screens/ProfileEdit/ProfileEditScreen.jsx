import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { FormError } from '../../components/forms/FormError';
import { useRecordForm } from '../../components/forms/useRecordForm';
import { getProfileValues, ProfileFields } from '../../components/people/ProfileFields';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useMe } from '../../data/me/hooks';
import { useSaveProfile } from '../../data/people/useSaveProfile';

export function ProfileEditScreen() {
  const { t } = useTranslation();
  const me = useMe().data;
  const { form, closeForm } = useRecordForm(me, getProfileValues(me));
  const saveProfile = useSaveProfile(form.formState.defaultValues);
  const handleSave = form.handleSubmit(values =>
    saveProfile.mutate(values, { onSuccess: closeForm }),
  );

  return (
    <Screen
      header={<ScreenHeader title={t('people.profile.edit')} dismissal="close" />}
      footer={
        <>
          <FormError error={saveProfile.error} />
          <Button label={t('common.save')} isBusy={saveProfile.isPending} onPress={handleSave} />
        </>
      }
    >
      <ProfileFields control={form.control} />
    </Screen>
  );
}
