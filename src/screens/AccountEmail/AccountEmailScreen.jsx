import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { EmailField, normalizeEmail, PasswordField } from '../../components/forms/CredentialFields';
import { FormScreen } from '../../components/forms/FormScreen';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { useSendEmailLink } from '../../data/auth/hooks';
import { useChangeEmail, useMe } from '../../data/me/hooks';

/** Sends a verification link to an unverified address, which can be corrected first. */
export function AccountEmailScreen({ navigation }) {
  const { t } = useTranslation();
  const { data: me } = useMe();
  const { control, handleSubmit } = useForm({ defaultValues: { email: me.email, password: '' } });
  const email = normalizeEmail(useWatch({ control, name: 'email' }));
  const isChanged = email !== me.email;
  const { allowLeaving } = useDiscardGuard(isChanged);
  const changeEmail = useChangeEmail();
  const sendLink = useSendEmailLink();
  const link = { email, purpose: 'verification' };

  function handleLinkSent() {
    allowLeaving();
    navigation.replace('LinkSent', link);
  }

  const handleEmailSubmit = handleSubmit(({ password }) =>
    isChanged
      ? changeEmail.mutate({ email, password }, { onSuccess: handleLinkSent })
      : sendLink.mutate(link, { onSuccess: handleLinkSent }),
  );

  return (
    <FormScreen
      title={t('settings.email.title')}
      dismissal="back"
      submitLabel={t(isChanged ? 'settings.email.changeAndSend' : 'settings.sendLink')}
      mutation={isChanged ? changeEmail : sendLink}
      onSubmit={handleEmailSubmit}
    >
      <AppText color="secondaryText">{t('settings.email.message')}</AppText>
      <EmailField control={control} hint={t('settings.email.hint')} />
      {isChanged ? (
        <PasswordField
          control={control}
          hint={t('settings.email.passwordHint')}
          enterKeyHint="go"
          onSubmitEditing={handleEmailSubmit}
        />
      ) : null}
    </FormScreen>
  );
}
