import { getAppRuntime } from '../../src/runtime/getAppRuntime';
import { createProgramRider } from '../simulation/programRider';
import { createRideSimulator } from '../simulation/rideSimulator';

const CLOCK_STEP_MS = 50;
const FIX_INTERVAL_MS = 1000;

/** Moves the fake clock with real time, and feeds the fake GPS from a simulated rider. */
export function startSimulation(services) {
  const { clock, geolocation } = services;
  const settings = { speedMs: 3.5, clockRate: 1, hasSignal: true, isFollowingProgram: true };
  const programRider = createProgramRider({ seed: 7 });
  let simulator = createRideSimulator({ seed: 7 });
  let lastStepMs = Date.now();

  setInterval(() => {
    const nowMs = Date.now();
    const elapsedMs = Math.max(0, nowMs - lastStepMs);
    lastStepMs = nowMs;
    clock.advance(elapsedMs * settings.clockRate);
  }, CLOCK_STEP_MS);

  function getNextFix(timestampMs) {
    const { userRuntime } = getAppRuntime(services).store.getState();
    const runnerState = userRuntime?.programRunner.store.getState();
    if (settings.isFollowingProgram && runnerState?.program) {
      return programRider.getNextFix({ runnerState, timestampMs });
    }
    const speedMs = geolocation.isWatching() ? settings.speedMs : 0;
    return simulator.getNextFix({ speedMs, timestampMs });
  }

  clock.setInterval(() => {
    const fix = getNextFix(clock.now());
    if (settings.hasSignal) {
      geolocation.emitFix(fix);
    }
  }, FIX_INTERVAL_MS);

  return {
    settings,
    /** Puts the rider at `origin`, on a trail. */
    moveToTrail(origin) {
      simulator = createRideSimulator({ seed: 7, origin });
    },
    /** Rides `durationS` seconds at once. */
    advanceRide({ durationS, speedMs = settings.speedMs }) {
      settings.speedMs = speedMs;
      clock.advance(durationS * 1000);
    },
  };
}
