import { NativeModules, PermissionsAndroid, Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';

import { geolocation } from './geolocation';

jest.mock('react-native-geolocation-service', () => ({
  clearWatch: jest.fn(),
  requestAuthorization: jest.fn(),
  watchPosition: jest.fn(() => 0),
}));

function startWatching() {
  const listeners = { onFix: jest.fn(), onError: jest.fn() };
  const unsubscribe = geolocation.watchPosition(listeners);
  const [emitPosition, emitError] = Geolocation.watchPosition.mock.lastCall;
  return { ...listeners, emitPosition, emitError, unsubscribe };
}

function buildPosition(accuracy) {
  return { coords: { latitude: 59.8, longitude: 17.6, speed: 3.2, accuracy }, timestamp: 1000.4 };
}

test.each([
  { fine: 'granted', coarse: 'granted', isEnabled: true, expected: 'granted' },
  { fine: 'granted', coarse: 'granted', isEnabled: false, expected: 'disabled' },
  { fine: 'denied', coarse: 'granted', isEnabled: true, expected: 'imprecise' },
  { fine: 'never_ask_again', coarse: 'never_ask_again', isEnabled: true, expected: 'denied' },
])('reports $expected permission on Android', async ({ fine, coarse, isEnabled, expected }) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  NativeModules.SystemSettings = { isLocationEnabled: async () => isEnabled };
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({
    'android.permission.ACCESS_FINE_LOCATION': fine,
    'android.permission.ACCESS_COARSE_LOCATION': coarse,
  });

  expect(await geolocation.requestPermission()).toBe(expected);
});

test.each([
  { status: 'granted', isPrecise: true, expected: 'granted' },
  { status: 'granted', isPrecise: false, expected: 'imprecise' },
  { status: 'disabled', isPrecise: true, expected: 'disabled' },
  { status: 'restricted', isPrecise: true, expected: 'denied' },
])('reports $expected permission on iOS', async ({ status, isPrecise, expected }) => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  NativeModules.SystemSettings = { hasPreciseLocation: async () => isPrecise };
  Geolocation.requestAuthorization.mockResolvedValue(status);

  expect(await geolocation.requestPermission()).toBe(expected);
});

test('converts a position to a fix', () => {
  const { emitPosition, onFix } = startWatching();

  emitPosition(buildPosition(5));

  expect(onFix).toHaveBeenCalledWith({
    lat: 59.8,
    lng: 17.6,
    speedMs: 3.2,
    accuracyM: 5,
    timestampMs: 1000,
  });
});

test('drops a position with a negative accuracy', () => {
  const { emitPosition, onFix } = startWatching();

  emitPosition(buildPosition(-1));

  expect(onFix).not.toHaveBeenCalled();
});

test.each([
  [1, 'denied'],
  [2, 'unavailable'],
])('reports error code %i as %s', (code, expectedCode) => {
  const { emitError, onError } = startWatching();

  emitError({ code });

  expect(onError).toHaveBeenCalledWith({ code: expectedCode });
});

test('clears the watch with id 0', () => {
  const { unsubscribe } = startWatching();

  unsubscribe();

  expect(Geolocation.clearWatch).toHaveBeenCalledWith(0);
});

test('starts GPS without waiting for a settings dialog', () => {
  startWatching();

  const [, , options] = Geolocation.watchPosition.mock.lastCall;
  expect(options).toMatchObject({ showLocationDialog: false, forceRequestLocation: true });
});
