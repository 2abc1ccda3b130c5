import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { UserAvatar } from '../../components/Avatar';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionTitle } from '../../components/SectionTitle';
import { useMe } from '../../data/me/hooks';
import { useServices } from '../../runtime/contexts';
import { AboutCard } from './AboutCard';
import { CredentialsCard } from './CredentialsCard';
import { DataCard } from './DataCard';
import { PreferenceCards } from './PreferenceCards';
import { SignOutCard } from './SignOutCard';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { appVersion } = useServices().config;
  const { data: me } = useMe();

  return (
    <Screen header={<ScreenHeader title={t('settings.title')} />}>
      <OfflineBanner />
      <Card padding="rows">
        <ListRow
          leading={<UserAvatar user={me} size={56} />}
          title={me.displayName}
          subtitle={t('settings.editProfile')}
          onPress={() => navigation.navigate('ProfileEdit')}
        />
      </Card>
      {me.isEmailVerified ? null : (
        <Banner
          message={t('settings.email.reminder')}
          onPress={() => navigation.navigate('AccountEmail')}
        />
      )}
      <SectionTitle title={t('settings.sections.account')} />
      <CredentialsCard me={me} />
      <SectionTitle title={t('settings.sections.app')} />
      <PreferenceCards me={me} />
      <SectionTitle title={t('settings.sections.data')} />
      <DataCard />
      <SectionTitle title={t('settings.sections.about')} />
      <AboutCard />
      <SignOutCard me={me} />
      <AppText variant="secondary" align="center">
        {t('settings.version', { appVersion })}
      </AppText>
    </Screen>
  );
}
