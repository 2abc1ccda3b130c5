import chevronDownIcon from '@iconify-icons/mdi/chevron-down';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { RoundIconButton } from '../RoundIconButton';

/** Returns to the tabs while the ride goes on. */
export function MinimizeRideButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RoundIconButton
      icon={chevronDownIcon}
      label={t('record.minimize')}
      hitSlop={10}
      onPress={() => navigation.popTo('Tabs')}
    />
  );
}
