const GAIT_SPEEDS_MS = { walk: 1.6, trot: 4.8, canter: 6.2 };
const TOLT_SPEEDS_MS = { slow: 3.4, working: 4.6, fast: 7 };
const MAX_ACCELERATION_MS2 = 1.2;

/** Returns the speed, one second later, of a rider who follows the runner's `state`. */
export function getNextProgramSpeedMs({ program, stage, phaseIndex }, speedMs) {
  if (stage === 'warmUp' || stage === 'countdown') {
    return 0;
  }
  const { gait, tempo } = stage === 'phase' ? program.phases[phaseIndex] : { gait: 'walk' };
  const speedChangeMs = (GAIT_SPEEDS_MS[gait] ?? TOLT_SPEEDS_MS[tempo ?? 'working']) - speedMs;
  return (
    speedMs + Math.sign(speedChangeMs) * Math.min(Math.abs(speedChangeMs), MAX_ACCELERATION_MS2)
  );
}
