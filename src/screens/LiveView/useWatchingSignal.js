import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';

import { useUserRuntime } from '../../runtime/contexts';

const SIGNAL_INTERVAL_MS = 10_000;

/** Tells the rider that the user is watching, for as long as the screen is in front. */
export function useWatchingSignal(sessionId) {
  const { realtime, services } = useUserRuntime();
  const { clock } = services;
  useFocusEffect(
    useCallback(() => {
      function sendSignal() {
        if (AppState.currentState !== 'background') {
          realtime.send({ type: 'watching', sessionId });
        }
      }
      sendSignal();
      const timer = clock.setInterval(sendSignal, SIGNAL_INTERVAL_MS);
      const unsubscribe = realtime.onConnect(sendSignal);
      return () => {
        clock.clearInterval(timer);
        unsubscribe();
      };
    }, [clock, realtime, sessionId]),
  );
}
