/** Returns `{x, y}` points as the data of an open SVG path. */
export function formatPathData(points) {
  return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

/**
 * Joins gait lines into one `{gait, pathData}` per gait, so that a ride with hundreds of sections
 * still needs at most five SVG nodes.
 */
export function buildGaitPaths(gaitLines, formatLine) {
  const pathDataByGait = new Map();
  for (const { gait, coordinates } of gaitLines) {
    pathDataByGait.set(gait, (pathDataByGait.get(gait) ?? '') + formatLine(coordinates));
  }
  return [...pathDataByGait].map(([gait, pathData]) => ({ gait, pathData }));
}
