import blockedIcon from '@iconify-icons/mdi/account-cancel-outline';
import bellIcon from '@iconify-icons/mdi/bell-outline';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Field } from '../../components/forms/Field';
import { ListRow } from '../../components/ListRow';
import { useToast } from '../../components/overlays/Toast';
import { SegmentedPicker } from '../../components/SegmentedPicker';
import { VisibilityPicker } from '../../components/sessions/VisibilityPicker';
import { useChangeLanguage, useUpdateMe } from '../../data/me/hooks';
import { LANGUAGES } from '../../i18n/createI18n';

export function PreferenceCards({ me }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { showErrorToast } = useToast();
  const changeLanguage = useChangeLanguage();
  const updateMe = useUpdateMe();
  const { defaultVisibility } = updateMe.isPending ? updateMe.variables : me;

  return (
    <>
      <Card>
        <Field label={t('settings.language')}>
          <SegmentedPicker
            label={t('settings.language')}
            options={LANGUAGES.map(value => ({
              value,
              label: t('settings.languageName', { lng: value }),
            }))}
            value={i18n.language}
            onChange={language => changeLanguage.mutate(language, { onError: showErrorToast })}
          />
        </Field>
        <VisibilityPicker
          label={t('settings.defaultVisibility')}
          value={defaultVisibility}
          onChange={value =>
            updateMe.mutate({ defaultVisibility: value }, { onError: showErrorToast })
          }
        />
      </Card>
      <Card padding="rows">
        <ListRow
          icon={bellIcon}
          title={t('notifications.settings.title')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <ListRow
          icon={blockedIcon}
          title={t('settings.blockedUsers')}
          onPress={() => navigation.navigate('BlockedUsers')}
        />
      </Card>
    </>
  );
}
