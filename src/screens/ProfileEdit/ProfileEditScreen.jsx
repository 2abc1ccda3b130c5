import { useTranslation } from 'react-i18next';

import { FormScreen } from '../../components/forms/FormScreen';
import { useRecordForm } from '../../components/forms/useRecordForm';
import { getProfileValues, ProfileFields } from '../../components/people/ProfileFields';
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
    <FormScreen
      title={t('people.profile.edit')}
      submitLabel={t('common.save')}
      mutation={saveProfile}
      onSubmit={handleSave}
    >
      <ProfileFields control={form.control} />
    </FormScreen>
  );
}
