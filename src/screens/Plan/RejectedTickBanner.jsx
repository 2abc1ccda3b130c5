import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { useRejectedTick } from '../../data/plans/hooks';

/** Explains a checkbox that has reverted, and leads to the cause in the sync queue. */
export function RejectedTickBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entry = useRejectedTick();

  if (!entry) {
    return null;
  }
  const { isDone, title } = entry.payload;
  return (
    <Banner
      tone="danger"
      message={t(isDone ? 'plan.outbox.tickRejected' : 'plan.outbox.untickRejected', { title })}
      onPress={() => navigation.navigate('SyncQueue')}
    />
  );
}
