import { buildGaitProfile, DEFAULT_BOUNDARIES_MS } from './gaits';
import { roundTo } from './roundTo';

/** One entry per default boundary: the gaits below it, and how far it may move. */
const BOUNDARIES = [
  { slowerGaits: ['walk'], minMs: 1.3, maxMs: 3.5 },
  { slowerGaits: ['walk', 'trot', 'tolt'], minMs: 2.5, maxMs: 10 },
  { slowerGaits: ['walk', 'trot', 'tolt', 'canter'], minMs: 5, maxMs: 11.5 },
];
const MIN_RANGE_WIDTH_MS = 0.5;
const SEARCH_STEP_MS = 0.1;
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

/** Returns the weighted seconds of `sections` that lie on the wrong side of `boundaryMs`. */
function calculateCost(sections, slowerGaits, boundaryMs) {
  return sumBy(sections, ({ gait, avgSpeedMs, durationS, userCorrected }) => {
    const offset = (avgSpeedMs - boundaryMs) / (2 * SPEED_SPREAD * avgSpeedMs);
    const shareAbove = Math.min(Math.max(0.5 + offset, 0), 1);
    const weight =
      Math.min(durationS, MAX_WEIGHTED_DURATION_S) * (userCorrected ? CORRECTION_WEIGHT : 1);
    return weight * (slowerGaits.includes(gait) ? shareAbove : 1 - shareAbove);
  });
}

/** Lists the speeds that at least two corrections support as a boundary, nearest the default first. */
function listCandidates(sections, { slowerGaits, minMs, maxMs }, defaultMs) {
  const corrections = sections
    .filter(section => section.userCorrected && section.durationS >= MIN_CORRECTION_DURATION_S)
    .sort((first, second) => first.avgSpeedMs - second.avgSpeedMs);
  const slower = corrections.filter(({ gait }) => slowerGaits.includes(gait));
  const faster = corrections.filter(({ gait }) => !slowerGaits.includes(gait));
  const highMs = slower.at(-MIN_CORRECTION_COUNT)?.avgSpeedMs ?? 0;
  const lowMs = faster[MIN_CORRECTION_COUNT - 1]?.avgSpeedMs ?? Infinity;
  const toMs =
    highMs >= defaultMs * (1 + NOISE_MARGIN)
      ? Math.min(highMs * (1 + SPEED_SPREAD), maxMs)
      : defaultMs;
  const fromMs =
    lowMs <= defaultMs * (1 - NOISE_MARGIN)
      ? Math.max(lowMs * (1 - SPEED_SPREAD), minMs)
      : defaultMs;

  const candidatesMs = [];
  for (
    let speedMs = roundTo(fromMs, 1);
    speedMs <= roundTo(toMs, 1);
    speedMs = roundTo(speedMs + SEARCH_STEP_MS, 1)
  ) {
    candidatesMs.push(speedMs);
  }
  return candidatesMs.sort(
    (first, second) => Math.abs(first - defaultMs) - Math.abs(second - defaultMs),
  );
}

function fitBoundary(sections, boundary, defaultMs) {
  const candidatesMs = listCandidates(sections, boundary, defaultMs);
  const costs = candidatesMs.map(speedMs =>
    roundTo(calculateCost(sections, boundary.slowerGaits, speedMs), 3),
  );
  return candidatesMs[costs.indexOf(Math.min(...costs))];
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

  const boundariesMs = [];
  BOUNDARIES.forEach((boundary, index) => {
    const fittedMs = fitBoundary(sections, boundary, DEFAULT_BOUNDARIES_MS[index]);
    const lowestMs = roundTo((boundariesMs.at(-1) ?? 0) + MIN_RANGE_WIDTH_MS, 1);
    boundariesMs.push(Math.max(fittedMs, lowestMs));
  });
  return buildGaitProfile({
    boundariesMs,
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
