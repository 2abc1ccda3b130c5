import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function ProfileScreen() {
  const { t } = useTranslation();
  return <Screen header={<ScreenHeader title={t('common.tabs.Profile')} dismissal="none" />} />;
}
