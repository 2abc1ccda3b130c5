import verifiedIcon from '@iconify-icons/mdi/check-decagram';
import emailIcon from '@iconify-icons/mdi/email-outline';
import lockIcon from '@iconify-icons/mdi/lock-outline';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';

export function CredentialsCard({ me }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card padding="rows">
      {me.isEmailVerified ? (
        <ListRow
          icon={emailIcon}
          title={t('settings.email.verified')}
          subtitle={me.email}
          trailing={<Icon icon={verifiedIcon} size={20} color="success" />}
        />
      ) : (
        <ListRow
          icon={emailIcon}
          title={t('settings.email.unverified')}
          subtitle={me.email}
          onPress={() => navigation.navigate('AccountEmail')}
        />
      )}
      <ListRow
        icon={lockIcon}
        title={t(me.hasPassword ? 'settings.password.change' : 'settings.password.choose')}
        onPress={() => navigation.navigate('AccountPassword')}
      />
    </Card>
  );
}
