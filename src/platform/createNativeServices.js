import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import axios from 'axios';
import { Platform } from 'react-native';

import { createAppleWatchConnectivity } from './appleWatch';
import { createBackgroundTask } from './backgroundTask';
import { clock } from './clock';
import { readConfig } from './config';
import { deepLinks } from './deepLinks';
import { documentPicker } from './documentPicker';
import { fileStorage } from './fileStorage';
import { geolocation } from './geolocation';
import { identityProviders } from './identityProviders';
import { imagePicker } from './imagePicker';
import { locale } from './locale';
import { createLocalNotifications } from './localNotifications';
import { createNetworkStatus } from './networkStatus';
import { secureStorage } from './secureStorage';
import { shareSheet } from './shareSheet';
import { textToSpeech } from './textToSpeech';
import { vibration } from './vibration';
import { viewCapture } from './viewCapture';
import { BlurView } from './views/BlurView';
import { DatePicker } from './views/DatePicker';
import { MapView } from './views/MapView';
import { createWearOsConnectivity } from './wearOs';

/** Builds the `services` object that docs/services.md describes. Call it once per process. */
export function createNativeServices() {
  const config = readConfig({ isDebugBuild: __DEV__ });
  return {
    backgroundTask: createBackgroundTask(),
    clock,
    config,
    deepLinks,
    documentPicker,
    fileStorage,
    geolocation,
    identityProviders,
    imagePicker,
    keyValueStorage: createAsyncStorage('hovtakt'),
    locale,
    localNotifications: createLocalNotifications(clock),
    networkStatus: createNetworkStatus(config.apiUrl),
    secureStorage,
    shareSheet,
    textToSpeech,
    transport: { httpAdapter: axios.getAdapter('xhr'), openSocket: url => new WebSocket(url) },
    vibration,
    viewCapture,
    views: { BlurView, DatePicker, MapView },
    watchConnectivity:
      Platform.OS === 'ios' ? createAppleWatchConnectivity() : createWearOsConnectivity(),
  };
}
