import { useTranslation } from 'react-i18next';

import { getCategoryIcon } from '../../components/notifications/categoryIcons';
import { useToast } from '../../components/overlays/Toast';
import { SwitchRow } from '../../components/SwitchRow';
import { useUpdateNotificationSetting } from '../../data/notifications/hooks';

/** Moves at once, and moves back if the change is not stored. */
export function CategorySwitch({ category, isEnabled }) {
  const { t } = useTranslation();
  const { showErrorToast } = useToast();
  const update = useUpdateNotificationSetting(category);
  return (
    <SwitchRow
      icon={getCategoryIcon(category)}
      title={t(`notifications.categories.${category}.title`)}
      subtitle={t(`notifications.categories.${category}.description`)}
      value={update.isPending ? update.variables : isEnabled}
      onChange={value => update.mutateAsync(value).catch(showErrorToast)}
    />
  );
}
