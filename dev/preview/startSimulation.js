import { createRideSimulator } from '../simulation/rideSimulator';

const CLOCK_STEP_MS = 50;
const FIX_INTERVAL_MS = 1000;

/** Moves the fake clock with real time, and feeds the fake GPS from a simulated rider. */
export function startSimulation({ clock, geolocation }) {
  const settings = { speedMs: 3.5, clockRate: 1, hasSignal: true };
  let simulator = createRideSimulator({ seed: 7 });
  let lastStepMs = Date.now();

  setInterval(() => {
    const nowMs = Date.now();
    const elapsedMs = Math.max(0, nowMs - lastStepMs);
    lastStepMs = nowMs;
    clock.advance(elapsedMs * settings.clockRate);
  }, CLOCK_STEP_MS);

  clock.setInterval(() => {
    const speedMs = geolocation.isWatching() ? settings.speedMs : 0;
    const fix = simulator.getNextFix({ speedMs, timestampMs: clock.now() });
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
