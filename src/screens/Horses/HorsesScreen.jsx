import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function HorsesScreen() {
  const { t } = useTranslation();
  return <Screen header={<ScreenHeader title={t('common.tabs.Horses')} dismissal="none" />} />;
}
