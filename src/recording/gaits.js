export const GAITS = ['walk', 'trot', 'tolt', 'canter', 'pace'];
export const TEMPOS = ['slow', 'working', 'fast'];

const MIN_WALK_SPEED_MS = 1;
const MAX_PACE_SPEED_MS = 12;
/** The speeds between walk and tölt or trot, between those and canter, and canter and pace. */
export const DEFAULT_BOUNDARY_SPEEDS_MS = [2, 4.5, 8];

/** Tölt and trot share one speed range; `intermediateGait` is the one that is guessed in it. */
export function buildGaitProfile({ boundarySpeedsMs, intermediateGait, correctedRideCount }) {
  const [walkMaxSpeedMs, intermediateMaxSpeedMs, canterMaxSpeedMs] = boundarySpeedsMs;
  return {
    intermediateGait,
    correctedRideCount,
    speedRanges: {
      walk: { minSpeedMs: MIN_WALK_SPEED_MS, maxSpeedMs: walkMaxSpeedMs },
      trot: { minSpeedMs: walkMaxSpeedMs, maxSpeedMs: intermediateMaxSpeedMs },
      tolt: { minSpeedMs: walkMaxSpeedMs, maxSpeedMs: intermediateMaxSpeedMs },
      canter: { minSpeedMs: intermediateMaxSpeedMs, maxSpeedMs: canterMaxSpeedMs },
      pace: { minSpeedMs: canterMaxSpeedMs, maxSpeedMs: MAX_PACE_SPEED_MS },
    },
  };
}

export const DEFAULT_GAIT_PROFILE = buildGaitProfile({
  boundarySpeedsMs: DEFAULT_BOUNDARY_SPEEDS_MS,
  intermediateGait: 'tolt',
  correctedRideCount: 0,
});

export function classifyGait(speedMs, gaitProfile = DEFAULT_GAIT_PROFILE) {
  const { speedRanges, intermediateGait } = gaitProfile;
  if (speedMs < speedRanges.walk.maxSpeedMs) {
    return 'walk';
  }
  if (speedMs < speedRanges.canter.minSpeedMs) {
    return intermediateGait;
  }
  return speedMs <= speedRanges.canter.maxSpeedMs ? 'canter' : 'pace';
}

/** Returns the tempo for the third of the gait's speed range that `speedMs` is nearest to. */
export function classifyTempo(speedMs, gait, gaitProfile = DEFAULT_GAIT_PROFILE) {
  const { minSpeedMs, maxSpeedMs } = gaitProfile.speedRanges[gait];
  const index = Math.floor((TEMPOS.length * (speedMs - minSpeedMs)) / (maxSpeedMs - minSpeedMs));
  return TEMPOS[Math.min(Math.max(index, 0), TEMPOS.length - 1)];
}
