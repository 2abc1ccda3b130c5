import logIcon from '@iconify-icons/mdi/notebook-edit-outline';
import playIcon from '@iconify-icons/mdi/play';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getWeekStart } from '../../i18n/dates';
import { buildOpenTabAction } from '../../navigation/resolveDeepLink';

export function canStartItem(item, today) {
  return !item.isDone && item.weekStart <= today;
}

/** Returns the ways to complete `item`, main one first, each `{label, icon, onPress}`. */
export function useStartActions(item, today) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!canStartItem(item, today)) {
    return [];
  }

  const params = { horseId: item.horseId, planItemId: item.id, planWeekStart: item.weekStart };
  const rideAction = {
    label: t('plan.rideNow'),
    icon: playIcon,
    onPress: () => navigation.dispatch(buildOpenTabAction('Record', params)),
  };
  const logAction = {
    label: t('plan.logSession'),
    icon: logIcon,
    onPress: () =>
      navigation.navigate('QuickLog', {
        ...params,
        type: item.type,
        durationMin: item.durationMin,
        date: item.date < today ? item.date : today,
      }),
  };
  const canRideNow = item.type === 'ride' && item.weekStart === getWeekStart(today);
  return canRideNow ? [rideAction, logAction] : [logAction];
}
