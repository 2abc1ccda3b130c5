import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FormError } from '../../components/forms/FormError';
import { getProfileValues, ProfileFields } from '../../components/people/ProfileFields';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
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
    <Screen
      header={<ScreenHeader title={t('people.setup.title')} dismissal="none" />}
      footer={
        <>
          <FormError error={saveProfile.error} />
          <Button
            label={t('people.setup.submit')}
            isBusy={saveProfile.isPending}
            onPress={handleSubmit(values => saveProfile.mutate(values))}
          />
        </>
      }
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
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  message: { paddingHorizontal: spacing.xs, marginBottom: spacing.xs },
  account: { marginTop: 'auto', paddingTop: spacing.md },
}));
