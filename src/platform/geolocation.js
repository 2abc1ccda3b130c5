import { NativeModules, PermissionsAndroid, Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';

const PERMISSION_DENIED_CODE = 1;
const FIX_INTERVAL_MS = 1000;

const WATCH_OPTIONS = {
  accuracy: { android: 'high', ios: 'best' },
  distanceFilter: 0,
  interval: FIX_INTERVAL_MS,
  fastestInterval: FIX_INTERVAL_MS,
  showsBackgroundLocationIndicator: true,
  // Android would deliver no fix until a dialog about network positioning is answered.
  showLocationDialog: false,
  forceRequestLocation: true,
};

async function requestIosPermission() {
  const status = await Geolocation.requestAuthorization('whenInUse');
  if (status !== 'granted') {
    return status === 'disabled' ? 'disabled' : 'denied';
  }
  return (await NativeModules.SystemSettings.hasPreciseLocation()) ? 'granted' : 'imprecise';
}

async function requestAndroidPermission() {
  const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION } = PermissionsAndroid.PERMISSIONS;
  const { GRANTED } = PermissionsAndroid.RESULTS;
  const results = await PermissionsAndroid.requestMultiple([
    ACCESS_FINE_LOCATION,
    ACCESS_COARSE_LOCATION,
  ]);
  if (results[ACCESS_FINE_LOCATION] !== GRANTED) {
    return results[ACCESS_COARSE_LOCATION] === GRANTED ? 'imprecise' : 'denied';
  }
  return (await NativeModules.SystemSettings.isLocationEnabled()) ? 'granted' : 'disabled';
}

export const geolocation = {
  requestPermission: () =>
    Platform.OS === 'ios' ? requestIosPermission() : requestAndroidPermission(),

  watchPosition({ onFix, onError }) {
    function handlePosition({ coords, timestamp }) {
      // iOS marks an invalid coordinate with a negative accuracy.
      if (coords.accuracy >= 0) {
        onFix({
          lat: coords.latitude,
          lng: coords.longitude,
          speedMs: coords.speed,
          accuracyM: coords.accuracy,
          timestampMs: Math.round(timestamp),
        });
      }
    }

    function handleError({ code }) {
      onError({ code: code === PERMISSION_DENIED_CODE ? 'denied' : 'unavailable' });
    }

    const watchId = Geolocation.watchPosition(handlePosition, handleError, WATCH_OPTIONS);
    return () => Geolocation.clearWatch(watchId);
  },
};
