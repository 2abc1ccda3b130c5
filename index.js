// uuid needs crypto.getRandomValues, which Hermes lacks, so this import comes first.
import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';

import appConfig from './app.json';
import { App } from './src/App';
import { createNativeServices } from './src/platform/createNativeServices';

// Created outside React: this registers the headless ride task and the background notification
// handler, which the system may call while no screen is mounted.
const services = createNativeServices();

function NativeApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appConfig.name, () => NativeApp);
