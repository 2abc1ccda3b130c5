import { NativeModules } from 'react-native';

export const clock = {
  now: () => Date.now(),
  // performance.now() stops while the phone sleeps, which would shorten a ride.
  getMonotonicMs: () => NativeModules.MonotonicClock.getElapsedMs(),
  setTimeout,
  clearTimeout,
  setInterval,
  clearInterval,
};
