import { AppRegistry, NativeModules, Platform } from 'react-native';

// RideService.kt starts the task with this key.
const TASK_KEY = 'RideRecording';

/** Android's foreground service lasts as long as the headless task, which lasts until `stop`. */
function createAndroidBackgroundTask() {
  let taskPromise = null;
  let finishTask = null;

  AppRegistry.registerHeadlessTask(TASK_KEY, () => async () => {
    await taskPromise;
  });

  async function stop() {
    finishTask?.();
    taskPromise = null;
  }

  async function start({ title, text }) {
    if (taskPromise) {
      return;
    }
    taskPromise = new Promise(resolve => {
      finishTask = resolve;
    });
    try {
      await NativeModules.RideService.startService(title, text);
    } catch (error) {
      await stop();
      throw error;
    }
  }

  return { start, stop };
}

export function createBackgroundTask() {
  if (Platform.OS === 'android') {
    return createAndroidBackgroundTask();
  }
  // iOS needs no task: its location background mode runs the app while a position is watched.
  return { async start() {}, async stop() {} };
}
