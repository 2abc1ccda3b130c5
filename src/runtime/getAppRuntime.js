import { createAppRuntime } from './createAppRuntime';

const runtimesByServices = new WeakMap();

/**
 * Returns the one started runtime for `services`. Android can destroy the activity during a ride
 * and mount `App` again later, and the new tree must find the recorder that is still running.
 */
export function getAppRuntime(services) {
  if (!runtimesByServices.has(services)) {
    const runtime = createAppRuntime(services);
    runtimesByServices.set(services, runtime);
    runtime.start();
  }
  return runtimesByServices.get(services);
}
