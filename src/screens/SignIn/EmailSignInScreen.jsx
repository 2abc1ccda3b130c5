import linkIcon from '@iconify-icons/mdi/email-fast-outline';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmailField, normalizeEmail, PasswordField } from '../../components/forms/CredentialFields';
import { FormError } from '../../components/forms/FormError';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SegmentedPicker } from '../../components/SegmentedPicker';
import { usePasswordSignIn, useSendEmailLink } from '../../data/auth/hooks';

const MODES = ['signIn', 'signUp'];

export function EmailSignInScreen({ navigation }) {
  const { t } = useTranslation();
  const [mode, setMode] = useState('signIn');
  const { clearErrors, control, getValues, handleSubmit, setFocus, trigger } = useForm({
    defaultValues: { email: '', password: '' },
  });
  const signIn = usePasswordSignIn();
  const sendLink = useSendEmailLink();
  const pendingPurpose = sendLink.isPending ? sendLink.variables.purpose : null;
  const isNewAccount = mode === 'signUp';

  const handleCredentialsSubmit = handleSubmit(values => {
    sendLink.reset();
    signIn.mutate({ ...values, isNewAccount });
  });

  async function handleLinkRequest(purpose) {
    signIn.reset();
    clearErrors('password');
    if (await trigger('email', { shouldFocus: true })) {
      const link = { email: normalizeEmail(getValues('email')), purpose };
      sendLink.mutate(link, { onSuccess: () => navigation.navigate('LinkSent', link) });
    }
  }

  function handleModeChange(nextMode) {
    setMode(nextMode);
    signIn.reset();
  }

  return (
    <Screen
      header={<ScreenHeader title={t(`account.${mode}.title`)} />}
      footer={
        <>
          <FormError error={signIn.error ?? sendLink.error} />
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
      {isNewAccount ? null : (
        <Button
          variant="plain"
          size="small"
          label={t('account.forgotPassword')}
          isBusy={pendingPurpose === 'passwordReset'}
          onPress={() => handleLinkRequest('passwordReset')}
        />
      )}
      <Button
        variant="muted"
        size="small"
        icon={linkIcon}
        label={t('account.useLink')}
        isBusy={pendingPurpose === 'signIn'}
        onPress={() => handleLinkRequest('signIn')}
      />
    </Screen>
  );
}
