import hideIcon from '@iconify-icons/mdi/eye-off-outline';
import showIcon from '@iconify-icons/mdi/eye-outline';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import fieldLimits from '../../data/fieldLimits.json';
import { RoundIconButton } from '../RoundIconButton';
import { FormTextField } from './FormTextField';

const EMAIL_PATTERN = /^\s*[^\s@]+@[^\s@]+\.[^\s@]+\s*$/;
const { minLength } = fieldLimits.SignUpRequest.password;

/** Returns a typed address as the server stores it. */
export const normalizeEmail = text => text.trim().toLowerCase();

/** The form's `email` field. */
export function EmailField(props) {
  const { t } = useTranslation();
  const message = t('account.emailInvalid');
  return (
    <FormTextField
      name="email"
      label={t('account.email')}
      rules={{ required: message, pattern: { value: EMAIL_PATTERN, message } }}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

/** The form's `password` field. With `isNew` it requires the server's minimum length. */
export function PasswordField({ isNew, ...props }) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const lengthMessage = t('account.passwordLength', { minLength });
  return (
    <FormTextField
      name="password"
      label={t('account.password')}
      hint={isNew ? lengthMessage : null}
      rules={{
        required: t('account.passwordRequired'),
        validate: password => !isNew || password.length >= minLength || lengthMessage,
      }}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <RoundIconButton
          variant="plain"
          icon={isVisible ? hideIcon : showIcon}
          label={t(isVisible ? 'account.hidePassword' : 'account.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
