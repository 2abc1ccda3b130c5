import { getPhaseName } from './cueTexts';

const STATUS_BY_STAGE = {
  warmUp: 'ready',
  countdown: 'countdown',
  approach: 'running',
  phase: 'running',
  hold: 'holding',
  finish: 'finished',
};

const WARM_UP_PROGRESS = {
  stage: 'warmUp',
  phaseIndex: -1,
  remaining: 0,
  fraction: 0,
  rein: null,
  isGpsLost: false,
};

function getPhaseLabel(t, program, { stage, phaseIndex }) {
  const phase = program.phases[phaseIndex];
  return t(`programs.stageLabels.${stage}`, { name: phase && getPhaseName(t, phase.id) });
}

/** Builds the runner's store fields. `program` is null in a ride without a class. */
export function buildRunnerState({ t, program, progress = WARM_UP_PROGRESS }) {
  return {
    ...progress,
    program,
    status: program ? STATUS_BY_STAGE[progress.stage] : 'none',
    phaseLabel: program ? getPhaseLabel(t, program, progress) : '',
  };
}
