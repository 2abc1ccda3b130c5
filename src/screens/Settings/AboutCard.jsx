import contactIcon from '@iconify-icons/mdi/message-text-outline';
import privacyIcon from '@iconify-icons/mdi/shield-lock-outline';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useToast } from '../../components/overlays/Toast';
import { useServices } from '../../runtime/contexts';

export function AboutCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const { config, deepLinks } = useServices();
  const email = config.contactEmail;

  const handleContactPress = () =>
    deepLinks
      .openUrl(`mailto:${email}`)
      .catch(() => showToast(t('settings.noMailApp', { email }), { isError: true }));

  return (
    <Card padding="rows">
      <ListRow
        icon={privacyIcon}
        title={t('settings.privacy')}
        onPress={() => navigation.navigate('Privacy')}
      />
      <ListRow
        icon={contactIcon}
        title={t('settings.contact')}
        subtitle={email}
        onPress={handleContactPress}
      />
    </Card>
  );
}
