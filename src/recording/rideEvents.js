import { createMeasurement } from './measurement';

/** Builds a ride from its first event. It is paused until a `resume` event. */
export function createRide({ id, epochMs, setup }) {
  return {
    id,
    createdAtMs: epochMs,
    setup,
    status: 'paused',
    endReason: null,
    /** The riding time of the latest event. */
    timeMs: 0,
    measurement: createMeasurement(setup.gaitProfile),
  };
}

function setStatus(ride, status, endReason = null) {
  if (ride.status === 'recording') {
    ride.measurement.endSegment(ride.timeMs);
  }
  ride.status = status;
  ride.endReason = endReason;
}

const EVENT_HANDLERS = {
  resume(ride, { epochMs }) {
    setStatus(ride, 'recording');
    ride.measurement.startSegment(ride.timeMs, epochMs);
  },
  pause: ride => setStatus(ride, 'paused'),
  end: (ride, { reason }) => setStatus(ride, 'ended', reason),
  sample: (ride, sample) => ride.measurement.addSample(sample),
  override: (ride, { label }) => ride.measurement.setGaitOverride(ride.timeMs, label),
  setup(ride, { patch }) {
    ride.setup = { ...ride.setup, ...patch };
  },
  programRun(ride, { index, run }) {
    const programRuns = [...(ride.setup.programRuns ?? []).slice(0, index), run];
    ride.setup = { ...ride.setup, classProgramId: run.classProgramId, programRuns };
  },
  // Carries only `timeMs`, which preserves the duration of a ride without fixes.
  heartbeat() {},
};

/** A ride changes only here, so replaying its journal rebuilds it exactly. */
export function applyRideEvent(ride, event) {
  ride.timeMs = Math.max(ride.timeMs, event.timeMs);
  EVENT_HANDLERS[event.type](ride, event);
}

/** Applies a journal's `events`. A damaged file can lack the `resume` that its samples follow. */
export function replayRideEvents(ride, events) {
  for (const event of events) {
    if (event.type === 'sample' && ride.status !== 'recording') {
      const epochMs = ride.createdAtMs + ride.timeMs;
      applyRideEvent(ride, { type: 'resume', timeMs: ride.timeMs, epochMs });
    }
    applyRideEvent(ride, event);
  }
}
