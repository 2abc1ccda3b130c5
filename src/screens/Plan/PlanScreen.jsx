import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function PlanScreen() {
  const { t } = useTranslation();
  return <Screen header={<ScreenHeader title={t('common.tabs.Plan')} dismissal="none" />} />;
}
