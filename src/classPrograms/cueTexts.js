import { COUNTDOWN_S } from './programRun';
import { CLASS_PROGRAMS } from './programs';

/** "V1 Fyrgång". A class from a newer version of the app is shown by its id. */
export function getProgramTitle(t, classProgramId) {
  const discipline = CLASS_PROGRAMS[classProgramId]?.discipline;
  return discipline ? t(`programs.titles.${discipline}`, { classProgramId }) : classProgramId;
}

export function getPhaseName(t, phaseId) {
  return t([`programs.phases.${phaseId}.name`, 'programs.unknownPhase']);
}

/** Returns what the announcer says for `cue`. */
export function getCueText(t, program, { type, phaseIndex }) {
  const phase = program.phases[phaseIndex];
  return t(`programs.cues.${type}`, {
    context: program.cueMode,
    countdownS: COUNTDOWN_S,
    name: phase && getPhaseName(t, phase.id).toLowerCase(),
    instruction: phase && t(`programs.phases.${phase.id}.instruction`),
  });
}
