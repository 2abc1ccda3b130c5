const MAX_DRAWN_POINT_COUNT = 3000;

/** Keeps about `maxCount` evenly spaced points in all, including both ends of each list. */
export function downsamplePointLists(pointLists, maxCount = MAX_DRAWN_POINT_COUNT) {
  const pointCount = pointLists.reduce((sum, points) => sum + points.length, 0);
  const step = Math.ceil(pointCount / maxCount);
  return pointLists.map(points =>
    points.filter((_, index) => index % step === 0 || index === points.length - 1),
  );
}
