/**
 * The phases by id. Saved sessions hold these ids, so none may be renamed. `durationS` is the
 * timetable default, and a null `tempo` is left to the measured speed.
 */
export const PHASES = {
  slowTolt: { gait: 'tolt', tempo: 'slow', lapCount: 1, durationS: 130 },
  slowToMediumTolt: { gait: 'tolt', tempo: 'slow', lapCount: 1, durationS: 110 },
  looseReinTolt: { gait: 'tolt', tempo: 'slow', lapCount: 1, durationS: 110 },
  anySpeedTolt: { gait: 'tolt', tempo: null, lapCount: 1, durationS: 110 },
  secondAnySpeedTolt: { gait: 'tolt', tempo: null, lapCount: 1, durationS: 110 },
  speedChanges: { gait: 'tolt', tempo: null, lapCount: 1, durationS: 100, hasSideCues: true },
  mediumToFastTolt: { gait: 'tolt', tempo: 'fast', lapCount: 1, durationS: 110 },
  fastTolt: { gait: 'tolt', tempo: 'fast', lapCount: 1, durationS: 70 },
  transitions: { gait: 'tolt', tempo: null, lapCount: 1, durationS: 110, hasMixedGaits: true },
  trot: { gait: 'trot', tempo: 'slow', lapCount: 1, durationS: 110 },
  walk: { gait: 'walk', tempo: 'working', lapCount: 0.5, durationS: 80 },
  canter: { gait: 'canter', tempo: 'slow', lapCount: 1, durationS: 80 },
};
