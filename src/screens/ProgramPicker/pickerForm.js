import { buildProgram, CLASS_PROGRAMS } from '../../classPrograms/programs';
import {
  DEFAULT_PROGRAM_SETTINGS,
  OVAL_LENGTH_LIMITS_M,
  PHASE_DURATION_LIMITS_S,
} from '../../classPrograms/programSettings';
import { parseDecimal } from '../../i18n/parseDecimal';

const mapClasses = buildValue =>
  Object.fromEntries(Object.keys(CLASS_PROGRAMS).map(id => [id, buildValue(id)]));

export function buildClassValues(classProgramId, settings = DEFAULT_PROGRAM_SETTINGS) {
  const { cueMode, phases } = buildProgram(classProgramId, settings);
  return {
    cueMode,
    phaseIds: phases.map(phase => phase.id),
    durations: Object.fromEntries(phases.map(phase => [phase.id, String(phase.durationS)])),
  };
}

/** The form holds every class, so that looking at another one loses no edits. */
export function buildFormValues(settings) {
  return {
    classProgramId: settings.classProgramId,
    ovalLength: String(settings.ovalLengthM),
    classes: mapClasses(id => buildClassValues(id, settings)),
  };
}

/** The form validates only visible fields, so a hidden invalid one keeps its stored value. */
function parseInteger(text, { minimum, maximum }, storedValue) {
  const value = parseDecimal(text);
  return Number.isInteger(value) && value >= minimum && value <= maximum ? value : storedValue;
}

export function parseFormValues({ classProgramId, ovalLength, classes }, settings) {
  return {
    classProgramId,
    ovalLengthM: parseInteger(ovalLength, OVAL_LENGTH_LIMITS_M, settings.ovalLengthM),
    optionsByClass: mapClasses(id => {
      const { cueMode, phaseIds, durations } = classes[id];
      const entries = buildProgram(id, settings).phases.map(phase => [
        phase.id,
        parseInteger(durations[phase.id], PHASE_DURATION_LIMITS_S, phase.durationS),
      ]);
      return { cueMode, phaseIds, durationsS: Object.fromEntries(entries) };
    }),
  };
}
