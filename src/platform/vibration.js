import { NativeModules, Platform, Vibration } from 'react-native';
import HapticFeedback from 'react-native-haptic-feedback';

const IOS_PULSE_MS = 400;
const HAPTIC_TYPES = { selection: 'selection', success: 'notificationSuccess' };

/** An iOS pattern lists the delay from the start of each fixed-length pulse to the next. */
function playIosCue({ pulseCount, gapMs }) {
  // React Native ignores a pattern while an earlier one is playing.
  Vibration.cancel();
  Vibration.vibrate([0, ...Array(pulseCount - 1).fill(IOS_PULSE_MS + gapMs)]);
}

/** An Android waveform alternates between off and on durations. */
function playAndroidCue({ pulseCount, pulseMs, gapMs }) {
  const laterPulses = Array(pulseCount - 1).fill([gapMs, pulseMs]);
  NativeModules.AlarmVibration.playWaveform([0, pulseMs, ...laterPulses.flat()]);
}

export const vibration = {
  playCue: cue => (Platform.OS === 'ios' ? playIosCue(cue) : playAndroidCue(cue)),
  playHaptic: kind => HapticFeedback.trigger(HAPTIC_TYPES[kind]),
};
