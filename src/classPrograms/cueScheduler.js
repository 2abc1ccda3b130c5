import { planCues, planCuesAfterPhase } from './cuePlan';

const isStageCue = cue => ['phase', 'hold', 'finish'].includes(cue.type);

/**
 * Decides when cues are due, on the position axis of `planCues`, from position 0.
 *
 * The stage is the latest cue of type `phase`, `hold`, `finish` or `approach` (waiting for a phase
 * to begin). Commands return the cues to announce.
 */
export function createCueScheduler(program) {
  let stage = { type: 'approach', phaseIndex: 0, position: 0 };
  let pendingCues = planCues(program, { phaseIndex: 0, start: 0 });

  function advanceTo(position) {
    const dueCues = pendingCues.filter(cue => cue.position <= position);
    pendingCues = pendingCues.slice(dueCues.length);
    // Many cues are due after a stall, and only the current one is of use.
    const stageCue = dueCues.filter(isStageCue).at(-1);
    stage = stageCue ?? stage;
    return stageCue ? [stageCue] : dueCues.filter(cue => cue.position === dueCues.at(-1).position);
  }

  const getStageEnd = () => (pendingCues.find(isStageCue) ?? stage).position;

  return {
    advanceTo,
    getStageEnd,
    getStage: () => stage,

    /** Ends a hold at `position`. The next phase begins at the position `start`. */
    releaseHold({ position, start }) {
      stage = { type: 'approach', phaseIndex: stage.phaseIndex, position };
      pendingCues = planCues(program, { phaseIndex: stage.phaseIndex, start });
      return [stage];
    },

    /** Ends the current phase at `position`. */
    skipPhase(position) {
      pendingCues = planCuesAfterPhase(program, { phaseIndex: stage.phaseIndex, end: position });
      return advanceTo(position);
    },
  };
}
