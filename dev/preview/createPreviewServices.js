import { version } from '../../package.json';
import { getDemoLogin } from '../demoLogins';
import { createFakeClock } from '../fakes/clock';
import { createFakeDeviceServices } from '../fakes/createFakeDeviceServices';
import { createFakeIdentityProviders } from '../fakes/identityProviders';
import { BlurView } from '../views/BlurView';
import { DatePicker } from '../views/DatePicker';
import { MapView } from '../views/MapView';
import { browserDocumentPicker, browserImagePicker } from './browserPickers';
import { createBrowserNetwork } from './browserNetwork';
import { createBrowserStorage } from './browserStorage';
import { browserViewCapture } from './browserViewCapture';

// Tokens in the format of the development server: Apple is a new rider, Google the demo rider.
const PROVIDER_CREDENTIALS = {
  apple: {
    identityToken: 'apple-asa asa@example.com',
    authorizationCode: 'preview-code',
    nonce: 'preview-nonce',
    displayName: 'Åsa Lind',
  },
  google: { identityToken: `google-demo ${getDemoLogin().email}` },
};

export function createPreviewServices() {
  return {
    ...createFakeDeviceServices(),
    ...createBrowserStorage(),
    ...createBrowserNetwork(),
    clock: createFakeClock(Date.now()),
    config: { apiUrl: process.env.API_URL, appVersion: version, contactEmail: 'hej@example.com' },
    documentPicker: browserDocumentPicker,
    identityProviders: createFakeIdentityProviders(PROVIDER_CREDENTIALS),
    imagePicker: browserImagePicker,
    locale: {
      getLanguageTags: () => navigator.languages,
      getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
    viewCapture: browserViewCapture,
    views: { BlurView, DatePicker, MapView },
  };
}
