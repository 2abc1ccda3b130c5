import { focusManager } from '@tanstack/react-query';

import { getLanguageTag } from '../i18n/createFormatters';

const NOTIFICATION_ID = 'treatCacheAlert';
// No class program cue has five pulses.
const VIBRATION_PATTERN = { pulseCount: 5, pulseMs: 250, gapMs: 250 };
const ACTIVE_PROGRAM_STATUSES = ['countdown', 'running', 'holding'];
// New speech interrupts earlier speech, and a program's last cue starts as the program ends.
const LAST_CUE_DURATION_MS = 10_000;

const isProgramActive = ({ status }) => ACTIVE_PROGRAM_STATUSES.includes(status);

/** Delivers the proximity alert by vibration, speech and, in the background, a notification. */
export function createCacheAlert({ services, i18n, programRunner }) {
  const { clock, localNotifications, textToSpeech, vibration } = services;
  const reportFailure = error => console.warn('The treat cache alert failed', error);
  let suppressedUntilMs = -Infinity;
  let isNotificationShown = false;

  const unsubscribe = programRunner.store.subscribe((_state, previousState) => {
    if (isProgramActive(previousState)) {
      suppressedUntilMs = clock.getMonotonicMs() + LAST_CUE_DURATION_MS;
    }
  });

  const isSuppressed = () =>
    isProgramActive(programRunner.store.getState()) || clock.getMonotonicMs() < suppressedUntilMs;

  async function speakText(text) {
    const { isVoiceAvailable } = await textToSpeech.prepare(getLanguageTag(i18n.language));
    if (isVoiceAvailable && !isSuppressed()) {
      textToSpeech.speak(text);
    }
  }

  function dismissNotification() {
    if (isNotificationShown) {
      isNotificationShown = false;
      localNotifications.dismiss(NOTIFICATION_ID).catch(reportFailure);
    }
  }

  return {
    /** True while a class program uses the voice and the vibration. */
    isSuppressed,
    dismissNotification,

    /** Plays one alert for all of `caches`. */
    playAlert(caches) {
      const [{ hint, owner }] = caches;
      const values = { count: caches.length, name: owner.displayName };
      const spokenText = i18n.t('caches.alert.speech', values);
      vibration.playCue(VIBRATION_PATTERN);
      speakText(spokenText).catch(reportFailure);
      if (!focusManager.isFocused()) {
        isNotificationShown = true;
        localNotifications
          .show({
            id: NOTIFICATION_ID,
            title: i18n.t('caches.alert.title', values),
            body: hint || spokenText,
            data: { url: 'hovtakt://ride' },
          })
          .catch(reportFailure);
      }
    },

    dispose() {
      unsubscribe();
      dismissNotification();
    },
  };
}
