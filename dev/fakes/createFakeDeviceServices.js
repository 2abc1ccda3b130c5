import { createFakeClock } from './clock';
import { createFakeTextToSpeech, createFakeVibration } from './cues';
import { createFakeBackgroundTask, createFakeGeolocation } from './geolocation';
import { createFakeIdentityProviders } from './identityProviders';
import { createFakeLocalNotifications } from './localNotifications';
import { createFakeDeepLinks, createFakeNetworkStatus } from './network';
import { createFakeDocumentPicker, createFakeImagePicker } from './pickers';
import { createFakeShareSheet, createFakeViewCapture } from './sharing';
import {
  createFakeFileStorage,
  createFakeKeyValueStorage,
  createFakeSecureStorage,
} from './storage';
import { createFakeWatchConnectivity } from './watchConnectivity';

/** In-memory stand-ins for every service except `config`, `transport` and `views`. */
export function createFakeDeviceServices() {
  return {
    backgroundTask: createFakeBackgroundTask(),
    clock: createFakeClock(),
    deepLinks: createFakeDeepLinks(),
    documentPicker: createFakeDocumentPicker(),
    fileStorage: createFakeFileStorage(),
    geolocation: createFakeGeolocation(),
    identityProviders: createFakeIdentityProviders(),
    imagePicker: createFakeImagePicker(),
    keyValueStorage: createFakeKeyValueStorage(),
    locale: { getLanguageTags: () => ['sv-SE'], getTimeZone: () => 'Europe/Stockholm' },
    localNotifications: createFakeLocalNotifications(),
    networkStatus: createFakeNetworkStatus(),
    secureStorage: createFakeSecureStorage(),
    shareSheet: createFakeShareSheet(),
    textToSpeech: createFakeTextToSpeech(),
    vibration: createFakeVibration(),
    viewCapture: createFakeViewCapture(),
    watchConnectivity: createFakeWatchConnectivity(),
  };
}
