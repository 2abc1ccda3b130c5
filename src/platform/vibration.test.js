import { NativeModules, Platform, Vibration } from 'react-native';

import { vibration } from './vibration';

jest.mock('react-native-haptic-feedback', () => ({}));

test.each([
  [1, [0]],
  [3, [0, 600, 600]],
])('plays %i pulses on iOS as the delays %j', (pulseCount, expectedPattern) => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation();

  vibration.playCue({ pulseCount, pulseMs: 700, gapMs: 200 });

  expect(vibrate).toHaveBeenLastCalledWith(expectedPattern);
});

test.each([
  [1, [0, 700]],
  [3, [0, 700, 200, 700, 200, 700]],
])('plays %i pulses on Android as the waveform %j', (pulseCount, expectedWaveform) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  NativeModules.AlarmVibration = { playWaveform: jest.fn() };

  vibration.playCue({ pulseCount, pulseMs: 700, gapMs: 200 });

  expect(NativeModules.AlarmVibration.playWaveform).toHaveBeenCalledWith(expectedWaveform);
});
