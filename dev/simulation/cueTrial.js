import { createProgramRun } from '../../src/classPrograms/programRun';
import { buildProgram, CLASS_PROGRAMS } from '../../src/classPrograms/programs';
import { createFixFilter } from '../../src/recording/fixFilter';
import { createOvalSimulator } from './ovalSimulator';
import { getNextProgramSpeedMs } from './programSpeeds';
import { createRandom } from './random';

const MAX_WIDE_M = 1.5;
const TICK_OFFSETS_MS = [0, 250, 500, 750];
const TIMEOUT_MS = 1_800_000;
const TAP_DELAY_M = 5;

/**
 * Rides one class in track mode and returns its cues, each with `errorM`: how far past the cue's
 * true point the rider was. At a hold the rider walks on for up to a lap, turns and then continues.
 */
function runCueTrial({ seed, classProgramId, ovalLengthM, wideM }) {
  const random = createRandom(seed + 1_000_000);
  const halfLapM = ovalLengthM / 2;
  const turnOffsetM = random.getUniform(20, halfLapM - 10);
  const walkOnM = turnOffsetM + (random.getUniform() < 0.5 ? 0 : halfLapM);
  const oval = createOvalSimulator({
    seed,
    ovalLengthM,
    wideM: wideM ?? random.getUniform(0, MAX_WIDE_M),
  });
  const optionsByClass = { [classProgramId]: { cueMode: 'track' } };
  const program = buildProgram(classProgramId, { ovalLengthM, optionsByClass });
  const run = createProgramRun({ program, startMs: 0, initialFix: null });
  const filterFix = createFixFilter(0);
  const cues = [];
  let speedMs = 0;
  let turnM = null;

  function rideHold(timeMs) {
    const holdM = run.getStage().position;
    if (turnM === null && oval.getDistanceM() >= holdM + walkOnM) {
      turnM = oval.getDistanceM();
      oval.changeDirection();
    } else if (turnM !== null && oval.getDistanceM() >= turnM + TAP_DELAY_M) {
      run.releaseHold(timeMs);
    }
  }

  for (let timeMs = 0; run.getStage().type !== 'finish'; timeMs += 1000) {
    if (timeMs > TIMEOUT_MS) {
      throw new Error(`${classProgramId} with seed ${seed} did not finish in ${TIMEOUT_MS} ms`);
    }
    const fix = oval.getNextFix({ speedMs, timestampMs: timeMs });
    for (const sample of filterFix({ ...fix, timeMs })) {
      run.addFix({ ...sample, ridingTimeMs: timeMs, isStandingStill: sample.kind === 'standing' });
    }
    if (run.getStage().type === 'hold') {
      rideHold(timeMs);
    }
    speedMs = getNextProgramSpeedMs({ program, ...run.getProgress(timeMs) }, speedMs);
    for (const offsetMs of TICK_OFFSETS_MS) {
      const trueM = oval.getDistanceM() + (speedMs * offsetMs) / 1000;
      const dueCues = run.advanceTo(timeMs + offsetMs);
      cues.push(...dueCues.map(cue => ({ ...cue, trueM, isAfterHold: turnM !== null })));
    }
  }

  // The first phase after the hold belongs at the first middle of a short side after the turn.
  const restartCue = cues.find(cue => cue.isAfterHold && cue.type === 'phase');
  const restartOffsetM = restartCue && turnM + (turnM % halfLapM) - restartCue.position;
  // The first phase's cues are timed by the countdown, so they have no position error.
  return cues
    .filter(cue => cue.phaseIndex > 0)
    .map(cue => ({
      ...cue,
      errorM: cue.trueM - cue.position - (cue.isAfterHold ? restartOffsetM : 0),
    }));
}

/** Returns the cues of `seedCount` trials of every class. `wideM` is random unless it is given. */
export function runCueTrials({ seedCount, firstSeed = 1, ...options }) {
  return Object.keys(CLASS_PROGRAMS).flatMap((classProgramId, classIndex) =>
    Array.from({ length: seedCount }, (_, index) =>
      runCueTrial({ ...options, classProgramId, seed: firstSeed + classIndex * seedCount + index }),
    ).flat(),
  );
}

export function summarizeCueErrors(cues) {
  const errorsM = cues.map(cue => Math.abs(cue.errorM)).sort((first, second) => first - second);
  return {
    cueCount: errorsM.length,
    shareWithin10M: errorsM.filter(errorM => errorM <= 10).length / errorsM.length,
    medianM: errorsM[Math.floor(errorsM.length / 2)],
    percentile95M: errorsM[Math.floor(errorsM.length * 0.95)],
    shareAbove25M: errorsM.filter(errorM => errorM > 25).length / errorsM.length,
  };
}
