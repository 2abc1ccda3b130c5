import savedIcon from '@iconify-icons/mdi/check-circle-outline';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { useRecorderState } from '../../components/ride/useRecorderState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useUserRuntime } from '../../runtime/contexts';
import { SaveRideForm } from './SaveRideForm';

/** The result at the latest End. It outlives `clear()`, so the form stays while it closes. */
function useEndedRide() {
  const { store, getResult } = useUserRuntime().recorder;
  const [ride, setRide] = useState(() =>
    store.getState().status === 'ended' ? getResult() : null,
  );
  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        if (state.status === 'ended' && previousState.status !== 'ended') {
          setRide(getResult());
        }
      }),
    [getResult, store],
  );
  return ride;
}

export function SaveRideScreen({ navigation }) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const status = useRecorderState(state => state.status);
  const ride = useEndedRide();
  const isRiding = status === 'recording' || status === 'paused';

  useEffect(() => {
    if (isRiding && isFocused) {
      navigation.replace('ActiveRide');
    }
  }, [isFocused, isRiding, navigation]);

  if (ride) {
    return <SaveRideForm ride={ride} />;
  }
  return (
    <Screen header={<ScreenHeader title={t('sessions.saveRide.title')} dismissal="close" />}>
      <EmptyState
        icon={savedIcon}
        title={t('sessions.saveRide.empty.title')}
        message={t('sessions.saveRide.empty.message')}
        action={{
          label: t('sessions.quickLog.title'),
          onPress: () => navigation.replace('QuickLog'),
        }}
      />
    </Screen>
  );
}
