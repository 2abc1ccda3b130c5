import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FormError } from '../../components/forms/FormError';
import { FormTextField } from '../../components/forms/FormTextField';
import { buildTextRules } from '../../components/forms/validationRules';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useUpdateMe } from '../../data/me/hooks';

export function ProfileSetupScreen() {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ defaultValues: { displayName: '' } });
  const updateMe = useUpdateMe();

  return (
    <Screen
      header={<ScreenHeader title={t('account.profileSetup.title')} dismissal="none" />}
      footer={
        <>
          <FormError error={updateMe.error} />
          <Button
            label={t('account.profileSetup.action')}
            isBusy={updateMe.isPending}
            onPress={handleSubmit(values => updateMe.mutate(values))}
          />
        </>
      }
    >
      <AppText color="secondaryText">{t('account.profileSetup.message')}</AppText>
      <FormTextField
        control={control}
        name="displayName"
        label={t('account.displayName')}
        rules={buildTextRules(t, { isRequired: true, maxLength: 100 })}
        autoComplete="name"
        autoCapitalize="words"
      />
    </Screen>
  );
}
