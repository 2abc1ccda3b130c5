import { calibrateGaitProfile } from '../../src/recording/gaitCalibration';
import { DEFAULT_GAIT_PROFILE, GAITS } from '../../src/recording/gaits';
import { measureFixSegments } from '../../src/recording/measurement';
import { createCorrelatedNoise, createRandom } from './random';
import { createRideSimulator } from './rideSimulator';

const CORRECTED_RIDE_COUNT = 3;
const LATER_RIDE_COUNT = 5;
const RIDE_DURATION_S = 2400;
const SPEED_VARIATION = { stdDev: 0.04, correlationS: 10 };
const MAX_ACCELERATION_MS2 = 1;

/** Each type maps a random generator to a horse: its gaits, their frequency and speed range. */
export const HORSE_TYPES = {
  fastTolt(random) {
    const maxToltSpeedMs = random.getUniform(6, 7);
    return [
      { gait: 'walk', frequency: 3, speedRangeMs: [1.3, 1.8] },
      { gait: 'tolt', frequency: 5, speedRangeMs: [3, maxToltSpeedMs] },
      { gait: 'canter', frequency: 2, speedRangeMs: [maxToltSpeedMs - 0.3, maxToltSpeedMs + 2] },
    ];
  },
  mostlyTrot: () => [
    { gait: 'walk', frequency: 3, speedRangeMs: [1.3, 1.8] },
    { gait: 'trot', frequency: 4, speedRangeMs: [3, 5] },
    { gait: 'tolt', frequency: 1, speedRangeMs: [2.8, 4.2] },
    { gait: 'canter', frequency: 2, speedRangeMs: [5.5, 7.5] },
  ],
  defaultBands: () => [
    { gait: 'walk', frequency: 3, speedRangeMs: [1.3, 1.9] },
    { gait: 'tolt', frequency: 5, speedRangeMs: [2.3, 4.3] },
    { gait: 'canter', frequency: 2, speedRangeMs: [4.7, 7.7] },
  ],
};

/** Returns the true `{gait, speedMs}` of each second of a ride. */
function simulateSeconds(horse, random) {
  const choices = horse.flatMap(entry => Array(entry.frequency).fill(entry));
  const getVariation = createCorrelatedNoise(random, SPEED_VARIATION);
  const seconds = [];
  let speedMs = 0;
  while (seconds.length < RIDE_DURATION_S) {
    const { gait, speedRangeMs } = choices[Math.floor(random.getUniform(0, choices.length))];
    const meanSpeedMs = random.getUniform(...speedRangeMs);
    const durationS = gait === 'canter' ? random.getUniform(20, 60) : random.getUniform(40, 180);
    for (let second = 0; second < durationS; second += 1) {
      const speedChangeMs = meanSpeedMs * (1 + getVariation(1)) - speedMs;
      speedMs += Math.sign(speedChangeMs) * Math.min(Math.abs(speedChangeMs), MAX_ACCELERATION_MS2);
      seconds.push({ gait, speedMs });
    }
  }
  return seconds;
}

function simulateRide(horse, random) {
  const seconds = simulateSeconds(horse, random);
  const simulator = createRideSimulator({ seed: Math.floor(random.getUniform(0, 1e6)) });
  return {
    trueGaits: seconds.map(({ gait }) => gait),
    fixes: seconds.map(({ speedMs }, index) =>
      simulator.getNextFix({ speedMs, timestampMs: index * 1000 }),
    ),
  };
}

function countSeconds(ride, { startS, endS }, gait) {
  return ride.trueGaits.slice(startS, endS).filter(trueGait => trueGait === gait).length;
}

function guessSections(ride, gaitProfile) {
  return measureFixSegments([ride.fixes], gaitProfile).result.sections;
}

/** The simulated rider labels a section with the gait that filled most of it. */
function correctSection(ride, section) {
  const counts = GAITS.map(gait => countSeconds(ride, section, gait));
  const gait = GAITS[counts.indexOf(Math.max(...counts))];
  return {
    ...section,
    gait,
    userCorrected: gait !== section.guessedGait,
    durationS: section.endS - section.startS,
  };
}

function calculateMislabelledShare(rides, gaitProfile) {
  let correctS = 0;
  let totalS = 0;
  for (const ride of rides) {
    for (const section of guessSections(ride, gaitProfile)) {
      correctS += countSeconds(ride, section, section.gait);
      totalS += section.endS - section.startS;
    }
  }
  return 1 - correctS / totalS;
}

/** Corrects three rides of one simulated horse and returns the mislabelled share of later rides. */
export function runCalibrationTrial({ horseType, seed }) {
  const random = createRandom(seed);
  const horse = HORSE_TYPES[horseType](random);
  const history = [];
  for (let sessionId = 0; sessionId < CORRECTED_RIDE_COUNT; sessionId += 1) {
    const ride = simulateRide(horse, random);
    const sections = guessSections(ride, calibrateGaitProfile(history));
    history.push(...sections.map(section => ({ ...correctSection(ride, section), sessionId })));
  }
  const laterRides = Array.from({ length: LATER_RIDE_COUNT }, () => simulateRide(horse, random));
  return {
    defaultShare: calculateMislabelledShare(laterRides, DEFAULT_GAIT_PROFILE),
    calibratedShare: calculateMislabelledShare(laterRides, calibrateGaitProfile(history)),
  };
}
