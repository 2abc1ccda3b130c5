import { MAX_SPEED_AGE_MS } from '../recording/measurement';
import { ADVANCE_TIME_S } from './cuePlan';
import { createCueScheduler } from './cueScheduler';
import { createPhaseLog } from './phaseLog';
import { createTimetableSource, createTrackSource } from './positionSources';

export const COUNTDOWN_S = 15;
const COUNTDOWN_STAGE = { type: 'countdown', phaseIndex: 0 };

/**
 * One run of `program`, from its countdown at `startMs`. Every time is riding time, so a pause
 * freezes it. It has no side effects: commands return the cues to announce.
 */
export function createProgramRun({ program, startMs, initialFix }) {
  const scheduler = createCueScheduler(program);
  const phaseLog = createPhaseLog();
  const isTrackMode = program.cueMode === 'track';
  let lastFix = initialFix;
  /** Null during the countdown. */
  let source = null;
  let isFirstPhaseAnnounced = false;
  let isGpsLost = false;
  let skipCount = 0;

  const getStage = () => (source ? scheduler.getStage() : COUNTDOWN_STAGE);
  const getCountdownS = timeMs => Math.max(0, COUNTDOWN_S - (timeMs - startMs) / 1000);

  function applyCues(cues, timeMs) {
    const stage = getStage();
    if (cues.includes(stage)) {
      const phaseId = stage.type === 'phase' ? program.phases[stage.phaseIndex].id : null;
      phaseLog.switchPhase(phaseId, timeMs);
      if (stage.type === 'hold') {
        source.beginHold();
      }
    }
    return cues;
  }

  function checkSignal(timeMs) {
    const wasGpsLost = isGpsLost;
    isGpsLost = isTrackMode && (!lastFix || timeMs - lastFix.ridingTimeMs > MAX_SPEED_AGE_MS);
    return isGpsLost === wasGpsLost ? [] : [{ type: isGpsLost ? 'gpsLost' : 'gpsRestored' }];
  }

  function advanceCountdown(timeMs) {
    // Without a fix there is no start point, so track mode waits at zero.
    if (isGpsLost || getCountdownS(timeMs) > ADVANCE_TIME_S) {
      return [];
    }
    if (getCountdownS(timeMs) === 0) {
      source = isTrackMode
        ? createTrackSource(program.ovalLengthM, lastFix)
        : createTimetableSource(timeMs);
      return scheduler.advanceTo(0);
    }
    const cues = isFirstPhaseAnnounced ? [] : [{ type: 'advance', phaseIndex: 0 }];
    isFirstPhaseAnnounced = true;
    return cues;
  }

  function measureStage(timeMs) {
    if (!source) {
      return { remaining: getCountdownS(timeMs), length: COUNTDOWN_S };
    }
    const end = scheduler.getStageEnd();
    return { remaining: end - source.getPosition(timeMs), length: end - getStage().position };
  }

  return {
    program,
    getStage,
    beginPause: () => source?.beginPause(),

    addFix(fix) {
      lastFix = fix;
      source?.addFix(fix);
      phaseLog.addSpeed(fix.isStandingStill ? 0 : fix.speedMs);
    },

    advanceTo(timeMs) {
      const signalCues = checkSignal(timeMs);
      const cues = source
        ? scheduler.advanceTo(source.getPosition(timeMs))
        : advanceCountdown(timeMs);
      return [...signalCues, ...applyCues(cues, timeMs)];
    },

    releaseHold(timeMs) {
      const start = source.endHold(timeMs);
      return scheduler.releaseHold({ position: source.getPosition(timeMs), start });
    },

    skipPhase(timeMs) {
      skipCount += 1;
      return applyCues(scheduler.skipPhase(source.getPosition(timeMs)), timeMs);
    },

    /** `remaining` is in metres in track mode, and in seconds otherwise and in the countdown. */
    getProgress(timeMs) {
      const { type, phaseIndex } = getStage();
      const { remaining, length } = measureStage(timeMs);
      const wholeRemaining = Math.max(0, Math.ceil(remaining));
      return {
        stage: type,
        phaseIndex,
        remaining: wholeRemaining,
        fraction: length > 0 ? Math.max(0, 1 - wholeRemaining / length) : 1,
        rein: type === 'phase' ? source.getRein() : null,
        isGpsLost,
      };
    },

    /** @returns {import('../data/schema').ProgramRun} */
    getResult: timeMs => ({
      classProgramId: program.id,
      cueMode: program.cueMode,
      isCompleted: getStage().type === 'finish' && skipCount < program.phases.length,
      phases: phaseLog.listPhases(timeMs),
    }),
  };
}
