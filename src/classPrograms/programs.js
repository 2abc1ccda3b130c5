import { PHASES } from './phases';

const TOLT = {
  discipline: 'tolt',
  phaseIds: ['slowTolt', 'speedChanges', 'fastTolt'],
  holdIndex: 1,
};
const LOOSE_REIN_TOLT = {
  discipline: 'tolt',
  phaseIds: ['anySpeedTolt', 'slowTolt', 'looseReinTolt'],
  holdIndex: 2,
};
const FOUR_GAIT = {
  discipline: 'fourGait',
  phaseIds: ['slowTolt', 'trot', 'walk', 'canter', 'fastTolt'],
};

/** The preliminary rounds. The rider changes direction before the phase at `holdIndex`. */
export const CLASS_PROGRAMS = {
  T1: { ...TOLT, isIndividual: true },
  T2: { ...LOOSE_REIN_TOLT, isIndividual: true },
  T3: TOLT,
  T4: LOOSE_REIN_TOLT,
  T5: { ...TOLT, phaseIds: ['slowTolt', 'speedChanges'] },
  T6: { ...TOLT, phaseIds: ['anySpeedTolt', 'looseReinTolt'], isUnconfirmed: true },
  T7: { ...TOLT, phaseIds: ['slowTolt', 'anySpeedTolt'] },
  T8: { ...TOLT, phaseIds: ['anySpeedTolt', 'secondAnySpeedTolt'], isUnconfirmed: true },
  V1: { ...FOUR_GAIT, isIndividual: true, isOrderEditable: true },
  V2: FOUR_GAIT,
  V3: {
    ...FOUR_GAIT,
    phaseIds: ['slowToMediumTolt', 'trot', 'walk', 'canter', 'mediumToFastTolt'],
  },
  V4: {
    ...FOUR_GAIT,
    phaseIds: ['walk', 'anySpeedTolt', 'transitions', 'trot', 'canter'],
    holdIndex: 3,
  },
  V5: { ...FOUR_GAIT, phaseIds: ['anySpeedTolt', 'trot', 'walk', 'canter'] },
};

/** Applies the rider's `settings` (see `programSettings.js`) to the definition of a class. */
export function buildProgram(classProgramId, settings) {
  const definition = CLASS_PROGRAMS[classProgramId];
  const {
    cueMode = definition.isIndividual ? 'track' : 'timetable',
    phaseIds = definition.phaseIds,
    durationsS = {},
  } = settings.optionsByClass[classProgramId] ?? {};
  return {
    id: classProgramId,
    cueMode,
    ovalLengthM: settings.ovalLengthM,
    hasHold: definition.holdIndex !== undefined,
    phases: phaseIds.map((id, index) => ({
      ...PHASES[id],
      id,
      durationS: durationsS[id] ?? PHASES[id].durationS,
      isAfterHold: index === definition.holdIndex,
    })),
  };
}
