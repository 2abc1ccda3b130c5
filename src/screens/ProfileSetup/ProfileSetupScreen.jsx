import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FormScreen } from '../../components/forms/FormScreen';
import { getProfileValues, ProfileFields } from '../../components/people/ProfileFields';
import { Column } from '../../components/Stack';
import { useMe } from '../../data/me/hooks';
import { useSaveProfile } from '../../data/people/useSaveProfile';
import { useAppRuntime } from '../../runtime/contexts';
import { createThemedStyles } from '../../theme';

export function ProfileSetupScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { auth } = useAppRuntime();
  const me = useMe().data;
  const { control, formState, handleSubmit } = useForm({
    defaultValues: getProfileValues({ ...me, displayName: auth.store.getState().suggestedName }),
  });
  const saveProfile = useSaveProfile(formState.defaultValues);

  return (
    <FormScreen
      title={t('people.setup.title')}
      dismissal="none"
      submitLabel={t('people.setup.submit')}
      mutation={saveProfile}
      onSubmit={handleSubmit(values => saveProfile.mutate(values))}
    >
      <AppText color="secondaryText" style={styles.message}>
        {t('people.setup.message')}
      </AppText>
      <ProfileFields control={control} />
      <Column style={styles.account}>
        <AppText variant="secondary" align="center">
          {t('people.setup.signedInAs', { email: me.email })}
        </AppText>
        <Button
          variant="plain"
          size="small"
          label={t('people.setup.signOut')}
          onPress={auth.signOut}
        />
      </Column>
    </FormScreen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  message: { paddingHorizontal: spacing.xs, marginBottom: spacing.xs },
  account: { marginTop: 'auto', paddingTop: spacing.md },
}));
