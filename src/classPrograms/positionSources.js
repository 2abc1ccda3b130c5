import { createLapCounter } from './lapCounter';
import { createOdometer } from './odometer';
import { createReinDetector } from './reinDetector';

const TIMETABLE_APPROACH_S = 10;
const OPPOSITE_REINS = { left: 'right', right: 'left' };

/** The scheduler's position in timetable mode: seconds of riding time since `startMs`. */
export function createTimetableSource(startMs) {
  const getPosition = timeMs => (timeMs - startMs) / 1000;
  return {
    getPosition,
    getRein: () => null,
    addFix() {},
    beginPause() {},
    beginHold() {},
    /** Returns the position at which the next phase begins. */
    endHold: timeMs => getPosition(timeMs) + TIMETABLE_APPROACH_S,
  };
}

/** The scheduler's position in track mode: metres along the oval since `startFix`. */
export function createTrackSource(ovalLengthM, startFix) {
  const readFix = createOdometer();
  const lapCounter = createLapCounter(ovalLengthM);
  let reinDetector = createReinDetector();

  function addFix(fix) {
    const reading = readFix(fix);
    lapCounter.addReading(reading);
    reinDetector.addReading(reading);
  }

  addFix(startFix);
  return {
    addFix,
    getPosition: lapCounter.getDistanceM,
    getRein: () => reinDetector.getRein(),
    beginPause: lapCounter.desynchronizePosition,
    beginHold: lapCounter.suspendCounting,
    endHold() {
      reinDetector = createReinDetector(OPPOSITE_REINS[reinDetector.getRein()]);
      return lapCounter.seekShortSide();
    },
  };
}
