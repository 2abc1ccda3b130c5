import { AppRegistry, NativeModules, Platform } from 'react-native';

import { createBackgroundTask } from './backgroundTask';

const NOTIFICATION = { title: 'Ritt pågår', text: 'Hovtakt spelar in' };

function setUpTask() {
  jest.replaceProperty(Platform, 'OS', 'android');
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  const startService = jest.fn().mockResolvedValue();
  NativeModules.RideService = { startService };
  const backgroundTask = createBackgroundTask();
  const [, getHeadlessTask] = registerTask.mock.lastCall;
  return { backgroundTask, startService, runHeadlessTask: getHeadlessTask() };
}

function getPromiseStatus(promise) {
  const pending = new Promise(resolve => setImmediate(resolve, 'pending'));
  return Promise.race([promise.then(() => 'finished'), pending]);
}

test('keeps the headless task pending during a ride', async () => {
  const { backgroundTask, runHeadlessTask } = setUpTask();

  await backgroundTask.start(NOTIFICATION);

  expect(await getPromiseStatus(runHeadlessTask())).toBe('pending');
});

test('finishes the headless task on stop', async () => {
  const { backgroundTask, runHeadlessTask } = setUpTask();
  await backgroundTask.start(NOTIFICATION);
  const task = runHeadlessTask();

  await backgroundTask.stop();

  expect(await getPromiseStatus(task)).toBe('finished');
});

test('finishes a headless task that begins after stop', async () => {
  const { backgroundTask, runHeadlessTask } = setUpTask();
  await backgroundTask.start(NOTIFICATION);

  await backgroundTask.stop();

  expect(await getPromiseStatus(runHeadlessTask())).toBe('finished');
});

test('does not start a running service again', async () => {
  const { backgroundTask, startService } = setUpTask();
  await backgroundTask.start(NOTIFICATION);

  await backgroundTask.start(NOTIFICATION);

  expect(startService.mock.calls).toEqual([['Ritt pågår', 'Hovtakt spelar in']]);
});

test('starts the service again after Android refused it', async () => {
  const { backgroundTask, startService } = setUpTask();
  startService.mockRejectedValueOnce(new Error('SecurityException'));
  await expect(backgroundTask.start(NOTIFICATION)).rejects.toThrow('SecurityException');

  await backgroundTask.start(NOTIFICATION);

  expect(startService).toHaveBeenCalledTimes(2);
});
