import horseIcon from '@iconify-icons/mdi/horse-variant';
import plusIcon from '@iconify-icons/mdi/plus';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../EmptyState';

/** Offers the horse form to a rider without horses. `message` says what a horse is needed for. */
export function NoHorsesState({ message }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={horseIcon}
      title={t('horses.empty.title')}
      message={message ?? t('horses.empty.message')}
      action={{
        label: t('horses.addHorse'),
        icon: plusIcon,
        onPress: () => navigation.navigate('HorseForm'),
      }}
    />
  );
}
