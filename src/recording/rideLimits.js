// The server refuses a session beyond any of these.
export const MAX_DURATION_MS = 24 * 3_600_000;
export const MAX_DISTANCE_M = 300_000;
export const MAX_POINT_COUNT = 100_000;
export const MAX_SEGMENT_COUNT = 2000;
export const MAX_SPEED_MS = 20;
export const MAX_START_AHEAD_MS = 24 * 3_600_000;
