import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmailField, PasswordField } from '../../components/forms/CredentialFields';
import { FormError } from '../../components/forms/FormError';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SegmentedPicker } from '../../components/SegmentedPicker';
import { usePasswordSignIn } from '../../data/auth/hooks';

const MODES = ['signIn', 'signUp'];

export function EmailSignInScreen() {
  const { t } = useTranslation();
  const [mode, setMode] = useState('signIn');
  const { control, handleSubmit, setFocus } = useForm({
    defaultValues: { email: '', password: '' },
  });
  const signIn = usePasswordSignIn();
  const isNewAccount = mode === 'signUp';

  const handleCredentialsSubmit = handleSubmit(values =>
    signIn.mutate({ ...values, isNewAccount }),
  );

  function handleModeChange(nextMode) {
    setMode(nextMode);
    signIn.reset();
  }

  return (
    <Screen
      header={<ScreenHeader title={t(`account.${mode}.title`)} />}
      footer={
        <>
          <FormError error={signIn.error} />
          <Button
            label={t(`account.${mode}.action`)}
            isBusy={signIn.isPending}
            onPress={handleCredentialsSubmit}
          />
        </>
      }
    >
      <SegmentedPicker
        label={t('account.mode')}
        options={MODES.map(value => ({ value, label: t(`account.${value}.option`) }))}
        value={mode}
        onChange={handleModeChange}
      />
      <EmailField
        control={control}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        isNew={isNewAccount}
        enterKeyHint="go"
        onSubmitEditing={handleCredentialsSubmit}
      />
    </Screen>
  );
}
