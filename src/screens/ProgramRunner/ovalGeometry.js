const RADIUS = 72;
const STRAIGHT_LENGTH = 164;
const HALF_LAP_LENGTH = STRAIGHT_LENGTH + Math.PI * RADIUS;
const SEGMENT_COUNT = 160;

export const OVAL_VIEW_BOX = '-170 -88 340 176';

/** Returns the point of the drawn oval after `lap` laps, which may be negative. */
export function locateOnOval(lap) {
  const halfLapCount = Math.floor(lap * 2);
  const offset = (lap * 2 - halfLapCount) * HALF_LAP_LENGTH;
  const straight = Math.min(Math.max(offset - (Math.PI * RADIUS) / 2, 0), STRAIGHT_LENGTH);
  const angleRad = (offset - straight) / RADIUS;
  const sign = halfLapCount % 2 === 0 ? 1 : -1;
  return {
    x: sign * (STRAIGHT_LENGTH / 2 - straight + RADIUS * Math.cos(angleRad)),
    y: -sign * RADIUS * Math.sin(angleRad),
  };
}

export function buildOvalPath(startLap, endLap) {
  const points = Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) =>
    locateOnOval(startLap + ((endLap - startLap) * index) / SEGMENT_COUNT),
  );
  return `M${points.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`).join('L')}`;
}
