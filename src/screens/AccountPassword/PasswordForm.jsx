import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { PasswordField } from '../../components/forms/CredentialFields';
import { FormScreen } from '../../components/forms/FormScreen';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { useToast } from '../../components/overlays/Toast';
import { useChangePassword } from '../../data/me/hooks';

/** Asks for the current password unless there is a `reason`. `resetAction` mails a reset link. */
export function PasswordForm({ reason, resetAction }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const { control, formState, handleSubmit, reset, setFocus } = useForm({
    defaultValues: { currentPassword: '', password: '' },
  });
  const { allowLeaving } = useDiscardGuard(formState.isDirty);
  const changePassword = useChangePassword();

  function handlePasswordSaved() {
    allowLeaving();
    navigation.goBack();
    showToast(t('settings.password.saved'));
  }

  const handlePasswordSubmit = handleSubmit(values =>
    changePassword.mutate(reason ? { password: values.password } : values, {
      onSuccess: handlePasswordSaved,
    }),
  );

  function handleForgotPress() {
    // Opening the link closes this screen, which must not ask about a failed guess.
    reset();
    resetAction.onPress();
  }

  return (
    <FormScreen
      title={t(`settings.password.${reason ? 'choose' : 'change'}`)}
      dismissal="back"
      submitLabel={t('settings.password.save')}
      mutation={changePassword}
      onSubmit={handlePasswordSubmit}
    >
      {reason === 'revoked' ? (
        <Banner tone="accent" message={t('settings.password.revoked')} />
      ) : (
        <AppText color="secondaryText">{t('settings.password.message')}</AppText>
      )}
      {reason ? null : (
        <PasswordField
          control={control}
          name="currentPassword"
          label={t('settings.password.current')}
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('password')}
        />
      )}
      <PasswordField
        control={control}
        isNew
        label={t('settings.password.new')}
        enterKeyHint="go"
        onSubmitEditing={handlePasswordSubmit}
      />
      {!reason || changePassword.error?.code === 'password_reset_expired' ? (
        <Button
          variant="plain"
          size="small"
          label={t(reason ? 'settings.sendLink' : 'account.forgotPassword')}
          isBusy={resetAction.isBusy}
          onPress={handleForgotPress}
        />
      ) : null}
    </FormScreen>
  );
}
