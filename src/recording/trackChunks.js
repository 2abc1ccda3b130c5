const MAX_CHUNK_POINT_COUNT = 120;

/**
 * Builds the live map's track as `{id, gait, coordinates}` chunks. Only the last chunk is ever
 * replaced, so the map redraws a bounded number of points per fix.
 */
export function createTrackChunks() {
  let closedChunks = [];
  let segmentStartIndex = 0;
  let openPoints = [];
  let openGait = null;
  let cachedChunks = [];

  function appendChunk(points) {
    return points.length > 1
      ? closedChunks.concat({
          id: `chunk-${closedChunks.length}`,
          gait: openGait,
          coordinates: points,
        })
      : closedChunks;
  }

  function closeChunkAt(index) {
    closedChunks = appendChunk(openPoints.slice(0, index + 1));
    openPoints = openPoints.slice(index);
  }

  function getChunks() {
    cachedChunks ??= appendChunk(openPoints.slice());
    return cachedChunks;
  }

  return {
    getChunks,

    /** A new gait is confirmed some seconds after `run.startMs`, so the chunk is split there. */
    addPoint(point, run) {
      openPoints.push(point);
      if (run.gait !== openGait) {
        const earlierCount = openPoints.filter(({ timeMs }) => timeMs <= run.startMs).length;
        closeChunkAt(Math.max(0, earlierCount - 1));
        openGait = run.gait;
      }
      if (openPoints.length >= MAX_CHUNK_POINT_COUNT) {
        closeChunkAt(openPoints.length - 1);
      }
      cachedChunks = null;
    },

    startSegment() {
      closedChunks = getChunks();
      segmentStartIndex = closedChunks.length;
      openPoints = [];
    },

    clearSegment() {
      closedChunks = closedChunks.slice(0, segmentStartIndex);
      openPoints = [];
      cachedChunks = null;
    },
  };
}
