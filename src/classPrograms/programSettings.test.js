import { createFakeDeviceServices } from '../../dev/fakes/createFakeDeviceServices';
import { openProgramSettings } from './programSettings';

async function readOvalLengthM(services, userId) {
  return (await openProgramSettings({ services, userId })).store.getState().ovalLengthM;
}

async function createServicesWithOvalLength(ovalLengthM) {
  const services = createFakeDeviceServices();
  await (await openProgramSettings({ services, userId: 'user-1' })).saveSettings({ ovalLengthM });
  return services;
}

test('remembers saved settings', async () => {
  expect(await readOvalLengthM(await createServicesWithOvalLength(200), 'user-1')).toBe(200);
});

test('another user gets the defaults', async () => {
  expect(await readOvalLengthM(await createServicesWithOvalLength(200), 'user-2')).toBe(250);
});
