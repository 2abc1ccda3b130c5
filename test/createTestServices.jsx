import { TextInput, View } from 'react-native';

import { createFakeDeviceServices } from '../dev/fakes/createFakeDeviceServices';
import { createFakeApi } from './createFakeApi';

function DatePicker({ accessibilityLabel, onChange }) {
  return (
    <TextInput
      testID="datePicker"
      aria-label={accessibilityLabel}
      onChangeText={text => onChange(new Date(text))}
    />
  );
}

const openSilentSocket = () => Object.assign(new EventTarget(), { readyState: 0, close() {} });

/** A full set of fake services whose HTTP requests go to `fakeApi`. */
export function createTestServices({
  fakeApi = createFakeApi(),
  openSocket = openSilentSocket,
  ...overrides
} = {}) {
  return {
    ...createFakeDeviceServices(),
    config: { apiUrl: 'http://localhost', appVersion: '1.0.0', contactEmail: 'hej@example.com' },
    transport: { httpAdapter: fakeApi.httpAdapter, openSocket },
    views: { BlurView: View, DatePicker, MapView: View },
    ...overrides,
  };
}
