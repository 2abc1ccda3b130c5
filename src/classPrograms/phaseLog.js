import { roundTo } from '../recording/roundTo';

const calculateMean = values => values.reduce((sum, value) => sum + value, 0) / values.length;

function summarizeSpeeds(speedsMs) {
  if (speedsMs.length < 2) {
    return { avgSpeedMs: null, speedStdDev: null };
  }
  const meanMs = calculateMean(speedsMs);
  const variance = calculateMean(speedsMs.map(speedMs => (speedMs - meanMs) ** 2));
  return { avgSpeedMs: roundTo(meanMs, 2), speedStdDev: roundTo(Math.sqrt(variance), 2) };
}

/** Collects the riding times and speeds of one run's phases. */
export function createPhaseLog() {
  const entries = [];
  let openEntry = null;

  return {
    /** Ends the open phase and, unless `phaseId` is null, opens another. */
    switchPhase(phaseId, timeMs) {
      if (openEntry) {
        openEntry.endMs = timeMs;
      }
      openEntry = phaseId && { phaseId, startMs: timeMs, endMs: null, speedsMs: [] };
      if (openEntry) {
        entries.push(openEntry);
      }
    },

    addSpeed: speedMs => openEntry?.speedsMs.push(speedMs),

    /**
     * Times are rounded down, because the server refuses a phase that ends after its ride.
     * @returns {import('../data/schema').ProgramPhase[]}
     */
    listPhases: timeMs =>
      entries
        .map(({ phaseId, startMs, endMs, speedsMs }) => ({
          phaseId,
          startS: Math.floor(startMs / 1000),
          endS: Math.floor((endMs ?? timeMs) / 1000),
          ...summarizeSpeeds(speedsMs),
        }))
        .filter(phase => phase.endS > phase.startS),
  };
}
