import appleIcon from '@iconify-icons/mdi/apple';
import emailIcon from '@iconify-icons/mdi/email-outline';
import googleIcon from '@iconify-icons/mdi/google';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { FormError } from '../../components/forms/FormError';
import { useIdentityProviders, useProviderSignIn } from '../../data/auth/hooks';

const APPEARANCES = {
  apple: { icon: appleIcon, variant: 'light' },
  google: { icon: googleIcon, variant: 'muted' },
};

export function SignInButtons() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const providers = useIdentityProviders();
  const signIn = useProviderSignIn();
  const pendingProvider = signIn.isPending ? signIn.variables : null;

  return (
    <>
      <FormError error={signIn.error} />
      {providers.map(provider => (
        <Button
          key={provider}
          {...APPEARANCES[provider]}
          label={t(`account.continueWith.${provider}`)}
          isBusy={provider === pendingProvider}
          isDisabled={signIn.isPending}
          onPress={() => signIn.mutate(provider)}
        />
      ))}
      <Button
        icon={emailIcon}
        label={t('account.continueWithEmail')}
        isDisabled={signIn.isPending}
        onPress={() => navigation.navigate('EmailSignIn')}
      />
    </>
  );
}
