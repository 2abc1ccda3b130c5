import { PHASES } from './phases';

const subtractMeasurements = (first, second) =>
  Number.isFinite(first) && Number.isFinite(second) ? first - second : null;

function findToltSpeedMs(run, tempo) {
  return run?.phases.find(
    ({ phaseId }) => PHASES[phaseId]?.gait === 'tolt' && PHASES[phaseId].tempo === tempo,
  )?.avgSpeedMs;
}

const calculateToltRangeMs = run =>
  subtractMeasurements(findToltSpeedMs(run, 'fast'), findToltSpeedMs(run, 'slow'));

const getDurationS = phase => phase && phase.endS - phase.startS;

function reviewPhase(phase, previousRun) {
  const previous = previousRun?.phases.find(({ phaseId }) => phaseId === phase.phaseId);
  return {
    ...phase,
    gait: PHASES[phase.phaseId]?.gait ?? null,
    durationS: getDurationS(phase),
    speedChangeMs: subtractMeasurements(phase.avgSpeedMs, previous?.avgSpeedMs),
    speedStdDevChange: subtractMeasurements(phase.speedStdDev, previous?.speedStdDev),
    durationChangeS: subtractMeasurements(getDurationS(phase), getDurationS(previous)),
  };
}

/**
 * Compares each run of a session with the horse's last completed run of that class: an earlier one
 * in the session (`previous.localDate` is then null), or else the one in `previousRuns`.
 * A value that was not measured is null.
 *
 * @param {import('../data/schema').ProgramRun[]} runs
 * @param {import('../data/schema').PreviousProgramRun[]} previousRuns
 */
export function reviewRuns(runs, previousRuns = []) {
  return runs.map((run, index) => {
    const sessionRuns = runs.slice(0, index).map(earlier => ({ run: earlier, localDate: null }));
    const previous = [...previousRuns, ...sessionRuns]
      .filter(entry => entry.run.isCompleted && entry.run.classProgramId === run.classProgramId)
      .at(-1);
    const toltRangeMs = calculateToltRangeMs(run);
    return {
      ...run,
      previous: previous ?? null,
      phases: run.phases.map(phase => reviewPhase(phase, previous?.run)),
      toltRangeMs,
      toltRangeChangeMs: subtractMeasurements(toltRangeMs, calculateToltRangeMs(previous?.run)),
    };
  });
}
