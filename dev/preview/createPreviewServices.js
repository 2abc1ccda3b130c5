import { version } from '../../package.json';
import { createFakeClock } from '../fakes/clock';
import { createFakeDeviceServices } from '../fakes/createFakeDeviceServices';
import { BlurView } from '../views/BlurView';
import { DatePicker } from '../views/DatePicker';
import { MapView } from '../views/MapView';
import { browserDocumentPicker, browserImagePicker } from './browserPickers';
import { createBrowserNetwork } from './browserNetwork';
import { createBrowserStorage } from './browserStorage';
import { browserViewCapture } from './browserViewCapture';

export function createPreviewServices() {
  return {
    ...createFakeDeviceServices(),
    ...createBrowserStorage(),
    ...createBrowserNetwork(),
    clock: createFakeClock(Date.now()),
    config: { apiUrl: process.env.API_URL, appVersion: version, contactEmail: 'hej@example.com' },
    documentPicker: browserDocumentPicker,
    imagePicker: browserImagePicker,
    locale: {
      getLanguageTags: () => navigator.languages,
      getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
    viewCapture: browserViewCapture,
    views: { BlurView, DatePicker, MapView },
  };
}
