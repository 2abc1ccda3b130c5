import { buildGaitProfile, DEFAULT_BOUNDARY_SPEEDS_MS } from './gaits';
import { roundTo } from './roundTo';

/** One entry per default boundary: the gaits below it, and how far it may move. */
const BOUNDARIES = [
  { slowerGaits: ['walk'], minSpeedMs: 1.3, maxSpeedMs: 3.5 },
  { slowerGaits: ['walk', 'trot', 'tolt'], minSpeedMs: 2.5, maxSpeedMs: 10 },
  { slowerGaits: ['walk', 'trot', 'tolt', 'canter'], minSpeedMs: 5, maxSpeedMs: 11.5 },
];
const MIN_SPEED_RANGE_MS = 0.5;
const SPEED_STEP_MS = 0.1;
const MIN_CORRECTION_COUNT = 2;
/** The mean speed of a shorter section is mostly that of its transitions. */
const MIN_CORRECTION_DURATION_S = 20;
const CORRECTION_WEIGHT = 3;
const MAX_WEIGHTED_DURATION_S = 120;
/** Speed within a section is taken to vary by this share of its mean. */
const SPEED_SPREAD = 0.1;
/** A wrong guess within this share of a default boundary is put down to GPS noise. */
const NOISE_MARGIN = 0.05;
const SIMILAR_SPEED_TOLERANCE = 0.2;

function sumBy(sections, getValue) {
  return sections.reduce((sum, section) => sum + getValue(section), 0);
}

/** Returns the weighted seconds of `sections` that lie on the wrong side of `boundarySpeedMs`. */
function calculateCost(sections, slowerGaits, boundarySpeedMs) {
  return sumBy(sections, ({ gait, avgSpeedMs, durationS, userCorrected }) => {
    const offset = (avgSpeedMs - boundarySpeedMs) / (2 * SPEED_SPREAD * avgSpeedMs);
    const shareAbove = Math.min(Math.max(0.5 + offset, 0), 1);
    const weight =
      Math.min(durationS, MAX_WEIGHTED_DURATION_S) * (userCorrected ? CORRECTION_WEIGHT : 1);
    return weight * (slowerGaits.includes(gait) ? shareAbove : 1 - shareAbove);
  });
}

/** Lists the speeds that at least two corrections support as a boundary, nearest the default first. */
function listCandidates(sections, { slowerGaits, minSpeedMs, maxSpeedMs }, defaultSpeedMs) {
  const corrections = sections
    .filter(section => section.userCorrected && section.durationS >= MIN_CORRECTION_DURATION_S)
    .sort((first, second) => first.avgSpeedMs - second.avgSpeedMs);
  const slower = corrections.filter(({ gait }) => slowerGaits.includes(gait));
  const faster = corrections.filter(({ gait }) => !slowerGaits.includes(gait));
  const highSpeedMs = slower.at(-MIN_CORRECTION_COUNT)?.avgSpeedMs ?? 0;
  const lowSpeedMs = faster[MIN_CORRECTION_COUNT - 1]?.avgSpeedMs ?? Infinity;
  const toSpeedMs =
    highSpeedMs >= defaultSpeedMs * (1 + NOISE_MARGIN)
      ? Math.min(highSpeedMs * (1 + SPEED_SPREAD), maxSpeedMs)
      : defaultSpeedMs;
  const fromSpeedMs =
    lowSpeedMs <= defaultSpeedMs * (1 - NOISE_MARGIN)
      ? Math.max(lowSpeedMs * (1 - SPEED_SPREAD), minSpeedMs)
      : defaultSpeedMs;

  const candidateSpeedsMs = [];
  for (
    let speedMs = roundTo(fromSpeedMs, 1);
    speedMs <= roundTo(toSpeedMs, 1);
    speedMs = roundTo(speedMs + SPEED_STEP_MS, 1)
  ) {
    candidateSpeedsMs.push(speedMs);
  }
  return candidateSpeedsMs.sort(
    (first, second) => Math.abs(first - defaultSpeedMs) - Math.abs(second - defaultSpeedMs),
  );
}

function fitBoundary(sections, boundary, defaultSpeedMs) {
  const candidateSpeedsMs = listCandidates(sections, boundary, defaultSpeedMs);
  const costs = candidateSpeedsMs.map(speedMs =>
    roundTo(calculateCost(sections, boundary.slowerGaits, speedMs), 3),
  );
  return candidateSpeedsMs[costs.indexOf(Math.min(...costs))];
}

function chooseIntermediateGait(sections) {
  const trotSections = sections.filter(({ gait }) => gait === 'trot');
  const toltSections = sections.filter(({ gait }) => gait === 'tolt');
  const getDurationS = section => section.durationS;
  const isMostlyTrot = sumBy(trotSections, getDurationS) > sumBy(toltSections, getDurationS);
  const correctionCount = trotSections.filter(section => section.userCorrected).length;
  return isMostlyTrot && correctionCount >= MIN_CORRECTION_COUNT ? 'trot' : 'tolt';
}

/**
 * Derives a horse's gait profile by the method in `docs/gait-calibration.md`.
 *
 * @param recentSections `{sessionId, gait, guessedGait, userCorrected, avgSpeedMs, durationS}`
 */
export function calibrateGaitProfile(recentSections) {
  // `userCorrected` is also set when only the tempo was changed.
  const movingSections = recentSections
    .filter(section => section.avgSpeedMs > 0)
    .map(section => ({
      ...section,
      userCorrected: section.userCorrected && section.gait !== section.guessedGait,
    }));
  const correctedRideIds = new Set(
    movingSections.filter(section => section.userCorrected).map(section => section.sessionId),
  );
  const sections = movingSections.filter(({ sessionId }) => correctedRideIds.has(sessionId));

  const boundarySpeedsMs = [];
  BOUNDARIES.forEach((boundary, index) => {
    const fittedSpeedMs = fitBoundary(sections, boundary, DEFAULT_BOUNDARY_SPEEDS_MS[index]);
    const lowestSpeedMs = roundTo((boundarySpeedsMs.at(-1) ?? 0) + MIN_SPEED_RANGE_MS, 1);
    boundarySpeedsMs.push(Math.max(fittedSpeedMs, lowestSpeedMs));
  });
  return buildGaitProfile({
    boundarySpeedsMs,
    intermediateGait: chooseIntermediateGait(sections),
    correctedRideCount: correctedRideIds.size,
  });
}

/** Returns the ride's other uncorrected sections with the same guess and a speed within 20 %. */
export function findSimilarSections(sections, reference) {
  return sections.filter(
    ({ idx, guessedGait, userCorrected, avgSpeedMs }) =>
      idx !== reference.idx &&
      !userCorrected &&
      guessedGait === reference.guessedGait &&
      Math.abs(avgSpeedMs - reference.avgSpeedMs) <= SIMILAR_SPEED_TOLERANCE * reference.avgSpeedMs,
  );
}
