import '@fontsource/roboto/400.css';
import '@fontsource/roboto/600.css';
import '@fontsource/roboto/700.css';
import '@fontsource/roboto/800.css';
import '@fontsource/roboto/900.css';

import { AppRegistry } from 'react-native';

import { App } from '../src/App';
import { createPreviewServices } from './preview/createPreviewServices';
import { startSimulation } from './preview/startSimulation';

const services = createPreviewServices();

// The controls beside the phone frame, and the end-to-end tests, operate the stand-ins.
window.preview = { services, simulation: startSimulation(services) };
window.parent.dispatchEvent(new Event('previewstart'));

AppRegistry.registerComponent('Hovtakt', () => App);
AppRegistry.runApplication('Hovtakt', {
  rootTag: document.getElementById('root'),
  initialProps: { services },
});
