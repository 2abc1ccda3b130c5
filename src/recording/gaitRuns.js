import { GAITS } from './gaits';

/** Joins neighbouring sections of one gait into gait runs, `[{gait, endS}]`. */
export function buildGaitRuns(sections) {
  return sections
    .filter(({ gait }, index) => gait !== sections[index + 1]?.gait)
    .map(({ gait, endS }) => ({ gait, endS }));
}

/** Returns `{gait, durationS, share}` for each ridden gait, in the order of `GAITS`. */
export function calculateGaitShares(gaitRuns) {
  const durationsS = Object.fromEntries(GAITS.map(gait => [gait, 0]));
  let totalS = 0;
  for (const { gait, endS } of gaitRuns) {
    durationsS[gait] += endS - totalS;
    totalS = endS;
  }
  return GAITS.filter(gait => durationsS[gait] > 0).map(gait => ({
    gait,
    durationS: durationsS[gait],
    share: durationsS[gait] / totalS,
  }));
}

/**
 * Splits lists of points with `offsetS` into `{id, gait, coordinates}` lines of one gait each.
 * Neighbouring lines share a point, no line joins two lists, and points keep all their fields.
 */
export function splitIntoGaitLines(pointLists, gaitRuns) {
  const lines = [];
  let runIndex = 0;
  for (const points of pointLists) {
    let line = null;
    for (let index = 1; index < points.length; index += 1) {
      const middleS = (points[index - 1].offsetS + points[index].offsetS) / 2;
      while (runIndex < gaitRuns.length - 1 && gaitRuns[runIndex].endS < middleS) {
        runIndex += 1;
      }
      const gait = gaitRuns[runIndex]?.gait ?? 'walk';
      if (line?.gait !== gait) {
        line = { id: `line-${lines.length}`, gait, coordinates: [points[index - 1]] };
        lines.push(line);
      }
      line.coordinates.push(points[index]);
    }
  }
  return lines;
}
