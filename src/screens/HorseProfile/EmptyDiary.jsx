import searchIcon from '@iconify-icons/mdi/magnify';
import diaryIcon from '@iconify-icons/mdi/notebook-outline';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { getShortHorseName } from '../../data/horses/horseNames';
import { hasPermission } from '../../data/horses/permissions';

export function EmptyDiary({ horse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canLog = hasPermission(horse, 'log_session');
  const action = {
    label: t('horses.diary.logSession'),
    onPress: () => navigation.navigate('QuickLog', { horseId: horse.id }),
  };
  const importAction = {
    label: t('gpx.importAction'),
    onPress: () => navigation.navigate('GpxImport', { horseId: horse.id }),
  };
  return (
    <EmptyState
      icon={diaryIcon}
      title={t('horses.diary.emptyTitle')}
      message={t(canLog ? 'horses.diary.emptyMessage' : 'horses.diary.nothingShared', {
        horse: getShortHorseName(horse.name),
      })}
      action={canLog ? action : null}
      secondaryAction={canLog ? importAction : null}
    />
  );
}

export function NoDiaryMatches({ onClearFilters }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={searchIcon}
      title={t('horses.filters.emptyTitle')}
      message={t('horses.filters.emptyMessage')}
      secondaryAction={{ label: t('horses.filters.clear'), onPress: onClearFilters }}
    />
  );
}
