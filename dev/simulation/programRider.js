import { createOvalSimulator } from './ovalSimulator';
import { getNextProgramSpeedMs } from './programSpeeds';

const TURN_AFTER_S = 15;

/**
 * Simulates a rider who obeys the runner: they wait at the middle of a short side, ride each phase
 * at its speed, and turn 15 s into a hold, or as soon as it ends.
 */
export function createProgramRider({ seed }) {
  let oval = null;
  let previousStage = null;
  let speedMs = 0;
  /** Null unless a turn is pending. */
  let holdDurationS = null;

  return {
    getNextFix({ runnerState, timestampMs }) {
      const { program, stage } = runnerState;
      const isNewStage = stage !== previousStage;
      previousStage = stage;
      if (!oval || (isNewStage && stage === 'countdown')) {
        oval = createOvalSimulator({ seed, ovalLengthM: program?.ovalLengthM });
      }
      if (isNewStage && stage === 'hold') {
        holdDurationS = 0;
      } else if (holdDurationS !== null) {
        holdDurationS += 1;
        if (holdDurationS >= TURN_AFTER_S || stage !== 'hold') {
          oval.changeDirection();
          holdDurationS = null;
        }
      }
      speedMs = getNextProgramSpeedMs(runnerState, speedMs);
      return oval.getNextFix({ speedMs, timestampMs });
    },
  };
}
