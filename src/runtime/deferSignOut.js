import { isRideActive } from '../recording/recorderState';

const NOTIFICATION_ID = 'signInExpired';
// No class program cue or treat cache alert has eight pulses.
const VIBRATION_PATTERN = { pulseCount: 8, pulseMs: 400, gapMs: 300 };

const reportFailure = error => console.warn(`Notification ${NOTIFICATION_ID} failed`, error);

/**
 * Lets a ride go on after its rider's sign-in has expired, and calls `onRideEnd` when it is over.
 * The rider is alerted, because a live share has stopped. Returns the function that ends the wait.
 */
export function deferSignOut({ services, i18n, recorder }, onRideEnd) {
  const { localNotifications, vibration } = services;
  const unsubscribe = recorder.store.subscribe(state => isRideActive(state) || onRideEnd());
  vibration.playCue(VIBRATION_PATTERN);
  localNotifications
    .show({
      id: NOTIFICATION_ID,
      title: i18n.t('recorder.signInExpired.title'),
      body: i18n.t('recorder.signInExpired.message'),
      data: { url: 'hovtakt://ride' },
    })
    .catch(reportFailure);

  return () => {
    unsubscribe();
    localNotifications.dismiss(NOTIFICATION_ID).catch(reportFailure);
  };
}
