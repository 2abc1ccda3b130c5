const ADVANCE_DISTANCE_M = 30;
export const ADVANCE_TIME_S = 5;
/** Both corners included. It is the same on ovals of every length. */
export const SHORT_SIDE_LENGTH_M = 54.6;

/** Returns the long and short side cues between two positions. */
function planSideCues({ start, end, halfLapM }) {
  const cues = [];
  for (let middleM = end - halfLapM; middleM + halfLapM > start; middleM -= halfLapM) {
    cues.unshift(
      { type: 'longSide', position: middleM + SHORT_SIDE_LENGTH_M / 2 },
      { type: 'shortSide', position: middleM + halfLapM - SHORT_SIDE_LENGTH_M / 2 },
    );
  }
  return cues.filter(cue => cue.position > start);
}

function planTrackPhase({ ovalLengthM }, phase, start) {
  const halfLapM = ovalLengthM / 2;
  // After a skip a phase starts anywhere, and it still has to end on a short side.
  const end = Math.round((start + phase.lapCount * ovalLengthM) / halfLapM) * halfLapM;
  const sideCues = phase.hasSideCues ? planSideCues({ start, end, halfLapM }) : [];
  // The last side cue and the advance cue share a position, so neither interrupts the other.
  return { end, sideCues, nextAdvance: sideCues.at(-1)?.position ?? end - ADVANCE_DISTANCE_M };
}

function planTimetablePhase(phase, start) {
  const end = start + phase.durationS;
  return { end, sideCues: [], nextAdvance: end - ADVANCE_TIME_S };
}

/**
 * Lists the cues, in order, from the phase at `phaseIndex` to the next hold or the finish.
 * Positions are seconds in timetable mode. In track mode they are metres, and each multiple of
 * half a lap is the middle of a short side.
 */
export function planCues(program, { phaseIndex, start, advance }) {
  const isTrackMode = program.cueMode === 'track';
  const phase = program.phases[phaseIndex];
  const { end, sideCues, nextAdvance } = isTrackMode
    ? planTrackPhase(program, phase, start)
    : planTimetablePhase(phase, start);
  const defaultAdvance = start - (isTrackMode ? ADVANCE_DISTANCE_M : ADVANCE_TIME_S);
  return [
    { type: 'advance', phaseIndex, position: advance ?? defaultAdvance },
    { type: 'phase', phaseIndex, position: start },
    ...sideCues.map(cue => ({ ...cue, phaseIndex })),
    ...planCuesAfterPhase(program, { phaseIndex, end, advance: nextAdvance }),
  ];
}

/** Like `planCues`, for what follows when the phase at `phaseIndex` ends at the position `end`. */
export function planCuesAfterPhase(program, { phaseIndex, end, advance }) {
  const nextIndex = phaseIndex + 1;
  const nextPhase = program.phases[nextIndex];
  if (!nextPhase || nextPhase.isAfterHold) {
    return [{ type: nextPhase ? 'hold' : 'finish', phaseIndex: nextIndex, position: end }];
  }
  return planCues(program, { phaseIndex: nextIndex, start: end, advance });
}
